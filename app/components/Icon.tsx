import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { tones, type Tone } from '@/theme/tones';
import { useColors } from '@/theme/useTheme';
import type { IconName } from '@/types/controls';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'ink' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconDisc({ name, tone = 'neutral', large }: IconDiscProps) {
  const { soft, color } = tones[tone];
  return (
    <View className={`items-center justify-center rounded-full ${soft} ${large ? 'h-16 w-16' : 'h-10 w-10'}`}>
      <Icon name={name} size={large ? 32 : 22} color={color} />
    </View>
  );
}
