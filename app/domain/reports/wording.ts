import type { TFunction } from 'i18next';
import type { Day, DayRange } from '../calendar';
import { formatters, type DayStyle } from '../format';
import type { Language } from '../records/language';
import { daysOf, type PhotoFact } from './facts';

export type Say = TFunction<'translation', 'reportText'>;

type Piece = string | false | null | undefined;

export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const joined = (separator: string, ...pieces: Piece[]) => pieces.filter(Boolean).join(separator);

/** Runs pieces together, adding a period to each that has no ending of its own. */
export function sentences(...pieces: Piece[]): string {
  return joined(' ', ...pieces.map((piece) => piece && (/[.!?…:]["”’]?$/.test(piece) ? piece : `${piece}.`)));
}

/** "Tarp is on." with "photo 2" gives "Tarp is on (photo 2)." The period of "p. m." stays. */
export function withAside(text: string, aside: Piece): string {
  return sentences(aside ? `${text.replace(/([^.\s]{2}|\d)\.$/, '$1')} (${aside})` : text);
}

export const quoted = (text: string) => text && `“${text}”`;

const WITH_YEAR: Partial<Record<DayStyle, DayStyle>> = {
  spoken: 'full',
  short: 'medium',
  monthDay: 'medium',
};

/** A language's ways with lists, numbers, dates and photo references. */
export function wordingFor(language: Language, say: Say, range: DayRange) {
  const format = formatters[language];
  const year = range.end.slice(0, 4);

  function list(items: readonly string[]): string {
    const last = items.at(-1) ?? '';
    if (items.length < 2) return last;
    return say('list', { first: items.slice(0, -1).join(', '), last });
  }

  /** "1, 2 and 5–9" */
  function numberList(numbers: readonly number[]): string {
    const runs: number[][] = [];
    for (const number of [...numbers].sort((a, b) => a - b)) {
      if (runs.at(-1)?.at(-1) === number - 1) runs.at(-1)?.push(number);
      else runs.push([number]);
    }
    return list(runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String))));
  }

  /** A day of another year than the report's names its year. */
  const day = (date: Day, style: DayStyle) =>
    format.day(date, date.startsWith(year) ? style : (WITH_YEAR[style] ?? style));

  /** The values for a text that has a `_span` form for more than one day. */
  const dates = ({ start, end }: DayRange, style: DayStyle) => ({
    start: day(start, style),
    end: day(end, style),
    context: start === end ? undefined : ('span' as const),
  });

  const numbered = (things: readonly { number: number }[]) => ({
    count: things.length,
    numbers: numberList(things.map(({ number }) => number)),
  });

  return {
    say,
    format,
    list,
    day,
    dates,
    numbered,
    datesOf(photos: readonly PhotoFact[], style: DayStyle) {
      const days = daysOf(photos);
      return dates({ start: days[0] ?? range.start, end: days.at(-1) ?? range.end }, style);
    },
    /** The values for a text that counts, with a small `number` spelled out. */
    counted: ({ length }: { length: number }) => ({
      count: length,
      number: say('smallNumbers').split(' ')[length] ?? format.count(length),
    }),
    photoNumbers: (photos: readonly PhotoFact[]) => say('photoNumbers', numbered(photos)),
    category: ({ category }: PhotoFact) => say(`category.${category}`),
    /** As much of when it was taken as the reader may see. With no style, the day goes without saying. */
    when({ day: date, time, provenance, isFileDate }: PhotoFact, style: DayStyle | null) {
      const clock = joined(' ', time && format.clockTime(time), provenance?.zoneName);
      const moment = joined(', ', style && day(date, style), clock);
      return isFileDate && moment ? say('fileDate', { moment }) : moment;
    },
  };
}

export type Wording = ReturnType<typeof wordingFor>;
