import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';

interface StoppableProgressProps extends ComponentProps<typeof ProgressBar> {
  onStop(): void;
}

export function StoppableProgress({ onStop, ...progress }: StoppableProgressProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar {...progress} />
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onStop} />
    </View>
  );
}
