import type { TFunction } from 'i18next';
import { groupBy, sumOf } from '../collections';
import { formatters } from '../format';
import { heading, paragraph, signatureLine, statBoxes, together } from '../print/blocks';
import { framedDocument, type Letterhead } from '../print/frame';
import { PAGE, type Block } from '../print/pages';
import { table } from '../print/table';
import type { Language } from '../records/language';
import type { Correction, Figures } from '../records/pay';
import { dayOf } from '../timeZone';
import { flagsOf, type CardDay, type CardEntry, type Timecard } from './timecards';
import { kindsIn, type Timesheet } from './timesheet';
import { createPayWording, inOneLine } from './wording';

const FIGURE_WEIGHTS = { worked: 1.4, regular: 1.25, overtime: 1.25, doubleTime: 1.05, breaks: 0.95 };
const ROOM_UNDER_LETTERHEAD = PAGE.height - 150;

interface TimecardFacts {
  sheet: Timesheet;
  cards: readonly Timecard[];
  corrections: readonly Correction[];
  letterhead: Letterhead;
}

/** A page for each person: punches, hours, every correction, and lines to sign on. It shows no pay. */
export function timecardDocument(facts: TimecardFacts, language: Language, t: TFunction): string {
  const { sheet, cards, corrections, letterhead } = facts;
  const format = formatters[language];
  const words = createPayWording(t, format);
  const statsOf = (figures: Figures) => words.columns(figures, kindsIn(sheet));
  const cellsOf = (figures: Figures) => statsOf(figures).map(({ value }) => value);

  function dayRows({ day, rows, entries }: CardDay): string[][] {
    const counted = entries.filter(({ voidedAt }) => voidedAt === null);
    // Jobs go in the order worked, since that is the order in which overtime falls.
    return [...groupBy(counted, ({ jobId }) => jobId)].flatMap(([jobId, onJob]) => {
      const row = rows.find((other) => other.jobId === jobId);
      if (!row) return [];
      const flags = [...new Set(onJob.flatMap(flagsOf))].map((flag) => t(`timesheet.flag.${flag}`));
      const punches = onJob.map((entry) =>
        inOneLine([
          words.span(entry.clockIn, entry.clockOut, entry.timeZone, day),
          ...words.breaks(entry, entry.timeZone, day),
        ]),
      );
      return [
        [
          format.day(day, 'short'),
          [inOneLine([row.jobName, ...flags]), ...punches].join('\n'),
          ...cellsOf(row),
        ],
      ];
    });
  }

  function hoursTable(card: Timecard): Block {
    const rows = card.days.flatMap(dayRows);
    const columns = [
      { label: t('payroll.timecard.date'), weight: 1.3 },
      { label: t('payroll.timecard.punches'), weight: 5.4 },
      ...statsOf(card).map(({ label, column }) => ({ label, numeric: true, weight: FIGURE_WEIGHTS[column] })),
    ];
    return table({ columns, rows, total: [t('payroll.timecard.total'), '', ...cellsOf(card)] });
  }

  function correctionRows({ id, clockIn, timeZone }: CardEntry): string[][] {
    const day = dayOf(clockIn, timeZone);
    return corrections
      .filter(({ entryId }) => entryId === id)
      .map((correction) => {
        const [made, ...change] = words.correction(correction, timeZone, day);
        return [format.day(day, 'short'), change.join('\n'), `${correction.reason}\n${made}`];
      });
  }

  function correctionBlocks({ name, days }: Timecard): Block[] {
    const rows = [...new Set(days.flatMap(({ entries }) => entries))].flatMap(correctionRows);
    const columns = [
      { label: t('payroll.timecard.date') },
      { label: t('payroll.timecard.change'), weight: 4.6 },
      { label: t('timesheet.reason.label'), weight: 2.3 },
    ];
    return rows.length > 0
      ? [heading(t('payroll.timecard.corrections', { name })), table({ columns, rows })]
      : [];
  }

  const pages = cards.map((card) => {
    const [name, stats] = [heading(card.name), statBoxes(statsOf(card))];
    const body = [
      hoursTable(card),
      paragraph(inOneLine([...new Set(sheet.rules.flatMap(words.overtimeRules))]), 'note'),
      ...correctionBlocks(card),
      ...together([
        paragraph(t('payroll.timecard.statement')),
        signatureLine(t('payroll.timecard.worker', { name: card.name }), t('payroll.timecard.date')),
        signatureLine(t('payroll.timecard.supervisor'), t('payroll.timecard.date')),
      ]),
    ];
    // The boxes only repeat the table's total, so they give way to keep a person on one page.
    const hasRoom = sumOf([name, stats, ...body], ({ height }) => height) <= ROOM_UNDER_LETTERHEAD;
    return hasRoom ? [name, stats, ...body] : [name, ...body];
  });

  return framedDocument(
    {
      language,
      letterhead,
      title: t('payroll.timecard.title'),
      subtitles: [format.dayRange(sheet.period)],
      disclaimer: t('common.disclaimer'),
      pageLabel: (page, pageCount) => t('reportText.page', { page, pageCount }),
    },
    pages,
  );
}
