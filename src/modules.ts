import type { ModuleId, Permission, RecordType } from './api/generated/lanyard.schemas';
import type { IconName } from './types/icon-name';
import type { ScreenRoutes } from './types/routes';

/** The sections of the module center, in order. */
export const moduleGroups = [
  { group: 'workforce', tone: 'info' },
  { group: 'safety', tone: 'accent' },
  { group: 'controlOfWork', tone: 'success' },
  { group: 'management', tone: 'warning' },
  { group: 'account', tone: 'neutral' },
] as const;

export interface AccessRule {
  /** The organization's switch that must be on. */
  moduleId?: ModuleId;
  /** The user needs at least one of these. Without a list, every user has access. */
  permissions?: readonly Permission[];
}

export interface AppModule extends AccessRule {
  group: (typeof moduleGroups)[number]['group'];
  icon: IconName;
  route: keyof ScreenRoutes;
  /** The deep link, after lanyard:// */
  path: string;
}

/** The tiles of the module center, in order. The guard and the deep links read the same entries. */
export const appModules = {
  attendance: {
    group: 'workforce',
    icon: 'time',
    route: 'Attendance',
    path: 'attendance',
    moduleId: 'attendance',
    permissions: ['attendance.clock'],
  },
  myShifts: {
    group: 'workforce',
    icon: 'today',
    route: 'MyShifts',
    path: 'shifts',
    moduleId: 'roster',
  },
  leave: {
    group: 'workforce',
    icon: 'sunny',
    route: 'Leave',
    path: 'leave',
    moduleId: 'leave',
    permissions: ['leave.request'],
  },
  approvals: {
    group: 'workforce',
    icon: 'checkmark-done',
    route: 'Approvals',
    path: 'approvals',
    permissions: ['leave.decide', 'regularizations.decide', 'permits.decide', 'deviations.decide'],
  },
  headcount: {
    group: 'workforce',
    icon: 'people',
    route: 'Headcount',
    path: 'headcount',
    moduleId: 'headcount',
    permissions: ['headcount.read'],
  },
  roster: {
    group: 'workforce',
    icon: 'calendar',
    route: 'Roster',
    path: 'roster',
    moduleId: 'roster',
    permissions: ['roster.edit'],
  },
  manpower: {
    group: 'workforce',
    icon: 'id-card',
    route: 'Manpower',
    path: 'manpower',
    moduleId: 'manpower',
    permissions: ['manpower.read'],
  },
  tasks: { group: 'safety', icon: 'checkbox', route: 'TaskList', path: 'tasks', moduleId: 'tasks' },
  actionTracker: {
    group: 'safety',
    icon: 'flag',
    route: 'ActionTracker',
    path: 'actions',
    moduleId: 'actionTracker',
    permissions: ['actions.track'],
  },
  incidents: {
    group: 'safety',
    icon: 'warning',
    route: 'IncidentList',
    path: 'incidents',
    moduleId: 'incidents',
    permissions: ['incidents.report', 'safetyRecords.read'],
  },
  observations: {
    group: 'safety',
    icon: 'eye',
    route: 'ObservationList',
    path: 'observations',
    moduleId: 'observations',
    permissions: ['observations.report', 'safetyRecords.read'],
  },
  inspections: {
    group: 'safety',
    icon: 'clipboard',
    route: 'InspectionList',
    path: 'inspections',
    moduleId: 'inspections',
    permissions: ['inspections.run', 'inspections.review', 'safetyRecords.read'],
  },
  jhas: {
    group: 'safety',
    icon: 'list',
    route: 'JhaList',
    path: 'jhas',
    moduleId: 'jhas',
    permissions: ['jhas.write', 'safetyRecords.read'],
  },
  muster: {
    group: 'safety',
    icon: 'megaphone',
    route: 'MusterList',
    path: 'musters',
    moduleId: 'muster',
    permissions: ['muster.run'],
  },
  permits: {
    group: 'controlOfWork',
    icon: 'document-text',
    route: 'PermitList',
    path: 'permits',
    moduleId: 'permits',
    permissions: ['permits.request', 'safetyRecords.read'],
  },
  workAtHeight: {
    group: 'controlOfWork',
    icon: 'arrow-up-circle',
    route: 'HeightPermitList',
    path: 'work-at-height',
    moduleId: 'workAtHeight',
    permissions: ['permits.request', 'safetyRecords.read'],
  },
  scaffolds: {
    group: 'controlOfWork',
    icon: 'layers',
    route: 'ScaffoldList',
    path: 'scaffolds',
    moduleId: 'scaffolds',
    permissions: ['scaffolds.read', 'safetyRecords.read'],
  },
  deviations: {
    group: 'controlOfWork',
    icon: 'git-branch',
    route: 'DeviationList',
    path: 'deviations',
    moduleId: 'deviations',
    permissions: ['deviations.request', 'deviations.decide', 'safetyRecords.read'],
  },
  safetyDashboard: {
    group: 'management',
    icon: 'stats-chart',
    route: 'SafetyDashboard',
    path: 'dashboards/safety',
    moduleId: 'dashboards',
    permissions: ['dashboards.read'],
  },
  processSafetyDashboard: {
    group: 'management',
    icon: 'speedometer',
    route: 'ProcessSafetyDashboard',
    path: 'dashboards/process-safety',
    moduleId: 'dashboards',
    permissions: ['dashboards.read'],
  },
  adminDashboard: {
    group: 'management',
    icon: 'pie-chart',
    route: 'AdminDashboard',
    path: 'dashboards/admin',
    moduleId: 'dashboards',
    permissions: ['admin.manage'],
  },
  administration: {
    group: 'management',
    icon: 'key',
    route: 'Administration',
    path: 'admin',
    permissions: ['admin.manage'],
  },
  profile: { group: 'account', icon: 'person', route: 'Profile', path: 'profile' },
  settings: { group: 'account', icon: 'settings', route: 'Settings', path: 'settings' },
  unsentItems: { group: 'account', icon: 'cloud-upload', route: 'UnsentItems', path: 'unsent' },
} as const satisfies Record<string, AppModule>;

