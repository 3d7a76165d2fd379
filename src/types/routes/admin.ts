import type { ListUsersParams } from '../../api/generated/lanyard.schemas';

export type AdminRoutes = {
  Administration: undefined;
  UserList: { filters?: ListUsersParams } | undefined;
  UserDetail: { id: string };
  SiteList: undefined;
  UserImport: undefined;
  OneTimePasswords: undefined;
};
