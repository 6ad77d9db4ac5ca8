import { create } from 'zustand';
import { toggled } from '@/domain/collections';
import { useCrewMode } from '@/store/crewMode';

const NOBODY: ReadonlySet<string> = new Set();

/** Who the next punch is for. It is held apart from the screen, so that a tick does not redraw the list. */
export const useTickedIds = create(() => NOBODY);

export const tickOnly = (crewIds: string[]) => useTickedIds.setState(new Set(crewIds), true);

export const untickAll = () => useTickedIds.setState(NOBODY, true);

/** In Crew mode, one name at a time. */
export function toggleTick(crewId: string): void {
  const isOwner = !useCrewMode.getState().on;
  useTickedIds.setState((ids) => toggled(isOwner || ids.has(crewId) ? ids : NOBODY, crewId), true);
}
