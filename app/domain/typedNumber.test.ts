import { readTypedNumber } from './typedNumber';

test.each([
  ['22.50', 22.5],
  ['22,50', 22.5],
  [' $ 22,5 ', 22.5],
  ['.5', 0.5],
  ['8.', 8],
  ['1,200', 1200],
  ['$1,200.75', 1200.75],
  ['1.200,75', 1200.75],
  ['1 200', 1200],
  ['-$40', -40],
])('%j is %d', (typed, value) => expect(readTypedNumber(typed)).toBe(value));

test.each(['', '.', '$', 'abc', '1e3', '1.200', '0,125', '22 50', '1,2,3'])('%j is not read', (typed) =>
  expect(readTypedNumber(typed)).toBeNull(),
);
