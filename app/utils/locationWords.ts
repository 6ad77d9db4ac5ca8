import { system } from '@/device/system';
import { WORST_USABLE_ACCURACY_M } from '@/domain/fences';
import { i18n } from '@/locales/i18n';
import { confirm, showFailure, tell } from '@/store/dialogs';
import { requestLocationAccess, useLiveLocation, type LiveLocation } from '@/store/liveLocation';
import type { Action } from '@/types/controls';

const { t } = i18n;

export function distanceText(meters: number): string {
  if (Math.round(meters) < 1000) return t('location.meters', { meters: Math.round(meters) });
  return t('location.kilometers', { kilometers: (meters / 1000).toFixed(meters < 100_000 ? 1 : 0) });
}

/** Why there is no usable fix, and the way on. */
export function describeNoFix({ access, fix, isSlow }: LiveLocation): {
  title: string;
  message: string;
  action?: Action;
} {
  if (access === 'unasked') {
    const action = {
      label: t('location.unasked.action'),
      onPress: () => requestLocationAccess().catch(showFailure),
    };
    return { title: t('location.unasked.title'), message: t('location.unasked.message'), action };
  }
  if (access && access !== 'granted') {
    const title = t(`location.${access}.title`);
    const { openSettings } = system;
    if (!openSettings) return { title, message: t('location.inBrowser') };
    return {
      title,
      message: t(`location.${access}.message`),
      action: {
        label: t('common.openSettings'),
        onPress: () => openSettings(access === 'off' ? 'location' : undefined),
      },
    };
  }
  const accuracy = Math.ceil(fix?.accuracyM ?? 0);
  const progress =
    accuracy > WORST_USABLE_ACCURACY_M
      ? t('location.waiting.accuracy', { accuracy, needed: WORST_USABLE_ACCURACY_M })
      : t('location.waiting.message');
  return {
    title: t('location.waiting.title'),
    message: isSlow ? `${progress} ${t('location.waiting.slow')}` : progress,
  };
}

/** The same words as a dialog, for a tap that needed a fix. */
export async function explainNoFix(): Promise<void> {
  const { action, ...words } = describeNoFix(useLiveLocation.getState());
  const text = { ...words, tone: 'wait', icon: 'location' } as const;
  if (!action) await tell(text);
  else if (await confirm(text, action.label, t('common.notNow'))) await action.onPress();
}
