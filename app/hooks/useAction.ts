import { useRef, useState } from 'react';
import { showFailure } from '@/store/dialogs';

/** Wraps what a tap does: a second tap while it runs is ignored, and a failure is put into words. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      void showFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
