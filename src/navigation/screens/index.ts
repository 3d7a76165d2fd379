import type { ScreenRoutes } from '../../types/routes';
import type { ScreenMap } from '../screen-map';
import { accountScreens } from './account';
import { adminScreens } from './admin';
import { approvalScreens } from './approvals';
import { attendanceScreens } from './attendance';
import { dashboardScreens } from './dashboards';
import { deviationScreens } from './deviations';
import { headcountScreens } from './headcount';
import { incidentScreens } from './incidents';
import { inspectionScreens } from './inspections';
import { jhaScreens } from './jhas';
import { leaveScreens } from './leave';
import { manpowerScreens } from './manpower';
import { musterScreens } from './muster';
import { notificationScreens } from './notifications';
import { observationScreens } from './observations';
import { permitScreens } from './permits';
import { rosterScreens } from './roster';
import { scaffoldScreens } from './scaffolds';
import { searchScreens } from './search';
import { settingsScreens } from './settings';
import { taskScreens } from './tasks';

export const screens: ScreenMap<ScreenRoutes> = {
  ...accountScreens,
  ...adminScreens,
  ...approvalScreens,
  ...attendanceScreens,
  ...dashboardScreens,
  ...deviationScreens,
  ...headcountScreens,
  ...incidentScreens,
  ...inspectionScreens,
  ...jhaScreens,
  ...leaveScreens,
  ...manpowerScreens,
  ...musterScreens,
  ...notificationScreens,
  ...observationScreens,
  ...permitScreens,
  ...rosterScreens,
  ...scaffoldScreens,
  ...searchScreens,
  ...settingsScreens,
  ...taskScreens,
};
