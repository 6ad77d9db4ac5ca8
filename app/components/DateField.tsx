import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day, DayRange } from '@/domain/calendar';
import { useFormat } from '@/hooks/useFormat';
import { PickerField } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface CalendarFieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  latest?: Day;
  hint?: string;
  error?: string;
}

export function DateField({ value, onChange, latest, ...labels }: CalendarFieldProps<Day>) {
  const format = useFormat();
  const [picking, setPicking] = useState(false);

  function pick(day: Day) {
    setPicking(false);
    onChange(day);
  }

  return (
    <>
      <PickerField
        {...labels}
        value={format.day(value)}
        icon="calendar-outline"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet title={labels.label} onClose={() => setPicking(false)}>
          <MonthCalendar marked={{ start: value, end: value }} latest={latest} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}

export function DateRangeField({ value, onChange, latest, ...labels }: CalendarFieldProps<DayRange>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState<{ first?: Day }>();
  const first = picking?.first;

  function pick(day: Day) {
    if (!first) return setPicking({ first: day });
    setPicking(undefined);
    onChange(day < first ? { start: day, end: first } : { start: first, end: day });
  }

  return (
    <>
      <PickerField
        {...labels}
        value={format.dayRange(value)}
        icon="calendar-outline"
        onPress={() => setPicking({})}
      />
      {picking && (
        <Sheet title={labels.label} onClose={() => setPicking(undefined)}>
          <Text color="muted" aria-live="polite">
            {t(first ? 'common.calendar.pickLast' : 'common.calendar.pickFirst')}
          </Text>
          <MonthCalendar
            marked={first ? { start: first, end: first } : value}
            latest={latest}
            onPick={pick}
          />
        </Sheet>
      )}
    </>
  );
}
