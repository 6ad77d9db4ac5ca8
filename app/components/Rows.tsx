import { Children, isValidElement, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import type { IconName } from '@/types/controls';
import { CARD_SHADOW, CARD_SURFACE } from './Card';
import { Icon, IconDisc } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color="muted" className="px-1">
      {children}
    </Text>
  );
}

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A titled card of rows with hairlines between them. */
export function RowGroup({ title, children }: RowGroupProps) {
  return (
    <View className="gap-2">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View className={`${CARD_SURFACE} px-4`} style={CARD_SHADOW}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} className={`border-hairline ${index > 0 ? 'border-t' : ''}`}>
              {row}
            </View>
          ))}
      </View>
    </View>
  );
}

const ROW = 'flex-row items-center gap-3 py-3';
const DENSE_ROW = 'flex-row items-center gap-3 py-1';

interface RowContentProps {
  label: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** A pill or a figure, at the right. */
  children?: ReactNode;
}

// Ticking a whole crew redraws each row, and its words stay the same.
const RowWords = memo(function RowWords({ label, detail }: Pick<RowContentProps, 'label' | 'detail'>) {
  return (
    <View className="flex-1">
      <Text>{label}</Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
});

function RowContent({ label, detail, icon, tone, children }: RowContentProps) {
  return (
    <>
      {icon && <IconDisc name={icon} tone={tone} />}
      <RowWords label={label} detail={detail} />
      {children}
    </>
  );
}

const spokenLabel = ({ label, detail }: RowContentProps) => (detail ? `${label}, ${detail}` : label);

/** With `onPress` it is a button with a chevron. */
export function Row({ onPress, ...content }: RowContentProps & { onPress?(): void }) {
  if (!onPress) {
    return (
      <View className={ROW}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Tappable label={spokenLabel(content)} onPress={onPress} className={ROW}>
      <RowContent {...content} />
      <Icon name="chevron-forward" size={20} color="muted" />
    </Tappable>
  );
}

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...content }: ToggleRowProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      label={spokenLabel(content)}
      onPress={() => onChange(!value)}
      className={ROW}
    >
      <RowContent {...content} />
      <View className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-accent-fill' : 'bg-gray-500'}`}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tappable>
  );
}

export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} color={checked ? 'accent' : 'muted'} />
  );
}

export function CheckRow({ value, onChange, dense, ...content }: ToggleRowProps & { dense?: boolean }) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      label={spokenLabel(content)}
      onPress={() => onChange(!value)}
      className={dense ? DENSE_ROW : ROW}
    >
      <CheckMark checked={value} />
      <RowContent {...content} />
    </Tappable>
  );
}

export function RadioRow({
  selected,
  onPress,
  ...content
}: RowContentProps & { selected: boolean; onPress(): void }) {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={spokenLabel(content)}
      onPress={onPress}
      className={ROW}
    >
      <RowContent {...content} />
      <Icon name={selected ? 'radio-button-on' : 'radio-button-off'} color={selected ? 'accent' : 'muted'} />
    </Tappable>
  );
}
