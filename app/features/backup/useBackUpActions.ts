import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { places } from '@/device/places';
import { backUpNow } from './services/backUp';
import { adoptPlace } from './services/folders';
import { useFolderAction } from './useFolderAction';

export function useBackUpActions() {
  const { t } = useTranslation();

  const backUp = useFolderAction(async () => {
    if (await backUpNow()) showToast(t('backup.backedUp'));
  });

  const chooseFolder = useFolderAction(async () => {
    const place = await places.pick();
    if (!place) return;
    await adoptPlace(place);
    void backUp.run();
  });

  return { backUp, chooseFolder };
}
