import { metersNorth, SITE } from '@test/records';
import fc from 'fast-check';
import { distanceM, isInside, isUsable, movedBy, nearestFence, offsetBetween } from './fences';

const fence = { ...SITE, radiusM: 150 };
const fix = { ...SITE, accuracyM: 5, at: 0, mocked: false };

test('distances match known ones, across the date line too', () => {
  expect(distanceM({ lat: 0, lng: 0 }, { lat: 90, lng: 0 })).toBeCloseTo(10_007_543, -1);
  expect(distanceM({ lat: 60, lng: 179.999 }, { lat: 60, lng: -179.999 })).toBeCloseTo(111.2, 1);
});

test.each([
  [169, 20, true],
  [171, 20, false],
  [249, 100, true],
  [251, 400, false],
  [151, null, false],
])('%i m from the center with accuracy %s: inside is %s', (meters, accuracyM, inside) => {
  expect(isInside(fence, { ...metersNorth(meters), accuracyM })).toBe(inside);
});

test.each([
  [{ accuracyM: 100 }, 60_000, true],
  [{ accuracyM: 101 }, 0, false],
  [{ accuracyM: null }, 0, false],
  [{}, 60_001, false],
  [{}, -3_600_000, false],
  [{ lat: 0, lng: 0 }, 0, false],
])('a fix with %j, %i ms old: usable is %s', (fields, age, usable) => {
  expect(isUsable({ ...fix, ...fields }, age)).toBe(usable);
});

test('the nearest center wins, among the fences that hold the fix', () => {
  const wide = { ...metersNorth(300), radiusM: 1000 };
  const near = { ...metersNorth(120), radiusM: 150 };
  const nearerButSmall = { ...metersNorth(80), radiusM: 50 };
  expect(nearestFence([wide, nearerButSmall, near], fix)).toBe(near);
  expect(nearestFence([nearerButSmall], fix)).toBeNull();
});

test('the flat plan agrees with the globe across a site', () => {
  const meters = fc.integer({ min: -1000, max: 1000 });
  const points = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(points, meters, meters, (from, eastM, northM) => {
      const to = movedBy(from, { eastM, northM });
      expect(distanceM(from, to)).toBeCloseTo(Math.hypot(eastM, northM), 0);
      expect(offsetBetween(from, to).eastM).toBeCloseTo(eastM);
    }),
  );
});
