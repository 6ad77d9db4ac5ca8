import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { coatsOf, drawingOf, sheetOf } from '@/domain/markup/drawing';
import { strokePath } from '@/domain/markup/strokes';
import type { PictureSize } from '@/domain/photos/pictureSize';
import type { MarkupColor, MarkupPoint, MarkupShape, MarkupTool } from '@/domain/records/markup';

/** In points. An arrow or rectangle shorter than this was a stray touch. */
const SHORTEST_DRAG = 8;
const NOTHING = 'M0 0';

export interface SkiaPadProps {
  /** The picture's size on screen. */
  size: PictureSize;
  shapes: readonly MarkupShape[];
  tool: MarkupTool;
  colour: MarkupColor;
  onDrawn(shape: MarkupShape): void;
}

export function SkiaPad({ size, shapes, tool, colour, onDrawn }: SkiaPadProps) {
  const sheet = sheetOf(size);
  const trace = useSharedValue<MarkupPoint[]>([]);
  const touching = useSharedValue(false);
  const tracedPath = useDerivedValue(() => strokePath({ type: tool, points: trace.get() }, sheet) || NOTHING);

  // A finished trace stays until its shape is drawn in its place, so that it does not blink.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!touching.get()) trace.set([]);
    });
  }, [shapes, touching, trace]);

  const pointAt = (touch: MarkupPoint): MarkupPoint => {
    'worklet';
    const fraction = (value: number) => Math.round(clamp(value, 0, 1) * 10_000) / 10_000;
    return { x: fraction(touch.x / size.width), y: fraction(touch.y / size.height) };
  };

  const drag = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => {
      touching.set(true);
      trace.set([pointAt(touch)]);
    })
    .onUpdate((touch) => {
      if (tool !== 'text')
        trace.set([...(tool === 'pen' ? trace.get() : trace.get().slice(0, 1)), pointAt(touch)]);
    })
    .onFinalize(() => {
      touching.set(false);
      const points = trace.get();
      const [from, to = from] = points;
      if (!from || !to) return;
      const length = Math.hypot((to.x - from.x) * size.width, (to.y - from.y) * size.height);
      const isStray = (tool === 'arrow' || tool === 'rectangle') && length < SHORTEST_DRAG;
      if (isStray || tool === 'text') trace.set([]);
      if (!isStray) scheduleOnRN(onDrawn, { type: tool, colour, points });
    });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <Canvas style={size}>
          <Group
            transform={[{ scale: size.width / sheet.width }]}
            style="stroke"
            strokeCap="round"
            strokeJoin="round"
          >
            {drawingOf(shapes, size).strokes.map(({ path, color, width }, index) => (
              <Path key={index} path={path} color={color} strokeWidth={width} />
            ))}
            {coatsOf(colour).map(({ color, width }) => (
              <Path key={width} path={tracedPath} color={color} strokeWidth={width} />
            ))}
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
