import type { cameraCache as onPhones } from './cameraCache';

export const cameraCache: typeof onPhones = null;
