import { groupBy } from '../../collections';
import { areasOf, byArea } from '../areas';
import { point, prose, section } from '../body';
import {
  daysOf,
  doneItems,
  isOneDay,
  loosePhotos,
  notesOfKind,
  openItems,
  type Facts,
  type ItemFact,
  type NoteFact,
  type PhotoFact,
} from '../facts';
import { capitalized, joined, sentences, withAside, type Wording } from '../wording';
import { highlightsOf, pairsByArea, type TemplateWriters, type Writer } from './voice';

const MOST_HIGHLIGHTS_PER_AREA = 4;

const wordsOf = (notes: readonly NoteFact[]) => sentences(...notes.map(({ text }) => text));

function dayByDay(notes: readonly NoteFact[], { day }: Wording) {
  return [...groupBy(notes, (note) => note.day)].map(([date, group]) =>
    point(capitalized(day(date, 'spoken')), wordsOf(group)),
  );
}

/** A lone note stands as a sentence. Several make a list. */
function noteLines(notes: readonly NoteFact[], { day }: Wording, dated = false) {
  return notes.map(({ area, text, day: date }) => {
    const label = joined(
      ', ',
      area,
      dated && (area ? day(date, 'spoken') : capitalized(day(date, 'spoken'))),
    );
    return label || notes.length > 1 ? point(label, sentences(text)) : sentences(text);
  });
}

function itemLines(items: readonly ItemFact[], { photoNumbers }: Wording) {
  return items.map(({ text, photo, doneOn }) =>
    point(null, withAside(text, photo && photoNumbers([photo])), doneOn ? 'done' : 'open'),
  );
}

function tourOf(photos: readonly PhotoFact[], { say, photoNumbers, numbered }: Wording): string {
  const highlights = highlightsOf(photos, MOST_HIGHLIGHTS_PER_AREA);
  const others = photos.filter((photo) => !highlights.includes(photo));
  return sentences(
    ...highlights.map((photo) => withAside(photo.note, photoNumbers([photo]))),
    others.length > 0 && say(highlights.length > 0 ? 'client.seeAlso' : 'client.see', numbered(others)),
  );
}

function tourByArea(photos: readonly PhotoFact[], wording: Wording) {
  if (areasOf(photos).length === 0) return [photos.some(({ note }) => note) && tourOf(photos, wording)];
  return byArea(photos).map(([area, group]) =>
    point(area ?? wording.say('client.otherPhotos'), tourOf(group, wording)),
  );
}

function needs(notes: readonly NoteFact[], wording: Wording) {
  return section(wording.say('client.needs'), noteLines(notes, wording));
}

function workAndPhotos(facts: Facts, wording: Wording) {
  const { say } = wording;
  const work = notesOfKind(facts, 'work');
  const general = work.filter(({ area }) => !area);
  const areas = byArea(work.filter(({ area }) => area));
  // A punch item's photo is cited beside its item.
  const photos = loosePhotos(facts);
  const elsewhere = photos.filter((photo) => !areas.some(([area]) => area === photo.area));
  return [
    section(say('client.work'), isOneDay(facts) ? noteLines(general, wording) : dayByDay(general, wording)),
    ...areas.map(([area, notes]) =>
      section(area, [
        ...(isOneDay(facts) ? [point(say('client.work'), wordsOf(notes))] : dayByDay(notes, wording)),
        point(
          say('client.inPhotos'),
          tourOf(
            photos.filter((photo) => photo.area === area),
            wording,
          ),
        ),
      ]),
    ),
    section(
      say(elsewhere.length < photos.length ? 'client.morePhotos' : 'client.photos'),
      tourByArea(elsewhere, wording),
    ),
  ];
}

