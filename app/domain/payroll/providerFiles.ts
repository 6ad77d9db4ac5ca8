import type { Day } from '../calendar';
import { inertText, writeCsv } from '../csv';
import { HOUR_KINDS, type Figures, type Provider, type ProviderSetup } from '../records/pay';
import { fileNamePart, oneLine } from '../text';
import { fileStem, hoursCell } from './spreadsheets';
import type { Timesheet } from './timesheet';

export interface TextFile {
  name: string;
  text: string;
}

/** The sheet holds only the people who go in the file. */
type Layout = (sheet: Timesheet, setup: ProviderSetup) => TextFile;

const kindsWorked = ({ minutes }: Figures) => HOUR_KINDS.filter((kind) => minutes[kind] > 0);
const blanks = (count: number) => Array.from({ length: count }, () => '');
const usDate = (day: Day, yearDigits: 2 | 4) =>
  `${day.slice(5, 7)}/${day.slice(8)}/${day.slice(4 - yearDigits, 4)}`;

const gusto: Layout = ({ period, people }, { workers }) => {
  const headings =
    'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours';
  const rows = people.map(({ crewId, hundredths }) => {
    const { lastName = '', firstName = '', workerId = '' } = workers[crewId] ?? {};
    return [lastName, firstName, '', workerId, ...HOUR_KINDS.map((kind) => hoursCell(hundredths[kind]))];
  });
  return { name: `${fileStem('gusto', period)}.csv`, text: writeCsv([headings.split(','), ...rows]) };
};

const ADP_FREQUENCIES = { weekly: 'W', biweekly: 'B', semimonthly: 'S' };

const adpRun: Layout = ({ period, people, rules }, { accountCodes, workers }) => {
  const headings =
    'IID,Pay Frequency,Pay Period Start,Pay Period End,Employee ID,Earnings Code,Pay Hours,Dollars,Separate Check,Worked In Dept,Rate Code';
  const rows = people.flatMap((person) =>
    kindsWorked(person).map((kind) => [
      accountCodes.companyCode ?? '',
      ADP_FREQUENCIES[rules[0].payPeriod],
      usDate(period.start, 4),
      usDate(period.end, 4),
      workers[person.crewId]?.workerId ?? '',
      kind === 'regular' ? 'REG' : (accountCodes[kind] ?? ''),
      hoursCell(person.hundredths[kind]),
      ...['', '0', '', 'BASE'],
    ]),
  );
  return {
    name: `${fileStem('adp-run', period)}.csv`,
    text: writeCsv([['##GENERIC## V1.0'], headings.split(','), ...rows]),
  };
};

const adpWorkforceNow: Layout = ({ period, people }, { accountCodes, workers }) => {
  const headings = 'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount';
  const companyCode = (accountCodes.companyCode ?? '').toUpperCase();
  const batchId = period.end.slice(2).replaceAll('-', '');
  const hoursOrBlank = (hundredths: number) => (hundredths > 0 ? hoursCell(hundredths) : '');
  const rows = people.map(({ crewId, hundredths }) => [
    companyCode,
    batchId,
    workers[crewId]?.workerId ?? '',
    hoursOrBlank(hundredths.regular),
    hoursOrBlank(hundredths.overtime),
    hundredths.doubleTime > 0 ? (accountCodes.doubleTime ?? '') : '',
    hoursOrBlank(hundredths.doubleTime),
  ]);
  return {
    name: `PR${fileNamePart(companyCode).padEnd(3, '_')}EPI.csv`,
    text: writeCsv([headings.split(','), ...rows]),
  };
};

const paychexFlex: Layout = ({ period, people }, { accountCodes, workers }) => {
  const headings =
    'Client ID,Worker ID,Org,Job Number,Pay Component,Rate,Rate Number,Hours,Units,Line Date,Amount,Check Seq Number,Override State,Override Local,Override Local Jurisdiction,Labor Assignment';
  const rows = people.flatMap((person) =>
    kindsWorked(person).map((kind) => [
      accountCodes.companyCode ?? '',
      workers[person.crewId]?.workerId ?? '',
      ...blanks(2),
      accountCodes[kind] ?? '',
      ...blanks(2),
      hoursCell(person.hundredths[kind]),
      ...blanks(8),
    ]),
  );
  return { name: `${fileStem('paychex', period)}.csv`, text: writeCsv([headings.split(','), ...rows]) };
};

const IIF_LONGEST_MINUTES = 23 * 60 + 59;

/** Exact minutes as H:MM, in as many parts as it takes to keep each to 23:59. */
function iifDurations(minutes: number): string[] {
  const part = Math.min(minutes, IIF_LONGEST_MINUTES);
  if (part === 0) return [];
  return [`${Math.floor(part / 60)}:${String(part % 60).padStart(2, '0')}`, ...iifDurations(minutes - part)];
}

const quickBooksDesktop: Layout = ({ period, people }, { accountCodes, workers }) => {
  const headings = '!TIMEACT,DATE,JOB,EMP,ITEM,PITEM,DURATION,PROJ,NOTE,XFERTOPAYROLL,BILLINGSTATUS';
  const lines = people.flatMap(({ crewId, rows }) =>
    rows.flatMap(({ day, jobName, minutes }) =>
      HOUR_KINDS.flatMap((kind) => {
        const [name = '', item = ''] = [workers[crewId]?.listedName, accountCodes[kind]];
        return iifDurations(minutes[kind]).map((duration) => [
          ...['TIMEACT', usDate(day, 2), '', name, '', item],
          ...[duration, '', jobName, 'Y', '0'],
        ]);
      }),
    ),
  );
  const text = [headings.split(','), ...lines]
    .map((cells) => `${cells.map((cell) => inertText(oneLine(cell))).join('\t')}\r\n`)
    .join('');
  return { name: `${fileStem('quickbooks', period)}.iif`, text };
};

const LAYOUTS: Record<Provider, Layout> = { gusto, adpRun, adpWorkforceNow, paychexFlex, quickBooksDesktop };

export const providerFile: Layout = (sheet, setup) => LAYOUTS[setup.provider](sheet, setup);
