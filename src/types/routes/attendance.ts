export type AttendanceRoutes = {
  Attendance: undefined;
  AttendanceRecord: { id: string };
  RegularizationDetail: { id: string };
  RegularizationForm: { date: string };
};
