import { at } from '@test/records';
import { addDays, daysIn, weekdayOf, type Day } from '@/domain/calendar';
import type { Language } from '@/domain/records/language';

export type Words = readonly [english: string, spanish: string];

/** The story runs over the ten weekdays before `today`, numbered 0 to 9, and is told in one language. */
export function timelineOf(today: Day, language: Language) {
  const workdays = daysIn({ start: addDays(today, -14), end: addDays(today, -1) }).filter(
    (day) => weekdayOf(day) % 6 !== 0,
  );
  const day = (workday: number) => workdays[workday] as Day;
  return {
    day,
    at: (workday: number, time: string) => at(`${day(workday)} ${time}`),
    setUpAt: at(`${addDays(today, -21)} 18:30`),
    say: ([english, spanish]: Words) => (language === 'en' ? english : spanish),
  };
}

export type Timeline = ReturnType<typeof timelineOf>;
