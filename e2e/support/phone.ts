import type { BrowserContextOptions } from '@playwright/test';
import { SITE, ZONE } from '@test/records';

export const FAKE_CAMERA = '--use-fake-device-for-media-stream';

/** A phone standing on the test site, with the camera and location allowed. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: ZONE,
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 5 },
} satisfies BrowserContextOptions;
