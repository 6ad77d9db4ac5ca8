import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { LIMITS } from '@/domain/limits';
import type { Job } from '@/domain/records/job';
import { useAction } from '@/hooks/useAction';
import { tell } from '@/store/dialogs';
import { filePhoto } from './services/filePhoto';
import type { FoundPhoto } from './types';

const MOST_NAMED = 20;

export function useFiling() {
  const { t } = useTranslation();
  const [filedIds, setFiledIds] = useState<ReadonlySet<string>>(new Set());
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const stopped = useRef(false);

  const { run, busy } = useAction(async (photos: FoundPhoto[], jobForUnmatched?: Job) => {
    stopped.current = false;
    const problems: string[] = [];
    let filed = 0;
    for (const [done, photo] of photos.entries()) {
      const job = photo.job ?? jobForUnmatched;
      if (stopped.current || !job) continue;
      setProgress({ done, total: photos.length });
      const problem = await filePhoto(photo, job.id);
      if (problem) {
        problems.push(t(`sifter.problem.${problem}`, { name: photo.fileName, ...LIMITS }));
      } else {
        filed++;
        setFiledIds((ids) => new Set(ids).add(photo.id));
      }
    }

    const outcome = t('sifter.filed', { count: filed });
    if (problems.length === 0) return showToast(outcome);
    const unnamed = problems.length - MOST_NAMED;
    void tell({
      tone: 'wait',
      title: t('sifter.notFiled', { count: problems.length }),
      message: filed > 0 ? outcome : undefined,
      details:
        unnamed > 0 ? [...problems.slice(0, MOST_NAMED), t('sifter.andMore', { more: unnamed })] : problems,
    });
  });

  return {
    file: run,
    filedIds,
    progress: busy ? progress : null,
    stop() {
      stopped.current = true;
    },
  };
}
