import { aCrewMember, aJob, anEntry, at, metersNorth } from '@test/records';
import { openApp, readDatabase } from './support/seed';
import { control, expect, expectAccessible, openTab, shown, tap, test, type } from './support/test';

test('check 3: a job pinned at the current location appears in Jobs, and stays', async ({ page }) => {
  await openApp(page);
  await expect(shown(page, 'No jobs yet — add your first job')).toBeVisible();
  await tap(page, 'Add job');
  await type(page, 'Job name', '  Kitchen ');
  await expect(control(page, 'Coordinates', 'textbox')).toHaveValue('35.12345, -97.54321');
  await expect(control(page, 'The pin and its 150 m fence', 'img')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(control(page, /^Kitchen, You're here, 0 photos/)).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(control(page, /^Kitchen/)).toBeVisible();
  expect(await (await readDatabase(page)).selectFrom('job').selectAll().execute()).toMatchObject([
    { name: 'Kitchen', lat: 35.12345, lng: -97.54321, radiusM: 150 },
  ]);
});

test('a long press on the plan moves the pin to scale, and leaving asks first', async ({ page }) => {
  await openApp(page, {}, { path: '/job-edit' });
  const plan = control(page, /^The pin/, 'img');
  const { width, height } = await plan.boundingBox();
  await plan.click({ position: { x: width / 2, y: height / 2 - 80 }, delay: 900 });
  await expect(shown(page, /You: (149|150|151) m from the pin/)).toBeVisible();
  await tap(page, 'Back');
  await expectAccessible(page);
  await tap(page, 'Keep editing');
  await expect(control(page, 'Coordinates', 'textbox')).toHaveValue(/^35\.12(479|480|481), /);
});

test("deleting a job says whose hours would go, and search finds what's left", async ({ page }) => {
  const [kitchen, dana] = [aJob(), aCrewMember()];
  const shift = {
    crewId: dana.id,
    jobId: kitchen.id,
    clockIn: at('2026-06-01 07:00'),
    clockOut: at('2026-06-01 15:30'),
  };
  await openApp(page, {
    job: [kitchen, aJob({ name: 'Peña roof', ...metersNorth(900) })],
    crewMember: [dana],
    timeEntry: [anEntry(shift)],
  });
  await tap(page, /^Kitchen/);
  await tap(page, 'Edit job');
  await tap(page, 'Delete job');
  await expect(shown(page, 'Dana Ortiz loses 8.50 h')).toBeVisible();
  await tap(page, 'Delete for good');
  await control(page, 'Search jobs', 'searchbox').fill('pena');
  await expect(control(page, /^Peña roof/)).toBeVisible();
  await control(page, 'Search jobs', 'searchbox').fill('kitchen');
  await expect(shown(page, 'No job matches that search.')).toBeVisible();
});

test('quick typing in a sheet keeps every letter', async ({ page }) => {
  await openApp(page, { job: Array.from({ length: 8 }, (_, index) => aJob({ name: `Unit ${index}` })) });
  await openTab(page, 'Time Clock');
  await tap(page, /Change job$/);
  await control(page, 'Search jobs', 'searchbox').pressSequentially('unit 5');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await expect(control(page, 'Search jobs', 'searchbox')).toHaveValue('unit 5');
  await expectAccessible(page);
});
