import sharp from 'sharp';
import { aPicture } from '@test/pictures';
import { aCompany, PRO, ZONE } from '@test/records';
import { aReport, ROOF, roofChange, roofItem, roofNote, roofPhoto } from '@test/reports';
import { PAGE } from '@/domain/print/pages';
import { dayOf } from '@/domain/timeZone';
import { common } from '@/locales/en/common';
import { catchDownload, catchPrint, printToPdf, readPdf } from './support/printing';
import { openApp } from './support/seed';
import { control, expect, expectAccessible, openTab, shown, tap, test, type } from './support/test';

async function openJob(page, records = {}) {
  const today = dayOf(Date.now(), ZONE);
  const photo = ['before', 'after', 'progress'].map((category, index) =>
    roofPhoto(`${today} 00:0${index}`, { category, area: 'Porch', note: `The ${category} shot.` }),
  );
  const picture = await aPicture();
  const files = {
    ...Object.fromEntries(photo.map(({ filePath }) => [filePath, picture])),
    'logos/a.png': await sharp({ create: { width: 90, height: 60, channels: 3, background: '#C81E64' } })
      .png()
      .toBuffer(),
  };
  const dailyNote = [roofNote('Took the <script> shingles off.', { date: today })];
  await openApp(
    page,
    { company: { logoPath: 'logos/a.png' }, job: [ROOF], photo, dailyNote, ...records },
    { files, path: `/job/${ROOF.id}/photos` },
  );
  await openTab(page, 'Reports');
}

test('check 8: a free user can edit and preview, and Export opens the Paywall', async ({ page }) => {
  await openJob(page);
  await tap(page, 'New report');
  await tap(page, 'Edit text');
  await type(page, 'Report text', 'Just for Nora.');
  await expectAccessible(page);
  await tap(page, 'Done');
  await expect(shown(page, 'Edited')).toBeVisible();
  await page.reload();

  await tap(page, 'Preview');
  await expect(page.getByTitle('Report preview').contentFrame().getByText('Just for Nora.')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');
  await tap(page, 'Export');
  await expect(control(page, 'Get Pro', 'heading')).toBeVisible();

  await tap(page, 'Start free trial');
  const { name, bytes } = await catchDownload(page, () => tap(page, /^HTML/));
  expect(name).toMatch(/^Mill Lane roof - Daily progress - Client - [\d-]+\.html$/);
  expect(bytes.toString()).toContain('Just for Nora.');
});

test('check 9: a client’s daily PDF takes four taps, has the logo and disclaimer, and is in History', async ({
  page,
}) => {
  await openJob(page, PRO);
  await tap(page, 'New report');
  await tap(page, 'Export');
  const html = await catchPrint(page, () => tap(page, /^PDF/));

  const { pages, picturesOn } = await readPdf(await printToPdf(page, html));
  expect(pages[0]).toMatch(/Alder Creek Remodeling.*Hello Nora Quill.*Took the <script> shingles off\./);
  for (const text of pages) expect(text).toContain(common.disclaimer);
  const logo = (await picturesOn(1)).find(({ width, height }) => width === 90 && height === 60);
  expect([...logo.data.slice(0, 3)]).toEqual([0xc8, 0x1e, 0x64]);
  await expectAccessible(page);

  await page.goto('/reports');
  const kept = control(page, /^Share again: Mill Lane roof, Daily progress, Client, .*PDF$/);
  await expect(kept).toBeVisible();
  await expectAccessible(page);
  expect(await catchPrint(page, () => kept.click())).toBe(html);
});

test('photos are re-paired and a note is unticked', async ({ page }) => {
  await openJob(page, PRO);
  await tap(page, 'New report');
  await tap(page, 'Before and after', 'radio');
  await tap(page, 'Photo pairs, 1 pair');
  await tap(page, /^Change the after photo of pair 1/);
  await tap(page, /Progress/, 'checkbox');
  await expect(control(page, /^Change the after photo of pair 1, Porch · Progress/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  await tap(page, 'Done');

  await tap(page, /^Photos and notes/);
  await tap(page, /shingles/, 'checkbox');
  await tap(page, /The after shot/, 'checkbox');
  await expectAccessible(page);
  await tap(page, 'Done');
  await tap(page, 'Export');
  const html = (await catchDownload(page, () => tap(page, /^HTML/))).bytes.toString();
  expect(html.match(/The \w+ shot|shingles/g)).toEqual(['The before shot', 'The progress shot']);
});

test('the screens that feed reports save what is typed, and are accessible', async ({ page }) => {
  await openJob(page);
  for (const [row, add, field] of [
    [/^Punch list/, 'Add an item', 'What needs doing?'],
    [/^Change orders/, 'Add a change order', 'Scope change'],
    ['New report', 'Add a note', 'Note'],
  ] as const) {
    await tap(page, row);
    await tap(page, add);
    await type(page, field, `Typed into ${field}`);
    await expectAccessible(page);
    await tap(page, 'Save');
    await expect(control(page, 'Save')).toBeHidden();
    await expect(shown(page, `Typed into ${field}`)).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Back');
  }
  await expect(control(page, 'Punch list, 1 open item')).toBeVisible();
  await expectAccessible(page);
});

const filled = (piece: string, length: number) => [...piece.repeat(length)].slice(0, length).join('');

for (const [audience, template] of [
  ['client', 'daily'],
  ['inspector', 'punch'],
  ['changeOrder', 'beforeAfter'],
]) {
  test(`at every limit, each page of a ${template}-${audience} PDF has the disclaimer and fits an iPhone’s sheet`, async ({
    page,
  }) => {
    const pieces = [
      'We hung the drywall. ',
      'W',
      'MWM@ ',
      'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW ',
      '屋根😀',
      'a\n',
      '• ok\n\nHead:\n',
    ];
    const long = filled('WIDE Name ', 200);
    const photos = [
      ...pieces.map((piece) => filled(piece, 2000)),
      '',
      filled('Some words. ', 300),
      '',
      '',
    ].map((note, index) =>
      roofPhoto(`10:${10 + index}`, {
        note,
        area: long,
        category: ['before', 'after', 'punch'][index % 3],
        width: 3 + (index % 2) * 3,
        height: 4,
        sha256: '0'.repeat(64),
      }),
    );
    const records = {
      company: aCompany({ name: long, contactLine: long, licenseLine: long }),
      job: { ...ROOF, name: long.slice(0, 80), clientName: long, address: long },
      photos,
      punchItems: photos.map(({ id, note }) => roofItem(`${note}!`, { photoId: id })),
      changeOrders: [roofChange({ addedCostCents: 10_000_000_000, addedDays: 1000 })],
    };
    const textEdit = {
      text: pieces.map((piece) => filled(piece, piece.includes('\n') ? 500 : 19_790)).join('\n\n'),
      basis: aReport(records, { audience, template }).written,
    };
    const html = aReport(records, { audience, template, textEdit }).html();

    await page.emulateMedia({ media: 'print' });
    await page.setContent(html);
    const heights = await page.locator('.page').evaluateAll((all) => all.map((sheet) => sheet.scrollHeight));
    expect(Math.max(...heights)).toBeLessThanOrEqual(PAGE.height);
    const { pages } = await readPdf(await page.pdf({ preferCSSPageSize: true }));
    expect(pages).toEqual(
      heights.map((_, index) =>
        expect.stringContaining(`${common.disclaimer} Page ${index + 1} of ${heights.length}`),
      ),
    );
  });
}
