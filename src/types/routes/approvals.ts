export type ApprovalRoutes = {
  Approvals: undefined;
};
