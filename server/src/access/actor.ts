import { ForbiddenError, NotFoundError } from '../errors/api-error.ts';
import type { ModuleId, Permission } from './permissions.ts';

/** The signed-in user of a request. It is loaded for every request, so changes apply at once. */
export interface Actor {
  id: string;
  orgId: string;
  sessionId: string;
  displayName: string;
  language: 'en' | 'es';
  permissions: Permission[];
  /** The sites that `permissions` reach: the user's own, or every site for an administrator. */
  siteIds: string[];
}

export function hasPermission(actor: Actor, permission: Permission): boolean {
  return actor.permissions.includes(permission);
}

export function hasAnyPermission(actor: Actor, permissions: Permission[]): boolean {
  return permissions.some((permission) => hasPermission(actor, permission));
}

export function hasSitePermission(actor: Actor, permission: Permission, siteId: string): boolean {
  return hasPermission(actor, permission) && actor.siteIds.includes(siteId);
}

/** The sites at which `actor` holds any of `permissions`, for a visibility predicate. */
export function listPermittedSiteIds(actor: Actor, ...permissions: Permission[]): string[] {
  return hasAnyPermission(actor, permissions) ? actor.siteIds : [];
}

export function requireSitePermission(actor: Actor, permission: Permission, siteId: string): void {
  if (!hasSitePermission(actor, permission, siteId)) {
    throw new ForbiddenError('NOT_PERMITTED', `${permission} is required at siteId (${siteId})`);
  }
}

/**
 * Returns `row` without `isVisible`, the value of its record type's visibility predicate.
 * Throws 404 for a row that is absent from the organization, and 403 for an invisible one.
 */
export function requireVisibleRow<Row extends { isVisible: boolean }>(
  row: Row | undefined,
  recordType: string,
  id: string,
): Omit<Row, 'isVisible'> {
  if (!row) throw new NotFoundError(recordType, id);
  const { isVisible, ...record } = row;
  if (!isVisible) {
    throw new ForbiddenError('NOT_PERMITTED', `${recordType} (${id}) is not visible to this user`);
  }
  return record;
}

export function isModuleEnabled(
  organization: { disabledModules: ModuleId[] },
  moduleId: ModuleId,
): boolean {
  return !organization.disabledModules.includes(moduleId);
}
