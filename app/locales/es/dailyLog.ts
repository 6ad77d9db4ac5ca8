import type { dailyLog as english } from '../en/dailyLog';

export const dailyLog: typeof english = {};
