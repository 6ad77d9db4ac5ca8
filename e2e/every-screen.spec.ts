import { at } from '@test/records';
import { common as es } from '@/locales/es/common';
import { restoreSampleCompany } from '../scripts/lib/restoreSampleCompany';
import { expect, expectAccessible, openTab, shown, tap, test } from './support/test';

const TODAY = '2026-10-16';
const REPORT = `jobId=kitchen&template=beforeAfter&audience=client&language=es&rangeStart=2026-10-01&rangeEnd=${TODAY}`;

const SCREENS = {
  'jobs and photos': [
    '',
    'job-edit?jobId=kitchen',
    ...['photos', 'time', 'reports', 'log'].map((tab) => `job/kitchen/${tab}`),
    ...['photo-detail', 'markup'].map((screen) => `${screen}?photoId=rot`),
    'camera',
    'daily-log',
    'sifter',
  ],
  'time and payroll': [
    'time-clock',
    'crew',
    ...['crew-edit', 'rate-edit'].map((screen) => `${screen}?crewId=dana`),
    'timesheet',
    ...['entry-edit', 'missed-clock-out'].map((screen) => `${screen}?entryId=dana-9-kitchen`),
    ...['crew-correction', 'payroll-export'].map((screen) => `${screen}?day=${TODAY}`),
    'pay-rules',
    'kept-exports',
    'provider-setup?provider=adpRun',
  ],
  reports: [
    'reports',
    ...['note-edit', 'punch-list', 'punch-item-edit', 'change-orders', 'change-order-edit'].map(
      (screen) => `${screen}?jobId=kitchen`,
    ),
    ...['builder', 'text', 'contents', 'pairs', 'preview'].map((screen) => `report-${screen}?${REPORT}`),
  ],
  settings: ['settings', 'company-edit', 'paywall', 'backup'],
};

test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });

for (const [part, paths] of Object.entries(SCREENS)) {
  test(`the screens for ${part} open and pass axe on a small phone, dark, in Spanish`, async ({ page }) => {
    test.slow();
    await page.clock.setSystemTime(at(`${TODAY} 07:02`));
    await page.goto('/');
    await restoreSampleCompany(page, TODAY);
    await openTab(page, 'Settings');
    await tap(page, /^Language/);
    await tap(page, 'Español', 'radio');
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');

    for (const path of paths) {
      await test.step(`/${path}`, async () => {
        await page.goto(`/${path}`);
        await page.getByRole('button').first().waitFor();
        await expect(page.getByRole('progressbar', { name: es.loading })).toHaveCount(0);
        await expectAccessible(page);
        await expect(shown(page, es.gone).or(shown(page, es.failure.screenTitle))).toHaveCount(0);
      });
    }
  });
}
