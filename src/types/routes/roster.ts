import type { GetRosterParams } from '../../api/generated/lanyard.schemas';

export type RosterRoutes = {
  Roster: undefined;
  /** The week on the grid, whose users the form offers. */
  RosterPattern: GetRosterParams;
  MyShifts: undefined;
};
