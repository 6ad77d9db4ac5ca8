import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { ButtonVariant } from '@/types/controls';
import { useBackupRun } from '../backupStatus';
import { useBackUpActions } from '../useBackUpActions';

/** With no folder chosen yet, it asks for one first. */
export function BackUpButton({ variant }: { variant?: ButtonVariant }) {
  const { t } = useTranslation();
  const needsFolder = useBackupRun(({ problem }) => problem === 'unset');
  const isRunning = useBackupRun(({ progress }) => progress !== null);
  const { backUp, chooseFolder } = useBackUpActions();
  return (
    <Button
      variant={variant}
      icon="cloud-upload-outline"
      label={t('backup.backUpNow')}
      busy={chooseFolder.busy || backUp.busy}
      disabled={isRunning}
      onPress={needsFolder ? chooseFolder.run : backUp.run}
    />
  );
}
