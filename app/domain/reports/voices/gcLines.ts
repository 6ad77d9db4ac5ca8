import { daysBetween } from '../../calendar';
import { byArea } from '../areas';
import { point, section } from '../body';
import {
  doneItems,
  hoursOf,
  isOneDay,
  notesOfKind,
  openItems,
  type CrewDay,
  type Facts,
  type NoteFact,
  type PhotoFact,
} from '../facts';
import { capitalized, joined, sentences, withAside, type Wording } from '../wording';
import { highlightsOf } from './voice';

export const WORK_KINDS = ['weather', 'work', 'delivery', 'reading'] as const;
export const HOLDUP_KINDS = ['delay', 'need'] as const;
const MOST_PHOTO_NOTES = 6;

export function shiftLine(person: CrewDay, { say, format }: Wording) {
  const shifts = person.shifts.map((shift) => shift.map(format.clockTime).join('–')).join(', ');
  return point(person.name, withAside(say('gc.hours', { hours: hoursOf([person]) }), shifts));
}

export const noteLine = ({ area, text }: NoteFact, label?: string) =>
  point(joined(', ', label, area), sentences(text));

export const logLines = (
  notes: readonly NoteFact[],
  kinds: typeof WORK_KINDS | typeof HOLDUP_KINDS,
  { say }: Wording,
) =>
  kinds.flatMap((kind) =>
    notes.filter((note) => note.kind === kind).map((note) => noteLine(note, say(`note.${kind}`))),
  );

export function photoText(photo: PhotoFact, { photoNumbers, when }: Wording, dated: boolean): string {
  const aside = joined(', ', photoNumbers([photo]), when(photo, dated ? 'monthDay' : null));
  return photo.note ? withAside(photo.note, aside) : sentences(capitalized(aside));
}

export const photoNoteLine = (photo: PhotoFact, wording: Wording, dated = false) =>
  point(joined(', ', wording.category(photo), photo.area), photoText(photo, wording, dated));

export const damageIn = (photos: readonly PhotoFact[]) =>
  photos.filter(({ category }) => category === 'damage');

/** The notes of a few of the `telling` photos, then the numbers of the rest. */
export function photoLines(photos: readonly PhotoFact[], telling: readonly PhotoFact[], wording: Wording) {
  const told = highlightsOf(telling, MOST_PHOTO_NOTES);
  const index = byArea(photos.filter((photo) => !told.includes(photo))).map(([area, group]) =>
    joined(' ', wording.numbered(group).numbers, area && `(${area})`),
  );
  return [
    ...told.map((photo) => photoNoteLine(photo, wording)),
    point(wording.say(told.length > 0 ? 'gc.otherPhotos' : 'gc.photos'), sentences(index.join('; '))),
  ];
}

export function punchSections(facts: Facts, { say, day, photoNumbers }: Wording) {
  const lines = (items: Facts['items']) =>
    items.map(({ number, text, photo, listedOn, doneOn }) => {
      const age = say('gc.listed', {
        day: day(listedOn, 'monthDay'),
        count: daysBetween(listedOn, facts.range.end),
      });
      const status = doneOn ? !isOneDay(facts) && day(doneOn, 'monthDay') : age;
      const label = facts.template === 'punch' && joined(', ', `#${number}`, photo?.area);
      return point(
        label,
        withAside(text, joined('; ', status, photo && photoNumbers([photo]))),
        doneOn ? 'done' : 'open',
      );
    });
  return [section(say('gc.open'), lines(openItems(facts))), section(say('gc.done'), lines(doneItems(facts)))];
}

export function notesSection(facts: Facts, { say, day }: Wording, kind: 'next' | 'need') {
  const notes = notesOfKind(facts, kind);
  const earlier = notes.find((note) => note.day !== facts.range.end);
  const heading = earlier ? say('gc.nextAsOf', { day: day(earlier.day, 'monthDay') }) : say(`note.${kind}`);
  return section(
    heading,
    notes.map((note) => noteLine(note)),
  );
}
