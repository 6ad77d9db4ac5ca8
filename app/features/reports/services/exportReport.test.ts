import fc from 'fast-check';
import { decoder } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import sharp from 'sharp';
import { aPicture } from '@test/pictures';
import { aCrewMember, aJob, anEntry, at } from '@test/records';
import { aChoice, DAY, ROOF, roofChange, roofItem, roofNote, roofPhoto } from '@test/reports';
import { seed } from '@test/seed';
import { database } from '@/database/connection';
import { deleteJobNote, nextChangeOrderNumber } from '@/database/jobNotes';
import { updatePhotos } from '@/database/photos';
import { files } from '@/device/files';
import { REPORT_AUDIENCES, REPORT_FORMATS, REPORT_TEMPLATES } from '@/domain/records/report';
import { saveText, setTicked } from './drafts';
import { exportReport } from './exportReport';
import { loadReport } from './loadReport';
import { clearInterruptedExports, deleteReport } from './reportFiles';
import { searchReports } from './searchReports';

const photo = roofPhoto('10:12', { note: 'Soft plywood.' });
const order = roofChange({ photoIds: [photo.id] });

beforeEach(async () => {
  await seed({
    job: [ROOF],
    photo: [photo],
    dailyNote: [roofNote('Tore off.')],
    punchItem: [roofItem('Patch', { photoId: photo.id })],
    changeOrder: [order],
  });
  const tagged = await sharp(await aPicture())
    .withExif({ IFD0: { Artist: 'Teo' } })
    .toBuffer();
  await files.write(photo.filePath, new Uint8Array(tagged));
});
afterEach(() => jest.restoreAllMocks());

const run = (format, choice = {}, watch = {}) =>
  exportReport(aChoice(choice), format, { signal: new AbortController().signal, onProgress() {}, ...watch });
const contentOf = async (...args) => files.readText((await run(...args)).value);
const history = (search = '') => searchReports(database(), null, search, 100);
const leftovers = async () => [
  ...(await history()),
  ...(await files.list('reports')).filter((name) => name !== 'unfinished'),
  ...(await files.list('reports/unfinished')),
];

test('no file carries a rate, pay or overtime, and only a general contractor’s names the crew', async () => {
  const teo = aCrewMember({ name: 'Teo Varnick' });
  await seed({
    crewMember: [teo],
    payRate: [{ crewId: teo.id, effectiveFrom: '1970-01-01', hourlyRate: 7_319 }],
    timeEntry: [
      anEntry({ crewId: teo.id, jobId: ROOF.id, clockIn: at(`${DAY} 06:00`), clockOut: at(`${DAY} 17:45`) }),
    ],
  });
  await updatePhotos(database(), [photo.id], { category: 'before' });
  const kinds = [REPORT_FORMATS, REPORT_TEMPLATES, REPORT_AUDIENCES].map((values) =>
    fc.constantFrom(...values),
  );
  await fc.assert(
    fc.asyncProperty(...kinds, async (format, template, audience) => {
      const content = await contentOf(format, { template, audience });
      expect(content).not.toMatch(/73\.19|997\.2|3\.75|overtime|\$\d/i);
      expect(/Teo Varnick[^]*11\.75/.test(content)).toBe(
        audience === 'gc' && (format !== 'csv' || template === 'daily'),
      );
    }),
    { numRuns: 30 },
  );
});

