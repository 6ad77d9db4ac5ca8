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

const FIGURE_WIDTHS = { worked: 86, regular: 76, overtime: 72, doubleTime: 60, breaks: 54 };
const DATE_WIDTH = 88;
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

  function dayRows({ day, rows, entries }: CardDay, dense: boolean): string[][] {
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
      const lines = [inOneLine([row.jobName, ...flags]), ...punches];
      return [[format.day(day, 'short'), dense ? inOneLine(lines) : lines.join('\n'), ...cellsOf(row)]];
    });
  }

  function hoursTable(card: Timecard, dense: boolean): Block {
    const rows = card.days.flatMap((day) => dayRows(day, dense));
    const figures = statsOf(card).map(({ label, column }) => ({
      label,
      numeric: true,
      weight: FIGURE_WIDTHS[column],
    }));
    const widthLeft = PAGE.width - DATE_WIDTH - sumOf(figures, ({ weight }) => weight);
    const columns = [
      { label: t('payroll.timecard.date'), weight: DATE_WIDTH },
      { label: t('payroll.timecard.punches'), weight: widthLeft },
      ...figures,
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
    const ending = [
      paragraph(inOneLine([...new Set(sheet.rules.flatMap(words.overtimeRules))]), 'note'),
      ...correctionBlocks(card),
      ...together([
        paragraph(t('payroll.timecard.statement')),
        signatureLine(t('payroll.timecard.worker', { name: card.name }), t('payroll.timecard.date')),
        signatureLine(t('payroll.timecard.supervisor'), t('payroll.timecard.date')),
      ]),
    ];
    const pageOf = (...hours: Block[]) => [heading(card.name), ...hours, ...ending];
    const spacious = hoursTable(card, false);
    // To keep a person on one page, the boxes go first, as they only repeat the total. Then the rows close up.
    const layouts = [pageOf(statBoxes(statsOf(card)), spacious), pageOf(spacious)];
    const fitting = layouts.find((blocks) => sumOf(blocks, ({ height }) => height) <= ROOM_UNDER_LETTERHEAD);
    return fitting ?? pageOf(hoursTable(card, true));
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
