import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import type { Day, DayRange } from './calendar';
import type { Language } from './records/language';
import { wallClockOf } from './timeZone';

const STYLES = {
  en: {
    locale: enUS,
    dayHalves: ['AM', 'PM'],
    days: {
      weekday: 'EEE',
      month: 'MMMM yyyy',
      monthDay: 'MMM d',
      short: 'EEE, MMM d',
      medium: 'MMM d, yyyy',
      long: 'MMMM d, yyyy',
      spoken: 'EEEE, MMMM d',
      full: 'EEEE, MMMM d, yyyy',
    },
  },
  es: {
    locale: es,
    dayHalves: ['a.\u00A0m.', 'p.\u00A0m.'],
    days: {
      weekday: 'EEE',
      month: "MMMM 'de' yyyy",
      monthDay: 'd MMM',
      short: 'EEE d MMM',
      medium: 'd MMM yyyy',
      long: "d 'de' MMMM 'de' yyyy",
      spoken: "EEEE d 'de' MMMM",
      full: "EEEE d 'de' MMMM 'de' yyyy",
    },
  },
} as const;

export type DayStyle = keyof (typeof STYLES)['en']['days'];

// North American Spanish writes numbers and dollars as English does.
const withThousands = (digits: string) => digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');

function createFormatter(language: Language) {
  const { locale, days, dayHalves } = STYLES[language];
  const day = (date: Day, style: DayStyle = 'medium') => format(parseISO(date), days[style], { locale });
  const clockTime = (hoursAndMinutes: string) => {
    const hour = Number(hoursAndMinutes.slice(0, 2));
    return `${hour % 12 || 12}${hoursAndMinutes.slice(2)} ${dayHalves[hour < 12 ? 0 : 1]}`;
  };
  return {
    day,
    /** From `HH:mm`. */
    clockTime,
    time: (instant: number, timeZone: string) => clockTime(wallClockOf(instant, timeZone).time),
    dayAndTime(instant: number, timeZone: string, style?: DayStyle) {
      const wall = wallClockOf(instant, timeZone);
      return `${day(wall.day, style)}, ${clockTime(wall.time)}`;
    },
    dayRange({ start, end }: DayRange) {
      if (start === end) return day(start);
      return `${day(start, start.slice(0, 4) === end.slice(0, 4) ? 'monthDay' : 'medium')} – ${day(end)}`;
    },
    count: (value: number) => withThousands(value.toFixed(0)),
    money: (cents: number) => `${cents < 0 ? '-' : ''}$${withThousands((Math.abs(cents) / 100).toFixed(2))}`,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

export const formatters: Record<Language, Formatter> = {
  en: createFormatter('en'),
  es: createFormatter('es'),
};
