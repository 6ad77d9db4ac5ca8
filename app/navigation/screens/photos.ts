import { PhotoDetailScreen } from '@/features/photos/PhotoDetailScreen';
import { PhotoZoomScreen } from '@/features/photos/PhotoZoomScreen';
import type { ScreensOf } from '@/types/routes';
import type { PhotoRoutes } from '@/types/routes/photos';

export const photoScreens: ScreensOf<PhotoRoutes> = {
  PhotoDetail: PhotoDetailScreen,
  PhotoZoom: PhotoZoomScreen,
};