export type AppModuleName = keyof typeof appModules;

export const assistantAccess = {
  moduleId: 'assistant',
  permissions: ['assistant.use'],
} as const satisfies AccessRule;

/** The forms that the Report tab offers. */
export const reportForms = {
  incident: { module: 'incidents', route: 'IncidentForm', permission: 'incidents.report' },
  observation: {
    module: 'observations',
    route: 'ObservationForm',
    permission: 'observations.report',
  },
  task: { module: 'tasks', route: 'TaskForm', permission: 'tasks.create' },
  permit: { module: 'permits', route: 'PermitForm', permission: 'permits.request' },
} as const satisfies Record<
  string,
  { module: AppModuleName; route: keyof ScreenRoutes; permission: Permission }
>;

interface RecordLink {
  module: AppModuleName;
  /** A screen that takes `{ id }`, linked as `<module path>/<segment>/<id>`. Without it, the module opens. */
  route?: keyof ScreenRoutes;
  segment?: string;
}

/** Where a notification, search result, citation or linked record leads. */
export const recordLinks: Record<RecordType, RecordLink> = {
  organization: { module: 'administration' },
  site: { module: 'administration', route: 'SiteDetail', segment: 'sites' },
  role: { module: 'administration', route: 'RoleDetail', segment: 'roles' },
  leaveType: { module: 'administration' },
  user: { module: 'administration', route: 'UserDetail', segment: 'users' },
  roster: { module: 'myShifts' },
  leaveRequest: { module: 'leave', route: 'LeaveDetail' },
  attendanceRecord: { module: 'attendance', route: 'AttendanceRecord', segment: 'records' },
  regularizationRequest: {
    module: 'attendance',
    route: 'RegularizationDetail',
    segment: 'regularizations',
  },
  task: { module: 'tasks', route: 'TaskDetail' },
  incident: { module: 'incidents', route: 'IncidentDetail' },
  observation: { module: 'observations', route: 'ObservationDetail' },
  checklistTemplate: { module: 'inspections', route: 'ChecklistDetail', segment: 'checklists' },
  inspection: { module: 'inspections', route: 'InspectionDetail' },
  jha: { module: 'jhas', route: 'JhaDetail' },
  scaffold: { module: 'scaffolds', route: 'ScaffoldDetail' },
  deviation: { module: 'deviations', route: 'DeviationDetail' },
  permit: { module: 'permits', route: 'PermitDetail' },
  muster: { module: 'muster', route: 'MusterDetail' },
};
