import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { ButtonVariant } from '@/types/controls';
import { useBackupRun } from '../backupStatus';
import { useBackUpActions } from '../useBackUpActions';

export function BackUpButton({ variant }: { variant?: ButtonVariant }) {
  const { t } = useTranslation();
  const isRunning = useBackupRun(({ progress }) => progress !== null);
  const { backUp } = useBackUpActions();
  return (
    <Button
      variant={variant}
      icon="cloud-upload-outline"
      label={t('backup.backUpNow')}
      busy={backUp.busy}
      disabled={isRunning}
      onPress={backUp.run}
    />
  );
}
