import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { places } from '@/device/places';
import { useBackupRun } from './backupStatus';
import { backUpNow } from './services/backUp';
import { adoptPlace } from './services/folders';
import { useFolderAction } from './useFolderAction';

export function useBackUpActions() {
  const { t } = useTranslation();

  async function backUp(): Promise<void> {
    if (await backUpNow()) showToast(t('backup.backedUp'));
    else if (useBackupRun.getState().problem === 'unset') await chooseFolder();
  }

  async function chooseFolder(): Promise<void> {
    const place = await places.pick();
    if (!place) return;
    await adoptPlace(place);
    await backUp();
  }

  return { backUp: useFolderAction(backUp), chooseFolder: useFolderAction(chooseFolder) };
}
