import type { timesheet as english } from '../en/timesheet';

export const timesheet: typeof english = {};
