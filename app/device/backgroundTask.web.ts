import type { defineBackgroundTask as onPhones } from './backgroundTask';

/** A closed tab runs nothing. */
export const defineBackgroundTask: typeof onPhones = () => async () => {};
