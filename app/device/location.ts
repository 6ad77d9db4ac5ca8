import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { DeviceLocation } from './location.types';

// With any distance interval, someone standing still never gets a better fix.
const WATCH = {
  accuracy: Accuracy.High,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

export const deviceLocation: DeviceLocation = {
  async checkAccess() {
    const [permission, isOn] = await Promise.all([
      getForegroundPermissionsAsync(),
      hasServicesEnabledAsync(),
    ]);
    if (!isOn) return 'off';
    if (!permission.granted) return permission.canAskAgain ? 'unasked' : 'denied';
    const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'granted';
  },

  async requestAccess() {
    await requestForegroundPermissionsAsync();
  },

  watch(onFix) {
    const starting = watchPositionAsync(WATCH, ({ coords, timestamp, mocked = false }) =>
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
        at: timestamp,
        mocked,
      }),
    ).catch(() => null);
    return () => void starting.then((subscription) => subscription?.remove());
  },
};
