import fc from 'fast-check';
import { sumOf } from '../collections';
import { fitPictures, pictureBudget } from './pictureSizes';

async function fit(heavinesses, format = 'pdf') {
  const made = [];
  const copies = await fitPictures(
    [...heavinesses.keys()],
    pictureBudget(format, heavinesses.length, 0),
    async (index, size) => {
      made.push(JSON.stringify([index, size]));
      return { ...size, bytes: size.typicalBytes * heavinesses[index] };
    },
  );
  return { copies, made, bytes: sumOf(copies, (copy) => copy.bytes) };
}

test('up to 100 photos fit in 10 MB at 800 pixels or more, and none is resized twice to one size', async () => {
  const photos = fc.array(fc.double({ min: 0.1, max: 3, noNaN: true }), { maxLength: 100, size: 'max' });
  await fc.assert(
    fc.asyncProperty(photos, fc.constantFrom('pdf', 'html'), async (heavinesses, format) => {
      const { copies, made, bytes } = await fit(heavinesses, format);
      expect(bytes * (format === 'html' ? 4 / 3 : 1)).toBeLessThan(9_600_000);
      expect(copies.filter(({ longSide }) => longSide < 800)).toEqual([]);
      expect(new Set(made).size).toBe(made.length);
    }),
  );
});

test('a few photos get the sharpest size, and many use up the budget with one resize each', async () => {
  expect((await fit(Array(10).fill(1))).copies.map(({ longSide }) => longSide)).toEqual(Array(10).fill(2048));
  const { bytes, made } = await fit(Array(100).fill(1));
  expect(bytes).toBeGreaterThan(9_300_000);
  expect(made).toHaveLength(100);
});
