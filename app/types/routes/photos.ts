export type PhotoRoutes = {
  PhotoDetail: { photoId: string };
};
