import type { Permission, Profile } from '../api/generated/lanyard.schemas';
import type { AccessRule, AppModule } from '../modules';
import { useUser } from '../store/session-store';

/** Decides what to show. The server checks every request itself. */
export function hasAccess(
  user: Profile,
  { moduleId, permissions }: AccessRule | AppModule,
): boolean {
  const isModuleEnabled = !moduleId || !user.organization.disabledModules.includes(moduleId);
  return (
    isModuleEnabled &&
    (!permissions || permissions.some((permission) => user.permissions.includes(permission)))
  );
}

export function useHasPermission(permission: Permission): boolean {
  return useUser().permissions.includes(permission);
}
