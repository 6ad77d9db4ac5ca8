import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/Rows';
import type { Photo } from '@/domain/records/photo';
import { showFailure } from '@/store/dialogs';
import { labelPhotos } from '../services/editPhotos';

export function PrivateSwitch({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={t('photos.private')}
      detail={t('photos.privateHint')}
      value={photo.isPrivate}
      onChange={(isPrivate) => labelPhotos([photo.id], { isPrivate }).catch(showFailure)}
    />
  );
}
