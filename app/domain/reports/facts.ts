import type { Day, DayRange } from '../calendar';
import { groupBy, sumOf } from '../collections';
import { hasLocation } from '../fences';
import { createRunningRounder, hundredthsText } from '../payroll/hours';
import type { ChangeOrder, DailyNote } from '../records/jobNotes';
import type { Photo } from '../records/photo';
import type { ReportAudience, ReportChoice } from '../records/report';
import { oneLine } from '../text';
import { wallClockOf } from '../timeZone';
import type { ReportContents, ReportRecords } from './contents';
import { zoneNameAt } from './zoneName';

/** Where and how a photo was recorded. Only an inspector gets it. */
export interface Provenance extends Pick<Photo, 'source' | 'sha256'> {
  zoneName: string;
  place: { lat: number; lng: number; accuracyM: number | null } | null;
  isMarkedUp: boolean;
}

export interface PhotoFact extends Pick<Photo, 'id' | 'area' | 'category' | 'note' | 'favorite'> {
  number: number;
  day: Day;
  /** The picture held no capture time. */
  isFileDate: boolean;
  /** `HH:mm`. A client gets the day alone. */
  time: string | null;
  provenance: Provenance | null;
}

export type NoteFact = Pick<DailyNote, 'id' | 'kind' | 'area' | 'text'> & { day: Day };

export interface ItemFact {
  number: number;
  text: string;
  listedOn: Day;
  doneOn: Day | null;
  photo: PhotoFact | null;
}

export interface CrewDay {
  crewId: string;
  name: string;
  day: Day;
  /** Worked time in hundredths of an hour. */
  hundredths: number;
  /** From clock-in to clock-out as `HH:mm`. Empty when a shift crossed midnight. */
  shifts: [string, string][];
}

export interface ChangeFact extends Pick<
  ChangeOrder,
  'number' | 'date' | 'scopeChange' | 'reason' | 'addedCostCents' | 'addedDays'
> {
  evidence: PhotoFact[];
}

/** All that one audience may see. Text, pages and CSV are made from this alone, so they cannot leak more. */
export interface Facts extends Pick<ReportChoice, 'template' | 'audience' | 'language'> {
  range: DayRange;
  company: { name: string; contactLine: string | null };
  job: { name: string; clientName: string | null; address: string | null; referenceLines: string[] };
  photos: PhotoFact[];
  pairs: [before: PhotoFact, after: PhotoFact][];
  notes: NoteFact[];
  items: ItemFact[];
  crewDays: CrewDay[];
  change: ChangeFact | null;
}

function provenanceOf(photo: Photo): Provenance {
  const { accuracyM, source, sha256, markup, takenAt, timeZone } = photo;
  const place = hasLocation(photo) ? { lat: photo.lat, lng: photo.lng, accuracyM } : null;
  return { zoneName: zoneNameAt(takenAt, timeZone), place, source, sha256, isMarkedUp: markup.length > 0 };
}

function photoFact(photo: Photo, number: number, audience: ReportAudience): PhotoFact {
  const { id, area, category, note, favorite, takenOn, takenAt, timeZone, timeSource } = photo;
  return {
    id,
    number,
    area,
    category,
    favorite,
    note: oneLine(note),
    day: takenOn,
    isFileDate: timeSource === 'file',
    time: audience === 'client' ? null : wallClockOf(takenAt, timeZone).time,
    provenance: audience === 'inspector' ? provenanceOf(photo) : null,
  };
}

function crewDaysOf({ workedTime, entries }: ReportRecords): CrewDay[] {
  const shiftsOf = groupBy(
    entries.flatMap(({ crewId, clockIn, clockOut, timeZone }) => {
      const [from, to] = [wallClockOf(clockIn, timeZone), wallClockOf(clockOut ?? clockIn, timeZone)];
      return [...new Set([from.day, to.day])].map((day) => ({ key: crewId + day, from, to }));
    }),
    ({ key }) => key,
  );
  const worked = workedTime.filter(({ workedMinutes }) => workedMinutes > 0);
  return [...groupBy(worked, ({ crewId }) => crewId).values()].flatMap((days) => {
    const round = createRunningRounder();
    return days.map(({ crewId, crewName, day, workedMinutes }): CrewDay => {
      const shifts = shiftsOf.get(crewId + day) ?? [];
      const areWithinDay = shifts.every(({ from, to }) => from.day === to.day);
      return {
        crewId,
        name: crewName,
        day,
        hundredths: round(workedMinutes),
        shifts: areWithinDay ? shifts.map(({ from, to }) => [from.time, to.time]) : [],
      };
    });
  });
}

export function gatherFacts(choice: ReportChoice, records: ReportRecords, contents: ReportContents): Facts {
  const { template, audience, language, rangeStart, rangeEnd } = choice;
  const { name, clientName, address, referenceLines } = records.job;
  const photos = contents.photos.map((photo, index) => photoFact(photo, index + 1, audience));
  const photoById = new Map(photos.map((photo) => [photo.id, photo]));
  const order = contents.changeOrder;

  return {
    template,
    audience,
    language,
    range: { start: rangeStart, end: rangeEnd },
    company: { name: records.company.name, contactLine: records.company.contactLine },
    job: { name, clientName, address, referenceLines },
    photos,
    pairs: contents.pairs.flatMap(({ beforeId, afterId }): Facts['pairs'] => {
      const [before, after] = [photoById.get(beforeId), photoById.get(afterId)];
      return before && after ? [[before, after]] : [];
    }),
    notes: contents.notes.map(({ id, kind, area, text, date }) => ({ id, kind, area, text, day: date })),
    items: contents.items.map(({ text, listedOn, doneOn, photoId }, index) => ({
      number: index + 1,
      text,
      listedOn,
      doneOn,
      photo: photoById.get(photoId ?? '') ?? null,
    })),
    crewDays: audience === 'gc' ? crewDaysOf(records) : [],
    change: order ? { ...order, evidence: photos.filter(({ id }) => order.photoIds.includes(id)) } : null,
  };
}

export const isOneDay = ({ range }: Facts) => range.start === range.end;
export const notesOfKind = ({ notes }: Facts, wanted: NoteFact['kind']) =>
  notes.filter(({ kind }) => kind === wanted);
export const openItems = ({ items }: Facts) => items.filter(({ doneOn }) => doneOn === null);
export const doneItems = ({ items }: Facts) => items.filter(({ doneOn }) => doneOn !== null);

/** Those that are neither in a pair, nor evidence, nor an item's. */
export function loosePhotos({ photos, pairs, items, change }: Facts): PhotoFact[] {
  const placed = new Set([...pairs.flat(), ...items.map(({ photo }) => photo), ...(change?.evidence ?? [])]);
  return photos.filter((photo) => !placed.has(photo));
}

export function daysOf(...lists: (readonly { day: Day }[])[]): Day[] {
  return [...new Set(lists.flat().map(({ day }) => day))].sort();
}

export function hasNothing({ photos, notes, items, crewDays, change }: Facts): boolean {
  return !change && photos.length + notes.length + items.length + crewDays.length === 0;
}

export const hoursOf = (crewDays: readonly CrewDay[]) =>
  hundredthsText(sumOf(crewDays, ({ hundredths }) => hundredths));
export const headcountOf = (crewDays: readonly CrewDay[]) =>
  new Set(crewDays.map(({ crewId }) => crewId)).size;
