export type RosterRoutes = {
  Roster: undefined;
  MyShifts: undefined;
};
