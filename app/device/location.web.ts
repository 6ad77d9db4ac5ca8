import type { DeviceLocation } from './location.types';

const FRESH = { enableHighAccuracy: true, maximumAge: 0 };
const readPermission = () => navigator.permissions.query({ name: 'geolocation' });

export const deviceLocation: DeviceLocation = {
  async checkAccess() {
    const { state } = await readPermission();
    return state === 'prompt' ? 'unasked' : state;
  },

  async requestAccess() {
    const permission = await readPermission();
    await new Promise((resolve) => {
      permission.onchange = resolve;
      navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 1000 });
    });
  },

  watch(onFix) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          at: Date.now(),
          mocked: false,
        }),
      null,
      FRESH,
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
