import { useTranslation } from 'react-i18next';
import { passesPhoneLock, phoneHasLock } from '@/device/phoneLock';
import { useAction } from '@/hooks/useAction';
import { useCrewMode } from '@/store/crewMode';
import { confirm } from '@/store/dialogs';

/** Going into Crew mode, and coming out of it with the phone's own unlock. */
export function useCrewModeSwitch() {
  const { t } = useTranslation();

  const enter = useAction(async () => {
    const hasLock = await phoneHasLock();
    const text = {
      tone: hasLock ? 'accent' : 'wait',
      icon: 'people',
      title: t('clock.crewMode.title'),
      message: `${t('clock.crewMode.about')} ${t(hasLock ? 'clock.crewMode.withLock' : 'clock.crewMode.withoutLock')}`,
    } as const;
    if (await confirm(text, t('clock.crewMode.start'))) await useCrewMode.setState({ on: true });
  });

  const leave = useAction(async () => {
    if (await passesPhoneLock(t('clock.crewMode.leave'))) await useCrewMode.setState({ on: false });
  });

  return { enter: enter.run, leave: leave.run };
}
