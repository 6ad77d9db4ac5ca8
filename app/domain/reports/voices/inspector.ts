import { groupBy } from '../../collections';
import { areasOf, byArea } from '../areas';
import { point, prose, section } from '../body';
import {
  daysOf,
  doneItems,
  isOneDay,
  loosePhotos,
  openItems,
  type Facts,
  type NoteFact,
  type PhotoFact,
  type Provenance,
} from '../facts';
import { capitalized, joined, quoted, sentences, withAside, type Wording } from '../wording';
import { pairsByArea, type TemplateWriters, type Writer } from './voice';

// Past this, a list would only repeat pages of captions.
const MOST_PHOTOS_LISTED = 60;
const HASH_DIGITS_LISTED = 12;
const ENTRY_KINDS = ['weather', 'work', 'delivery', 'reading'] as const;

export const degreesText = (degrees: number) => degrees.toFixed(5);

export function placeText({ place }: Provenance, { say }: Wording): string {
  if (!place) return say('inspector.noLocation');
  const accuracy = place.accuracyM ? `±${Math.ceil(place.accuracyM)} m` : say('inspector.noAccuracy');
  return `${degreesText(place.lat)}, ${degreesText(place.lng)} (${accuracy})`;
}

function photoLines(photos: readonly PhotoFact[], facts: Facts, wording: Wording, dated: boolean) {
  const { say, when, category, numbered } = wording;
  const label = (some: readonly PhotoFact[]) => capitalized(say('inspector.photographs', numbered(some)));
  if (facts.photos.length > MOST_PHOTOS_LISTED)
    return [
      photos.length > 0 && point(label(photos), say('inspector.seeCaptions', { count: photos.length })),
    ];
  return photos.map((photo) => {
    const { area, note, provenance } = photo;
    const subject = sentences(area ? `${area}, ${category(photo).toLowerCase()}` : category(photo));
    const particulars = joined(
      ' · ',
      capitalized(when(photo, dated ? 'medium' : null)),
      provenance && placeText(provenance, wording),
      provenance && say(`inspector.source.${provenance.source}`),
      provenance?.sha256 && `SHA-256 ${provenance.sha256.slice(0, HASH_DIGITS_LISTED)}…`,
    );
    return point(label([photo]), `${joined(' ', subject, quoted(note))}\n${particulars}`);
  });
}

function entryLines(notes: readonly NoteFact[], { say, day }: Wording, dated: boolean) {
  return ENTRY_KINDS.flatMap((kind) =>
    notes
      .filter((note) => note.kind === kind)
      .map((note) =>
        point(
          joined(', ', say(`note.${kind}`), note.area, dated && day(note.day, 'medium')),
          quoted(note.text),
        ),
      ),
  );
}

function itemSections(facts: Facts, { say, day, numbered }: Wording) {
  const lines = (items: Facts['items']) =>
    items.map(({ number, text, listedOn, doneOn, photo }) => {
      const history = joined(
        '; ',
        say('inspector.listedOn', { day: day(listedOn, 'long') }),
        doneOn && say('inspector.doneOn', { day: day(doneOn, 'long') }),
        photo && say('inspector.photographs', numbered([photo])),
      );
      return point(say('item', { number }), withAside(quoted(text), history));
    });
  return [
    section(say('inspector.open'), lines(openItems(facts))),
    section(say('inspector.done'), lines(doneItems(facts))),
  ];
}

function dayByDay(facts: Facts, wording: Wording) {
  const [photos, notes] = [groupBy(facts.photos, ({ day }) => day), groupBy(facts.notes, ({ day }) => day)];
  return daysOf(facts.photos, facts.notes).map((date) =>
    section(capitalized(wording.day(date, 'full')), [
      ...entryLines(notes.get(date) ?? [], wording, false),
      ...photoLines(photos.get(date) ?? [], facts, wording, false),
    ]),
  );
}

const TEMPLATES: TemplateWriters = {
  daily: (facts, wording) => [
    ...(isOneDay(facts)
      ? [
          section(wording.say('inspector.photoList'), photoLines(facts.photos, facts, wording, false)),
          section(wording.say('inspector.entries'), entryLines(facts.notes, wording, false)),
        ]
      : dayByDay(facts, wording)),
    ...itemSections(facts, wording),
  ],

  beforeAfter(facts, wording) {
    const { say, counted } = wording;
    return [
      prose(facts.photos.length > 0 && say('inspector.pairing', counted(facts.pairs))),
      ...pairsByArea(facts).map(({ area, pairs }) =>
        section(area ?? say('noArea'), photoLines(pairs.flat(), facts, wording, true)),
      ),
      section(say('inspector.unpaired'), photoLines(loosePhotos(facts), facts, wording, true)),
      section(say('inspector.entries'), entryLines(facts.notes, wording, true)),
    ];
  },

  punch: (facts, wording) => [
    prose(
      facts.items.length > 0 &&
        wording.say('inspector.itemStatus', { day: wording.day(facts.range.end, 'long') }),
    ),
    ...itemSections(facts, wording),
    section(wording.say('inspector.photoList'), photoLines(facts.photos, facts, wording, true)),
  ],

  photoLog(facts, wording) {
    const { say, numbered } = wording;
    const index = byArea(areasOf(facts.photos).length > 1 ? facts.photos : []).map(([area, photos]) =>
      point(area ?? say('noArea'), sentences(capitalized(say('inspector.photographs', numbered(photos))))),
    );
    return [section(say('inspector.areaIndex'), index), ...dayByDay(facts, wording)];
  },
};

function opening({ company, job, range, photos, notes, items }: Facts, wording: Wording) {
  const { say, list, dates, counted, numbered } = wording;
  const holdings = [
    photos.length > 0 && say('inspector.photoCount', counted(photos)),
    notes.length > 0 && say('inspector.entryCount', counted(notes)),
    items.length > 0 && say('inspector.itemCount', counted(items)),
  ].flatMap((holding) => holding || []);
  const about = (key: 'imported' | 'unlocated' | 'undated', isSo: (photo: PhotoFact) => boolean) =>
    photos.some(isSo) && say(`inspector.${key}`, numbered(photos.filter(isSo)));
  const imported = about('imported', ({ provenance }) => provenance?.source === 'sifter');
  const site = joined(
    ' ',
    joined(', ', job.name, job.address),
    job.referenceLines.length > 0 && `(${job.referenceLines.join('; ')})`,
  );
  return prose(
    sentences(
      say('inspector.keptBy', { company: company.name, site }),
      say(holdings.length > 0 ? 'inspector.holds' : 'inspector.holdsNothing', {
        ...dates(range, 'long'),
        holdings: list(holdings),
      }),
      imported || (photos.length > 0 && say('inspector.allFromCamera', { count: photos.length })),
      about('unlocated', ({ provenance }) => !provenance?.place),
      about('undated', ({ isFileDate }) => isFileDate),
    ),
  );
}

/** A neutral record of what was recorded, when and where. It draws no conclusion. */
export const writeForInspector: Writer = (facts, wording) => {
  const { say, numbered } = wording;
  const { photos, notes, items } = facts;
  const markedUp = photos.filter(({ provenance }) => provenance?.isMarkedUp);
  const method = sentences(
    (notes.length + items.length > 0 || photos.some(({ note }) => note)) && say('inspector.quotations'),
    photos.length > 0 && say('inspector.method'),
    markedUp.length > 0 && say('inspector.markedUp', numbered(markedUp)),
  );
  return [
    opening(facts, wording),
    ...TEMPLATES[facts.template](facts, wording),
    section(say('inspector.about'), [method]),
  ];
};
