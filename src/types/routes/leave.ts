export type LeaveRoutes = {
  Leave: undefined;
  LeaveDetail: { id: string };
  LeaveForm: undefined;
  LeaveHistory: undefined;
};
