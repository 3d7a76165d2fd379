export type MusterRoutes = {
  MusterList: undefined;
  MusterDetail: { id: string };
};
