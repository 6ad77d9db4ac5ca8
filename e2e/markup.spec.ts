import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { aJob, aPhoto, at, PRO } from '@test/records';
import { catchPrint } from './support/printing';
import { openApp } from './support/seed';
import { control, expect, expectAccessible, shown, tap, test, type } from './support/test';

// A green target off every axis of symmetry, so that any wrong turn or flip moves it.
const TARGET = { x: 0.35, y: 0.25 };
const UPRIGHT = `<svg width="900" height="600"><rect width="900" height="600" fill="#888"/>
  <circle cx="${900 * TARGET.x}" cy="${600 * TARGET.y}" r="40" fill="#0F0"/></svg>`;

/** For EXIF orientations 1 to 8: how a camera mirrors, then turns, the pixels that it stores. */
const STORED_TURNS = [0, 0, 180, 180, 270, 270, 90, 90];
const MIRRORED = [2, 4, 5, 7];

const storedAs = (orientation: number) =>
  sharp(Buffer.from(UPRIGHT))
    .flop(MIRRORED.includes(orientation))
    .rotate(STORED_TURNS[orientation - 1])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

/** From the middle of the red mark to that of the green target, in the pixels that an element really shows. */
async function pixelsApart(element: Locator) {
  const { data, info } = await sharp(await element.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [mark, target] = [0, 1].map((channel) => {
    const [xs, ys] = [[], []];
    for (let pixel = 0; pixel < data.length / 3; pixel++) {
      if (data[pixel * 3 + channel] - data[pixel * 3 + 1 - channel] < 70) continue;
      xs.push(pixel % info.width);
      ys.push(Math.floor(pixel / info.width));
    }
    const middle = (values) => (Math.min(...values) + Math.max(...values)) / 2;
    return { x: middle(xs), y: middle(ys) };
  });
  return Math.hypot(mark.x - target.x, mark.y - target.y);
}

const expectMarkOnTarget = (element: Locator) => expect.poll(() => pixelsApart(element)).toBeLessThan(2);

test('a mark sits on the same spot in the editor, Photo Detail, the grid and a report, in all eight orientations', async ({
  page,
}) => {
  test.slow();
  const photo = STORED_TURNS.map((_, index) =>
    aPhoto({ jobId: 'job', takenAt: at(`2027-01-05 08:${30 - index}`) }),
  );
  const files = Object.fromEntries(
    await Promise.all(photo.map(async ({ filePath }, index) => [filePath, await storedAs(index + 1)])),
  );
  let skiaLoads = 0;
  page.on('request', (request) => (skiaLoads += Number(request.url().includes('canvaskit'))));
  await openApp(page, { ...PRO, job: [aJob({ id: 'job' })], photo }, { files, path: '/job/job/photos' });
  const cells = control(page, /^Progress photo/);
  await cells.first().click();
  await expect(control(page, 'Markup')).toBeVisible();
  expect(skiaLoads).toBe(0);

  for (const index of photo.keys()) {
    if (index > 0) await tap(page, 'Next photo');
    await expect(shown(page, `Tue, Jan 5, 8:${30 - index} AM`)).toBeVisible();
    await tap(page, 'Markup');
    await tap(page, 'Rectangle', 'radio');
    const canvas = page.locator('canvas');
    const { width, height } = await canvas.boundingBox();
    const [x, y] = [TARGET.x * width, TARGET.y * height];
    await canvas.dragTo(canvas, {
      sourcePosition: { x: x - 30, y: y - 30 },
      targetPosition: { x: x + 30, y: y + 30 },
      steps: 2,
    });
    await expectMarkOnTarget(canvas);
    await tap(page, 'Save');
    await expectMarkOnTarget(control(page, 'Look closer'));
  }

  await tap(page, 'Back');
  for (const index of photo.keys()) await expectMarkOnTarget(cells.nth(index));

  await page.goto('/report-builder?jobId=job&template=photoLog&audience=inspector');
  await page.getByLabel('Whole job').click();
  await tap(page, 'Export');
  const report = await page.context().newPage();
  await report.setContent(await catchPrint(page, () => tap(page, /^PDF/)));
  await report.emulateMedia({ media: 'print' });
  for (const index of photo.keys()) await expectMarkOnTarget(report.locator('figure img').nth(index));
});

test('a tap leaves a dot, and text lands where it was tapped', async ({ page }) => {
  const photo = aPhoto({ jobId: 'job' });
  await openApp(
    page,
    { job: [aJob({ id: 'job' })], photo: [photo] },
    { files: { [photo.filePath]: await storedAs(1) }, path: `/markup?photoId=${photo.id}` },
  );
  const canvas = page.locator('canvas');
  const picture = await canvas.boundingBox();
  await canvas.click({ position: { x: TARGET.x * picture.width, y: TARGET.y * picture.height } });
  await expectMarkOnTarget(canvas);

  await tap(page, 'Text', 'radio');
  await canvas.click({ position: { x: 200, y: 150 } });
  await expect(control(page, 'Text on the photo', 'textbox')).toBeFocused();
  await type(page, 'Text on the photo', '<b>Peña');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  const middleOfText = async () => {
    const { x, y, width, height } = await page.getByText('<b>Peña').boundingBox();
    return { x: x + width / 2 - picture.x, y: y + height / 2 - picture.y };
  };
  await expect.poll(middleOfText).toEqual({ x: expect.closeTo(200, -1), y: expect.closeTo(150, -1) });
  await expectAccessible(page);
});
