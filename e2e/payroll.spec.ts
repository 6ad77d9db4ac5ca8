import { aCrewMember, aJob, at, PRO } from '@test/records';
import { aShift, recordsOf, someRules } from '@test/shifts';
import { catchDownload, catchPrint, printToPdf, readPdf } from './support/printing';
import { openApp } from './support/seed';
import { control, expect, expectAccessible, shown, tap, test, type } from './support/test';

const FRIDAY = at('2027-01-08 16:00');
const tile = (page, name) => control(page, name, 'group');

test('check 6: 07:00 to 17:00 with a half-hour break is 9.5 hours, 8 regular and 1.5 overtime', async ({
  page,
}) => {
  await page.clock.setFixedTime(at('2027-01-04 07:00'));
  await openApp(page, { job: [aJob()], crewMember: [aCrewMember()] }, { path: '/time-clock' });
  for (const [time, punch] of [
    ['07:00', 'Clock in'],
    ['12:00', 'Start break'],
    ['12:30', 'End break'],
    ['17:00', 'Clock out'],
  ]) {
    await page.clock.setFixedTime(at(`2027-01-04 ${time}`));
    await control(page, /^Dana Ortiz/, 'checkbox').check();
    await tap(page, punch);
    await expect(control(page, /^Dana Ortiz/, 'checkbox')).not.toBeChecked();
  }
  await tap(page, 'Timesheet');

  for (const name of ['Worked 9.50', 'Regular 8.00', 'Overtime 1.50', 'Break min 30'])
    await expect(tile(page, name)).toBeVisible();
  await expect(shown(page, '8.00 regular · 1.50 overtime · 30 min break')).toBeVisible();
  await expectAccessible(page);
});

