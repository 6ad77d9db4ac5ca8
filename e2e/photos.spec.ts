import type { Page } from '@playwright/test';
import { aPicture } from '@test/pictures';
import { aJob, aPhoto, at, metersNorth, SITE } from '@test/records';
import { HOUR_MS } from '@/domain/calendar';
import { untracedShot, waitingPath } from '@/domain/photos/waitingShot';
import { openApp, readDatabase } from './support/seed';
import { control, expect, expectAccessible, openTab, shown, standAt, tap, test, type } from './support/test';

const kitchen = aJob();
const roof = aJob({ name: 'Roof', ...metersNorth(5000), lastActivityAt: at('2026-06-01 08:00') });

const cells = (page: Page) => control(page, / photo, /);
const readPhotos = async (page: Page) =>
  (await readDatabase(page)).selectFrom('photo').selectAll().orderBy('takenAt').execute();

async function shoot(page: Page, saved = '1 photo saved') {
  await tap(page, 'Take photo');
  await expect(shown(page, saved)).toBeVisible();
}

test('check 4: a photo taken inside the Kitchen fence appears under Kitchen with its coordinates', async ({
  page,
}) => {
  await standAt(page, { lat: 35.1236, lng: -97.5433 }, 8);
  await openApp(page, { job: [kitchen, roof] });
  await openTab(page, 'Camera');
  await shoot(page);
  await expect(shown(page, "You're inside its fence")).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await tap(page, /^Kitchen/);
  await expect(cells(page).locator('img')).toHaveJSProperty('naturalWidth', 480);
  await expectAccessible(page);
  await cells(page).click();
  await expect(shown(page, '35.12360, -97.54330 (±8 m)')).toBeVisible();
  await expect(shown(page, 'Filed by location')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Look closer');
  await tap(page, 'Zoom in');
  await expect.poll(async () => (await page.locator('img').last().boundingBox())?.width).toBe(780);
  await expectAccessible(page);
});

test('twenty quick taps are twenty photos, also when the user leaves at once', async ({ page }) => {
  await openApp(page, { job: [kitchen] }, { path: '/camera' });
  await control(page, 'Take photo').evaluate((shutter: HTMLElement) => {
    for (let taps = 0; taps < 20; taps++) shutter.click();
    document.querySelector<HTMLElement>('[role=tab][aria-label=Jobs]').click();
  });
  await expect(control(page, /^Kitchen/)).toContainText('20 photos');
  await expect(page.locator('video')).toHaveCount(0);
  expect(await readPhotos(page)).toMatchObject(Array(20).fill({ state: 'ready', filedBy: 'fence', ...SITE }));
});

test('the shutter does not wait for a fix, and a late one moves the shot', async ({ page }) => {
  await page.clock.setFixedTime(at('2027-01-05 09:00'));
  await standAt(page, SITE, 400);
  await openApp(page, { job: [kitchen, roof] }, { path: '/camera' });
  await expect(control(page, 'Roof', 'heading')).toBeVisible();
  await shoot(page);
  await standAt(page, SITE);
  await expect(shown(page, '1 photo moved to Kitchen')).toBeVisible();
  expect(await readPhotos(page)).toMatchObject([{ jobId: kitchen.id, filedBy: 'fence', ...SITE }]);
});

test('a picture that was waiting for its row when the app closed is filed at the next start', async ({
  page,
}) => {
  const shot = {
    ...untracedShot('cut-off', at('2026-06-02 09:00')),
    jobId: kitchen.id,
    area: 'Baño, 2/3',
    ...SITE,
  };
  await openApp(page, { job: [kitchen, roof] }, { files: { [waitingPath(shot)]: await aPicture() } });
  await expect(control(page, /^Kitchen/)).toContainText('1 photo');
  await tap(page, /^Kitchen/);
  await expect(cells(page).locator('img')).toHaveJSProperty('naturalWidth', 480);
  expect(await readPhotos(page)).toMatchObject([shot]);
});

test('with no jobs yet, Camera makes one here and takes an area and a note', async ({ page }) => {
  await openApp(page, {}, { path: '/camera' });
  await tap(page, 'New job here');
  await type(page, 'Job name', 'Deck');
  await expectAccessible(page);
  await tap(page, 'Create job');
  await tap(page, 'Area');
  await type(page, 'Area', 'Stairs');
  await tap(page, 'Save');
  await shoot(page);
  await tap(page, 'Note on the last photo');
  await type(page, 'Note', 'Split stringer');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');

  await tap(page, 'Open the last photo');
  await expect(control(page, 'Note', 'textbox')).toHaveValue('Split stringer');
  await expect(control(page, 'Area', 'textbox')).toHaveValue('Stairs');
  await tap(page, 'Delete');
  await tap(page, 'Delete photo');
  await expect(shown(page, 'Photo deleted')).toBeVisible();
  await expect(control(page, 'Area: Stairs')).toBeVisible();
  expect(await readPhotos(page)).toEqual([]);
});

test("a job's own Take photos files there from anywhere, for that visit only", async ({ page }) => {
  await openApp(page, { job: [kitchen, roof] });
  await tap(page, /^Roof/);
  await tap(page, 'Take photos');
  await expect(shown(page, 'You picked it · 5.0 km away')).toBeVisible();
  await shoot(page);
  await openTab(page, 'Jobs');
  await expect(control(page, /^Roof/)).toContainText('1 photo');
  await openTab(page, 'Camera');
  await expect(control(page, 'Kitchen', 'heading')).toBeVisible();
});

test('a long grid scrolls to its oldest photo with few cells mounted, and edits several at once', async ({
  page,
}) => {
  const photo = Array.from({ length: 300 }, (_, index) =>
    aPhoto({
      jobId: kitchen.id,
      filePath: 'photos/wall.jpg',
      sha256: 'measured',
      takenAt: at('2025-04-01 01:00') + index * 2 * HOUR_MS,
    }),
  );
  await openApp(
    page,
    { job: [kitchen], photo },
    { files: { 'photos/wall.jpg': await aPicture() }, path: `/job/${kitchen.id}/photos` },
  );
  const oldest = control(page, 'Progress photo, Apr 1, 2025, 1:00 AM');
  await cells(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(oldest.locator('img')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await cells(page).count()).toBeLessThan(60);

  await oldest.click({ delay: 700 });
  await tap(page, 'Select day, Apr 1, 2025');
  await expect(shown(page, '12 selected')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Category');
  await tap(page, 'Before', 'radio');
  await tap(page, 'Before', 'checkbox');
  await expect(cells(page)).toHaveCount(12);
});
