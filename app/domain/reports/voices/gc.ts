import { daysBetween } from '../../calendar';
import { groupBy, sumOf } from '../../collections';
import { hundredthsText } from '../../payroll/hours';
import { byArea } from '../areas';
import { point, prose, section } from '../body';
import {
  daysOf,
  doneItems,
  isOneDay,
  loosePhotos,
  notesOfKind,
  openItems,
  type CrewDay,
  type Facts,
  type NoteFact,
  type PhotoFact,
} from '../facts';
import { capitalized, joined, sentences, withAside, type Wording } from '../wording';
import { highlightsOf, pairsByArea, type TemplateWriters, type Writer } from './voice';

const LOGGED_KINDS = ['weather', 'work', 'delivery', 'reading', 'delay', 'need'] as const;
const MOST_PHOTO_NOTES = 6;

export const hoursOf = (crewDays: readonly CrewDay[]) =>
  hundredthsText(sumOf(crewDays, ({ hundredths }) => hundredths));
export const headcountOf = (crewDays: readonly CrewDay[]) =>
  new Set(crewDays.map(({ crewId }) => crewId)).size;

const manpower = (crewDays: readonly CrewDay[], { say }: Wording) =>
  crewDays.length > 0 && say('gc.manpower', { count: headcountOf(crewDays), hours: hoursOf(crewDays) });

function summary(facts: Facts, wording: Wording, lead: string | false, tail?: string) {
  const { say, format } = wording;
  const { job, range, crewDays } = facts;
  const dates = isOneDay(facts)
    ? `${format.day(range.end, 'weekday')} ${format.day(range.end)}`
    : format.dayRange(range);
  const labor = joined(
    ' ',
    manpower(crewDays, wording),
    !isOneDay(facts) && say('gc.overDays', { count: daysOf(crewDays).length }),
  );
  return prose(
    sentences(`${job.name}, ${dates}`, lead, crewDays.length > 0 ? labor : say('gc.noHours'), tail),
  );
}

function crewLine(crewDays: readonly CrewDay[], { say, format }: Wording, withShifts: boolean) {
  const shiftsOf = ({ shifts }: CrewDay) =>
    withShifts ? shifts.map((shift) => shift.map(format.clockTime).join('–')).join(', ') : '';
  const groups = [...groupBy(crewDays, shiftsOf)].map(([shifts, people]) =>
    joined(
      ' ',
      people.map((person) => `${person.name} ${hoursOf([person])}`).join(', '),
      shifts && `(${shifts})`,
    ),
  );
  return point(say('gc.crew'), sentences(groups.join('; ')));
}

const noteLine = ({ area, text }: NoteFact, label?: string) =>
  point(joined(', ', label, area), sentences(text));

function photoNoteLine(photo: PhotoFact, { category, photoNumbers, when }: Wording, dated = false) {
  const aside = joined(', ', photoNumbers([photo]), when(photo, dated ? 'monthDay' : null));
  return point(
    joined(', ', category(photo), photo.area),
    photo.note ? withAside(photo.note, aside) : sentences(capitalized(aside)),
  );
}

const damageIn = (photos: readonly PhotoFact[]) => photos.filter(({ category }) => category === 'damage');

function photoIndex(photos: readonly PhotoFact[], { numbered }: Wording): string {
  return sentences(
    byArea(photos)
      .map(([area, group]) => joined(' ', numbered(group).numbers, area && `(${area})`))
      .join('; '),
  );
}

