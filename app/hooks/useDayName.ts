import { useTranslation } from 'react-i18next';
import { addDays, type Day } from '@/domain/calendar';
import { useFormat } from './useFormat';
import { useToday } from './useNow';

/** Names a day as people do: "Today", "Mon, Jan 4", or with its year once that differs. */
export function useDayName(): (day: Day) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (day) => {
    if (day === today) return t('common.today');
    if (day === addDays(today, -1)) return t('common.yesterday');
    return format.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  };
}
