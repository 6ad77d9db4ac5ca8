import type { camera as english } from '../en/camera';

export const camera: typeof english = {};
