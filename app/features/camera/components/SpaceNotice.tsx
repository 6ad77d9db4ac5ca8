import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { tell } from '@/store/dialogs';
import { useShotsWaitingForSpace } from '../services/saveShot';

/** Shows while shots wait for space. It follows a user who leaves Camera, as closing the app would lose them. */
export function SpaceNotice() {
  const { t } = useTranslation();
  const count = useShotsWaitingForSpace();
  const isUnseen = !useIsFocused() && count > 0;
  const words = {
    tone: 'stop',
    title: t('common.failure.fullTitle'),
    message: t('camera.waitingForSpace', { count }),
  } as const;
  const warn = useEffectEvent(() => tell(words));

  useEffect(() => {
    if (isUnseen) void warn();
  }, [isUnseen]);

  return count > 0 ? <Notice {...words} /> : null;
}
