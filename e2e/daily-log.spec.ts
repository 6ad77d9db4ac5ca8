import { aCrewMember, aJob, anEntry, at } from '@test/records';
import { daysIn } from '@/domain/calendar';
import { openApp } from './support/seed';
import { control, expect, expectAccessible, tap, test } from './support/test';

test("check 11: a time entry opens its period's Timesheet, in view and highlighted", async ({ page }) => {
  const job = aJob();
  const crewMember = ['Ana', 'Bo', 'Cy', 'Di', 'Zoe'].map((name) => aCrewMember({ name }));
  const timeEntry = daysIn({ start: '2026-06-01', end: '2026-06-05' }).flatMap((day) =>
    crewMember.map(({ id }) =>
      anEntry({ crewId: id, jobId: job.id, clockIn: at(`${day} 07:00`), clockOut: at(`${day} 15:00`) }),
    ),
  );
  await openApp(page, { job: [job], crewMember, timeEntry });
  await tap(page, 'Daily Log');
  await expect(control(page, /^Zoe/).first()).toBeVisible();
  await expectAccessible(page);
  await control(page, /^Zoe/).first().click();

  const highlighted = page.locator('[aria-current="true"]');
  await expect(highlighted).toHaveAccessibleName(/^Zoe, Fri, Jun 5, 7:00 AM/);
  await expect(highlighted).toBeInViewport({ ratio: 1 });

  await tap(page, 'Back');
  await control(page, 'Kitchen').first().click();
  await expect(control(page, 'Kitchen', 'heading')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Photos/, /Time/, /Reports/, /Daily Log/]);
});
