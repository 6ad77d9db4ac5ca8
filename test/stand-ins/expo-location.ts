import { Platform } from 'react-native';
import { SITE } from '../records';

const DEFAULTS = {
  /** `undetermined`, `granted`, `approximate` or `denied`. */
  permission: 'granted',
  /** What the user says when the system asks. */
  answer: 'granted',
  servicesOn: true,
  /** Null is a phone that never finds itself. */
  position: { ...SITE, accuracyM: 5 },
};

export const gps = { ...DEFAULTS };

const watchers = new Set();

function report(watcher) {
  if (!gps.position || !watchers.has(watcher)) return;
  const { lat, lng, accuracyM = 5, ageMs = 0, mocked = false } = gps.position;
  watcher({
    coords: { latitude: lat, longitude: lng, accuracy: gps.permission === 'approximate' ? 3000 : accuracyM },
    timestamp: Date.now() - ageMs,
    ...(Platform.OS === 'android' && { mocked }),
  });
}

/** Takes `lat` and `lng`, and optionally `accuracyM`, `ageMs` and `mocked`. */
export function standAt(position) {
  gps.position = position;
  watchers.forEach(report);
}

export const isWatching = () => watchers.size > 0;

export const Accuracy = { High: 4 };

export const hasServicesEnabledAsync = async () => gps.servicesOn;

export async function getForegroundPermissionsAsync() {
  const precise = gps.permission === 'granted';
  const granted = precise || gps.permission === 'approximate';
  return {
    granted,
    status: granted ? 'granted' : gps.permission,
    canAskAgain: gps.permission !== 'denied',
    ...(Platform.OS === 'ios'
      ? { ios: { accuracy: precise ? 'full' : 'reduced' } }
      : { android: { accuracy: precise ? 'fine' : granted ? 'coarse' : 'none' } }),
  };
}

export function requestForegroundPermissionsAsync() {
  if (gps.permission === 'undetermined') gps.permission = gps.answer;
  return getForegroundPermissionsAsync();
}

export async function watchPositionAsync(_options, watcher) {
  if (!(await getForegroundPermissionsAsync()).granted)
    throw new Error('Not authorized to use location services');
  watchers.add(watcher);
  queueMicrotask(() => report(watcher));
  return { remove: () => watchers.delete(watcher) };
}

export function resetStandIn() {
  Object.assign(gps, DEFAULTS);
  watchers.clear();
}
