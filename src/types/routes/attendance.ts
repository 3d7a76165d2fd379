import type { TeamScope, UserReference } from '../../api/generated/lanyard.schemas';
import type { PartialCrewResult } from '../crew-result';

export type AttendanceRoutes = {
  Attendance: undefined;
  /** Without `userId`, the day is the signed-in user's. */
  AttendanceDay: { date: string; userId?: string };
  AttendanceHistory: { user: UserReference; month: string };
  AttendanceRecord: { id: string };
  CrewClock: { siteId: string; scope: TeamScope };
  CrewResult: { result: PartialCrewResult };
  RegularizationDetail: { id: string };
  RegularizationForm: { date: string };
  RegularizationList: undefined;
  TeamDay: { siteId?: string } | undefined;
};