function punchSections(facts: Facts, { say, day, photoNumbers }: Wording) {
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

function notesSection(facts: Facts, { say, day }: Wording, kind: 'next' | 'need') {
  const notes = notesOfKind(facts, kind);
  const earlier = notes.find((note) => note.day !== facts.range.end);
  const heading = earlier ? say('gc.nextAsOf', { day: day(earlier.day, 'monthDay') }) : say(`note.${kind}`);
  return section(
    heading,
    notes.map((note) => noteLine(note)),
  );
}

/** A section for each day that has anything, headed by its headcount and hours. */
function dayLog(
  facts: Facts,
  wording: Wording,
  days: string[],
  linesFor: (day: Pick<Facts, 'photos' | 'notes' | 'crewDays'>) => ReturnType<typeof point>[],
) {
  const on = <Item extends { day: string }>(date: string, items: Item[]) =>
    items.filter(({ day }) => day === date);
  return days.map((date) => {
    const crewDays = on(date, facts.crewDays);
    const heading = joined(' · ', capitalized(wording.day(date, 'short')), manpower(crewDays, wording));
    return section(
      isOneDay(facts) ? wording.say('gc.log') : heading,
      linesFor({ crewDays, photos: on(date, facts.photos), notes: on(date, facts.notes) }),
    );
  });
}

const TEMPLATES: TemplateWriters = {
  daily(facts, wording) {
    const { say, list, day } = wording;
    const [delays, open] = [notesOfKind(facts, 'delay'), openItems(facts)];
    const delayDays = !isOneDay(facts) && `(${list(daysOf(delays).map((date) => day(date, 'monthDay')))})`;
    const inTheWay = joined(
      ', ',
      delays.length > 0 && joined(' ', say('gc.delayCount', { count: delays.length }), delayDays),
      open.length > 0 && say('gc.openCount', { count: open.length }),
    );
    return [
      summary(facts, wording, false, inTheWay),
      ...dayLog(
        facts,
        wording,
        daysOf(facts.crewDays, facts.notes, facts.photos),
        ({ crewDays, notes, photos }) => {
          const told = highlightsOf(
            isOneDay(facts) || notes.length === 0 ? photos : damageIn(photos),
            MOST_PHOTO_NOTES,
          );
          const untold = photos.filter((photo) => !told.includes(photo));
          return [
            crewLine(crewDays, wording, isOneDay(facts)),
            ...LOGGED_KINDS.flatMap((kind) =>
              notes.filter((note) => note.kind === kind).map((note) => noteLine(note, say(`note.${kind}`))),
            ),
            ...told.map((photo) => photoNoteLine(photo, wording)),
            point(say(told.length > 0 ? 'gc.otherPhotos' : 'gc.photos'), photoIndex(untold, wording)),
          ];
        },
      ),
      ...punchSections(facts, wording),
      notesSection(facts, wording, 'next'),
    ];
  },

  beforeAfter(facts, wording) {
    const { say, day, when, category, photoNumbers } = wording;
    const side = (photo: PhotoFact) => `${category(photo)}, ${when(photo, 'monthDay')}`;
    return [
      summary(facts, wording, say('gc.pairCount', { count: facts.pairs.length })),
      ...pairsByArea(facts).map(({ area, pairs, work }) =>
        section(area ?? say('noArea'), [
          ...pairs.map((pair) => point(capitalized(photoNumbers(pair)), sentences(...pair.map(side)))),
          ...work.map((note) =>
            point(`${say('note.work')}, ${day(note.day, 'monthDay')}`, sentences(note.text)),
          ),
        ]),
      ),
      section(
        say('gc.unpaired'),
        loosePhotos(facts).map((photo) => photoNoteLine(photo, wording, true)),
      ),
    ];
  },

  punch(facts, wording) {
    const { say } = wording;
    const done = doneItems(facts).length;
    const tally = joined(
      ', ',
      say('gc.openCount', { count: openItems(facts).length }),
      done > 0 && say('gc.doneCount', { count: done }),
    );
    return [
      summary(facts, wording, tally),
      ...punchSections(facts, wording),
      section(
        say('gc.unlisted'),
        loosePhotos(facts).map((photo) => photoNoteLine(photo, wording, true)),
      ),
      notesSection(facts, wording, 'need'),
      notesSection(facts, wording, 'next'),
    ];
  },

  photoLog(facts, wording) {
    const { say, category, photoNumbers } = wording;
    const damage = damageIn(facts.photos);
    const tally = joined(
      ', ',
      say('gc.photoCount', { count: facts.photos.length }),
      damage.length > 0 && say('gc.damageCount', { count: damage.length }),
    );
    return [
      summary(facts, wording, tally),
      section(
        say('gc.flagged'),
        damage.map((photo) => photoNoteLine(photo, wording, !isOneDay(facts))),
      ),
      ...dayLog(facts, wording, daysOf(facts.photos), ({ photos }) =>
        byArea(photos).map(([area, group]) =>
          point(
            area,
            sentences(
              ...[...groupBy(group, category)].map(([name, some]) => `${name}, ${photoNumbers(some)}`),
            ),
          ),
        ),
      ),
    ];
  },
};

/** A terse log: who was there and for how long, what was done, and what is in the way. */
export const writeForGc: Writer = (facts, wording) => TEMPLATES[facts.template](facts, wording);
