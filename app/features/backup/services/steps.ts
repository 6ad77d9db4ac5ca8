import { AppState } from 'react-native';
import type { Step } from '@/domain/backup/folder';
import type { Progress } from '../backupStatus';

const REPORT_EVERY_MS = 100;
const QUIET_MS = 2000;

export class StoppedError extends Error {}

const isInBackground = () => AppState.currentState === 'background';

/** Ends early when the app leaves the screen, where timers can stand still and there are no taps to wait for. */
async function standBack(ms: number, signal: AbortSignal): Promise<void> {
  if (isInBackground()) return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(finish, ms);
    const leaving = AppState.addEventListener('change', finish);
    signal.addEventListener('abort', finish);
    function finish() {
      clearTimeout(timer);
      leaving.remove();
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}

/** Reports progress a few times a second, lets taps through as it does, and stops on the signal. */
export function createStep(signal: AbortSignal, report: (progress: Progress) => void): Step {
  let reportedAt = -Infinity;
  let progress = { done: 0, total: 0 };
  return async (done, total) => {
    if (total > 0) progress = { done, total };
    if (performance.now() - reportedAt >= REPORT_EVERY_MS) {
      report(progress);
      await standBack(0, signal);
      reportedAt = performance.now();
    }
    if (signal.aborted) throw new StoppedError();
  };
}

/** Lets work that nobody is waiting for hold back until the user has been still for a moment. */
export function createQuiet() {
  let disturbed = true;
  return {
    disturb() {
      disturbed = true;
    },
    async wait(signal: AbortSignal): Promise<void> {
      while (disturbed && !signal.aborted) {
        disturbed = false;
        await standBack(QUIET_MS, signal);
      }
    },
  };
}

export type Quiet = ReturnType<typeof createQuiet>;
