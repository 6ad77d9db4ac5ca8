import type { HeldPick } from '@/domain/activeJob';
import { createPersistedStore } from './createPersistedStore';

interface JobChoice {
  lastUsedJobId: string | null;
  heldPick: HeldPick | null;
}

export const useJobChoice = createPersistedStore<JobChoice>('jobChoice', {
  lastUsedJobId: null,
  heldPick: null,
});

export function rememberLastUsed(lastUsedJobId: string): void {
  if (useJobChoice.getState().lastUsedJobId !== lastUsedJobId) useJobChoice.setState({ lastUsedJobId });
}
