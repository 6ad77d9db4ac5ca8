import type { jobNotes as english } from '../en/jobNotes';

export const jobNotes: typeof english = {};
