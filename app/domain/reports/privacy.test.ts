import fc from 'fast-check';
import { at } from '@test/records';
import { aReport, DAY, EVERY_KIND, ROOF, roofChange, roofItem, roofNote, roofPhoto } from '@test/reports';
import { NOTE_KINDS } from '../records/jobNotes';
import { PHOTO_CATEGORIES } from '../records/photo';

const FIRST_DAY = '2027-03-07';
const day = fc.constantFrom(FIRST_DAY, '2027-03-08', DAY);
const area = fc.constantFrom(null, 'Back slope', 'Porch');
const fate = fc.constantFrom('shown', 'shown', 'PRIVATE', 'UNTICKED');
const some = (fields, maxLength = 6) => fc.array(fc.record(fields), { maxLength });

const markedJob = fc
  .record({
    photos: some({ day, area, fate, category: fc.constantFrom(...PHOTO_CATEGORIES), noted: fc.boolean() }),
    notes: some({
      day,
      area,
      fate,
      kind: fc.constantFrom(...NOTE_KINDS.filter((kind) => kind !== 'private')),
    }),
    items: some({ photo: fc.nat(5), done: fc.boolean() }, 3),
    workdays: fc.uniqueArray(day),
    rangeStart: day,
  })
  .map((plan) => {
    const photos = plan.photos
      .map(({ day, area, fate, category, noted }, index) =>
        roofPhoto(`${day} 1${index}:47`, {
          id: `${fate}-picture-${index}`,
          category,
          area: fate === 'shown' || !noted ? area : fate,
          note: noted ? `${fate} caption` : '',
          markup: [{ type: 'text', colour: 'red', points: [{ x: 0.5, y: 0.5 }], text: fate }],
          isPrivate: fate === 'PRIVATE',
          lat: 41.31415,
          lng: -88.27182,
          accuracyM: 73,
          sha256: 'feedface'.repeat(8),
        }),
      )
      .sort((a, b) => a.takenAt - b.takenAt);
    const notes = plan.notes
      .map(({ day, area, fate, kind }, index) =>
        roofNote(`${fate} note`, {
          id: `${fate}-${index}`,
          date: day,
          area,
          kind: fate === 'PRIVATE' ? 'private' : kind,
        }),
      )
      .sort((a, b) => a.createdAt - b.createdAt);
    const records = {
      photos,
      notes,
      punchItems: plan.items.map(({ photo, done }) =>
        roofItem('Fix it', { photoId: photos[photo]?.id ?? null, doneAt: done ? at(`${DAY} 16:00`) : null }),
      ),
      changeOrders: [
        roofChange({
          scopeChange: 'SCOPE',
          reason: 'SCOPE',
          addedCostCents: 86_753,
          photoIds: photos.slice(0, 3).map(({ id }) => id),
        }),
      ],
      workedTime: plan.workdays.map((day) => ({
        crewId: 'c',
        crewName: 'CREWNAME',
        day,
        jobId: ROOF.id,
        workedMinutes: 583,
      })),
    };
    const leftOutIds = [...photos, ...notes].map(({ id }) => id).filter((id) => id.startsWith('UNTICKED'));
    const pairs = photos.length === 5 ? [{ beforeId: photos[0].id, afterId: photos[4].id }] : null;
    return { records, choice: { rangeStart: plan.rangeStart, picks: { leftOutIds, pairs } } };
  });

const READERS_OF = [
  [/PRIVATE|UNTICKED/, []],
  [/CREWNAME|9\.72/, ['gc']],
  [/\d:47/, ['gc', 'inspector', 'changeOrder']],
  [/41\.31|88\.27|±73|,73,|feedface|CST|App camera|Cámara de la/, ['inspector']],
  [/SCOPE|867\.53/, ['changeOrder']],
];

function forEveryReport(check) {
  fc.assert(
    fc.property(markedJob, ({ records, choice }) =>
      EVERY_KIND.forEach((kind) => check(aReport(records, { ...choice, ...kind }), kind.audience)),
    ),
    { numRuns: 40 },
  );
}

test('each marker reaches the audiences that may see it and no other, in text, HTML and CSV', () => {
  const seenBy = READERS_OF.map(() => [new Set(), new Set(), new Set()]);
  forEveryReport(({ text, html, csv }, audience) =>
    [text, html(), csv()].forEach((output, format) =>
      READERS_OF.forEach(([marker], index) => marker.test(output) && seenBy[index][format].add(audience)),
    ),
  );
  expect(seenBy).toEqual(READERS_OF.map(([, readers]) => Array(3).fill(new Set(readers))));
});

const CLAIMS =
  /complet|on schedule|approved|\bsafe|to code|covered|verified|caused|fault|terminad|aprobad|a tiempo|verificad|culpa/i;
const SLIPS =
  /undefined|null|NaN|\{\{|reportText|\.\.|\(\)| ,|\S {2}|\n{3}|\b(0|zero|cero) [a-z]|\b(one|1) (photos|items|days)\b/;

test('the text makes no claim and no slip, and each photo is shown once, in the order of its number', () => {
  forEveryReport(({ text, html, written }) => {
    expect(text).not.toMatch(CLAIMS);
    expect(text).not.toMatch(SLIPS);
    expect([...html().matchAll(/src="data:,([^"]+)/g)].map(([, id]) => id)).toEqual(written.photoIds);
  });
});

test.each(['<script>alert(1)</script>', '{{name}}', '{{count}}', '$t(x)', "$& $' $$", '</style>"><b>'])(
  '%s comes out as that text',
  (typed) => {
    const photo = roofPhoto('10:12', { note: typed, area: typed, category: 'before' });
    const records = {
      company: { name: typed, contactLine: typed, licenseLine: typed, timeZone: 'UTC' },
      job: { ...ROOF, name: typed, clientName: typed, address: typed, referenceLines: [typed] },
      photos: [photo],
      notes: [roofNote(typed)],
      punchItems: [roofItem(typed, { photoId: photo.id })],
      changeOrders: [roofChange({ scopeChange: typed, photoIds: [photo.id] })],
    };
    const escaped = typed
      .replaceAll('&', '&amp;')
      .replaceAll('<', '&lt;')
      .replaceAll('>', '&gt;')
      .replaceAll('"', '&quot;');
    const plain = JSON.parse(JSON.stringify(records), (_, value) => (value === typed ? 'PLAIN' : value));
    for (const kind of EVERY_KIND) {
      const { text, html, csv } = aReport(records, kind);
      expect(text).toBe(aReport(plain, kind).text.replaceAll('PLAIN', () => typed));
      expect(html()).toContain(escaped);
      expect(html()).not.toMatch(/<script|"><b><|<\/style>"/);
      expect(csv()).toContain(typed.replaceAll('"', '""'));
    }
  },
);
