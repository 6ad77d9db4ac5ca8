import { View } from 'react-native';
import { EVEN_DIGITS, Text, type TextColor } from '@/components/Text';
import type { Figures, HourKind } from '@/domain/records/pay';
import { usePayWording } from '../usePayWording';

const COLORS: Record<string, TextColor> = { overtime: 'wait', doubleTime: 'stop' };

export function colorOfColumn({ column, amount }: { column: string; amount: number }): TextColor {
  return (amount > 0 && COLORS[column]) || 'ink';
}

export function FigureColumns({ figures, kinds }: { figures: Figures; kinds: HourKind[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {usePayWording()
        .columns(figures, kinds)
        .map((figure) => (
          <View key={figure.column} className="grow">
            <Text variant="caption" color="muted">
              {figure.label}
            </Text>
            <Text variant="strong" color={colorOfColumn(figure)} style={EVEN_DIGITS}>
              {figure.value}
            </Text>
          </View>
        ))}
    </View>
  );
}
