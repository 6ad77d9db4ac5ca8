import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import type { IconName } from '@/types/controls';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { soft, color } = tones[tone];
  return (
    <View className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${soft}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
