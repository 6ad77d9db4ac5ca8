import type { WorkedTime } from '../payroll/workedTime';
import type { Company } from '../records/company';
import type { Job } from '../records/job';
import type { ChangeOrder, DailyNote, NoteKind, PunchItem } from '../records/jobNotes';
import type { Photo } from '../records/photo';
import type { ReportAudience, ReportChoice, ReportPicks } from '../records/report';
import type { TimeEntry } from '../records/time';
import { dayOf } from '../timeZone';
import { byArea } from './areas';
import { idsOfPair, pairPhotos } from './pairs';

/** A job's records for a report's dates, each list in time order. Nothing is filtered for a reader yet. */
export interface ReportRecords {
  company: Company;
  job: Job;
  /** With those of other days that a punch item or a change order points to. */
  photos: Photo[];
  notes: DailyNote[];
  punchItems: PunchItem[];
  changeOrders: ChangeOrder[];
  workedTime: WorkedTime[];
  entries: TimeEntry[];
}

export const NOTE_KINDS_READ_BY: Record<ReportAudience, readonly NoteKind[]> = {
  client: ['work', 'delivery', 'delay', 'need', 'next'],
  gc: ['weather', 'work', 'delivery', 'reading', 'delay', 'need', 'next'],
  inspector: ['weather', 'work', 'delivery', 'reading'],
  changeOrder: ['work', 'reading', 'delay'],
};

function notesFor({ template, audience, rangeEnd }: ReportChoice, all: DailyNote[], paired: Photo[]) {
  const notes = all.filter(({ kind }) => NOTE_KINDS_READ_BY[audience].includes(kind));
  switch (template) {
    case 'daily': {
      // Each day's plan replaces the one before.
      const lastPlanned = notes.filter(({ kind }) => kind === 'next').at(-1)?.date;
      return notes.filter(({ kind, date }) => kind !== 'next' || date === lastPlanned);
    }
    case 'beforeAfter': {
      const days = audience === 'changeOrder' ? [] : paired.map(({ takenOn }) => takenOn);
      const isBetween = (date: string) => days.some((day) => day <= date) && days.some((day) => day >= date);
      const areas = [null, ...paired.map(({ area }) => area)];
      return notes.filter(
        ({ kind, area, date }) => kind === 'work' && areas.includes(area) && isBetween(date),
      );
    }
    case 'punch':
      return notes.filter(({ kind, date }) => (kind === 'need' || kind === 'next') && date === rangeEnd);
    case 'photoLog':
      return [];
  }
}

function changeOrderFor({ audience, rangeEnd }: ReportChoice, orders: ChangeOrder[], picks: ReportPicks) {
  if (audience !== 'changeOrder') return undefined;
  const picked = orders.find(({ id }) => id === picks.changeOrderId);
  return picked ?? orders.filter(({ date }) => date <= rangeEnd).at(-1) ?? orders[0];
}

/** What a report could hold (`offered`), and what it does hold once the unticked records are out. */
export function chooseContents(choice: ReportChoice, records: ReportRecords, picks: ReportPicks) {
  const { template, audience, rangeStart, rangeEnd } = choice;
  const leftOut = new Set(picks.leftOutIds);
  const isTicked = ({ id }: { id: string }) => !leftOut.has(id);
  const isInRange = (day: string) => day >= rangeStart && day <= rangeEnd;
  const dayAt = (instant: number) => dayOf(instant, records.company.timeZone);

  const showable = new Map(
    records.photos.filter(({ isPrivate }) => !isPrivate).map((photo) => [photo.id, photo]),
  );
  const photosWith = (ids: (string | null)[]) => ids.flatMap((id) => showable.get(id ?? '') ?? []);
  const inRange = [...showable.values()].filter(({ takenOn }) => isInRange(takenOn));

  const pairable = template === 'beforeAfter' ? inRange.filter(isTicked) : [];
  const pairs = pairPhotos(pairable, picks.pairs);
  const paired = photosWith(pairs.flatMap(idsOfPair));

  // An item stands as it stood on the report's last day.
  const items = (template === 'daily' || template === 'punch' ? records.punchItems : [])
    .map(({ id, text, photoId, createdAt, doneAt }) => {
      const doneOn = doneAt !== null && dayAt(doneAt) <= rangeEnd ? dayAt(doneAt) : null;
      return { id, text, photoId, listedOn: dayAt(createdAt), doneOn };
    })
    .filter(({ listedOn, doneOn }) => (doneOn ? isInRange(doneOn) : listedOn <= rangeEnd))
    .filter(() => audience !== 'changeOrder' || template === 'punch')
    .sort((a, b) => Number(a.doneOn !== null) - Number(b.doneOn !== null));

  const templatePhotos = {
    daily: () => inRange,
    photoLog: () => inRange,
    beforeAfter: () => [
      ...paired,
      ...inRange.filter(
        ({ id, category }) => category === 'before' || category === 'after' || leftOut.has(id),
      ),
    ],
    punch: () => {
      const attached = new Set(records.punchItems.map(({ photoId }) => photoId));
      return [
        ...photosWith(items.filter(isTicked).map(({ photoId }) => photoId)),
        ...inRange.filter(({ id, category }) => category === 'punch' && !attached.has(id)),
      ];
    },
  }[template]();
  const goesByArea = audience === 'client' && templatePhotos === inRange;

  const changeOrder = changeOrderFor(choice, records.changeOrders, picks);
  const evidence = photosWith(changeOrder?.photoIds ?? []).sort((a, b) => a.takenAt - b.takenAt);
  const photos = new Set([
    ...evidence.filter((photo) => !paired.includes(photo)),
    ...(goesByArea ? byArea(inRange).flatMap(([, group]) => group) : templatePhotos),
  ]);
  const notes = notesFor(
    choice,
    records.notes.filter(({ date }) => isInRange(date)),
    paired,
  );

  return {
    offered: { photos: [...showable.values()].filter((photo) => photos.has(photo)), notes, items },
    /** In the order of their numbers. */
    photos: [...photos].filter(isTicked),
    notes: notes.filter(isTicked),
    items: items.filter(isTicked),
    pairable,
    pairs,
    changeOrder,
  };
}

export type ReportContents = ReturnType<typeof chooseContents>;
