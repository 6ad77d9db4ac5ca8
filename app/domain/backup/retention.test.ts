import fc from 'fast-check';
import { pointsToKeep } from './retention';

/** Each word is a date, with its era after a slash. */
function kept(made: string): string {
  const points = made
    .split(' ')
    .map((word) => ({ word, date: word.split('/')[0], era: Number(word.split('/')[1] ?? 0) }));
  return pointsToKeep(points, 7)
    .map(({ word }) => word)
    .join(' ');
}

test.each([
  ['the last seven days', '1 2 3 4 5 6 7 8 9', '3 4 5 6 7 8 9'],
  ['everything after a month in a drawer', '1 2 3 40', '1 2 3 40'],
  ['the order made, whatever the clock said', '5 6 999 5 6 7', '5 6 999 5 6 7'],
  ['no wrong date for longer than a right one', '999 1 2 3 4 5 6 7', '1 2 3 4 5 6 7'],
  ["only a day's last point", '1 2 2 2', '1 2'],
  [
    'both sides of a job delete',
    '1/0 1/0 1/1 1/1 2/1 3/1 4/1 5/1 6/1 7/1',
    '1/0 1/1 2/1 3/1 4/1 5/1 6/1 7/1',
  ],
  ['neither side once the day is old', '1/0 1/1 2 3 4 5 6 7 8', '2 3 4 5 6 7 8'],
])('it keeps %s', (_what, made, expected) => {
  expect(kept(made)).toBe(expected);
});

test('pruning after every backup keeps the same points as pruning once, and always the latest', () => {
  const point = fc.record({ date: fc.constantFrom('a', 'b', 'c'), era: fc.nat(1) });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 40, size: 'max' }), (drawn) => {
      const points = drawn.map((one, number) => ({ ...one, number }));
      const eachTime = points.reduce((soFar, next) => pointsToKeep([...soFar, next], 7), []);
      expect(eachTime).toEqual(pointsToKeep(points, 7));
      expect(eachTime.at(-1)).toBe(points.at(-1));
    }),
  );
});
