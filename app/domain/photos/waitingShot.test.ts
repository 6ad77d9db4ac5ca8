import fc from 'fast-check';
import { FILED_BY, PHOTO_CATEGORIES } from '../records/photo';
import { shotWaitingAt, tapBehind, untracedShot, waitingPath } from './waitingShot';

const upTo = (most) => fc.option(fc.double({ min: -most, max: most, noNaN: true }).map((value) => value + 0));

test('any shot gets a name that every phone takes, and is read back from it', () => {
  const shots = fc.record({
    id: fc.uuid(),
    jobId: fc.option(fc.uuid()),
    filedBy: fc.constantFrom(...FILED_BY),
    takenAt: fc.integer({ min: 0, max: 4e12 }),
    lat: upTo(90),
    lng: upTo(180),
    accuracyM: upTo(100),
    category: fc.constantFrom(...PHOTO_CATEGORIES),
    area: fc.string({ unit: 'binary', minLength: 1, maxLength: 200, size: 'max' }),
  });
  fc.assert(
    fc.property(shots, (shot) => {
      const path = waitingPath(shot);
      expect(path).toMatch(/^[\w,=.!~*'()-]{1,255}$/);
      const read = shotWaitingAt(path);
      expect(read).toEqual({ ...shot, area: shot.area.slice(0, read.area.length) });
    }),
  );
});

test.each(['Baño, 2.º piso', '../50% = "done"', 'Upstairs hall closet, behind the water heater'])(
  'the area %s is kept whole',
  (area) => {
    const shot = {
      ...untracedShot('0'.repeat(36), 1799161200000),
      jobId: '1'.repeat(36),
      lat: 35.123456789012344,
      lng: -97.54321098765432,
      accuracyM: 4.748651528267745,
      area,
    };
    expect(shotWaitingAt(waitingPath(shot))).toEqual(shot);
  },
);

test('a name already on a phone is still read', () => {
  expect(shotWaitingAt('shot,a1,b2,fence,1799161200000,35.5,-97.25,8,damage,Ba=C3=B1o=202.jpg')).toEqual({
    id: 'a1',
    jobId: 'b2',
    filedBy: 'fence',
    takenAt: 1799161200000,
    lat: 35.5,
    lng: -97.25,
    accuracyM: 8,
    category: 'damage',
    area: 'Baño 2',
  });
});

test.each(['photos', 'SQLite', 'shot,.jpg'])('%s is no waiting shot', (name) => {
  expect(shotWaitingAt(name)).toBeUndefined();
});

test.each([
  [100_900, 100_200],
  [100_000, 100_200],
  [99_000, undefined],
  [200_000, undefined],
])('a picture saved at %d is for the tap at %s', (savedAt, takenAt) => {
  const taps = [100_400, 10_000, 100_200].map((at) => ({ takenAt: at }));
  expect(tapBehind(savedAt, taps)?.takenAt).toBe(takenAt);
});
