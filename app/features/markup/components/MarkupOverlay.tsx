import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg, Text } from 'react-native-svg';
import { drawingOf } from '@/domain/markup/drawing';
import type { MarkupShape } from '@/domain/records/markup';

interface MarkupOverlayProps {
  shapes: readonly MarkupShape[];
  /** The upright picture's size. A photo that is not measured yet has no marks. */
  width: number | null;
  height: number | null;
  /** How the picture underneath fills the same parent. */
  fit: 'cover' | 'contain';
}

export function MarkupOverlay({ shapes, width, height, fit }: MarkupOverlayProps) {
  if (shapes.length === 0 || !width || !height) return null;
  const { viewBox, strokes, labels } = drawingOf(shapes, { width, height });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} className="pointer-events-none overflow-hidden">
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio={fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {strokes.map((stroke, index) => (
            <Path key={index} d={stroke.path} stroke={stroke.color} strokeWidth={stroke.width} />
          ))}
        </G>
        {labels.map(({ box, lines, fontSize, color, textColor }, index) => (
          <G key={index}>
            <Rect {...box} fill={color} />
            {lines.map(({ text, x, y }) => (
              <Text
                key={y}
                x={x}
                y={y}
                fill={textColor}
                fontSize={fontSize}
                fontFamily="PublicSans_700Bold"
                textAnchor="middle"
              >
                {text}
              </Text>
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
