import type { PhotoCategory } from '@/domain/records/photo';

export type PhotoRoutes = {
  /** The grid's filters come along, so that Previous and Next stay within them. */
  PhotoDetail: { photoId: string; category?: PhotoCategory; only?: 'favorites' };
  PhotoZoom: { photoId: string };
};
