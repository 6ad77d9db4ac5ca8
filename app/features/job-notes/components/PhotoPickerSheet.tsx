import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CheckMark } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Photo } from '@/domain/records/photo';
import { usePhotoLabel } from '../usePhotoLabel';
import { PhotoTile } from './PhotoTile';

export const PICKER_PAGE = 24;

interface PhotoPickerSheetProps {
  title: string;
  photos: readonly Photo[];
  selectedIds: readonly string[];
  onPick(photo: Photo): void;
  /** Told how many photos the sheet now has room for. */
  onGrow?(count: number): void;
  onClose(): void;
}

export function PhotoPickerSheet({
  title,
  photos,
  selectedIds,
  onPick,
  onGrow,
  onClose,
}: PhotoPickerSheetProps) {
  const { t } = useTranslation();
  const labelOf = usePhotoLabel();
  const [count, setCount] = useState(PICKER_PAGE);

  function grow() {
    setCount(count + PICKER_PAGE);
    onGrow?.(count + PICKER_PAGE);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {photos.length === 0 && <Text color="muted">{t('jobNotes.photos.none')}</Text>}
      <View className="-m-1 flex-row flex-wrap">
        {photos.slice(0, count).map((photo) => {
          const isSelected = selectedIds.includes(photo.id);
          return (
            <Tappable
              key={photo.id}
              role="checkbox"
              aria-checked={isSelected}
              label={labelOf(photo)}
              className="w-[33.3%] p-1"
              onPress={() => onPick(photo)}
            >
              <PhotoTile photo={photo} />
              <View className="absolute right-2 top-2 rounded-md bg-card">
                <CheckMark checked={isSelected} />
              </View>
            </Tappable>
          );
        })}
      </View>
      {photos.length > count && (
        <Button variant="secondary" label={t('jobNotes.photos.more')} onPress={grow} />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
