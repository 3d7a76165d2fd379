import type { AccessRule } from '../../modules';
import { AdministrationScreen } from '../../screens/admin/AdministrationScreen';
import { AuditLogScreen } from '../../screens/admin/audit/AuditLogScreen';
import { OneTimePasswordsScreen } from '../../screens/admin/imports/OneTimePasswordsScreen';
import { UserImportPreviewScreen } from '../../screens/admin/imports/UserImportPreviewScreen';
import { UserImportScreen } from '../../screens/admin/imports/UserImportScreen';
import { LeaveAdjustmentFormScreen } from '../../screens/admin/leave/LeaveAdjustmentFormScreen';
import { LeaveBalanceListScreen } from '../../screens/admin/leave/LeaveBalanceListScreen';
import { LeaveTypeFormScreen } from '../../screens/admin/leave/LeaveTypeFormScreen';
import { LeaveTypeListScreen } from '../../screens/admin/leave/LeaveTypeListScreen';
import { UserLeaveBalancesScreen } from '../../screens/admin/leave/UserLeaveBalancesScreen';
import { ModuleSettingsScreen } from '../../screens/admin/organization/ModuleSettingsScreen';
import { OrganizationFormScreen } from '../../screens/admin/organization/OrganizationFormScreen';
import { SafetyLimitsScreen } from '../../screens/admin/organization/SafetyLimitsScreen';
import { ShiftSettingsScreen } from '../../screens/admin/organization/ShiftSettingsScreen';
import { RoleDetailScreen } from '../../screens/admin/roles/RoleDetailScreen';
import { RoleFormScreen } from '../../screens/admin/roles/RoleFormScreen';
import { RoleListScreen } from '../../screens/admin/roles/RoleListScreen';
import { SiteDetailScreen } from '../../screens/admin/sites/SiteDetailScreen';
import { SiteFormScreen } from '../../screens/admin/sites/SiteFormScreen';
import { SiteListScreen } from '../../screens/admin/sites/SiteListScreen';
import { UserDetailScreen } from '../../screens/admin/users/UserDetailScreen';
import { UserFormScreen } from '../../screens/admin/users/UserFormScreen';
import { UserListScreen } from '../../screens/admin/users/UserListScreen';
import type { AdminRoutes } from '../../types/routes/admin';
import type { ScreenMap } from '../screen-map';

const access: AccessRule = { permissions: ['admin.manage'] };
const leaveAccess: AccessRule = { ...access, moduleId: 'leave' };

export const adminScreens: ScreenMap<AdminRoutes> = {
  Administration: { component: AdministrationScreen, titleKey: 'admin.title' },
  UserList: { component: UserListScreen, titleKey: 'admin.users.title', access },
  UserDetail: { component: UserDetailScreen, titleKey: 'admin.recordTypes.user', access },
  UserForm: { component: UserFormScreen, titleKey: 'admin.users.add', access },
  UserImport: { component: UserImportScreen, titleKey: 'admin.imports.title', access },
  UserImportPreview: {
    component: UserImportPreviewScreen,
    titleKey: 'admin.imports.title',
    access,
  },
  OneTimePasswords: {
    component: OneTimePasswordsScreen,
    titleKey: 'admin.passwords.title',
    access,
  },
  SiteList: { component: SiteListScreen, titleKey: 'admin.sites.title', access },
  SiteDetail: { component: SiteDetailScreen, titleKey: 'admin.recordTypes.site', access },
  SiteForm: { component: SiteFormScreen, titleKey: 'admin.sites.add', access },
  RoleList: { component: RoleListScreen, titleKey: 'admin.roles.title', access },
  RoleDetail: { component: RoleDetailScreen, titleKey: 'admin.recordTypes.role', access },
  RoleForm: { component: RoleFormScreen, titleKey: 'admin.roles.add', access },
  OrganizationForm: {
    component: OrganizationFormScreen,
    titleKey: 'admin.organization.title',
    access,
  },
  ModuleSettings: { component: ModuleSettingsScreen, titleKey: 'admin.modules.title', access },
  ShiftSettings: { component: ShiftSettingsScreen, titleKey: 'admin.shifts.title', access },
  SafetyLimits: { component: SafetyLimitsScreen, titleKey: 'admin.limits.title', access },
  LeaveTypeList: {
    component: LeaveTypeListScreen,
    titleKey: 'admin.leaveTypes.title',
    access: leaveAccess,
  },
  LeaveTypeForm: {
    component: LeaveTypeFormScreen,
    titleKey: 'admin.recordTypes.leaveType',
    access: leaveAccess,
  },
  LeaveBalanceList: {
    component: LeaveBalanceListScreen,
    titleKey: 'admin.balances.title',
    access: leaveAccess,
  },
  UserLeaveBalances: {
    component: UserLeaveBalancesScreen,
    titleKey: 'admin.balances.title',
    access: leaveAccess,
  },
  LeaveAdjustmentForm: {
    component: LeaveAdjustmentFormScreen,
    titleKey: 'admin.balances.adjust',
    access: leaveAccess,
  },
  AuditLog: { component: AuditLogScreen, titleKey: 'admin.auditLog.title', access },
};
