import fc from 'fast-check';
import { addDays, HOUR_MS } from './calendar';
import { dayOf, instantsAt, startOfDay, wallClockOf } from './timeZone';

const ZONES = [
  'America/Chicago',
  'America/Havana',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
];

test('the wall clock agrees with Intl, and leads back to the same instant', () => {
  const minutes = fc.integer({ min: Date.UTC(2020, 0) / 60_000, max: Date.UTC(2030, 0) / 60_000 });
  fc.assert(
    fc.property(minutes, fc.constantFrom(...ZONES), (minute, timeZone) => {
      const instant = minute * 60_000;
      const { day, time } = wallClockOf(instant, timeZone);
      expect(`${day} ${time}:00`).toBe(new Date(instant).toLocaleString('sv', { timeZone }));
      expect(instantsAt(day, time, timeZone)).toContain(instant);
    }),
  );
});

test('a repeated time has two instants', () => {
  expect(instantsAt('2026-11-01', '01:30', 'America/New_York')).toEqual([
    Date.parse('2026-11-01T01:30-04:00'),
    Date.parse('2026-11-01T01:30-05:00'),
  ]);
});

test.each([
  ['2026-03-08', 'America/New_York', 23],
  ['2026-11-01', 'America/New_York', 25],
  ['2026-03-08', 'America/Havana', 23],
  ['2026-11-01', 'America/Havana', 25],
])('%s in %s lasts %i hours', (day, zone, hours) => {
  const start = startOfDay(day, zone);
  expect(startOfDay(addDays(day, 1), zone) - start).toBe(hours * HOUR_MS);
  expect([dayOf(start - 1, zone), dayOf(start, zone)]).toEqual([addDays(day, -1), day]);
});
