import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Labeled } from '@/components/Field';
import { listPhotosWithIds, listShowablePhotos } from '@/database/reportSources';
import { toggled } from '@/domain/collections';
import type { Photo } from '@/domain/records/photo';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { PhotoPickerSheet, PICKER_PAGE } from './PhotoPickerSheet';
import { PhotoTile } from './PhotoTile';

interface PhotosFieldProps {
  jobId: string;
  holds: 'one' | 'several';
  value: string[];
  onChange(photoIds: string[]): void;
}

export function PhotosField({ jobId, holds, value, onChange }: PhotosFieldProps) {
  const { t } = useTranslation();
  const [room, setRoom] = useState(0);
  const chosen = useLastLoaded(useLiveQuery(['photo'], listPhotosWithIds, jobId, value)) ?? [];
  // One more than there is room for tells the sheet that there are more.
  const offered = useLastLoaded(
    useLiveQuery(['photo'], listShowablePhotos, jobId, Math.max(room, PICKER_PAGE) + 1),
  );

  function pick({ id }: Photo) {
    const ids = [...toggled(new Set(value), id)];
    onChange(holds === 'one' ? ids.slice(-1) : ids);
    if (holds === 'one') setRoom(0);
  }

  return (
    <Labeled
      label={t(`jobNotes.photos.${holds}.label`)}
      hint={chosen.some(({ isPrivate }) => isPrivate) ? t('jobNotes.photos.private') : undefined}
    >
      {chosen.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {chosen.map((photo) => (
            <PhotoTile key={photo.id} photo={photo} className="w-20" />
          ))}
        </View>
      )}
      <Button
        variant="secondary"
        icon="images-outline"
        label={t(`jobNotes.photos.${holds}.choose`)}
        onPress={() => setRoom(PICKER_PAGE)}
      />
      {room > 0 && offered && (
        <PhotoPickerSheet
          title={t(`jobNotes.photos.${holds}.choose`)}
          photos={offered}
          selectedIds={value}
          onPick={pick}
          onGrow={setRoom}
          onClose={() => setRoom(0)}
        />
      )}
    </Labeled>
  );
}
