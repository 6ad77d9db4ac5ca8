import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Photo } from '@/domain/records/photo';
import { useFormat } from '@/hooks/useFormat';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoCellProps {
  photo: Photo;
  /** Undefined unless photos are being selected. */
  selected: boolean | undefined;
  onOpen(photoId: string): void;
  onToggle(photoId: string): void;
}

export const PhotoCell = memo(function PhotoCell({ photo, selected, onOpen, onToggle }: PhotoCellProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const selecting = selected !== undefined;
  const category = t(`common.category.${photo.category}`);
  const spoken = [
    t('photos.cell', { category }),
    photo.area,
    format.dayAndTime(photo.takenAt, photo.timeZone),
    photo.favorite && t('photos.favorite'),
    photo.isPrivate && t('photos.private'),
  ];

  return (
    <Tappable
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => (selecting ? onToggle : onOpen)(photo.id)}
      onLongPress={() => onToggle(photo.id)}
      className="flex-1 justify-end overflow-hidden rounded-lg"
    >
      <PhotoThumbnail photo={photo} />
      <View className="flex-row items-center gap-1 bg-[#000000B3] px-1.5 py-0.5">
        <Text
          variant="caption"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {photo.area ? `${category} · ${photo.area}` : category}
        </Text>
        {photo.isPrivate && <Icon name="lock-closed" size={12} color="white" />}
        {photo.favorite && <Icon name="star" size={12} color="white" />}
      </View>
      {selecting && (
        <View
          className={`absolute inset-0 items-end rounded-lg border-4 p-0.5 ${selected ? 'border-accent-fill' : 'border-transparent'}`}
        >
          <View
            className={`h-7 w-7 items-center justify-center rounded-full border-2 border-white ${selected ? 'bg-accent-fill' : 'bg-[#00000066]'}`}
          >
            {selected && <Icon name="checkmark" size={18} color="white" />}
          </View>
        </View>
      )}
    </Tappable>
  );
});
