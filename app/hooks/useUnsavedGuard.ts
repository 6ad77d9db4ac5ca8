import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '@/store/dialogs';

/** Asks before a screen with unsaved changes is left. After saving, call the result and then leave. */
export function useUnsavedGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    mayLeave.current = true;
  };
}
