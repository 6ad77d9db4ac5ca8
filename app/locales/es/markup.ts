import type { markup as english } from '../en/markup';

export const markup: typeof english = {};
