import { chromium } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { REPORT_AUDIENCES, REPORT_TEMPLATES } from '@/domain/records/report';
import { chromiumOptions } from './lib/chromium';
import { sampleReports } from './lib/sampleReports';

const USAGE = 'Usage: npm run -s samples -- DIR [--spanish]';

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { spanish: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const folder = resolve(process.env.INIT_CWD ?? '.', ...positionals);
  await mkdir(folder, { recursive: true });

  const write = await sampleReports(values.spanish ? 'es' : 'en');
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const template of REPORT_TEMPLATES) {
      for (const audience of REPORT_AUDIENCES) {
        const { html, csv } = await write({ template, audience });
        const path = join(folder, `${template}-${audience}`);
        await writeFile(`${path}.html`, html);
        await writeFile(`${path}.csv`, csv);
        await page.setContent(html);
        await page.pdf({ path: `${path}.pdf`, preferCSSPageSize: true });
      }
    }
  } finally {
    await browser.close();
  }
  console.log(
    `Wrote ${REPORT_TEMPLATES.length * REPORT_AUDIENCES.length} reports as HTML, PDF and CSV to ${folder}`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