const TEMPLATES: TemplateWriters = {
  daily(facts, wording) {
    const { say, day, dates, counted } = wording;
    const { photos, notes, items, range } = facts;
    const dated = !isOneDay(facts);
    const lastDay = daysOf(notes).at(-1);
    const [asked, plans] = [notesOfKind(facts, 'need'), notesOfKind(facts, 'next')];
    const oldPlanDay = plans.find((plan) => plan.day !== lastDay)?.day;
    const hasNews = photos.length + notes.length + items.length > 0;
    return [
      prose(
        sentences(
          say(hasNews ? 'client.update' : 'client.noNews', dates(range, 'spoken')),
          photos.length > 0 && say('client.photosFollow', counted(photos)),
        ),
      ),
      needs(
        asked.filter((note) => note.day === lastDay),
        wording,
      ),
      ...workAndPhotos(facts, wording),
      section(say('client.deliveries'), noteLines(notesOfKind(facts, 'delivery'), wording, dated)),
      section(say('client.delays'), noteLines(notesOfKind(facts, 'delay'), wording, dated)),
      section(
        say('client.earlierNeeds'),
        noteLines(
          asked.filter((note) => note.day !== lastDay),
          wording,
          true,
        ),
      ),
      section(
        oldPlanDay ? say('client.oldPlan', { day: day(oldPlanDay, 'spoken') }) : say('client.next'),
        noteLines(plans, wording),
      ),
      section(say('client.done'), itemLines(doneItems(facts), wording)),
      section(say('client.open'), itemLines(openItems(facts), wording)),
    ];
  },

  beforeAfter(facts, wording) {
    const { say, when, counted } = wording;
    const { pairs, photos } = facts;
    const comparison = ([before, after]: Facts['pairs'][number]) => {
      const values = {
        before: before.number,
        after: after.number,
        start: when(before, 'spoken'),
        end: when(after, 'spoken'),
      };
      return sentences(
        say('client.pair', { ...values, context: before.day === after.day ? undefined : 'span' }),
        after.category === 'progress' && say('client.partway', values),
      );
    };
    const loose = loosePhotos(facts);
    return [
      prose(
        pairs.length > 0
          ? say('client.pairs', counted(pairs))
          : sentences(
              say('client.noPairs'),
              photos.length > 0 && say('client.photosFollow', counted(photos)),
            ),
      ),
      section(
        say('client.thenAndNow'),
        pairsByArea(facts).flatMap(({ area, pairs: group }) =>
          group.map((pair) => point(area, comparison(pair))),
        ),
      ),
      section(
        say('client.inBetween'),
        dayByDay(
          facts.notes.map((note) => ({ ...note, text: withAside(note.text, note.area) })),
          wording,
        ),
      ),
      section(say(pairs.length > 0 ? 'client.morePhotos' : 'client.photos'), tourByArea(loose, wording)),
    ];
  },

  punch(facts, wording) {
    const { say, day, counted } = wording;
    const [open, done] = [openItems(facts), doneItems(facts)];
    return [
      prose(
        sentences(
          say('client.punchList', { day: day(facts.range.end, 'spoken') }),
          facts.items.length === 0 && say('client.emptyList'),
          done.length > 0 && say('client.doneCount', counted(done)),
          facts.items.length > 0 && say('client.openCount', counted(open)),
        ),
      ),
      needs(notesOfKind(facts, 'need'), wording),
      section(say('client.open'), itemLines(open, wording)),
      section(say('client.done'), itemLines(done, wording)),
      section(say('client.morePhotos'), tourByArea(loosePhotos(facts), wording)),
      section(say('client.next'), noteLines(notesOfKind(facts, 'next'), wording)),
    ];
  },

  photoLog({ photos, range }, wording) {
    const { say, day, dates, datesOf, counted } = wording;
    const storyOf = (some: PhotoFact[]) =>
      [...groupBy(some, (photo) => photo.day)].map(([date, ofDay]) =>
        point(capitalized(day(date, 'spoken')), tourOf(ofDay, wording)),
      );
    if (photos.length === 0) return [prose(say('client.noNews', dates(range, 'spoken')))];
    return [
      prose(
        sentences(
          say('client.album', { ...counted(photos), ...datesOf(photos, 'spoken') }),
          areasOf(photos).length > 1 && say('client.albumOrder'),
        ),
      ),
      ...(daysOf(photos).length === 1
        ? [section(say('client.photos'), tourByArea(photos, wording))]
        : byArea(photos).map(([area, group]) =>
            section(
              area ?? say(group.length < photos.length ? 'client.otherPhotos' : 'client.photos'),
              storyOf(group),
            ),
          )),
    ];
  },
};

/** A short letter: what we need, what happened in each area, and what comes next. */
export const writeForClient: Writer = (facts, wording) => {
  const { say } = wording;
  const { job, company, photos, notes, items } = facts;
  const hasOnlyPhotos = photos.length > 0 && notes.length + items.length === 0;
  const template = facts.template === 'daily' && hasOnlyPhotos ? 'photoLog' : facts.template;
  return [
    prose(job.clientName ? say('client.helloName', { name: job.clientName }) : say('client.hello')),
    ...TEMPLATES[template](facts, wording),
    prose(say(`client.closing.${template}`)),
    prose(say('client.thanks'), company.name, company.contactLine),
  ];
};
