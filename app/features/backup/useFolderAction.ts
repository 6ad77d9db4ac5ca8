import { useEffect, useRef, useState } from 'react';
import { FolderError, type Step } from '@/domain/backup/folder';
import { useAction } from '@/hooks/useAction';
import { tell } from '@/store/dialogs';
import type { Progress } from './backupStatus';
import { createStep, StoppedError } from './services/steps';
import { problemText } from './wording';

/** A long job on a folder. It has progress, stops on Cancel or on leaving, and words the folder's problems. */
export function useFolderAction<Args extends unknown[]>(
  action: (step: Step, ...args: Args) => Promise<unknown>,
) {
  const [progress, setProgress] = useState<Progress | null>(null);
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);

  const { run, busy } = useAction(async (...args: Args) => {
    stopper.current = new AbortController();
    try {
      await action(createStep(stopper.current.signal, setProgress), ...args);
    } catch (error) {
      if (error instanceof StoppedError) return;
      if (!(error instanceof FolderError)) throw error;
      void tell({ tone: 'wait', ...problemText(error.problem) });
    } finally {
      setProgress(null);
    }
  });

  return { run, busy, progress, cancel: () => stopper.current?.abort() };
}
