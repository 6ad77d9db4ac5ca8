export type PhotoRoutes = {
  PhotoDetail: { photoId: string };
  Sifter: undefined;
};
