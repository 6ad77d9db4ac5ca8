import { sumOf } from '../collections';
import type { Company } from '../records/company';
import type { Language } from '../records/language';
import { html } from './html';
import { fillPages, PAGE, type Block } from './pages';
import { FONTS, FRAME_STYLES } from './styles';
import { heightOf, type Font } from './textLines';

export interface Letterhead {
  companyName: string;
  /** Contact and license lines. */
  lines: string[];
  /** A data URI. */
  logo: string | null;
}

export function letterheadOf({ name, contactLine, licenseLine }: Company, logo: string | null): Letterhead {
  return { companyName: name, lines: [contactLine, licenseLine].filter((line) => line !== null), logo };
}

export interface Frame {
  language: Language;
  letterhead: Letterhead;
  title: string;
  /** Short lines under the title, such as the job and the dates. */
  subtitles: string[];
  disclaimer: string;
  pageLabel(page: number, pageCount: number): string;
  /** CSS for blocks of the caller's own. */
  styles?: string;
}

function openingOf({ letterhead: { companyName, lines, logo }, title, subtitles }: Frame): Block {
  const columnHeight = (first: string, font: Font, rest: string[], width: number) =>
    heightOf(first, width, font) + sumOf(rest, (line) => heightOf(line, width, FONTS.small));
  const tallest = Math.max(
    logo ? 64 : 0,
    columnHeight(companyName, FONTS.heading, lines, logo ? 292 : 416),
    columnHeight(title, FONTS.title, subtitles, 290),
  );
  return {
    height: tallest + 32,
    html: html`<header class="letterhead">
      ${logo && html`<img src="${logo}" alt="${companyName}" />`}
      <div class="company"><b>${companyName}</b>${lines.map((line) => html`<p>${line}</p>`)}</div>
      <div class="subject">
        <h1>${title}</h1>
        ${subtitles.map((line) => html`<p>${line}</p>`)}
      </div>
    </header>`,
  };
}

/**
 * A whole document that needs no other file, for the screen and for printing. Each section starts a page
 * under the letterhead, and every page ends with the disclaimer.
 */
export function framedDocument(frame: Frame, sections: readonly (readonly Block[])[]): string {
  const { language, letterhead, title, subtitles, disclaimer, pageLabel, styles = '' } = frame;
  const fullTitle = [title, ...subtitles].join(' · ');
  const opening = openingOf(frame);
  const runningHead = html`<header class="running">${letterhead.companyName} · ${fullTitle}</header>`;
  const height = PAGE.height - heightOf(disclaimer, PAGE.width, FONTS.fine) - FONTS.fine.lineHeight - 8;

  const contents = sections.flatMap((blocks) =>
    fillPages(blocks, height - opening.height, height - 36).map((page, index) => [
      index === 0 ? opening.html : runningHead,
      page.map((block) => [block.html, '\n']),
    ]),
  );
  const pages = contents.map(
    (content, index) =>
      html`<section class="page">
        <div class="content">${content}</div>
        <footer>
          <p>${disclaimer}</p>
          <p>${pageLabel(index + 1, contents.length)}</p>
        </footer>
      </section>`,
  );

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${fullTitle}</title>
        ${{ source: `<style>${FRAME_STYLES}${styles}</style>` }}
      </head>
      <body>
        <main style="--height: ${height}px">${pages}</main>
      </body>
    </html>`.source;
}
