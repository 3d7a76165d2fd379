export type DashboardRoutes = {
  SafetyDashboard: undefined;
  ProcessSafetyDashboard: undefined;
  AdminDashboard: undefined;
};
