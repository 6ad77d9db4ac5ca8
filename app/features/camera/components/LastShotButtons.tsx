import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { Tappable } from '@/components/Tappable';
import type { Photo } from '@/domain/records/photo';
import { useVisit } from '../visit';

/** A newer shot is on its way, and the user would mean that one. */
const useIsBehind = (photo: Photo) => useVisit(({ shots }) => shots.at(-1)?.id !== photo.id);

export function OpenShotButton({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      label={t('camera.openLast')}
      disabled={useIsBehind(photo)}
      onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id })}
      className="flex-1 active:bg-page"
    />
  );
}

export function ShotNoteButton({ photo, onPress }: { photo: Photo; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={photo.note ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
      variant={photo.note ? 'primary' : 'secondary'}
      label={t('camera.noteOnLast')}
      disabled={useIsBehind(photo)}
      onPress={onPress}
    />
  );
}
