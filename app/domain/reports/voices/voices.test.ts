import { anEntry, at } from '@test/records';
import { aReport, DAY, ROOF, roofChange, roofItem, roofNote, roofPhoto } from '@test/reports';

const soft = roofPhoto('10:12', {
  area: 'Back slope',
  category: 'damage',
  note: 'Soft plywood.',
  sha256: 'ab'.repeat(32),
});
const tarp = roofPhoto('15:05', { area: 'Back slope', lat: null, lng: null, accuracyM: null });
const worked = (crewName, workedMinutes, day = DAY) => ({ crewId: crewName, crewName, day, workedMinutes });
const tearOff = {
  photos: [soft, tarp],
  notes: [
    roofNote('Took the old shingles off', { area: 'Back slope' }),
    roofNote('Waited for the dumpster.', { kind: 'delay' }),
    roofNote('Start the front slope.', { kind: 'next' }),
    roofNote('Could you clear the driveway?', { kind: 'need' }),
  ],
  punchItems: [roofItem('Reattach downspout', { createdAt: at('2027-03-08 09:00') })],
  changeOrders: [roofChange({ photoIds: [soft.id], addedCostCents: 42_000, addedDays: 1 })],
  workedTime: [worked('Teo', 480)],
  entries: [
    anEntry({ crewId: 'Teo', jobId: ROOF.id, clockIn: at(`${DAY} 07:00`), clockOut: at(`${DAY} 15:30`) }),
  ],
};

test.each(['client', 'gc', 'inspector', 'changeOrder'])('one day, written for %s', (audience) => {
  expect(
    ['en', 'es'].map((language) => aReport(tearOff, { audience, language }).text).join('\n\n-----\n\n'),
  ).toMatchSnapshot();
});

test.each([
  [1, 'Here is a photo of your project from Tuesday, March 9.'],
  [3, 'Here are three photos of your project from Tuesday, March 9.'],
  [12, 'Here are 12 photos of your project from Tuesday, March 9.'],
])('%i bare photos make a short letter with no empty section', (length, opening) => {
  const { text } = aReport({ photos: Array.from({ length }, () => roofPhoto('09:00')) });
  expect(text.split('\n\n')).toEqual([
    'Hello Nora Quill,',
    opening,
    'If you have a question about a photo, just give us its number.',
    'Thank you,\nAlder Creek Remodeling',
  ]);
});

test.each([
  [null, null, 'The effect on the price and the schedule is not stated here.'],
  [0, null, 'This change would add nothing to the price. The effect on the schedule is not stated here.'],
  [null, 1.5, 'The work would take 1.5 days longer. The effect on the price is not stated here.'],
  [120_050, 0, 'This change would add $1,200.50 to the price. The work would take no longer.'],
])('a cost of %s and %s days', (addedCostCents, addedDays, terms) => {
  const { text, html, csv } = aReport(
    { changeOrders: [roofChange({ addedCostCents, addedDays })] },
    { audience: 'changeOrder' },
  );
  expect(text).toContain(terms);
  expect(/\$\d|added cost/i.test(html() + csv())).toBe(addedCostCents !== null);
});

test('over several days, only the latest plan is given and an earlier request is dated', () => {
  const notes = [
    roofNote('Order shingles.', { kind: 'next', date: '2027-03-05' }),
    roofNote('Move the car.', { kind: 'need', date: '2027-03-05' }),
    roofNote('Cap the ridge.', { kind: 'next', date: '2027-03-08' }),
    roofNote('Laid felt.'),
  ];
  const { text } = aReport({ notes }, { rangeStart: '2027-03-01' });
  expect(text).not.toContain('Order shingles');
  expect(text).toContain('Our plan as of Monday, March 8:\nCap the ridge.');
  expect(text).toContain('What we asked of you earlier:\n• Friday, March 5: Move the car.');
});

test('a punch list stands as it did on the last day of the report', () => {
  const punchItems = [
    roofItem('Done before', { createdAt: at('2027-03-01 09:00'), doneAt: at('2027-03-02 09:00') }),
    roofItem('Done that night', { doneAt: at(`${DAY} 23:30`) }),
    roofItem('Done after', { doneAt: at('2027-03-10 09:00') }),
    roofItem('Listed after', { createdAt: at('2027-03-10 09:00') }),
  ];
  expect(aReport({ punchItems }, { template: 'punch' }).text.match(/^[☐✓].*/gm)).toEqual([
    '☐ Done after.',
    '✓ Done that night.',
  ]);
});

test('an inspector is told of an import, a file date and a location of (0, 0)', () => {
  const photos = [roofPhoto('2026-07-01 09:00', { source: 'sifter', timeSource: 'file', lat: 0, lng: 0 })];
  const { text, csv } = aReport({ photos }, { audience: 'inspector', rangeStart: '2026-07-01' });
  expect(text).toContain('9:00 AM CDT (file date) · No location was recorded · Imported from photo library');
  expect(csv()).toContain('1,2026-07-01,09:00,CDT,file,,Progress,,not recorded,not recorded,,Imported');
});

test('a general contractor’s daily CSV is worked hours that add up to the text’s total', () => {
  const workedTime = ['07', '08', '09'].map((date) => worked('=Teo', 20, `2027-03-${date}`));
  const { text, csv } = aReport({ workedTime }, { audience: 'gc', rangeStart: '2027-03-07' });
  expect(text).toContain('1 crew, 1.00 hours over 3 days');
  expect(csv().split('\r\n')).toEqual([
    '\uFEFFname,date,job,worked hours',
    "'=Teo,2027-03-07,Mill Lane roof,0.33",
    "'=Teo,2027-03-08,Mill Lane roof,0.34",
    "'=Teo,2027-03-09,Mill Lane roof,0.33",
    ',,,',
    'company,Alder Creek Remodeling,,',
    'job,Mill Lane roof,,',
    'report,"Daily progress, Mar 7 – Mar 9, 2027",,',
    'disclaimer,"For documentation only. This is not legal, insurance, accounting or code-compliance advice.",,',
    '',
  ]);
});

test('other CSVs are the photo log, with the items too for a punch list', () => {
  expect(aReport(tearOff, { audience: 'inspector' }).csv()).toContain(
    '1,2027-03-09,10:12,CST,Back slope,Damage,Soft plywood.,35.12345,-97.54321,5,App camera,abab',
  );
  const punchItems = [roofItem('Patch it', { photoId: soft.id })];
  expect(aReport({ photos: [soft], punchItems }, { template: 'punch' }).csv()).toContain(
    '1,Patch it,Open,2027-03-09,,1,2027-03-09,Back slope,Damage,Soft plywood.',
  );
});
