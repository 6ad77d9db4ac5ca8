import type { Day } from '../calendar';

export const NOTE_KINDS = [
  'work',
  'next',
  'delay',
  'weather',
  'delivery',
  'reading',
  'need',
  'private',
] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export interface DailyNote {
  id: string;
  jobId: string;
  date: Day;
  kind: NoteKind;
  area: string | null;
  text: string;
  createdAt: number;
}

export interface PunchItem {
  id: string;
  jobId: string;
  text: string;
  photoId: string | null;
  done: boolean;
  doneAt: number | null;
  createdAt: number;
}

export interface ChangeOrder {
  id: string;
  jobId: string;
  /** Counts from 1 within the job. */
  number: number;
  date: Day;
  scopeChange: string;
  reason: string;
  /** Null is "not stated", which is never shown as zero. */
  addedCostCents: number | null;
  addedDays: number | null;
  photoIds: string[];
  createdAt: number;
}
