import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Photo } from '@/domain/records/photo';
import { useFormat } from '@/hooks/useFormat';
import { usePhotoUri } from '../usePhotoUri';
import { PhotoPicture } from './PhotoPicture';

const SHARE_OF_SCREEN = 0.44;

interface PhotoStageProps {
  photo: Photo;
  previousId: string | undefined;
  nextId: string | undefined;
  onShow(photoId: string): void;
  onEnlarge(): void;
}

/** The picture, at one height for every photo so that the arrows stay under the thumb. */
export function PhotoStage({ photo, previousId, nextId, onShow, onEnlarge }: PhotoStageProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  const hasPicture = usePhotoUri(photo) !== null;
  const stepTo = (photoId: string | undefined) => ({
    disabled: !photoId,
    onPress: () => photoId && onShow(photoId),
  });

  return (
    <View className="-mt-4 gap-2">
      <View className="-mx-4 bg-field" style={{ height }}>
        <PhotoPicture photo={photo} />
        {hasPicture && (
          <Tappable
            label={t('photos.enlarge')}
            onPress={onEnlarge}
            className="flex-1 items-end justify-end p-2"
          >
            <View className="rounded-full bg-[#000000B3] p-2">
              <Icon name="expand" size={18} color="white" />
            </View>
          </Tappable>
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton icon="chevron-back" label={t('photos.previous')} {...stepTo(previousId)} />
        <Text variant="label" aria-live="polite" className="flex-1 text-center">
          {format.dayAndTime(photo.takenAt, photo.timeZone, 'short')}
        </Text>
        <IconButton icon="chevron-forward" label={t('photos.next')} {...stepTo(nextId)} />
      </View>
    </View>
  );
}
