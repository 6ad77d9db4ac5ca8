import fc from 'fast-check';
import { drawingOf } from './drawing';
import { markupSvg } from './svg';

const PICTURE = { width: 4000, height: 3000 };
const points = [
  { x: 0.1, y: 0.2 },
  { x: 0.5, y: 0.8 },
];
const pathOf = (shape, picture = PICTURE) =>
  drawingOf([{ colour: 'red', ...shape }], picture).strokes[0].path;
const label = (text, point = { x: 0.5, y: 0.5 }) => ({ type: 'text', colour: 'red', points: [point], text });

test('a mark keeps its place on any copy of the picture', () => {
  const rectangle = { type: 'rectangle', points };
  expect(pathOf(rectangle)).toBe('M100.0 150.0L500.0 150.0L500.0 600.0L100.0 600.0Z');
  expect(pathOf(rectangle, { width: 400, height: 300 })).toBe(pathOf(rectangle));
});

test('an arrow has its head where the finger lifted', () => {
  expect(pathOf({ type: 'arrow', points })).toMatch(/^M100.0 150.0L500.0 600.0M[^L]+L500.0 600.0L[^L]+$/);
});

test('a tap with the pen leaves a dot', () => {
  expect(pathOf({ type: 'pen', points: [points[0]] })).toBe('M99.9 150.0L100.0 150.0');
});

test('a label is centered on its point', () => {
  const [{ box }] = drawingOf([label('Leak')], PICTURE).labels;
  expect([box.x + box.width / 2, box.y + box.height / 2]).toEqual([500, 375]);
});

test('a label keeps every letter, inside the picture, wherever it is put', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const side = fc.integer({ min: 500, max: 12_000 });
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200, size: 'max' }),
      fc.record({ x: fraction, y: fraction }),
      fc.record({ width: side, height: side }),
      (text, point, picture) => {
        const { viewBox, labels } = drawingOf([label(text, point)], picture);
        const [{ box, lines }] = labels;
        const [, , width, height] = viewBox.split(' ').map(Number);
        expect(
          lines
            .map((line) => line.text)
            .join('')
            .replace(/\s/g, ''),
        ).toBe(text.replace(/\s/g, ''));
        expect(
          Math.min(box.x, box.y, width - box.x - box.width, height - box.y - box.height),
        ).toBeGreaterThan(-0.2);
      },
    ),
  );
});

test('typed text stays text in the SVG', () => {
  expect(markupSvg([label('<script> & co')], 400, 300)).toMatch(/>&lt;script\S+ &amp; co<\/text>/);
  expect(markupSvg([], 400, 300)).toBe('');
});
