import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from '@/types/controls';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChipProps extends TappableProps {
  icon?: IconName;
  /** Leave out for a chip that only acts. */
  selected?: boolean;
}

export function Chip({ icon, selected, ...props }: ChipProps) {
  const color = selected ? 'accent' : 'muted';
  const look = selected ? 'border-accent bg-accent-soft' : 'border-hairline bg-card';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className={`min-w-12 max-w-full flex-row items-center justify-center gap-2 rounded-xl border px-3.5 py-2 ${look}`}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {props.label}
      </Text>
    </Tappable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** One scrolling line that runs to the screen's edges, instead of wrapping. */
  scrolls?: boolean;
}

export function ChipRow({ children, scrolls }: ChipRowProps) {
  if (!scrolls) return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipsProps<Value> {
  label: string;
  /** The label is then for screen readers only. */
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  scrolls?: boolean;
}

export function ChoiceChips<Value>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  scrolls,
}: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <ChipRow scrolls={scrolls}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
