import type { JobFence } from '../activeJob';
import { FENCE_RADIUS_M, isInside, nearestFence, type Position } from '../fences';
import type { FiledBy } from '../records/photo';

export const LATE_FIX_MS = 10_000;

/** What filing needs to know about a photo that was just taken. */
export interface Shot {
  id: string;
  jobId: string;
  filedBy: FiledBy;
  takenAt: number;
  position: Position | null;
  /** Taken with no fix, for a job carried over from earlier, and nothing has settled it since. */
  inDoubt: boolean;
}

/** The job on Camera's banner, and why it is there. */
export interface BannerJob<Site = JobFence> {
  job: Site;
  filedBy: FiledBy;
}

const positionOf = ({ lat, lng, accuracyM }: Position): Position => ({ lat, lng, accuracyM });

export interface ShutterMoment {
  banner: BannerJob;
  /** A usable fix, if there is one. */
  fix: Position | null;
  pickedThisVisit: boolean;
}

export function fileShot(id: string, takenAt: number, { banner, fix, pickedThisVisit }: ShutterMoment): Shot {
  return {
    id,
    jobId: banner.job.id,
    filedBy: banner.filedBy,
    takenAt,
    position: fix && positionOf(fix),
    inDoubt: !fix && !pickedThisVisit,
  };
}

/** A shot from the future was taken before the clock was set back, so its age is unknown. */
export function awaitsFix({ position, takenAt }: Shot, now: number): boolean {
  return !position && now >= takenAt && now - takenAt <= LATE_FIX_MS;
}

/** For a shot that `awaitsFix`: it takes the coordinates and, unless its job was picked by hand, the fence's job. */
export function withLateFix(shot: Shot, fix: Position, jobs: readonly JobFence[]): Shot {
  const located = { ...shot, position: positionOf(fix) };
  if (shot.filedBy === 'hand') return located;
  const fenced = nearestFence(jobs, fix);
  return { ...located, inDoubt: false, ...(fenced && { jobId: fenced.id, filedBy: 'fence' }) };
}

/** The job that the phone now seems to be on: the one that the fix names, or else the user's pick. */
function likelyJob<Site extends JobFence>(
  banner: BannerJob<Site>,
  fix: Position | null,
  jobs: readonly Site[],
) {
  // Between next-door jobs, the banner knows better than the nearest center.
  const fenced = fix && (isInside(banner.job, fix) ? banner.job : nearestFence(jobs, fix));
  return fenced ?? (banner.filedBy === 'hand' ? banner.job : null);
}

/** Shots in doubt that seem to belong to another job. Only the user's tap moves them. */
export function suggestMove<Site extends JobFence>(
  shots: readonly Shot[],
  banner: BannerJob<Site>,
  fix: Position | null,
  jobs: readonly Site[],
): { job: Site; shots: Shot[] } | null {
  const inDoubt = shots.filter((shot) => shot.inDoubt);
  const job = inDoubt.length > 0 ? likelyJob(banner, fix, jobs) : null;
  const misfiled = inDoubt.filter(({ jobId }) => jobId !== job?.id);
  return job && misfiled.length > 0 ? { job, shots: misfiled } : null;
}

/** Shots in doubt whose job a fix has borne out, so that walking on to the next job suggests no move. */
export function shotsBorneOut(shots: readonly Shot[], banner: BannerJob, fix: Position): Shot[] {
  return isInside(banner.job, fix)
    ? shots.filter((shot) => shot.inDoubt && shot.jobId === banner.job.id)
    : [];
}

/** The shots that a job made here can take: those that only fell to the last-used job, unless taken elsewhere. */
export function shotsForNewJob(shots: readonly Shot[], here: Position): Shot[] {
  const fence = { ...here, radiusM: FENCE_RADIUS_M.usual };
  return shots.filter(
    ({ filedBy, inDoubt, position }) =>
      (filedBy === 'lastUsed' || inDoubt) && (!position || isInside(fence, position)),
  );
}
