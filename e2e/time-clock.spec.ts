import { aCrewMember, aJob, anEntry, metersNorth } from '@test/records';
import { openApp, readDatabase } from './support/seed';
import { control, expect, expectAccessible, openTab, shown, standAt, tap, test, type } from './support/test';

const kitchen = aJob();
const roof = aJob({ name: 'Roof', ...metersNorth(5000) });
const dana = aCrewMember();
const entries = async (page) =>
  (await readDatabase(page)).selectFrom('timeEntry').selectAll().orderBy('clockIn').execute();

test('six people clock in with three taps, and a double tap makes one punch each', async ({ page }) => {
  const crewMember = ['Ana', 'Bo', 'Cy', 'Di', 'Ed', 'Flo'].map((name) => aCrewMember({ name }));
  await openApp(page, { job: [roof, kitchen], crewMember });
  await openTab(page, 'Time Clock');
  await expect(shown(page, 'Inside the fence')).toBeVisible();
  await tap(page, 'Everyone (6)', 'checkbox');
  await control(page, 'Clock in').dblclick();
  await expect(shown(page, 'Ana and 5 others clocked in')).toBeVisible();
  await expectAccessible(page);
  expect(await entries(page)).toMatchObject(crewMember.map(() => ({ jobId: kitchen.id, status: 'open' })));
});

test('check 5: clock-in from 400 m away is refused with the distance', async ({ page }) => {
  await standAt(page, metersNorth(400));
  await openApp(page, { job: [kitchen], crewMember: [dana] }, { path: '/time-clock' });
  await expect(shown(page, 'Outside the fence')).toBeVisible();
  await tap(page, /^Dana/, 'checkbox');
  await tap(page, 'Clock in');
  await expect(shown(page, "You're 400 m from the job site.")).toBeVisible();
  expect(await entries(page)).toEqual([]);
});

test('check 7: someone on job A cannot clock in on job B, but can switch', async ({ page }) => {
  const timeEntry = [anEntry({ crewId: dana.id, jobId: roof.id, clockIn: Date.now() - 3_600_000 })];
  await openApp(page, { job: [roof, kitchen], crewMember: [dana], timeEntry }, { path: '/time-clock' });
  await tap(page, /^Dana/, 'checkbox');
  await tap(page, 'Clock in');
  await expect(control(page, 'Already clocked in at another job', 'alertdialog')).toContainText(
    'Dana Ortiz, at Roof',
  );
  await tap(page, 'Cancel');
  await expect(control(page, /^Dana Ortiz, Roof/, 'checkbox')).toBeVisible();

  await tap(page, 'Switch job');
  await expect(control(page, /^Dana Ortiz, Kitchen/, 'checkbox')).toBeVisible();
  const [first, ...later] = await entries(page);
  expect(later).toMatchObject([{ jobId: kitchen.id, clockIn: first.clockOut, clockOut: null }]);
});

test('check 12: clocking, photos and editing work in airplane mode, and are kept', async ({ page }) => {
  await openApp(page, { job: [kitchen] });
  await page.context().setOffline(true);

  await openTab(page, 'Time Clock');
  await tap(page, 'Add crew');
  await type(page, 'Name', 'Dana Ortiz');
  await type(page, 'Hourly rate', '22,50');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(shown(page, 'Inside the fence')).toBeVisible();
  await tap(page, /^Dana/, 'checkbox');
  await tap(page, 'Clock in');
  await openTab(page, 'Camera');
  await tap(page, 'Take photo');
  await openTab(page, 'Jobs');
  await tap(page, /^Kitchen.*1 photo/);
  await tap(page, 'Edit job');
  await type(page, 'Address', '12 Mill Lane');
  await tap(page, 'Save');
  await expect(control(page, 'Edit job')).toBeVisible();

  await page.context().setOffline(false);
  await page.goto('/');
  await expect(control(page, /^Kitchen.*12 Mill Lane, 1 photo/)).toBeVisible();
  await openTab(page, 'Time Clock');
  await expect(control(page, /^Dana Ortiz, Kitchen, since/, 'checkbox')).toBeVisible();
  await tap(page, 'Crew');
  await expectAccessible(page);
  await tap(page, 'Dana Ortiz');
  await expect(control(page, 'Hourly rate: $22.50')).toBeVisible();
});

test('Crew mode holds against the back button, a link and a restart', async ({ page }) => {
  await openApp(page, { job: [kitchen], crewMember: [dana] });
  await openTab(page, 'Time Clock');
  await tap(page, 'Crew');
  await tap(page, 'Back');
  await tap(page, 'Crew mode');
  await expect(shown(page, /anyone can leave Crew mode/)).toBeVisible();
  await tap(page, 'Start Crew mode');

  const links = ['/', '/settings', '/timesheet', `/crew-edit?crewId=${dana.id}`, `/job/${kitchen.id}/time`];
  for (const attempt of [
    () => page.goForward(),
    () => page.goBack(),
    ...links.map((link) => () => page.goto(link)),
  ]) {
    await attempt();
    await expect(control(page, 'Leave Crew mode')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveText([/Time Clock/, /Camera/]);
  }
  await expectAccessible(page);
  await tap(page, 'Leave Crew mode');
  await expect(page.getByRole('tab')).toHaveCount(5);
});
