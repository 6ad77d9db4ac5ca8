import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/context/CompanyContext';
import { photoLibrary } from '@/device/photoLibrary';
import type { LibraryAccess } from '@/device/photoLibrary.types';
import type { DayRange } from '@/domain/calendar';
import { useProGate } from '@/features/subscription/useProGate';
import { useAction } from '@/hooks/useAction';
import { showFailure } from '@/store/dialogs';
import { explainPermission } from '@/utils/permissions';
import { NO_FINDINGS, scanLibrary } from './services/scanLibrary';
import type { Findings } from './types';

const isRefused = (access?: LibraryAccess) => access === 'askable' || access === 'denied';

export function useScan(firstRange: DayRange) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const requirePro = useProGate();
  const [range, setRange] = useState<DayRange | null>(firstRange);
  const [access, setAccess] = useState<LibraryAccess>();
  const [state, setState] = useState<{ findings: Findings; phase: 'running' | 'stopped' | 'finished' }>();
  const latest = useRef<AbortController>(null);
  const abort = () => latest.current?.abort();

  async function scan(dates = range) {
    abort();
    const { signal } = (latest.current = new AbortController());
    const show = (next: typeof state) => !signal.aborted && setState(next);
    const onProgress = (findings: Findings) => show({ findings, phase: 'running' });
    try {
      // Read each time, since the permission can be taken away while the screen is open.
      const current = await photoLibrary.access();
      setAccess(current);
      if (isRefused(current)) return show(undefined);
      onProgress(NO_FINDINGS);
      show({
        findings: await scanLibrary({ range: dates, timeZone, signal, onProgress }),
        phase: 'finished',
      });
    } catch (error) {
      show(undefined);
      void showFailure(error);
    }
  }

  const choosePhotos = useAction(async () => {
    if (await photoLibrary.choosePhotos()) void scan();
  });

  const start = useAction(async () => {
    if (!(await requirePro())) return;
    if (!photoLibrary.isCameraRoll) return choosePhotos.run();
    if ((await photoLibrary.access()) === 'askable') {
      if (
        !(await explainPermission({
          icon: 'images-outline',
          title: t('sifter.why.title'),
          message: t('sifter.why.message'),
        }))
      )
        return;
      await photoLibrary.requestAccess();
    }
    void scan();
  });

  // iOS answers before the user has chosen more photos, and tells of them only as a change to the library.
  const scanAgain = useEffectEvent(() => void scan());
  useEffect(() => (access === 'limited' ? photoLibrary.watch(() => scanAgain()) : undefined), [access]);
  useEffect(() => abort, []);

  return {
    findings: state?.findings,
    phase: state?.phase,
    refused: isRefused(access),
    limited: access === 'limited',
    range,
    changeRange(dates: DayRange | null) {
      setRange(dates);
      if (state) void scan(dates);
    },
    start: start.run,
    choosePhotos: choosePhotos.run,
    stop() {
      abort();
      setState((now) => now && { ...now, phase: 'stopped' });
    },
  };
}

export type Scan = ReturnType<typeof useScan>;
