import { PERMISSIONS } from '../../access/permissions.ts';
import { BUILT_IN_ROLES } from '../../access/roles.ts';
import type { RequestContext } from '../../context.ts';
import { mapConstraintErrors } from '../../database/database.ts';
import {
  ConflictError,
  NotFoundError,
  requireCurrentVersion,
  ValidationError,
} from '../../errors/api-error.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { lockOrganization } from '../organizations/queries.ts';
import { BUILT_IN_ROLE_NAMES, findBuiltInRoleId } from './built-in-names.ts';
import {
  deleteRole,
  insertRole,
  selectCustomRoles,
  selectRole,
  selectUserCountsByRoleId,
  updateRole,
} from './queries.ts';
import type { NewRole, RoleChanges, RoleDetail } from './schemas.ts';

const ASSIGNABLE_PERMISSIONS = PERMISSIONS.filter((permission) => permission !== 'admin.manage');

function createNameTakenError(name: string): ConflictError {
  return new ConflictError('ROLE_NAME_TAKEN', `name (${name}) is used by another role`, {
    field: 'name',
  });
}

function mapNameConflict<Result>(write: Promise<Result>, name: string) {
  return mapConstraintErrors(write, { roles_name_key: () => createNameTakenError(name) });
}

/** Returns `role` with distinct permissions in catalogue order. */
function validateRole({ name, permissions }: NewRole): NewRole {
  if (findBuiltInRoleId(name)) throw createNameTakenError(name);
  if (permissions.includes('admin.manage')) {
    throw new ValidationError(
      'PERMISSION_NOT_ASSIGNABLE',
      'permissions of a custom role must not include admin.manage',
      { field: 'permissions' },
    );
  }
  return {
    name,
    permissions: PERMISSIONS.filter((permission) => permissions.includes(permission)),
  };
}

function getAuditValues({ name, permissions }: NewRole) {
  const permissionEntries = PERMISSIONS.map(
    (permission) => [`permissions.${permission}`, permissions.includes(permission)] as const,
  );
  return { name, ...Object.fromEntries(permissionEntries) };
}

export async function listRoles(context: RequestContext) {
  const userCounts = await selectUserCountsByRoleId(context);
  const builtInRoles = Object.entries(BUILT_IN_ROLE_NAMES).map(([id, names]) => ({
    id,
    name: names[context.actor.language],
    permissions: BUILT_IN_ROLES[id] ?? [],
  }));
  const items = [...builtInRoles, ...(await selectCustomRoles(context))].map((role) => ({
    ...role,
    isBuiltIn: role.id in BUILT_IN_ROLES,
    userCount: userCounts.get(role.id) ?? 0,
  }));
  return { items, assignablePermissions: ASSIGNABLE_PERMISSIONS };
}

export async function getRole(context: RequestContext, id: string): Promise<RoleDetail> {
  const role = await selectRole(context, id);
  if (!role) throw new NotFoundError('role', id);
  return {
    ...role,
    isBuiltIn: false,
    allowedActions: role.userCount === 0 ? ['edit', 'delete'] : ['edit'],
  };
}

export async function createRole(context: RequestContext, input: NewRole) {
  const role = validateRole(input);
  const { id } = await mapNameConflict(insertRole(context, role), role.name);
  const changes = listFieldChanges(
    getAuditValues({ ...role, permissions: [] }),
    getAuditValues(role),
  );
  await insertAuditEvents(context, [
    { recordType: 'role', recordId: id, action: 'created', changes },
  ]);
  return getRole(context, id);
}

export async function editRole(context: RequestContext, id: string, edits: RoleChanges) {
  await lockOrganization(context);
  const role = await getRole(context, id);
  requireCurrentVersion(edits.version, role.version);
  const editedRole = validateRole({ ...role, ...edits });
  const changes = listFieldChanges(getAuditValues(role), getAuditValues(editedRole));
  if (changes.length === 0) return role;

  await mapNameConflict(updateRole(context, { id, ...editedRole }), editedRole.name);
  await insertAuditEvents(context, [
    { recordType: 'role', recordId: id, action: 'updated', changes },
  ]);
  return getRole(context, id);
}

export async function removeRole(context: RequestContext, id: string) {
  await lockOrganization(context);
  const { name, userCount } = await getRole(context, id);
  if (userCount > 0) {
    throw new ConflictError('ROLE_IN_USE', `role (${id}) is held by ${userCount} users`, {
      userCount,
    });
  }
  await deleteRole(context, id);
  const changes = [{ field: 'name', from: name, to: null }];
  await insertAuditEvents(context, [
    { recordType: 'role', recordId: id, action: 'deleted', changes },
  ]);
  return {};
}
