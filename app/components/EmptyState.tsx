import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import type { Action, IconName } from '@/types/controls';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone = 'accent', title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <IconDisc name={icon} tone={tone} large />
      <Text variant="title" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-2 max-w-full" />}
    </View>
  );
}
