import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Rows';
import { places } from '@/device/places';
import type { Place } from '@/device/places.types';
import { useBackUpActions } from '../useBackUpActions';

/** Where backups go, and the way to change that where there is one. */
export function PlaceRow({ place }: { place: Place | null }) {
  const { t } = useTranslation();
  const { chooseFolder } = useBackUpActions();
  return (
    <Row
      icon="folder-outline"
      label={
        place
          ? t(`backup.place.name.${place.name ? 'named' : place.kind}`, { name: place.name })
          : t('backup.place.choose')
      }
      detail={place && t(`backup.place.advice.${place.kind}`)}
      onPress={places.userChoosesBackupPlace ? chooseFolder.run : undefined}
    />
  );
}
