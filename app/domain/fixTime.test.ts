import { timeOfFix } from './fixTime';

const first = { stampedAt: 0, arrivedAt: 300_000 };

test('a live stream is current, though the phone is five minutes fast', () => {
  expect(timeOfFix({ stampedAt: 1000, arrivedAt: 301_050 }, first)).toBe(301_050);
});

test('remembered fixes stay old: alone, in a burst or repeated', () => {
  expect(timeOfFix(first, undefined)).toBe(0);
  expect(timeOfFix({ stampedAt: 1000, arrivedAt: 300_010 }, first)).toBe(1000);
  expect(timeOfFix({ stampedAt: 0, arrivedAt: 300_200 }, first)).toBe(0);
});
