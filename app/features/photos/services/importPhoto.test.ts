import { createHash, randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { decoder, encoder } from 'expo-image-manipulator';
import sharp from 'sharp';
import { aPicture } from '@test/pictures';
import { aJob, at, SITE } from '@test/records';
import { seed } from '@test/seed';
import { database } from '@/database/connection';
import { findPhoto } from '@/database/photos';
import { files } from '@/device/files';
import { isStorageFull } from '@/device/storageFull';
import { importPhoto } from './importPhoto';
import { measurePhoto, photoCopy, THUMBNAIL } from './photoCopies';

const job = aJob();
beforeEach(() => seed({ job: [job] }));
afterEach(() => jest.restoreAllMocks());

function importBytes(bytes: Uint8Array, fields = {}) {
  const source = new File(Paths.cache, randomUUID());
  source.write(new Uint8Array(bytes));
  return importPhoto({
    sourceUri: source.uri,
    jobId: job.id,
    takenAt: at('2026-03-02 23:30'),
    timeSource: 'capture',
    ...SITE,
    sourceAssetId: 'asset-1',
    filedBy: 'fence',
    ...fields,
  });
}

const stored = async (path: string) => Buffer.from(await files.readBytes(path));
const sideways = async () =>
  sharp(await aPicture({ width: 1200, height: 900 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();

async function expectNothingKept() {
  expect(await database().selectFrom('photo').selectAll().execute()).toEqual([]);
  expect([...(await files.list('photos')), ...(await files.list('copies'))]).toEqual([]);
}

test('a JPEG keeps its bytes, its own day and its place', async () => {
  const original = await sideways();
  const { value: photo } = await importBytes(original);
  await measurePhoto(photo);

  expect((await stored(photo.filePath)).equals(original)).toBe(true);
  expect(await findPhoto(database(), photo.id)).toMatchObject({
    ...SITE,
    takenOn: '2026-03-02',
    source: 'sifter',
    width: 900,
    height: 1200,
    sizeBytes: original.length,
    sha256: createHash('sha256').update(original).digest('hex'),
  });
});

test('another kind of picture becomes a JPEG of the same size, and (0, 0) is no location', async () => {
  const { value: photo } = await importBytes(
    await sharp(await aPicture())
      .png()
      .toBuffer(),
    { lat: 0, lng: 0 },
  );
  expect(await sharp(await stored(photo.filePath)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 640,
    height: 480,
  });
  expect(photo).toMatchObject({ lat: null, lng: null });
});

test('copies are upright, hold no EXIF, are never enlarged, and are each made once, in turn', async () => {
  const { value: photo } = await importBytes(await sideways());
  decoder.decoded = [];
  const sizes = [800, 800, 4000].map((longSide) => ({ longSide, quality: 0.6 }));
  const paths = await Promise.all([...sizes, THUMBNAIL].map((size) => photoCopy(photo, size)));
  const copies = await Promise.all(paths.map(async (path) => sharp(await stored(path)).metadata()));

  expect(copies.map(({ width, height, exif }) => [width, height, exif])).toEqual([
    [600, 800, undefined],
    [600, 800, undefined],
    [900, 1200, undefined],
    [360, 480, undefined],
  ]);
  expect(decoder.decoded).toHaveLength(2);
  expect(decoder).toMatchObject({ mostHeld: 1, held: 0 });
});

test('a copy that a full disk cut short is not kept for later reports', async () => {
  const { value: photo } = await importBytes(await sideways());
  const size = { longSide: 800, quality: 0.6 };
  encoder.diskIsFull = true;
  expect(await photoCopy(photo, size).catch(isStorageFull)).toBe(true);
  encoder.diskIsFull = false;
  const pixels = await sharp(await stored(await photoCopy(photo, size)))
    .raw()
    .toBuffer();
  expect(pixels).toHaveLength(600 * 800 * 3);
});

test('a very large picture is never decoded whole', async () => {
  expect((await importBytes(await aPicture({ width: 8400, height: 6000 }))).ok).toBe(true);
  expect(decoder.decoded).toEqual([]);
});

test.each([
  ['text', 'unreadable', async () => Buffer.from('not a picture')],
  ['a JPEG cut short', 'unreadable', async () => (await aPicture()).subarray(0, 400)],
  ['a file over 100 MB', 'tooLarge', async () => new Uint8Array(100_000_001)],
  [
    'a picture over 210 megapixels',
    'tooLarge',
    async () => {
      const picture = await aPicture();
      const frameHeader = picture.indexOf(Buffer.from([0xff, 0xc0]));
      picture.writeUInt16BE(14_001, frameHeader + 5);
      picture.writeUInt16BE(15_000, frameHeader + 7);
      return picture;
    },
  ],
])('%s is refused as %s, and leaves nothing behind', async (_what, kind, make) => {
  expect(await importBytes(await make())).toEqual({ ok: false, refusal: { kind } });
  await expectNothingKept();
});

test('a full disk is not called a bad picture, and leaves nothing behind', async () => {
  jest.spyOn(files, 'copyIn').mockRejectedValue(new Error('ENOSPC (No space left on device)'));
  await expect(importBytes(await aPicture())).rejects.toThrow('ENOSPC');
  await expectNothingKept();
});
