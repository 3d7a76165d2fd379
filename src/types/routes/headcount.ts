export type HeadcountRoutes = {
  Headcount: { siteId?: string } | undefined;
};
