import { aPhoto, at } from '@test/records';
import { createNamer, readableNames } from './photoNames';
import { sizeText } from './sizeText';
import { isStoredPath } from './storedPath';

test.each(['photos/a.jpg', 'logo.png', 'reports/1/Peña (2), client.pdf.html'])(
  '%s is a stored path',
  (path) => {
    expect(isStoredPath(path)).toBe(true);
  },
);

test.each([
  '',
  'photos',
  'photos/',
  '/a.jpg',
  '../a.jpg',
  'photos/../../a.jpg',
  'photos/ ../a.jpg',
  'photos\\..\\a.jpg',
  '%2e%2e/a.jpg',
  'file:a.jpg',
  'photos//a.jpg',
  'photos/a\0.jpg',
  'SQLite/records.db',
  'sqlite/records.db',
  'ſqlite/records.db',
  'restore/1/records.db',
])('%j is not a stored path', (path) => {
  expect(isStoredPath(path)).toBe(false);
});

const namesOf = (...photos) =>
  readableNames(
    photos.map((fields) => aPhoto({ jobId: 'job', takenAt: at('2027-01-05 23:32'), ...fields })),
    { category: (category) => category, privateFolder: 'Private' },
  ).map(({ name }) => name);

test('photos are named by local time, category, area and note, and no two alike', () => {
  expect(
    namesOf({}, {}, { area: 'Baño' }, { area: 'BAÑO' }, { note: '../2x4: "rot"?' }, { isPrivate: true }),
  ).toEqual([
    '2027-01-05 23.32 progress.jpg',
    '2027-01-05 23.32 progress (2).jpg',
    '2027-01-05 23.32 progress - Baño.jpg',
    '2027-01-05 23.32 progress - BAÑO (2).jpg',
    '2027-01-05 23.32 progress - 2x4 rot.jpg',
    'Private/2027-01-05 23.32 progress.jpg',
  ]);
});

test('a large job gets a folder for each day', () => {
  expect(namesOf(...Array(201).fill({}))[0]).toBe('2027-01-05/2027-01-05 23.32 progress.jpg');
});

test('a name that is there already is not used again', () => {
  expect(createNamer(['peña'.normalize('NFD'), 'Peña (2)'])('Peña')).toBe('Peña (3)');
});

test('sizes read as they do in a phone’s settings', () => {
  expect([10, 48_300, 999_700, 31_400_000, 2_560_000_000].map(sizeText)).toEqual([
    '1 KB',
    '48 KB',
    '1 MB',
    '31 MB',
    '2.6 GB',
  ]);
});
