import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action, IconName } from '@/types/controls';
import { CARD_SHADOW, CARD_SURFACE } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text, type TextColor } from './Text';

export function TileRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

interface ActionTileProps extends Action {
  icon: IconName;
  green?: boolean;
}

export function ActionTile({ icon, green, ...action }: ActionTileProps) {
  return (
    <Tappable
      {...action}
      className={`min-w-[45%] max-w-full grow flex-row items-center gap-2 rounded-xl p-3 ${green ? 'bg-go-fill' : 'bg-accent-fill'}`}
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-[#FFFFFF33]">
        <Icon name={icon} size={18} color="white" />
      </View>
      <Text variant="label" color="white" className="shrink">
        {action.label}
      </Text>
    </Tappable>
  );
}

interface StatTileProps {
  label: string;
  value: string;
  color?: TextColor;
  /** Two to a row instead of three. */
  wide?: boolean;
}

export function StatTile({ label, value, color, wide }: StatTileProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className={`${CARD_SURFACE} ${wide ? 'min-w-[45%]' : 'min-w-[28%]'} grow p-3`}
      style={CARD_SHADOW}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </View>
  );
}
