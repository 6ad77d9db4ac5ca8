import fc from 'fast-check';
import { sumOf } from '../collections';
import { heading, paragraph } from './blocks';
import { html } from './html';
import { fillPages } from './pages';
import { table } from './table';

const text = fc
  .tuple(fc.constantFrom('W', 'W ', 'Wide words ', 'W\n', '😀W'), fc.integer({ min: 1, max: 400 }))
  .map(([piece, count]) => piece.repeat(count));
const columns = [{ label: 'a' }, { label: 'b', weight: 4 }];
const content = fc.oneof(
  text.map((words) => paragraph(words)),
  fc.array(fc.tuple(text, text), { maxLength: 3 }).map((rows) => table({ columns, rows, total: ['c', 'd'] })),
);
const lettersIn = (blocks) => html`${blocks.map((block) => block.html)}`.source.split('W').length;

test('pages lose nothing, hold no more than their room, and are never empty or ended by a heading', () => {
  fc.assert(
    fc.property(fc.array(content, { minLength: 1, maxLength: 4 }), (contents) => {
      const blocks = contents.flatMap((block) => [heading('Title'), block]);
      const pages = fillPages(blocks, 700, 830);
      expect(lettersIn(pages.flat())).toBe(lettersIn(blocks));
      pages.forEach((page, index) => {
        expect(sumOf(page, ({ height }) => height)).toBeLessThanOrEqual(index === 0 ? 700 : 830);
        expect(page.at(-1).keepWithNext).toBeFalsy();
      });
    }),
    { numRuns: 40 },
  );
});

test('values are escaped once, however deeply they are nested', () => {
  const item = html`<b title="${'"><i>'}">${'a & b'}</b>`;
  expect(html`${[item, null, false, 0]}`.source).toBe('<b title="&quot;&gt;&lt;i&gt;">a &amp; b</b>0');
});
