import { SITE } from '@test/records';
import { gps, standAt } from '@test/stand-ins/expo-location';
import { useLiveLocation, watchLocation } from './liveLocation';

const afterSeconds = async (seconds) => {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return useLiveLocation.getState();
};

let stop;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  stop = watchLocation();
});

afterEach(() => stop());

test('a good fix outlives a poor one for a minute, and then the wait is called slow', async () => {
  await afterSeconds(0);
  standAt({ ...SITE, accuracyM: 900 });
  expect(await afterSeconds(59)).toMatchObject({ fix: { accuracyM: 900 }, usableFix: { accuracyM: 5 } });
  expect(await afterSeconds(3)).toMatchObject({ usableFix: null, isSlow: false });
  expect(await afterSeconds(30)).toMatchObject({ isSlow: true });
});

test('a permission taken away is noticed, and so is its return', async () => {
  await afterSeconds(0);
  gps.permission = 'denied';
  expect(await afterSeconds(15)).toMatchObject({ access: 'denied', usableFix: null });
  gps.permission = 'granted';
  expect(await afterSeconds(2)).toMatchObject({ access: 'granted', usableFix: SITE });
});
