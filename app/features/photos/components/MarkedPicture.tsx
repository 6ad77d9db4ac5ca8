import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { megapixelsOf } from '@/domain/photos/pictureSize';
import type { Photo } from '@/domain/records/photo';
import { MarkupOverlay } from '@/features/markup/components/MarkupOverlay';
import type { CopySize } from '../services/photoCopies';
import { usePhotoUri } from '../usePhotoUri';

export type ShownPhoto = Pick<Photo, 'id' | 'filePath' | 'markup' | 'width' | 'height'>;

// Android refuses to draw a bitmap over 100 MB.
const fitsInMemory = ({ width, height }: ShownPhoto) =>
  width && height && megapixelsOf({ width, height }) <= 25;

interface MarkedPictureProps {
  photo: ShownPhoto;
  /** Leave out for the original. */
  size?: CopySize;
  fit: 'cover' | 'contain';
  /** Keeps more pixels than the screen shows. */
  forZoom?: boolean;
  whenMissing: ReactNode;
}

export function MarkedPicture({ photo, size, fit, forZoom, whenMissing }: MarkedPictureProps) {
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
        allowDownscaling={!forZoom || !fitsInMemory(photo)}
        cachePolicy="none"
        accessibilityLabel=""
        onError={() => setBrokenUri(uri)}
        style={StyleSheet.absoluteFill}
      />
      <MarkupOverlay shapes={photo.markup} width={photo.width} height={photo.height} fit={fit} />
    </>
  );
}
