import { create } from 'zustand';
import type { PlaceKind } from '@/device/places.types';
import type { Problem } from '@/domain/backup/folder';
import type { Day } from '@/domain/calendar';
import { createPersistedStore } from '@/store/createPersistedStore';

interface BackupStatus {
  last: { at: number; date: Day; placeKind: PlaceKind; install: string; leftOut: number } | null;
  /** The records have changed since the last backup. */
  changed: boolean;
  /** A backup was asked for or begun, and has not finished. */
  queued: boolean;
  /** Since when some of the records have been nowhere but on this phone. */
  atRiskSince: number | null;
  /** Goes up with each job delete and restore. A day's point is replaced only by one of the same era. */
  era: number;
}

/** All that launch, Jobs and Settings need, so that none of them opens the backup folder. */
export const useBackupStatus = createPersistedStore<BackupStatus>('backupStatus', {
  last: null,
  changed: false,
  queued: false,
  atRiskSince: null,
  era: 0,
});

export interface Progress {
  done: number;
  total: number;
}

/** The backup that is running, or why the latest one did not finish. */
export const useBackupRun = create<{ progress: Progress | null; problem: Problem | null }>(() => ({
  progress: null,
  problem: null,
}));
