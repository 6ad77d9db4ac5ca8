import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import type { Progress } from '../backupStatus';

interface FileProgressProps {
  label: string;
  progress: Progress;
  onCancel?(): void;
}

export function FileProgress({ label, progress, onCancel }: FileProgressProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 py-3">
      <ProgressBar
        label={progress.total > 0 ? t('backup.progress', { label, ...progress }) : label}
        {...progress}
      />
      {onCancel && <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    </View>
  );
}
