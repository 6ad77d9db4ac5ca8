import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { findPhoto } from '@/database/photos';
import type { Db } from '@/database/schema';
import { PhotoThumbnail } from '@/features/photos/components/PhotoThumbnail';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useCrewMode } from '@/store/crewMode';
import { useVisit } from '../visit';
import { ShotNoteSheet } from './ShotNoteSheet';

const findShot = async (db: Db, id: string | undefined) => (id ? findPhoto(db, id) : null);

/** The shutter, between the visit's last photo and the button for a note on it. */
export function ShutterRow({ onShoot }: { onShoot(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = !useCrewMode().on;
  const [writingNote, setWritingNote] = useState(false);
  const { shots, savingIds } = useVisit();
  const lastSavedId = shots.findLast(({ id }) => !savingIds.includes(id))?.id;
  const photo = useLastLoaded(useLiveQuery(['photo'], findShot, lastSavedId));
  const isBehind = photo?.id !== shots.at(-1)?.id;

  return (
    <View className="flex-row items-center justify-between px-2">
      <View className="h-14 w-14 overflow-hidden rounded-xl">
        {photo && <PhotoThumbnail photo={photo} />}
        {photo && isOwner && (
          <Tappable
            label={t('camera.openLast')}
            disabled={isBehind}
            onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id })}
            className="flex-1 active:bg-page"
          />
        )}
      </View>
      <Tappable
        label={t('camera.shutter')}
        onPress={onShoot}
        className="h-20 w-20 rounded-full border-4 border-accent-fill p-1"
      >
        <View className="flex-1 items-center justify-center rounded-full bg-accent-fill">
          <Icon name="camera" size={28} color="white" />
        </View>
      </Tappable>
      <View className="w-14 items-end">
        {photo && (
          <IconButton
            icon={photo.note ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
            variant={photo.note ? 'primary' : 'secondary'}
            label={t('camera.noteOnLast')}
            disabled={isBehind}
            onPress={() => setWritingNote(true)}
          />
        )}
      </View>
      {writingNote && photo && <ShotNoteSheet photo={photo} onClose={() => setWritingNote(false)} />}
    </View>
  );
}
