export type MusterRoutes = {
  MusterList: undefined;
  MusterDetail: { id: string };
  MusterStart: undefined;
  MusterEnd: { id: string };
  MusterVisitorForm: { id: string };
  MusterTimeline: { id: string };
  MusterHeadcount: { siteId?: string } | undefined;
};
