import type { TFunction } from 'i18next';
import { formatters } from '../format';
import { heading, paragraph, signatureLine, statBoxes, together } from '../print/blocks';
import { framedDocument, type Letterhead } from '../print/frame';
import type { Block } from '../print/pages';
import { table } from '../print/table';
import type { Language } from '../records/language';
import type { Correction, Figures } from '../records/pay';
import { dayOf } from '../timeZone';
import type { CardEntry, Timecard } from './timecards';
import { kindsIn, type Timesheet } from './timesheet';
import { createPayWording, inOneLine } from './wording';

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

  function hoursTable(card: Timecard): Block {
    const rows = card.days.flatMap(({ day, rows: jobRows, entries }) =>
      jobRows.map((row) => {
        const punches = entries
          .filter(({ jobId, voidedAt }) => jobId === row.jobId && voidedAt === null)
          .flatMap((entry) => [
            inOneLine([
              words.span(entry.clockIn, entry.clockOut, entry.timeZone, day),
              entry.editedReason && t('timesheet.flag.edited'),
              !entry.locationChecked && t('timesheet.flag.unchecked'),
            ]),
            ...words.breaks(entry, entry.timeZone, day),
          ]);
        return [format.day(day, 'short'), [row.jobName, ...punches].join('\n'), ...cellsOf(row)];
      }),
    );
    const columns = [
      { label: t('payroll.timecard.date'), weight: 1.15 },
      { label: t('payroll.timecard.punches'), weight: 3.4 },
      ...statsOf(card).map(({ label }) => ({ label, numeric: true })),
    ];
    return table({ columns, rows, total: [t('payroll.timecard.total'), '', ...cellsOf(card)] });
  }

  const correctionRows = ({ id, clockIn, timeZone }: CardEntry) =>
    corrections
      .filter(({ entryId }) => entryId === id)
      .map((correction) => [
        format.day(dayOf(clockIn, timeZone), 'short'),
        words.correction(correction, timeZone),
        correction.reason,
      ]);

  function correctionBlocks({ days }: Timecard): Block[] {
    const rows = [...new Set(days.flatMap(({ entries }) => entries))].flatMap(correctionRows);
    const columns = [
      { label: t('payroll.timecard.date') },
      { label: t('payroll.timecard.change'), weight: 4.8 },
      { label: t('timesheet.reason.label'), weight: 1.8 },
    ];
    return rows.length > 0 ? [heading(t('payroll.timecard.corrections')), table({ columns, rows })] : [];
  }

  const pages = cards.map((card) => [
    heading(card.name),
    statBoxes(statsOf(card)),
    hoursTable(card),
    paragraph(inOneLine([...new Set(sheet.rules.flatMap(words.overtimeRules))]), 'note'),
    ...correctionBlocks(card),
    ...together([
      paragraph(t('payroll.timecard.statement')),
      signatureLine(t('payroll.timecard.worker', { name: card.name }), t('payroll.timecard.date')),
      signatureLine(t('payroll.timecard.supervisor'), t('payroll.timecard.date')),
    ]),
  ]);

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
