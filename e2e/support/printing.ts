import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

// eslint-disable-next-line no-extend-native -- PDF.js trims its font buffers with this, which Node 20 lacks
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, length) {
  return this.slice(0, length);
};

/** Does something that opens the print dialog, and gives the HTML that would have been printed. */
export async function catchPrint(page: Page, action: () => Promise<unknown>): Promise<string> {
  const caught = await page.evaluateHandle(() => {
    const printed: { html?: string } = {};
    document.addEventListener(
      'load',
      ({ target }) => {
        if (target instanceof HTMLIFrameElement && target.contentDocument && target.contentWindow)
          target.contentWindow.print = () => (printed.html = target.srcdoc);
      },
      true,
    );
    return printed;
  });
  await action();
  await page.waitForFunction((printed) => Boolean(printed.html), caught, { timeout: 600_000 });
  return caught.evaluate((printed) => printed.html ?? '');
}

/** Does something that starts a download, and gives the file. */
export async function catchDownload(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** What "Save as PDF" in the print dialog makes. */
export async function printToPdf(page: Page, html: string): Promise<Buffer> {
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();
  return pdf;
}

/** Each page's text, on one line, and its pictures as raw pixels. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf);
  return {
    pages: text.map((pageText) => pageText.replace(/\s+/g, ' ')),
    picturesOn: (pageNumber: number) => extractImages(pdf, pageNumber),
  };
}
