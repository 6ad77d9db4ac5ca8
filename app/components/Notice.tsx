import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import type { Action, IconName } from '@/types/controls';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
}

/** A message that stays in the page, with the way on. */
export function Notice({ tone = 'wait', icon, title, message, action }: NoticeProps) {
  const { soft, color } = tones[tone];
  return (
    <View className={`flex-row gap-3 rounded-xl p-3 ${soft}`}>
      <Icon name={icon ?? tones[tone].icon} size={20} color={color} />
      <View className="flex-1">
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" aria-live="polite">
          {message}
        </Text>
        {action && (
          <Tappable {...action} className="-mb-3 flex-row items-center gap-1">
            <Text variant="label" color={color} className="shrink">
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={16} color={color} />
          </Tappable>
        )}
      </View>
    </View>
  );
}
