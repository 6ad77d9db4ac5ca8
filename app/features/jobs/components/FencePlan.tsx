import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { movedBy, offsetBetween, type Fence, type Point } from '@/domain/fences';
import { useColors } from '@/theme/useTheme';
import { distanceText } from '@/utils/locationWords';

export const PLAN_HEIGHT = 220;
const MIDDLE = PLAN_HEIGHT / 2;
const FENCE_RADIUS = 80;
const EDGE_MARGIN = 14;
const PIN = 'c-4 -9 -10 -12 -10 -19 a10 10 0 1 1 20 0 c0 7 -6 10 -10 19z';
const ARROW = 'm8 0 l-15 -8 l4 8 l-4 8z';

interface FencePlanProps {
  fence: Fence;
  you: Point | null;
  label: string;
  onMovePin(point: Point): void;
}

/** The pin, the fence and you, to scale with north up. Past the edge, an arrow points your way. */
export function FencePlan({ fence, you, label, onMovePin }: FencePlanProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [center, setCenter] = useState(MIDDLE);
  const metersPerPoint = fence.radiusM / FENCE_RADIUS;
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(({ x, y }) =>
      onMovePin(
        movedBy(fence, { eastM: (x - center) * metersPerPoint, northM: (MIDDLE - y) * metersPerPoint }),
      ),
    );

  function drawYou(point: Point) {
    const { eastM, northM } = offsetBetween(fence, point);
    const [right, down] = [eastM / metersPerPoint, -northM / metersPerPoint];
    const overshoot = Math.max(
      1,
      Math.abs(right) / (center - EDGE_MARGIN),
      Math.abs(down) / (MIDDLE - EDGE_MARGIN),
    );
    const [x, y] = [center + right / overshoot, MIDDLE + down / overshoot];
    if (overshoot === 1)
      return <Circle cx={x} cy={y} r={8} fill={colors.go} stroke={colors.white} strokeWidth={3} />;
    const degrees = (Math.atan2(down, right) * 180) / Math.PI;
    return <Path d={`M${x} ${y} ${ARROW}`} fill={colors.wait} transform={`rotate(${degrees} ${x} ${y})`} />;
  }

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent }) => setCenter(nativeEvent.layout.width / 2)}
      >
        <Svg width="100%" height={PLAN_HEIGHT}>
          <Circle
            cx={center}
            cy={MIDDLE}
            r={FENCE_RADIUS}
            fill={colors.accent}
            fillOpacity={0.15}
            stroke={colors.accent}
            strokeWidth={2}
          />
          <Line
            x1={center}
            y1={MIDDLE}
            x2={center + FENCE_RADIUS}
            y2={MIDDLE}
            stroke={colors.accent}
            strokeDasharray="4 4"
          />
          {you && drawYou(you)}
          <Path d={`M${center} ${MIDDLE} ${PIN}`} fill={colors['stop-fill']} />
          <Circle cx={center} cy={MIDDLE - 19} r={4} fill={colors.white} />
        </Svg>
        <Text variant="caption" className="absolute" style={{ left: center + 24, top: MIDDLE + 4 }}>
          {distanceText(fence.radiusM)}
        </Text>
        <View className="absolute left-3 top-3 items-center">
          <Icon name="arrow-up" size={16} color="muted" />
          <Text variant="caption" color="muted">
            {t('jobs.map.north')}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}
