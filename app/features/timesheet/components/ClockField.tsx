import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/Chip';
import { TimeField } from '@/components/TimeField';
import type { Day } from '@/domain/calendar';
import type { ClockTime } from '@/domain/payroll/shifts';
import { instantsAt } from '@/domain/timeZone';

interface ClockFieldProps {
  label: string;
  day: Day;
  timeZone: string;
  value: ClockTime;
  onChange(value: ClockTime): void;
}

/** A time on a day. In the hour that a clock change repeats, it also asks which of the two is meant. */
export function ClockField({ label, day, timeZone, value, onChange }: ClockFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="min-w-[136px] flex-1 gap-2">
      <TimeField label={label} value={value.time} onChange={(time) => onChange({ ...value, time })} />
      {instantsAt(day, value.time, timeZone).length > 1 && (
        <ChoiceChips
          label={t('timesheet.edit.repeated')}
          options={[
            { value: false, label: t('timesheet.edit.firstTime') },
            { value: true, label: t('timesheet.edit.secondTime') },
          ]}
          value={value.repeat}
          onChange={(repeat) => onChange({ ...value, repeat })}
        />
      )}
    </View>
  );
}