test('a free user fixes what the review finds, reaches the Paywall, and the download carries on', async ({
  page,
}) => {
  await page.clock.setSystemTime(FRIDAY);
  const forgotten = aShift('2027-01-07 07:00-', { name: 'Ángel Peña', job: 'Deck, "back"' });
  await openApp(page, recordsOf(forgotten, aShift('2027-01-04 07:00-07:20', { name: '=1+1' })), {
    path: '/timesheet',
  });
  await tap(page, 'Export payroll');
  await expect(shown(page, 'Ángel Peña is still on the clock')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Set clock-out, Ángel Peña');
  await page.getByLabel('Clock-out', { exact: true }).fill('16:15');
  await tap(page, 'Forgot to punch', 'radio');
  await tap(page, 'Set clock-out');
  await expect(control(page, 'Export')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, /^Ángel Peña, Thu, Jan 7/);
  await tap(page, 'Add break');
  await tap(page, 'Forgot to punch', 'radio');
  await expectAccessible(page);
  await tap(page, 'Save correction');

  await tap(page, 'Export payroll');
  await tap(page, 'Export');
  await expect(control(page, 'Get Pro', 'heading')).toBeVisible();
  await tap(page, 'Start free trial');
  const file = await catchDownload(page, () => tap(page, 'Yes, export'));
  expect(file).toEqual({
    name: 'payroll-2027-01-04-to-2027-01-10.csv',
    bytes: Buffer.from(
      '\uFEFFname,date,job,regular hours,overtime hours,break minutes\r\n' +
        "'=1+1,2027-01-04,Kitchen,0.33,0.00,0\r\n" +
        'Ángel Peña,2027-01-07,"Deck, ""back""",8.00,0.75,30\r\n',
    ),
  });

  await tap(page, 'Back');
  await tap(page, /^Ángel Peña, Thu, Jan 7/);
  await expect(shown(page, /Before: Since Thu, Jan 7, 7:00 AM/)).toBeVisible();
  await type(page, 'Reason', 'Was not there');
  await tap(page, 'Void entry');
  await tap(page, 'Void it');
  await expect(shown(page, /Ángel Peña: −8.00 regular · −0.75 overtime/)).toBeVisible();

  await tap(page, 'Payroll exports');
  expect(await catchDownload(page, () => tap(page, /Payroll CSV/))).toEqual(file);
  await expectAccessible(page);
});

test('a provider is set up once, the next period takes two taps, and a repeat warns first', async ({
  page,
}) => {
  await page.clock.setSystemTime(FRIDAY);
  const records = recordsOf(aShift('2026-12-28 07:00-12:00'), aShift('2027-01-04 07:00-16:20'));
  await openApp(page, { ...records, ...PRO }, { path: '/timesheet' });
  await tap(page, 'Previous pay period');
  await expect(tile(page, 'Worked 5.00')).toBeVisible();
  await tap(page, 'Export payroll');
  await tap(page, /^Format/);
  await tap(page, 'QuickBooks Desktop', 'radio');
  await type(page, 'Regular payroll item', 'Hourly');
  await type(page, 'Overtime payroll item', 'Overtime');
  await expectAccessible(page);
  await tap(page, 'Confirm and save');
  await tap(page, 'Export');
  await catchDownload(page, () => tap(page, 'Yes, export'));

  await page.goto('/timesheet');
  await tap(page, 'Export payroll');
  const { bytes } = await catchDownload(page, () => tap(page, 'Export'));
  expect(bytes.toString()).toContain(
    'TIMEACT\t01/04/27\t\tDana Ortiz\t\tOvertime\t1:20\t\tKitchen\tY\t0\r\n',
  );
  await expectAccessible(page);
  await tap(page, 'Export');
  await expect(control(page, 'QuickBooks Desktop adds imports together', 'alertdialog')).toBeVisible();
});

test('a fortnight opens at a given entry, and prints as one timecard page for each person', async ({
  page,
}) => {
  const names = ['Ana Ruiz', 'Ben Cole', 'Dana Ortiz', 'Zoe Park'];
  const dates = ['04', '05', '06', '07', '08', '11', '12', '13', '14', '15'];
  const shifts = names.flatMap((name) =>
    dates.map((date) => aShift(`2027-01-${date} 07:00-15:50 12:00-12:30`, { name })),
  );
  const records = { ...recordsOf(...shifts), ...PRO, payRules: [someRules({ payPeriod: 'biweekly' })] };
  await page.clock.setSystemTime(at('2027-03-01 09:00'));
  await openApp(page, records, { path: `/timesheet?entryId=${shifts.at(-2).id}` });
  const highlighted = page.locator('[aria-current="true"]');
  await expect(highlighted).toHaveAccessibleName(/^Zoe Park, Thu, Jan 14/);
  await expect(highlighted).toBeInViewport({ ratio: 1 });

  await tap(page, 'Export payroll');
  await tap(page, /^Format/);
  await tap(page, /^PDF timecards/, 'radio');
  await tap(page, 'Export');
  const { pages } = await readPdf(
    await printToPdf(page, await catchPrint(page, () => tap(page, 'Yes, export'))),
  );
  expect(pages).toEqual(
    names.map((name) => expect.stringMatching(`Total 83.33 80.00 3.33 300 .* Signature of ${name}`)),
  );
});

test("a shift added from a job's Time tab is paid by the rate and the rules chosen afterwards", async ({
  page,
}) => {
  await page.clock.setSystemTime(FRIDAY);
  const [job, person] = [aJob(), aCrewMember()];
  await openApp(page, { job: [job], crewMember: [person] }, { path: `/job/${job.id}/time` });
  await tap(page, 'Missed time');
  await page.getByLabel('Clock-in').fill('02:30');
  await tap(page, 'Dana Ortiz', 'checkbox');
  await type(page, 'Reason', 'Phone was dead');
  await expectAccessible(page);
  await tap(page, 'Add shift');
  await expect(control(page, /2:30 AM – 3:30 PM, Kitchen, Edited, Not location-checked/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Hours on the whole job');
  await expect(control(page, 'Hours on the whole job', 'dialog')).toContainText('Dana Ortiz13.00 h');

  await page.goto(`/rate-edit?crewId=${person.id}`);
  await type(page, 'Dollars an hour', ' 22,50');
  await expectAccessible(page);
  await tap(page, 'Save rate');
  await tap(page, 'Apply the change');
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Overtime rules/);
  await tap(page, 'California', 'radio');
  await expectAccessible(page);
  await tap(page, 'Save rules');
  await expect(
    shown(page, 'Dana Ortiz: −1.00 overtime · +1.00 double time · +$11.25 estimated pay'),
  ).toBeVisible();
  await tap(page, 'Apply the change');
  await tap(page, 'Time Clock', 'tab');
  await tap(page, 'Timesheet');
  await expect(tile(page, 'Estimated gross pay $360.00')).toBeVisible();
  await tap(page, 'By job', 'radio');
  await expect(control(page, /^Kitchen · 13.00 h/)).toBeVisible();
});
