import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useColors } from '@/theme/useTheme';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="gap-2"
    >
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Bar
        progress={total > 0 ? done / total : 0}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.hairline}
      />
    </View>
  );
}
