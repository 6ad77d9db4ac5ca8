import { groupBy } from '../../collections';
import {
  heading,
  listItem,
  paragraph,
  signatureLine,
  statBoxes,
  together,
  type Stat,
} from '../../print/blocks';
import { framedDocument, type Letterhead } from '../../print/frame';
import { html } from '../../print/html';
import { PAGE, type Block } from '../../print/pages';
import { INKS, ON_A_PHONE } from '../../print/styles';
import { table } from '../../print/table';
import { readBody, type Section } from '../body';
import type { ComposedReport } from '../compose';
import {
  daysOf,
  doneItems,
  headcountOf,
  hoursOf,
  isOneDay,
  notesOfKind,
  openItems,
  type Facts,
} from '../facts';
import { joined, type Wording } from '../wording';
import { FIGURE_STYLES, type Picture } from './figures';
import { galleryOf } from './gallery';
import { titleOf } from './titles';

const STYLES = `${FIGURE_STYLES}
.pause { height: 6px }
.parties { display: grid; grid-template-columns: 1fr 1fr; gap: 0 36px }
${ON_A_PHONE} { .parties { display: block } }
.choices { display: flex; gap: 36px; padding-top: 4px; font-weight: 700 }
.choices span::before { content: ''; display: inline-block; width: 13px; height: 13px; margin-right: 8px; border: 1px solid ${INKS.text}; vertical-align: -2px }`;

const PAUSE: Block = { html: html`<div class="pause"></div>`, height: 6, keepWithNext: true };

function sectionBlocks({ heading: title, lines }: Section): Block[] {
  const merged: Section['lines'] = [];
  for (const line of lines) {
    const last = merged.at(-1);
    if (typeof line === 'string' && typeof last === 'string') merged[merged.length - 1] = `${last}\n${line}`;
    else merged.push(line);
  }
  const blocks = merged.map((line) => (typeof line === 'string' ? paragraph(line) : listItem(line)));
  return blocks.length > 0 ? [title ? heading(title) : PAUSE, ...blocks] : [];
}

/** A figure that was not recorded gets no box, so that a blank never reads as zero. */
function statsOf(facts: Facts, { say, format }: Wording): Stat[] {
  const { audience, template, photos, notes, items, crewDays, change } = facts;
  const count = ({ length }: { length: number }) => length > 0 && format.count(length);
  const punchFigures = template === 'punch' &&
    items.length > 0 && {
      open: format.count(openItems(facts).length),
      done: format.count(doneItems(facts).length),
    };
  const figures = {
    client: {},
    gc: {
      crew: crewDays.length > 0 && format.count(headcountOf(crewDays)),
      hours: crewDays.length > 0 && hoursOf(crewDays),
      delays: count(notesOfKind(facts, 'delay')),
      ...(punchFigures || { open: count(openItems(facts)) }),
      photos: count(photos),
    },
    inspector: {
      ...punchFigures,
      photographs: count(photos),
      located: photos.length > 0 && format.count(photos.filter(({ provenance }) => provenance?.place).length),
      entries: count(notes),
      days: !isOneDay(facts) && !punchFigures && count(daysOf(photos, notes)),
    },
    changeOrder: {
      cost: change?.addedCostCents != null && format.money(change.addedCostCents),
      time: change?.addedDays != null && say('dayCount', { count: change.addedDays }),
      evidence: count(change?.evidence ?? []),
    },
  }[audience];
  const labels: Record<string, string> = say('stat', { returnObjects: true });
  return Object.entries(figures).flatMap(([name, value]) =>
    value ? { label: labels[name] ?? name, value } : [],
  );
}

function crewTable(facts: Facts, { say }: Wording): Block[] {
  const { crewDays, template } = facts;
  if (crewDays.length === 0 || (template === 'daily' && isOneDay(facts))) return [];
  const rowOf = (name: string, days: Facts['crewDays']) => [name, String(daysOf(days).length), hoursOf(days)];
  return [
    heading(say('crewTable.title')),
    table({
      columns: [
        { label: say('crewTable.name'), weight: 3 },
        { label: say('crewTable.days'), numeric: true },
        { label: say('crewTable.hours'), numeric: true },
      ],
      rows: [...groupBy(crewDays, ({ crewId }) => crewId).values()].map((days) =>
        rowOf(days[0]?.name ?? '', days),
      ),
      total: rowOf(say('crewTable.total'), crewDays),
    }),
  ];
}

function approval({ change, job, company }: Facts, { say }: Wording): Block[] {
  if (!change) return [];
  const choices = html`<p class="choices">
    <span>${say('approval.accept')}</span> <span>${say('approval.decline')}</span>
  </p>`;
  const signatures = [
    joined('\n', say('approval.client'), job.clientName),
    joined('\n', say('approval.contractor'), company.name),
  ].map((signer) => signatureLine(signer, say('approval.date'), (PAGE.width - 36) / 2));
  return together([
    heading(say('approval.title')),
    paragraph(say('approval.instruction', { number: change.number })),
    { html: choices, height: 26 },
    {
      html: html`<div class="parties">${signatures.map((line) => line.html)}</div>`,
      height: Math.max(...signatures.map(({ height }) => height)),
    },
  ]);
}

/** The one document behind the preview, the HTML file and the PDF. */
export function reportHtml(
  { facts, wording, body, labels }: Pick<ComposedReport, 'facts' | 'wording' | 'body' | 'labels'>,
  letterhead: Letterhead,
  pictures: ReadonlyMap<string, Picture>,
): string {
  const { say, format } = wording;
  const { job, range, change, audience, language } = facts;
  const stats = statsOf(facts, wording);
  const reader =
    audience === 'gc' || audience === 'inspector'
      ? say(`preparedFor.${audience}`)
      : job.clientName && say('preparedFor.name', { name: job.clientName });
  const particulars = joined(' · ', reader, job.address, ...job.referenceLines);

  const blocks = [
    ...(particulars ? [paragraph(particulars, 'note')] : []),
    ...(stats.length > 1 ? [statBoxes(stats)] : []),
    ...readBody(body.text, labels).flatMap(sectionBlocks),
    ...crewTable(facts, wording),
    ...approval(facts, wording),
    ...galleryOf(facts, wording, pictures),
  ];
  return framedDocument(
    {
      language,
      letterhead,
      title: titleOf(facts, wording),
      subtitles: [job.name, change ? format.day(change.date) : format.dayRange(range)],
      disclaimer: say('disclaimer'),
      pageLabel: (page, pageCount) => say('page', { page, pageCount }),
      styles: STYLES,
    },
    [blocks],
  );
}
