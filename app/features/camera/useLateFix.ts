import { useEffect } from 'react';
import type { Fix } from '@/domain/fences';
import { LATE_FIX_MS } from '@/domain/photos/filing';
import type { JobSite } from '@/domain/records/job';
import { showFailure } from '@/store/dialogs';
import { watchLocation } from '@/store/liveLocation';
import { announceMove } from './announceMove';
import { applyLateFix } from './services/refileShots';
import { useVisit } from './visit';

/** Passes a fix on to the shots that just missed it, also when the user has left Camera meanwhile. */
export function useLateFix(fix: Fix | null, jobs: readonly JobSite[] | undefined): void {
  const lastUnlocatedId = useVisit(
    ({ leftBehind, shots }) => [...leftBehind, ...shots].findLast(({ position }) => !position)?.id,
  );

  useEffect(() => {
    if (!lastUnlocatedId) return;
    let stopWatching: (() => void) | undefined = watchLocation();
    const stop = () => {
      clearTimeout(timer);
      stopWatching?.();
      stopWatching = undefined;
    };
    const timer = setTimeout(stop, LATE_FIX_MS);
    return stop;
  }, [lastUnlocatedId]);

  useEffect(() => {
    if (fix && jobs && lastUnlocatedId) applyLateFix(fix, jobs).then(announceMove, showFailure);
  }, [fix, jobs, lastUnlocatedId]);
}
