import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Button } from './Button';
import { PickerField } from './Field';
import { Sheet } from './Sheet';
import type { TimeFieldProps } from './TimeField.types';

export function TimeField({ label, value, onChange, error }: TimeFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);

  // In UTC, so that the phone's own zone and its clock changes play no part.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2001-01-15T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;
  const open = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setPicking(true));

  return (
    <>
      <PickerField
        label={label}
        error={error}
        value={format.clockTime(value)}
        icon="time-outline"
        onPress={open}
      />
      {picking && (
        <Sheet title={label} onClose={() => setPicking(false)}>
          <DateTimePicker
            {...picker}
            display="spinner"
            accessibilityLabel={label}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('common.done')} onPress={() => setPicking(false)} />
        </Sheet>
      )}
    </>
  );
}
