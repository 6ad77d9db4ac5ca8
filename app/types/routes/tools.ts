export type ToolRoutes = {
  Markup: { photoId: string };
  Sifter: undefined;
};
