import { View } from 'react-native';
import type { Photo } from '@/domain/records/photo';
import { PhotoThumbnail } from '@/features/photos/components/PhotoThumbnail';

/** A square thumbnail, as wide as its parent unless given a width. */
export function PhotoTile({ photo, className = 'w-full' }: { photo: Photo; className?: string }) {
  return (
    <View className={`aspect-square overflow-hidden rounded-lg ${className}`}>
      <PhotoThumbnail photo={photo} />
    </View>
  );
}
