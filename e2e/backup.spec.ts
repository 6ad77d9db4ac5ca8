import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { everyRow } from '@test/everyRow';
import { aPicture } from '@test/pictures';
import { aJob, aPhoto, at, PRO } from '@test/records';
import { demoBackup } from '../scripts/lib/demoBackup';
import {
  answerFolderPicker,
  fillPickedFolder,
  readFolder,
  type FolderFiles,
} from '../scripts/lib/pickedFolder';
import { writeRestorePoint } from '../scripts/lib/restorePoint';
import { sampleCompany } from '../scripts/sample-company';
import { openApp, readDatabase } from './support/seed';
import { control, expect, expectAccessible, openTab, shown, tap, test, type } from './support/test';

const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
const hashesOf = (files: Iterable<[string, Uint8Array]>) =>
  Object.fromEntries([...files].map(([path, bytes]) => [path, sha256(bytes)]));

async function tapAndPick(page: Page, name: string | RegExp, contents: FolderFiles = new Map()) {
  await fillPickedFolder(page, contents);
  await answerFolderPicker(page);
  await tap(page, name);
}

async function aKitchen() {
  const job = aJob();
  const photo = aPhoto({
    jobId: job.id,
    takenAt: at('2027-01-05 14:32'),
    category: 'before',
    area: 'Sink wall',
  });
  return { job, picture: await aPicture(), photo, records: { job: [job], photo: [photo] } };
}

test('check 1: a new profile lists the backup, and Restore brings back every row and file', async ({
  page,
  browser,
  appUrl,
}) => {
  const { records, files } = await sampleCompany('2027-01-06');
  const oldPhone = await browser.newPage({ baseURL: appUrl });
  await openApp(oldPhone, { ...records, ...PRO }, { files, path: '/settings' });
  await expect(shown(oldPhone, 'Backups are off')).toBeVisible();
  await tapAndPick(oldPhone, 'Back up now');
  await expect(shown(oldPhone, /^Last backup: /)).toBeVisible();
  const backup = await readFolder(oldPhone);
  const rows = await everyRow(await readDatabase(oldPhone));
  await oldPhone.close();

  await page.goto('/');
  await tapAndPick(page, 'I have a backup', backup);
  await expect(shown(page, `${records.job.length} jobs, ${records.photo.length} photos`)).toBeVisible();
  await expect(control(page, 'Start fresh')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Restore /);

  await expect(shown(page, records.job[0].name)).toBeVisible();
  const restored: FolderFiles = new Map();
  for (const folder of ['photos', 'logos'])
    for (const [name, bytes] of await readFolder(page, `files/${folder}`))
      restored.set(`${folder}/${name}`, bytes);
  expect(hashesOf(restored)).toEqual(hashesOf(Object.entries(files)));
  expect(await everyRow(await readDatabase(page))).toEqual({ ...rows, entitlement: [] });
});

test('check 2: with cloud off, first run gives guidance with no code, and goes on to setup', async ({
  page,
}) => {
  await page.goto('/');
  await expect(
    shown(page, 'Turn on cloud storage for this app in system settings to enable backups'),
  ).toBeVisible();
  expect(await page.locator('#root').innerText()).not.toMatch(/error|\d/i);
  await expectAccessible(page);

  await tap(page, 'Continue');
  await tap(page, 'Get started');
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await expectAccessible(page);
  await type(page, 'Company name', 'Peña Roofing');
  await tap(page, 'Get started');
  await expect(shown(page, 'No jobs yet')).toBeVisible();
});

test('a restore over live records names the loss and a bad photo, and can be undone after a restart', async ({
  page,
}) => {
  const { records, photo, picture } = await aKitchen();
  const backup = await writeRestorePoint(records, { [photo.filePath]: picture }, at('2027-01-05 17:00'));
  backup.set(
    [...backup.keys()].find((path) => path.endsWith(sha256(picture))),
    picture.subarray(9),
  );

  await openApp(page, { job: [aJob({ name: 'Porch' })] }, { path: '/backup' });
  await tapAndPick(page, 'Choose backup folder', backup);
  await expect(shown(page, /^This phone/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Restore Jan 5, 2027, 5:00 PM');
  await expect(shown(page, '1 job: Porch')).toBeVisible();
  await tap(page, 'Restore');
  await expect(shown(page, 'Photo in Kitchen, Jan 5, 2027')).toBeVisible();
  await tap(page, 'Restore the rest');
  await expect(control(page, /^Undo restore/)).toBeVisible();

  await page.goto('/');
  await expect(shown(page, 'Kitchen')).toBeVisible();
  await openTab(page, 'Settings');
  await tap(page, 'Restore points and new phone');
  await tap(page, /^Undo restore/);
  await tap(page, 'Restore');
  await expect(shown(page, 'Restore undone')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Jobs');
  await expect(shown(page, 'Porch')).toBeVisible();
  await expect(shown(page, 'Kitchen')).toHaveCount(0);
});

test("a job's photos are saved as ordinary files, and a second tab is told about the first", async ({
  page,
}) => {
  const { job, records, photo, picture } = await aKitchen();
  await openApp(page, records, { files: { [photo.filePath]: picture }, path: `/job-edit?jobId=${job.id}` });
  await tapAndPick(page, /^Save photos to a folder/);
  await expect(shown(page, '1 photo saved')).toBeVisible();
  expect(hashesOf(await readFolder(page))).toEqual({
    'Kitchen/2027-01-05 14.32 Before - Sink wall.jpg': sha256(picture),
  });

  const second = await page.context().newPage();
  await second.goto('/');
  await expect(shown(second, 'The app is open in another tab')).toBeVisible();
  await expectAccessible(second);
  await page.close();
  await tap(second, 'Try again');
  await expect(shown(second, 'Kitchen')).toBeVisible();
});

test('a database that will not open offers the restore list', async ({ page }) => {
  const { records, photo, picture } = await aKitchen();
  await openApp(page, new Uint8Array(8192).fill(7));
  await expect(shown(page, "Your records couldn't be opened")).toBeVisible();
  await expectAccessible(page);
  await tapAndPick(page, 'I have a backup', await writeRestorePoint(records, { [photo.filePath]: picture }));
  await tap(page, /^Restore /);
  await expect(shown(page, 'Kitchen')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Kitchen')).toBeVisible();
});

test("the demo's backup restores, with its reports in History", async ({ page }) => {
  await page.goto('/');
  await tapAndPick(page, 'I have a backup', (await demoBackup('2027-01-06')).folder);
  await tap(page, /^Restore /);
  await openTab(page, 'Reports');
  await expect(shown(page, /^Exported /).first()).toBeVisible();
  expect((await readFolder(page, 'files/reports')).size).toBe(5);
});
