import { aJob, at, metersNorth, PRO, ZONE } from '@test/records';
import { addDays } from '@/domain/calendar';
import { dayOf } from '@/domain/timeZone';
import { aCameraFile, choosePhotos } from './support/cameraRoll';
import { openApp, readDatabase } from './support/seed';
import { control, expect, expectAccessible, shown, tap, test } from './support/test';

const yesterday = addDays(dayOf(Date.now(), ZONE), -1);

test('check 10: the Sifter suggests three geotagged photos and lists one as unmatched', async ({ page }) => {
  const job = [aJob({ id: 'kitchen' }), aJob({ id: 'roof', name: 'Roof', ...metersNorth(5000) })];
  const files = await Promise.all(
    [0, 60, 140, null].map((meters, index) =>
      aCameraFile(`IMG_${index}.jpg`, {
        takenAt: `${yesterday} 09:1${index}`,
        place: meters === null ? null : metersNorth(meters),
      }),
    ),
  );
  await openApp(page, { ...PRO, job }, { path: '/sifter' });
  await expectAccessible(page);
  await choosePhotos(page, files);

  await tap(page, 'Kitchen, 3 suggested photos', 'checkbox');
  await tap(page, 'Unmatched, 1 photo with no location', 'checkbox');
  await expectAccessible(page);
  await tap(page, 'File 4 photos');
  await tap(page, 'Roof', 'radio');
  await expect(shown(page, '4 photos filed')).toBeVisible();

  await choosePhotos(
    page,
    files.map((file) => ({ ...file, name: `Copy of ${file.name}` })),
  );
  await expect(shown(page, '4 photos were already filed.')).toBeVisible();

  const db = await readDatabase(page);
  expect(await db.selectFrom('photo').selectAll().orderBy('takenAt').execute()).toMatchObject([
    ...[0, 60, 140].map((meters, index) => ({
      jobId: 'kitchen',
      filedBy: 'fence',
      takenAt: at(`${yesterday} 09:1${index}`),
      lat: expect.closeTo(metersNorth(meters).lat, 5),
      lng: expect.closeTo(metersNorth(meters).lng, 5),
    })),
    { jobId: 'roof', filedBy: 'hand', lat: null, timeSource: 'capture' },
  ]);
});

test('every picked file is accounted for: old, far away, undated or unreadable', async ({ page }) => {
  await openApp(page, { ...PRO, job: [aJob()] }, { path: '/sifter' });
  const files = [
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
    await aCameraFile('undated.jpg'),
    await aCameraFile('old.jpg', { takenAt: '2008-10-22 16:28', place: metersNorth(10) }),
    await aCameraFile('beach.jpg', { takenAt: `${yesterday} 18:00`, place: metersNorth(151) }),
  ];
  await choosePhotos(page, files);
  await expect(shown(page, '1 photo is from outside these dates.')).toBeVisible();
  await expect(shown(page, '1 photo was not taken at an active job.')).toBeVisible();

  await tap(page, 'Include every date');
  await tap(page, 'old.jpg, Oct 22, 2008, 4:28 PM', 'checkbox');
  await tap(page, /^Unmatched, 2/, 'checkbox');
  await tap(page, /^File under/);
  await tap(page, 'Kitchen', 'radio');
  await tap(page, 'File 3 photos');
  await expect(control(page, "1 photo couldn't be filed", 'alertdialog')).toContainText(
    /2 photos filed.*broken.jpg can't be read/,
  );
  await tap(page, 'OK');
  await page.reload();
  await choosePhotos(page, [files[1]]);
  await expect(shown(page, '1 photo was already filed.')).toBeVisible();
});
