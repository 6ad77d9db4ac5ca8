import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { addDays, daysIn, type Day, type DayRange } from '@/domain/calendar';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from './Button';
import { Tappable } from './Tappable';
import { Text } from './Text';

const A_WEEK_FROM_SUNDAY = daysIn({ start: '2023-01-01', end: '2023-01-07' });
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const NoHeader = () => null;
const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

interface DayCellProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?(date?: DateData): void;
}

function DayCell({ date, state, marking, onPress }: DayCellProps) {
  const format = useFormat();
  if (!date) return null;
  const selected = Boolean(marking?.selected);
  return (
    <Tappable
      label={format.day(date.dateString, 'full')}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      className={`w-full items-center justify-center rounded-xl border border-card ${selected ? 'bg-accent-fill' : ''}`}
    >
      <Text color={selected ? 'white' : 'ink'} maxFontSizeMultiplier={1.3}>
        {date.day}
      </Text>
    </Tappable>
  );
}

interface MonthCalendarProps {
  marked: DayRange;
  latest?: Day;
  onPick(day: Day): void;
}

export function MonthCalendar({ marked, latest, onPick }: MonthCalendarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(firstOfMonth(marked.end));
  const markedDays = daysIn({ start: month, end: addDays(month, 30) }).filter(
    (day) => day >= marked.start && day <= marked.end,
  );

  return (
    <View className="min-h-[376px] gap-2">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('common.calendar.previousMonth')}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Text variant="title" aria-live="polite" className="flex-1 text-center">
          {format.day(month, 'month')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.calendar.nextMonth')}
          onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
        />
      </View>
      <View className="flex-row px-1" aria-hidden>
        {A_WEEK_FROM_SUNDAY.map((day) => (
          <Text key={day} variant="caption" color="muted" numberOfLines={1} className="flex-1 text-center">
            {format.day(day, 'weekday')}
          </Text>
        ))}
      </View>
      <Calendar
        key={month}
        current={month}
        maxDate={latest}
        hideExtraDays
        theme={THEME}
        customHeader={NoHeader}
        dayComponent={DayCell}
        markedDates={Object.fromEntries(markedDays.map((day) => [day, { selected: true }]))}
        onDayPress={({ dateString }) => onPick(dateString)}
      />
    </View>
  );
}
