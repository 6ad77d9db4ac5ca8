import { use, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/theme/useTheme';
import type { IconName } from '@/types/controls';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { InSheetContext } from './Sheet';
import { SheetTextInput } from './SheetTextInput';
import { Tappable } from './Tappable';
import { Text } from './Text';

const BOX = 'min-h-12 flex-row items-center rounded-xl border';

export const INPUT_TEXT = { fontFamily: 'PublicSans_400Regular', fontSize: 16 };
const INPUT: TextStyle = {
  ...INPUT_TEXT,
  flex: 1,
  minWidth: 0,
  padding: 12,
  outlineWidth: 0,
  outlineStyle: 'solid',
};
const SEVERAL_LINES: TextStyle = { minHeight: 96, textAlignVertical: 'top' };

interface LabeledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Labeled({ label, hint, error, children }: LabeledProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'stop' : 'muted'}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InputBoxProps extends TextInputProps {
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

function InputBox({ invalid, before, after, style, onFocus, onBlur, ...props }: InputBoxProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const Input = use(InSheetContext) ? SheetTextInput : TextInput;
  return (
    <View
      className={`${BOX} bg-field ${invalid ? 'border-stop' : focused ? 'border-accent' : 'border-hairline'}`}
    >
      {before}
      <Input
        placeholderTextColor={colors.muted}
        // iOS leaves a field that can scroll by itself under the keyboard. Ours grow instead.
        scrollEnabled={props.multiline ? false : undefined}
        style={[INPUT, { color: colors.ink }, props.multiline && SEVERAL_LINES, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {after}
    </View>
  );
}

type FieldProps = LabeledProps & InputBoxProps;

export function Field({ label, hint, error, ...props }: FieldProps) {
  return (
    <Labeled label={label} hint={hint} error={error}>
      <InputBox aria-label={label} invalid={Boolean(error)} {...props} />
    </Labeled>
  );
}

interface FormFieldProps<Values extends FieldValues, Saved> extends FieldProps {
  control: Control<Values, unknown, Saved>;
  name: FieldPathByValue<Values, string>;
}

/** A `Field` bound to a react-hook-form form. */
export function FormField<Values extends FieldValues, Saved>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Saved>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      returnKeyType="search"
      before={
        <View className="pl-3">
          <Icon name="search" size={20} color="muted" />
        </View>
      }
      after={
        value ? (
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}

interface PickerFieldProps extends LabeledProps {
  value: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like a field, and opens a sheet or a picker. */
export function PickerField({ value, icon = 'chevron-down', onPress, ...labels }: PickerFieldProps) {
  const { t } = useTranslation();
  return (
    <Labeled {...labels}>
      <Tappable
        label={t('common.labeledValue', { label: labels.label, value })}
        onPress={onPress}
        className={`${BOX} gap-2 bg-field px-3 py-2 ${labels.error ? 'border-stop' : 'border-hairline'}`}
      >
        <Text className="flex-1">{value}</Text>
        <Icon name={icon} size={20} color="muted" />
      </Tappable>
    </Labeled>
  );
}
