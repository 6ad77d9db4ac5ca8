import type { ScreensOf } from '@/types/routes';
import type { PhotoRoutes } from '@/types/routes/photos';

export const photoScreens: Partial<ScreensOf<PhotoRoutes>> = {};