test('pictures lose their EXIF and are resized once, and an inspector gets the hash of an unmeasured photo', async () => {
  expect(await contentOf('csv', { audience: 'inspector' })).toMatch(/,[0-9a-f]{64}\r/);
  await run('pdf');
  const [, base64] = /data:image\/jpeg;base64,([^"]+)/.exec(await contentOf('html'));
  expect((await sharp(Buffer.from(base64, 'base64')).metadata()).exif).toBeUndefined();
  expect(decoder.decoded).toHaveLength(1);
});

test('a photo made private during the export, or moved to another job, stays out', async () => {
  const onProgress = () => updatePhotos(database(), [photo.id], { isPrivate: true });
  expect(await contentOf('html', {}, { onProgress })).not.toMatch(/Soft plywood|image\/jpeg/);

  const other = aJob();
  await seed({ job: [other] });
  await updatePhotos(database(), [photo.id], { isPrivate: false, jobId: other.id });
  expect(await contentOf('html', { template: 'punch', audience: 'changeOrder' })).not.toMatch(
    /Soft plywood|image\/jpeg/,
  );
});

test('an untick holds in another language and range, where an edit does not', async () => {
  const spanishWeek = { language: 'es', rangeStart: '2027-03-03' };
  await saveText(aChoice(), 'Just for today.', (await loadReport(database(), aChoice())).written);
  await setTicked(aChoice(), [photo.id], false);
  expect(await contentOf('html', spanishWeek)).not.toMatch(/Soft plywood|Just for today/);
  await setTicked(aChoice(spanishWeek), [photo.id], true);
  expect(await contentOf('html')).toContain('Soft plywood');
  await setTicked(aChoice(), [photo.id], false);
  expect(await contentOf('html', spanishWeek)).not.toContain('Soft plywood');
});

test('a cancel during printing keeps nothing', async () => {
  const controller = new AbortController();
  const print = printToFileAsync.getMockImplementation();
  printToFileAsync.mockImplementationOnce((options) => (controller.abort(), print(options)));
  expect((await run('pdf', {}, { signal: controller.signal })).refusal).toEqual({ kind: 'canceled' });
  expect(await leftovers()).toEqual([]);
});

test.each([/^copies/, /\.pdf$/])(
  'a disk that fills at %s is reported as full, and keeps nothing',
  async (failing) => {
    const { moveIn } = files;
    jest
      .spyOn(files, 'moveIn')
      .mockImplementation((uri, path) =>
        failing.test(path) ? Promise.reject(new Error('ENOSPC')) : moveIn(uri, path),
      );
    await expect(run('pdf')).rejects.toThrow('ENOSPC');
    expect(await leftovers()).toEqual([]);
  },
);

test('after a kill, a file that never reached History is cleared and one that did is kept', async () => {
  const kept = (await run('csv')).value;
  await files.write(`reports/unfinished/${(await history())[0].id}`, '.');
  expect(await clearInterruptedExports()).toBe(false);
  await files.write('reports/unfinished/killed', '.');
  await files.write('reports/killed/half.pdf', '.');
  expect(await clearInterruptedExports()).toBe(true);

  expect(await files.sizeOf(kept)).toBeGreaterThan(0);
  await deleteReport((await history())[0]);
  expect(await leftovers()).toEqual([]);
});

test('past a limit the refusal names it, before any photo is read', async () => {
  await saveText(aChoice(), 'x'.repeat(100_001), (await loadReport(database(), aChoice())).written);
  expect((await run('pdf')).refusal).toEqual({ kind: 'textTooLong', size: 100_001, limit: 100_000 });
  await seed({ photo: Array.from({ length: 500 }, () => roofPhoto('12:00')) });
  expect((await run('html', { audience: 'gc' })).refusal).toEqual({
    kind: 'tooManyPhotos',
    size: 501,
    limit: 500,
  });
  expect((await run('csv', { template: 'photoLog' })).ok).toBe(true);
  expect(decoder.decoded).toEqual([]);
});

test('History is searched by job, client, template, audience and format', async () => {
  await run('csv', { template: 'punch' });
  await run('html', { audience: 'gc' });
  const found = async (search) =>
    (await history(search))
      .map(({ format }) => format)
      .sort()
      .join();
  expect(await Promise.all([' MILL ', 'nora punch', 'gc', 'roof html', '%'].map(found))).toEqual([
    'csv,html',
    'csv',
    'html',
    'html',
    '',
  ]);
});

test('a change order number that went out is not given again', async () => {
  await run('csv', { audience: 'changeOrder' });
  await deleteJobNote(database(), 'changeOrder', order.id);
  expect(await nextChangeOrderNumber(database(), ROOF.id)).toBe(2);
});
