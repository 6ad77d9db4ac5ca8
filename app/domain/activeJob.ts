import type { Day } from './calendar';
import { isInside, nearestFence, type Fence, type Position } from './fences';
import type { FiledBy } from './records/photo';

/** A job picked from inside its own fence. It outlasts the screen, as GPS cannot tell next-door jobs apart. */
export interface HeldPick {
  jobId: string;
  day: Day;
}

interface Situation<Site> {
  /** Active jobs, latest activity first. */
  jobs: readonly Site[];
  /** A usable fix, if there is one. */
  fix: Position | null;
  /** Picked during this visit to the screen. */
  pickedJobId: string | null;
  heldPick: HeldPick | null;
  lastUsedJobId: string | null;
  today: Day;
}

export type JobFence = Fence & { id: string };

/** The held pick's job, until the day ends or a fix falls outside its fence. */
export function heldJob<Site extends JobFence>({
  jobs,
  fix,
  heldPick,
  today,
}: Pick<Situation<Site>, 'jobs' | 'fix' | 'heldPick' | 'today'>): Site | undefined {
  const job = heldPick?.day === today ? jobs.find(({ id }) => id === heldPick.jobId) : undefined;
  return job && (!fix || isInside(job, fix)) ? job : undefined;
}

/** The job that a shot or a punch goes to, and why. Null when there is no active job. */
export function chooseJob<Site extends JobFence>(
  situation: Situation<Site>,
): { job: Site; filedBy: FiledBy } | null {
  const { jobs, fix, pickedJobId, lastUsedJobId } = situation;
  const picked = jobs.find(({ id }) => id === pickedJobId) ?? heldJob(situation);
  if (picked) return { job: picked, filedBy: 'hand' };
  const fenced = fix && nearestFence(jobs, fix);
  if (fenced) return { job: fenced, filedBy: 'fence' };
  const lastUsed = jobs.find(({ id }) => id === lastUsedJobId) ?? jobs[0];
  return lastUsed ? { job: lastUsed, filedBy: 'lastUsed' } : null;
}
