import { create } from 'zustand';
import { awaitsFix, type Shot } from '@/domain/photos/filing';

interface Visit {
  /** Taken since the user last opened Camera, oldest first. */
  shots: Shot[];
  /** Shots of an earlier visit that a late fix can still reach. */
  leftBehind: Shot[];
  /** Shots of any visit that are not in storage yet. */
  savingIds: string[];
}

export const useVisit = create<Visit>(() => ({ shots: [], leftBehind: [], savingIds: [] }));

export function beginShot(shot: Shot): void {
  useVisit.setState(({ shots, savingIds }) => ({
    shots: [...shots, shot],
    savingIds: [...savingIds, shot.id],
  }));
}

export function endShot(id: string, { saved }: { saved: boolean }): void {
  useVisit.setState(({ shots, savingIds }) => ({
    shots: saved ? shots : shots.filter((shot) => shot.id !== id),
    savingIds: savingIds.filter((other) => other !== id),
  }));
}

export function changeShots(changed: readonly Shot[], changes: Partial<Shot> = {}): void {
  const byId = new Map(changed.map((shot) => [shot.id, { ...shot, ...changes }]));
  const update = (shots: Shot[]) => shots.map((shot) => byId.get(shot.id) ?? shot);
  if (byId.size > 0)
    useVisit.setState(({ shots, leftBehind }) => ({ shots: update(shots), leftBehind: update(leftBehind) }));
}

export function shotsAwaitingFix(): Shot[] {
  const { shots, leftBehind } = useVisit.getState();
  return [...leftBehind, ...shots].filter((shot) => awaitsFix(shot, Date.now()));
}

export function endVisit(): void {
  useVisit.setState({ shots: [], leftBehind: shotsAwaitingFix() });
}
