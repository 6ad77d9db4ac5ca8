import { useAction } from '@/hooks/useAction';
import { confirmDiscard } from '@/store/dialogs';

/** A sheet's `onClose` that asks first when typed text would be lost. */
export function useGuardedClose(hasChanges: boolean, close: () => void): () => void {
  return useAction(async () => (!hasChanges || (await confirmDiscard())) && close()).run;
}
