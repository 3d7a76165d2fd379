export type LeaveRoutes = {
  Leave: undefined;
  LeaveDetail: { id: string };
};
