import { chromium, type Page } from '@playwright/test';
import { execSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { ZONE } from '@test/records';
import { dayOf } from '@/domain/timeZone';
import { PHONE } from '../e2e/support/phone';
import { chromiumOptions } from './lib/chromium';
import { restoreSampleCompany } from './lib/restoreSampleCompany';
import { serveBuild } from './lib/serve';

const OUTPUT = 'dist/demo';
const hasDisplay =
  process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);

async function takeScreenshots(page: Page): Promise<void> {
  for (const name of ['Jobs', 'Time Clock', 'Reports']) {
    await page.getByRole('tab', { name }).click();
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `${OUTPUT}/${name}.png` });
  }
}

async function main() {
  const { headless = !hasDisplay } = parseArgs({ options: { headless: { type: 'boolean' } } }).values;
  console.log('Building the app. The first time takes a minute or two.');
  execSync('npm run -s build:web', { stdio: ['ignore', 'ignore', 'inherit'] });

  // An empty path is a profile of its own, thrown away when the browser closes.
  const profile = await chromium.launchPersistentContext('', {
    ...chromiumOptions(),
    ...PHONE,
    headless,
  });
  const server = await serveBuild();
  try {
    const page = profile.pages()[0] ?? (await profile.newPage());
    await page.goto(server.url);
    const company = await restoreSampleCompany(page, dayOf(Date.now(), ZONE));
    console.log(`Restored ${company}. You are standing on its kitchen job.`);
    if (headless) {
      await takeScreenshots(page);
      console.log(`There is no window to show, so screenshots are in ${OUTPUT}/.`);
    } else {
      // Playwright would keep exports under random names, in a folder that it then deletes.
      page.on('download', (download) => void download.saveAs(`${OUTPUT}/${download.suggestedFilename()}`));
      console.log(`Files that you export go to ${OUTPUT}/. Close the window to finish.`);
      await page.waitForEvent('close', { timeout: 0 });
    }
  } finally {
    server.close();
    await profile.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
