import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { system } from '@/device/system';

interface CameraTroubleProps {
  trouble: 'unasked' | 'denied' | 'broken';
  onRetry(): void;
}

/** Stands where the viewfinder would, with the reason and the way on. */
export function CameraTrouble({ trouble, onRetry }: CameraTroubleProps) {
  const { t } = useTranslation();
  const openSettings = trouble === 'denied' && system.openSettings;
  const isBlockedInBrowser = trouble === 'denied' && !openSettings;

  return (
    <ScrollView className="flex-1" contentContainerClassName="grow justify-center">
      <EmptyState
        icon="camera-outline"
        tone={trouble === 'unasked' ? 'accent' : 'wait'}
        title={t(`camera.${trouble}.title`)}
        message={t(isBlockedInBrowser ? 'camera.denied.inBrowser' : `camera.${trouble}.message`)}
        action={
          openSettings
            ? { label: t('common.openSettings'), onPress: openSettings }
            : {
                label: t(trouble === 'unasked' ? 'camera.unasked.action' : 'common.tryAgain'),
                onPress: onRetry,
              }
        }
      />
    </ScrollView>
  );
}
