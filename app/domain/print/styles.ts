import { PAGE, PAPER } from './pages';
import type { Font } from './textLines';

export const FONTS = {
  title: { size: 24, lineHeight: 30, bold: true },
  figure: { size: 19, lineHeight: 24, bold: true },
  heading: { size: 14, lineHeight: 19, bold: true },
  body: { size: 13, lineHeight: 19 },
  small: { size: 12, lineHeight: 16 },
  smallBold: { size: 12, lineHeight: 16, bold: true },
  fine: { size: 10, lineHeight: 14 },
} satisfies Record<string, Font>;

export const INKS = { text: '#111827', muted: '#5B6472', accent: '#2563EB', box: '#F3F4F6', line: '#E5E7EB' };

export const cssFont = ({ size, lineHeight, bold }: Font) =>
  `font: ${bold ? 700 : 400} ${size}px/${lineHeight}px Helvetica, Arial, Roboto, sans-serif`;

/** Read on a phone, a document reflows instead of shrinking. */
export const ON_A_PHONE = '@media screen and (max-width: 600px)';

const { top, right, bottom, left } = PAPER.margins;

// The heights that blocks declare count on the spacing here.
export const FRAME_STYLES = `
@page { size: ${PAPER.width}pt ${PAPER.height}pt; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt }
* { box-sizing: border-box; margin: 0; min-width: 0 }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { ${cssFont(FONTS.body)}; color: ${INKS.text}; overflow-wrap: anywhere }
.page + .page { break-before: page }
.content { display: flow-root }
.letterhead { display: flex; align-items: center; gap: 14px; padding-bottom: 14px; margin-bottom: 16px; border-bottom: 2px solid ${INKS.accent} }
.letterhead img { flex: none; max-width: 110px; max-height: 64px }
.letterhead p, .running, .note { ${cssFont(FONTS.small)}; color: ${INKS.muted} }
.company { flex: 1 }
.company b, h2 { ${cssFont(FONTS.heading)}; display: block }
.subject { width: 290px; text-align: right }
h1 { ${cssFont(FONTS.title)}; color: ${INKS.accent} }
h2 { padding: 11px 0 5px }
.running { padding-bottom: 6px; margin-bottom: 12px; border-bottom: 2px solid ${INKS.accent}; white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
.text { padding-bottom: 6px }
.note { padding-bottom: 8px }
.item { position: relative; padding: 0 0 4px 20px }
.item::before { position: absolute; box-sizing: border-box }
.bullet::before { content: ''; top: 7px; left: 4px; width: 5px; height: 5px; border-radius: 3px; background: ${INKS.accent} }
.open::before { content: ''; top: 4px; left: 0; width: 12px; height: 12px; border: 1px solid ${INKS.muted}; border-radius: 2px }
.done::before { content: ''; top: 2px; left: 3px; width: 6px; height: 12px; border: solid ${INKS.accent}; border-width: 0 2px 2px 0; transform: rotate(45deg) }
.stats { display: flex; gap: 10px; padding: 2px 0 14px }
.stats div { flex: 1; padding: 10px; border-radius: 8px; background: ${INKS.box}; text-align: center }
.stats dt { ${cssFont(FONTS.small)}; color: ${INKS.muted} }
.stats dd { ${cssFont(FONTS.figure)} }
table { width: 100%; margin-bottom: 12px; border-spacing: 0; table-layout: fixed }
th, td { ${cssFont(FONTS.small)}; padding: 5px 8px; border-bottom: 1px solid ${INKS.line}; text-align: left; vertical-align: top }
th { background: ${INKS.accent}; color: #FFF; font-weight: 700 }
.total td { background: ${INKS.box}; font-weight: 700 }
.numeric { text-align: right }
.signature { display: flex; gap: 24px; padding: 40px 0 6px }
.signature p { ${cssFont(FONTS.small)}; flex: 1; padding-top: 3px; border-top: 1px solid ${INKS.text} }
.signature p + p { flex: 0 0 25% }
footer { ${cssFont(FONTS.fine)}; padding-top: 7px; border-top: 1px solid ${INKS.line}; color: ${INKS.muted}; text-align: center }
tr, footer, .stats, .signature { break-inside: avoid }
@media print {
  body { width: ${PAGE.width}px }
  .content { min-height: var(--height) }
}
@media screen {
  body { background: ${INKS.line} }
  .page { max-width: ${PAGE.width + 96}px; margin: 16px auto; padding: 48px 48px 28px; background: #FFF }
  footer { margin-top: 20px }
}
${ON_A_PHONE} {
  .page { margin: 0 0 10px; padding: 20px 16px }
  .letterhead, .stats { flex-wrap: wrap }
  .subject { width: 100%; text-align: left }
  .stats div { flex-basis: 40% }
  table { table-layout: auto }
  th, td { padding: 5px 4px }
  th, .numeric { overflow-wrap: normal }
}`;
