import type { Day } from '../../calendar';
import { groupBy } from '../../collections';
import { byArea } from '../areas';
import { point, prose, section } from '../body';
import {
  daysOf,
  doneItems,
  headcountOf,
  hoursOf,
  isOneDay,
  loosePhotos,
  notesOfKind,
  openItems,
  type CrewDay,
  type Facts,
  type PhotoFact,
} from '../facts';
import { capitalized, joined, sentences, withAside, type Wording } from '../wording';
import {
  damageIn,
  HOLDUP_KINDS,
  logLines,
  noteLine,
  notesSection,
  photoLines,
  photoNoteLine,
  photoText,
  punchSections,
  shiftLine,
  WORK_KINDS,
} from './gcLines';
import { pairsByArea, type TemplateWriters, type Writer } from './voice';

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

const on = <Item extends { day: Day }>(date: Day, items: Item[]) => items.filter(({ day }) => day === date);

const dayHeading = (date: Day, { crewDays }: Facts, wording: Wording) =>
  joined(' · ', capitalized(wording.day(date, 'short')), manpower(on(date, crewDays), wording));

function oneDay({ crewDays, notes, photos }: Facts, wording: Wording) {
  const { say } = wording;
  return [
    section(
      say('gc.crew'),
      crewDays.map((person) => shiftLine(person, wording)),
    ),
    section(say('gc.holdups'), logLines(notes, HOLDUP_KINDS, wording)),
    section(say('gc.log'), [
      ...logLines(notes, WORK_KINDS, wording),
      ...photoLines(
        photos,
        photos.filter(({ category }) => category !== 'punch'),
        wording,
      ),
    ]),
  ];
}

function dayByDay(facts: Facts, wording: Wording) {
  return daysOf(facts.crewDays, facts.notes, facts.photos).map((date) => {
    const [notes, photos] = [on(date, facts.notes), on(date, facts.photos)];
    const crew = on(date, facts.crewDays).map((person) => `${person.name} ${hoursOf([person])}`);
    return section(dayHeading(date, facts, wording), [
      point(wording.say('gc.crew'), sentences(crew.join(', '))),
      ...logLines(notes, WORK_KINDS, wording),
      ...logLines(notes, HOLDUP_KINDS, wording),
      ...photoLines(photos, notes.length > 0 ? damageIn(photos) : photos, wording),
    ]);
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
      ...(isOneDay(facts) ? oneDay : dayByDay)(facts, wording),
      ...punchSections(facts, wording),
      notesSection(facts, wording, 'next'),
    ];
  },

  beforeAfter(facts, wording) {
    const { say, day, when, category, photoNumbers } = wording;
    const side = (photo: PhotoFact) =>
      withAside(`${category(photo)}, ${when(photo, 'monthDay')}`, photoNumbers([photo]));
    return [
      summary(facts, wording, say('gc.pairCount', { count: facts.pairs.length })),
      section(
        say('gc.pairs'),
        pairsByArea(facts).flatMap(({ area, pairs }) =>
          pairs.map((pair) => point(area, sentences(...pair.map(side)))),
        ),
      ),
      section(
        say('gc.workBetween'),
        facts.notes.map((note) => noteLine(note, day(note.day, 'monthDay'))),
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
    const byCategory = (photos: PhotoFact[]) =>
      sentences(
        capitalized(
          [...groupBy(photos, category)]
            .map(([kind, some]) => `${photoNumbers(some)} (${kind.toLowerCase()})`)
            .join(', '),
        ),
      );
    const tally = joined(
      ', ',
      say('gc.photoCount', { count: facts.photos.length }),
      damage.length > 0 && say('gc.damageCount', { count: damage.length }),
    );
    return [
      summary(facts, wording, tally),
      section(
        say('gc.flagged'),
        damage.map((photo) => point(photo.area, photoText(photo, wording, !isOneDay(facts)))),
      ),
      ...daysOf(facts.photos).map((date) =>
        section(
          isOneDay(facts) ? say('gc.log') : dayHeading(date, facts, wording),
          byArea(on(date, facts.photos)).map(([area, group]) => point(area, byCategory(group))),
        ),
      ),
    ];
  },
};

/** A terse log: who was there and for how long, what was done, and what is in the way. */
export const writeForGc: Writer = (facts, wording) => TEMPLATES[facts.template](facts, wording);
