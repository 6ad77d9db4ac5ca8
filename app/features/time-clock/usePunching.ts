import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { buzz } from '@/device/haptics';
import { UNDO_WINDOW_MS, type PunchKind } from '@/domain/punches';
import { useAction } from '@/hooks/useAction';
import { tell } from '@/store/dialogs';
import { rememberLastUsed } from '@/store/jobChoice';
import { useLiveLocation } from '@/store/liveLocation';
import { explainHeldBack, explainRefusal, namesText } from './punchWords';
import { punch, undoPunch, type Punched } from './services/punch';

/** Punching at a job, and the latest punch for as long as it can be undone. */
export function usePunching(jobId: string | undefined, onPunched: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latest, setLatest] = useState<Punched>();

  useEffect(() => {
    if (!latest) return;
    const timer = setTimeout(() => setLatest(undefined), latest.at + UNDO_WINDOW_MS - Date.now());
    return () => clearTimeout(timer);
  }, [latest]);

  async function punchCrew(kind: PunchKind, crewIds: string[]): Promise<void> {
    const result = await punch({ kind, crewIds, jobId, fix: useLiveLocation.getState().usableFix });
    buzz(result.ok && result.value.heldBack.length === 0 ? 'Success' : 'Error');
    if (!result.ok) return explainRefusal(result.refusal);
    if (result.value.names.length > 0) {
      if (jobId) rememberLastUsed(jobId);
      setLatest(result.value);
      onPunched();
    }
    const { switching, closing } = await explainHeldBack(result.value.heldBack);
    if (switching) await punchCrew('switchJob', switching);
    if (closing) navigation.navigate('MissedClockOut', { entryId: closing });
  }

  const undo = useAction(async (punched: Punched) => {
    const undone = await undoPunch(punched);
    setLatest(undefined);
    buzz(undone.ok ? 'Success' : 'Error');
    if (undone.ok) showToast(t('clock.undone', { names: namesText(punched.names) }));
    else await tell({ tone: 'wait', title: t('clock.tooLate.title'), message: t('clock.tooLate.message') });
  });

  return { latest, punch: useAction(punchCrew), undo: undo.run };
}
