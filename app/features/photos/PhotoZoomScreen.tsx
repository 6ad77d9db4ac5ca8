import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/components/MissingRecord';
import { Screen } from '@/components/Screen';
import { findPhoto } from '@/database/photos';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/types/routes';
import { PhotoPicture } from './components/PhotoPicture';
import { Zoomable } from './components/Zoomable';

export function PhotoZoomScreen({ route }: ScreenProps<'PhotoZoom'>) {
  const { t } = useTranslation();
  const photo = useLiveQuery(['photo'], findPhoto, route.params.photoId);
  if (!photo) return <MissingRecord record={photo} />;
  const { width, height } = photo;

  return (
    <Screen title={t('photos.title')} subtitle={photo.area} scrolls={false}>
      <Zoomable picture={width && height ? { width, height } : null}>
        <PhotoPicture photo={photo} forZoom />
      </Zoomable>
    </Screen>
  );
}
