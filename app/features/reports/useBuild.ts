import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';
import type { ReportChoice } from '@/domain/records/report';
import type { Result } from '@/domain/result';
import { talkOver } from './refusals';
import type { BuildRefusal } from './services/buildDocument';
import type { Progress, Watch } from './services/reportPictures';

const NOT_STARTED: Progress = { done: 0, total: 0 };

/** Progress lives in a store, so that each photo redraws the bar and not the screen. */
export function useProgressStore() {
  return useState(() => createStore(() => NOT_STARTED))[0];
}

/** Runs the long part of a preview or an export, with progress. Leaving the screen cancels it. */
export function useBuild(choice: ReportChoice) {
  const progress = useProgressStore();
  const [isRunning, setIsRunning] = useState(false);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  /** Null when it was canceled, or refused and not put right. */
  async function run<Value>(
    work: (watch: Watch) => Promise<Result<Value, BuildRefusal>>,
  ): Promise<Value | null> {
    const { signal } = (controller.current = new AbortController());
    // Printing cannot be stopped, so a cancel does not wait for it.
    const canceled = new Promise<null>((resolve) => signal.addEventListener('abort', () => resolve(null)));
    progress.setState(NOT_STARTED);
    setIsRunning(true);
    const result = await Promise.race([work({ signal, onProgress: progress.setState }), canceled]).finally(
      () => setIsRunning(false),
    );
    if (result?.ok) return result.value;
    return result && (await talkOver(choice, result.refusal)) ? run(work) : null;
  }

  return { run, isRunning, progress, cancel: () => controller.current?.abort() };
}

export type Build = ReturnType<typeof useBuild>;
