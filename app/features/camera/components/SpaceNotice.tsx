import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Notice } from '@/components/Notice';
import { retryWaitingShots, useWaitingForSpace } from '../services/saveShot';

/** Shows while shots wait for space, and tries them again when the user comes back from making some. */
export function SpaceNotice() {
  const { t } = useTranslation();
  const count = useWaitingForSpace(({ shots }) => shots.length);

  useEffect(() => {
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && retryWaitingShots(),
    );
    return () => foreground.remove();
  }, []);

  if (count === 0) return null;
  return (
    <Notice
      tone="stop"
      title={t('common.failure.fullTitle')}
      message={t('camera.waitingForSpace', { count })}
      action={{ label: t('common.tryAgain'), onPress: retryWaitingShots }}
    />
  );
}
