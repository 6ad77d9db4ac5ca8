import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { at } from '@test/records';
import { PHONE } from '../e2e/support/phone';
import { chromiumOptions } from './lib/chromium';
import { restoreSampleCompany } from './lib/restoreSampleCompany';
import { serveBuild } from './lib/serve';

const TODAY = '2026-10-16';
const GAP = 24;
const PER_ROW = 4;

/** Redraws the README's picture from the web build. */
async function main() {
  const server = await serveBuild();
  const browser = await chromium.launchPersistentContext('', { ...chromiumOptions(), ...PHONE });
  const page = await browser.newPage();
  const shots: Buffer[] = [];
  const tap = (name: string | RegExp, role: 'button' | 'tab' | 'checkbox' | 'radio' = 'button') =>
    page.getByRole(role, { name, exact: true }).first().click();
  const shoot = () => page.waitForTimeout(3500).then(async () => shots.push(await page.screenshot()));

  await page.clock.setSystemTime(at(`${TODAY} 07:02`));
  await page.goto(server.url);
  await restoreSampleCompany(page, TODAY);
  await shoot();
  await tap('Time Clock', 'tab');
  await tap(/^Last crew/, 'checkbox');
  await shoot();
  await tap('Timesheet');
  await shoot();
  await page.goto(`${server.url}/job/kitchen/photos`);
  await shoot();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(`${server.url}/markup?photoId=rot`);
  await shoot();
  await page.goto(`${server.url}/job-edit?jobId=kitchen`);
  await shoot();
  await page.goto(`${server.url}/report-builder?jobId=kitchen`);
  await tap('Yesterday', 'radio');
  await tap('Preview');
  await shoot();
  await page.goto(`${server.url}/daily-log`);
  await shoot();
  await browser.close();
  server.close();

  const [stepX, stepY] = [PHONE.viewport.width + GAP, PHONE.viewport.height + GAP];
  const size = { width: GAP + stepX * PER_ROW, height: GAP + (stepY * shots.length) / PER_ROW };
  await sharp({ create: { ...size, channels: 3, background: '#C7D2FE' } })
    .composite(
      shots.map((input, index) => ({
        input,
        left: GAP + stepX * (index % PER_ROW),
        top: GAP + stepY * Math.floor(index / PER_ROW),
      })),
    )
    .png({ compressionLevel: 9 })
    .toFile('docs/screens.png');
}

void main();
