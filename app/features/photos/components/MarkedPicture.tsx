import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '@/domain/records/photo';
import { MarkupOverlay } from '@/features/markup/components/MarkupOverlay';
import type { CopySize } from '../services/photoCopies';
import { usePhotoUri } from '../usePhotoUri';

export type ShownPhoto = Pick<Photo, 'id' | 'filePath' | 'markup' | 'width' | 'height'>;

interface MarkedPictureProps {
  photo: ShownPhoto;
  /** Leave out for the original. */
  size?: CopySize;
  fit: 'cover' | 'contain';
  whenMissing: ReactNode;
}

export function MarkedPicture({ photo, size, fit, whenMissing }: MarkedPictureProps) {
  const uri = usePhotoUri(photo, size);
  const [brokenUri, setBrokenUri] = useState<string>();
  if (uri === undefined) return null;
  if (uri === null || uri === brokenUri) {
    return <View className="flex-1 items-center justify-center gap-2">{whenMissing}</View>;
  }
  return (
    <>
      <Image
        source={{ uri }}
        recyclingKey={photo.id}
        contentFit={fit}
        cachePolicy="none"
        accessibilityLabel=""
        onError={() => setBrokenUri(uri)}
        style={StyleSheet.absoluteFill}
      />
      <MarkupOverlay shapes={photo.markup} width={photo.width} height={photo.height} fit={fit} />
    </>
  );
}
