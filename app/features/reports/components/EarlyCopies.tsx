import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { LIMITS } from '@/domain/limits';
import { prepareCopies } from '../services/reportPictures';
import type { OpenReport } from '../services/loadReport';
import { useProgressStore } from '../useBuild';
import { BuildProgress } from './BuildProgress';

// Long enough that flipping through the templates makes no copies.
const SETTLING_MS = 800;
const FEWEST_WORTH_A_BAR = 20;

/** Gets a PDF's photos ready while the user reads and edits, so that Export has little left to do. */
export function EarlyCopies({ report }: { report: OpenReport }) {
  const progress = useProgressStore();
  const isWorthShowing = useStore(progress, ({ done, total }) => total >= FEWEST_WORTH_A_BAR && done < total);
  const { photoIds } = report.written;
  const wanted = photoIds.length <= LIMITS.reportPhotos && photoIds.join();
  // Export meets any failure again, and puts it into words.
  const prepare = useEffectEvent((signal: AbortSignal) =>
    prepareCopies(report, 'pdf', { signal, onProgress: progress.setState }).catch(() =>
      progress.setState({ total: 0 }),
    ),
  );

  useEffect(() => {
    if (!wanted) return;
    const controller = new AbortController();
    const timer = setTimeout(() => prepare(controller.signal), SETTLING_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
      progress.setState({ total: 0 });
    };
  }, [wanted, progress]);

  return isWorthShowing && <BuildProgress progress={progress} />;
}
