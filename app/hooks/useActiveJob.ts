import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { listJobSites } from '@/database/jobs';
import { chooseJob, heldJob } from '@/domain/activeJob';
import { isInside } from '@/domain/fences';
import type { JobSite } from '@/domain/records/job';
import { rememberLastUsed, useJobChoice } from '@/store/jobChoice';
import { useLiveFix } from './useLiveFix';
import { useLiveQuery } from './useLiveQuery';
import { useToday } from './useNow';

/** The job that Camera and Time Clock work on. `active` is undefined while loading, and null with no jobs. */
export function useActiveJob(openedForJobId?: string) {
  const live = useLiveFix();
  const today = useToday();
  const jobs = useLiveQuery(['job'], listJobSites);
  const { heldPick, lastUsedJobId } = useJobChoice();
  const [pickedHere, setPickedHere] = useState<string>();
  const fix = live.usableFix;
  const situation = jobs && {
    jobs,
    fix,
    heldPick,
    lastUsedJobId,
    today,
    pickedJobId: pickedHere ?? openedForJobId ?? null,
  };

  useFocusEffect(useCallback(() => () => setPickedHere(undefined), []));

  // A job made a moment ago may not be listed yet, so only a listed job's hold can end.
  const holdHasEnded = situation?.jobs.some(({ id }) => id === heldPick?.jobId) && !heldJob(situation);
  useEffect(() => {
    if (holdHasEnded && heldPick?.day === today) useJobChoice.setState({ heldPick: null });
  }, [holdHasEnded, heldPick, today]);

  function pickJob(job: JobSite) {
    setPickedHere(job.id);
    rememberLastUsed(job.id);
    useJobChoice.setState({ heldPick: fix && isInside(job, fix) ? { jobId: job.id, day: today } : null });
  }

  return { live, jobs, active: situation && chooseJob(situation), pickJob };
}
