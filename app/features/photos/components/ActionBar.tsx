import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Action, IconName } from '@/types/controls';

export interface BarAction extends Action {
  icon: IconName;
  color?: 'accent' | 'stop';
}

/** A footer's row of things to do with a photo, or with several. */
export function ActionBar({ actions, disabled }: { actions: BarAction[]; disabled?: boolean }) {
  return (
    <View className="-my-1 flex-row">
      {actions.map(({ icon, color = 'accent', ...action }) => (
        <Tappable
          key={icon}
          {...action}
          disabled={disabled}
          className="flex-1 items-center justify-center gap-0.5"
        >
          <Icon name={icon} color={color} />
          <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {action.label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
