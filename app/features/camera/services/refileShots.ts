import { inTransaction } from '@/database/connection';
import { updatePhotos, updatePhotosNotFiledByHand } from '@/database/photos';
import type { Db } from '@/database/schema';
import type { Position } from '@/domain/fences';
import { withLateFix, type Shot } from '@/domain/photos/filing';
import type { JobSite } from '@/domain/records/job';
import { movePhotos } from '@/features/photos/services/editPhotos';
import { whenThereIsSpace } from '@/features/photos/services/waitForSpace';
import { rememberLastUsed } from '@/store/jobChoice';
import { changeShots, shotsAwaitingFix } from '../visit';
import { changeUnwrittenRows } from './saveShot';

export interface Move {
  job: JobSite;
  count: number;
}

/** Gives a fix to the shots that are waiting for one, and tells of any that it moved to another job. */
export async function applyLateFix(fix: Position, jobs: readonly JobSite[]): Promise<Move | undefined> {
  const refiled = shotsAwaitingFix().map((before) => {
    const shot = withLateFix(before, fix, jobs);
    const moves = shot.jobId !== before.jobId;
    // The area on the chip was the other job's.
    const filing = { jobId: shot.jobId, filedBy: shot.filedBy, ...(moves && { area: null }) };
    return { shot, moves, filing };
  });
  if (refiled.length === 0) return;
  changeShots(refiled.map(({ shot }) => shot));
  for (const { shot, filing } of refiled) changeUnwrittenRows([shot.id], { ...shot.position, ...filing });

  async function write(db: Db) {
    const moved: Shot[] = [];
    for (const { shot, moves, filing } of refiled) {
      await updatePhotos(db, [shot.id], { ...shot.position });
      // The user may have moved it in Photo Detail by now.
      if ((await updatePhotosNotFiledByHand(db, [shot.id], filing)) > 0 && moves) moved.push(shot);
    }
    return moved;
  }
  const ids = refiled.map(({ shot }) => shot.id);
  const moved = await whenThereIsSpace(ids, () => inTransaction(write));

  const job = jobs.find(({ id }) => id === moved[0]?.jobId);
  if (job) rememberLastUsed(job.id);
  return job && { job, count: moved.length };
}

/** The user's own move. It gives the shots no coordinates. */
export async function moveShots(shots: readonly Shot[], job: JobSite): Promise<Move> {
  const ids = shots.map(({ id }) => id);
  const filing = { jobId: job.id, filedBy: 'hand' } as const;
  changeUnwrittenRows(ids, filing);
  await movePhotos(ids, job.id);
  changeShots(shots, { ...filing, inDoubt: false });
  rememberLastUsed(job.id);
  return { job, count: shots.length };
}
