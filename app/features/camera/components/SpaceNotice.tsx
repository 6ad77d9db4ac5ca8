import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { cameraCache } from '@/device/cameraCache';
import { useShotsWaitingForSpace } from '@/features/photos/services/waitForSpace';
import { tell } from '@/store/dialogs';

/** Shows while shots wait for space. It follows a user who leaves Camera, as the shots are in no job until then. */
export function SpaceNotice() {
  const { t } = useTranslation();
  const count = useShotsWaitingForSpace();
  const isUnseen = !useIsFocused() && count > 0;
  const words = {
    tone: 'stop',
    title: t('common.failure.fullTitle'),
    message: t(cameraCache ? 'camera.waitingForSpace' : 'camera.waitingInMemory', { count }),
  } as const;
  const warn = useEffectEvent(() => tell(words));

  useEffect(() => {
    if (isUnseen) void warn();
  }, [isUnseen]);

  return count > 0 ? <Notice {...words} /> : null;
}
