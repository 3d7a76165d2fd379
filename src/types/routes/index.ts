import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AdminRoutes } from './admin';
import type { ApprovalRoutes } from './approvals';
import type { AttendanceRoutes } from './attendance';
import type { DashboardRoutes } from './dashboards';
import type { DeviationRoutes } from './deviations';
import type { HeadcountRoutes } from './headcount';
import type { IncidentRoutes } from './incidents';
import type { InspectionRoutes } from './inspections';
import type { JhaRoutes } from './jhas';
import type { LeaveRoutes } from './leave';
import type { ManpowerRoutes } from './manpower';
import type { MusterRoutes } from './muster';
import type { NotificationRoutes } from './notifications';
import type { ObservationRoutes } from './observations';
import type { PermitRoutes } from './permits';
import type { RosterRoutes } from './roster';
import type { ScaffoldRoutes } from './scaffolds';
import type { SearchRoutes } from './search';
import type { SettingsRoutes } from './settings';
import type { TaskRoutes } from './tasks';

export type TabRoutes = {
  Home: undefined;
  Tasks: undefined;
  Modules: undefined;
  Assistant: undefined;
};

export type AccountRoutes = {
  Profile: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  UnsentItems: undefined;
};

export type ScreenRoutes = AccountRoutes &
  AdminRoutes &
  ApprovalRoutes &
  AttendanceRoutes &
  DashboardRoutes &
  DeviationRoutes &
  HeadcountRoutes &
  IncidentRoutes &
  InspectionRoutes &
  JhaRoutes &
  LeaveRoutes &
  ManpowerRoutes &
  MusterRoutes &
  NotificationRoutes &
  ObservationRoutes &
  PermitRoutes &
  RosterRoutes &
  ScaffoldRoutes &
  SearchRoutes &
  SettingsRoutes &
  TaskRoutes;

export type StackRoutes = ScreenRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Sheet: { sheetId: string };
  Overlay: { sheetId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {
      Tabs: StackRoutes['Tabs'];
    }
  }
}
