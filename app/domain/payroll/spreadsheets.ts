import type { DayRange } from '../calendar';
import { BYTE_ORDER_MARK, writeCsv, type CsvCell } from '../csv';
import { hundredthsText } from './hours';
import { allKinds, kindsIn, type Timesheet } from './timesheet';

const HEADINGS = { regular: 'regular hours', overtime: 'overtime hours', doubleTime: 'double time hours' };

export const hoursCell = (hundredths: number): CsvCell => ({ number: hundredthsText(hundredths) });

export const fileStem = (subject: string, { start, end }: DayRange) => `${subject}-${start}-to-${end}`;

/** One row per person, date and job. */
export function payrollCsv({ people, hasDoubleTime }: Timesheet): string {
  const lines: CsvCell[][] = [
    ['name', 'date', 'job', HEADINGS.regular, HEADINGS.overtime, 'break minutes', HEADINGS.doubleTime],
    ...people.flatMap(({ name, rows }) =>
      rows.map(({ day, jobName, hundredths, breakMinutes }) => [
        name,
        day,
        jobName,
        hoursCell(hundredths.regular),
        hoursCell(hundredths.overtime),
        { number: String(breakMinutes) },
        hoursCell(hundredths.doubleTime),
      ]),
    ),
  ];
  return BYTE_ORDER_MARK + writeCsv(hasDoubleTime ? lines : lines.map((line) => line.slice(0, -1)));
}

/** One row per person, for keying in by hand. */
export function totalsCsv(sheet: Timesheet): string {
  const { period, people } = sheet;
  const kinds = kindsIn(sheet);
  const hourHeadings = [...kinds.map((kind) => HEADINGS[kind]), 'worked hours'];
  const rows = people.map(({ name, hundredths, breakMinutes, grossCents }) => [
    name,
    period.start,
    period.end,
    ...kinds.map((kind) => hoursCell(hundredths[kind])),
    hoursCell(allKinds(hundredths)),
    { number: String(breakMinutes) },
    { number: grossCents === null ? '' : (grossCents / 100).toFixed(2) },
  ]);
  const headings = [
    'name',
    'period start',
    'period end',
    ...hourHeadings,
    'break minutes',
    'estimated gross pay',
  ];
  return BYTE_ORDER_MARK + writeCsv([headings, ...rows]);
}
