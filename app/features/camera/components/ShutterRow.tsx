import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { findPhoto } from '@/database/photos';
import type { Db } from '@/database/schema';
import { PhotoThumbnail } from '@/features/photos/components/PhotoThumbnail';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useCrewMode } from '@/store/crewMode';
import { useVisit } from '../visit';
import { OpenShotButton, ShotNoteButton } from './LastShotButtons';
import { ShotNoteSheet } from './ShotNoteSheet';

const findShot = async (db: Db, id: string | undefined) => (id ? findPhoto(db, id) : null);

/** The shutter, between the visit's last photo and the button for a note on it. */
export function ShutterRow({ onShoot }: { onShoot(): void }) {
  const { t } = useTranslation();
  const isOwner = !useCrewMode().on;
  const [writingNote, setWritingNote] = useState(false);
  const lastSavedId = useVisit(
    ({ shots, savingIds }) => shots.findLast(({ id }) => !savingIds.includes(id))?.id,
  );
  const photo = useLastLoaded(useLiveQuery(['photo'], findShot, lastSavedId));

  return (
    <View className="flex-row items-center justify-between px-2">
      <View className="h-14 w-14 overflow-hidden rounded-xl">
        {photo && <PhotoThumbnail photo={photo} />}
        {photo && isOwner && <OpenShotButton photo={photo} />}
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
        {photo && <ShotNoteButton photo={photo} onPress={() => setWritingNote(true)} />}
      </View>
      {writingNote && photo && <ShotNoteSheet photo={photo} onClose={() => setWritingNote(false)} />}
    </View>
  );
}
