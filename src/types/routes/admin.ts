import type { ListUsersParams, UserReference } from '../../api/generated/lanyard.schemas';

export type AdminRoutes = {
  Administration: undefined;
  UserList: { filters?: ListUsersParams } | undefined;
  UserDetail: { id: string };
  UserForm: { id?: string } | undefined;
  UserImport: undefined;
  UserImportPreview: { id: string };
  OneTimePasswords: undefined;
  SiteList: undefined;
  SiteDetail: { id: string };
  SiteForm: { id?: string } | undefined;
  RoleList: undefined;
  RoleDetail: { id: string };
  /** `sourceRoleId` names the role whose permissions a new role starts with. */
  RoleForm: { id?: string; sourceRoleId?: string } | undefined;
  OrganizationForm: undefined;
  ModuleSettings: undefined;
  ShiftSettings: undefined;
  SafetyLimits: undefined;
  LeaveTypeList: undefined;
  LeaveTypeForm: { id?: string } | undefined;
  LeaveBalanceList: undefined;
  UserLeaveBalances: { userId: string };
  LeaveAdjustmentForm: { user?: UserReference } | undefined;
  AuditLog: { actor?: UserReference } | undefined;
};
