import { AppState } from 'react-native';
import type { Step } from '@/domain/backup/folder';
import type { Progress } from '../backupStatus';

const REPORT_EVERY_MS = 100;

export class StoppedError extends Error {}

/** Reports progress a few times a second, lets taps through as it does, and stops on the signal. */
export function createStep(signal: AbortSignal, report: (progress: Progress) => void): Step {
  let reportedAt = -Infinity;
  return async (done, total) => {
    if (performance.now() - reportedAt >= REPORT_EVERY_MS) {
      report({ done, total });
      // Timers can stand still in the background, where there are no taps to let through.
      if (AppState.currentState === 'active') await new Promise((resolve) => setTimeout(resolve));
      reportedAt = performance.now();
    }
    if (signal.aborted) throw new StoppedError();
  };
}
