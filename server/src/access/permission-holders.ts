import sql, { raw, type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../context.ts';
import type { UserReference } from '../http/schemas.ts';
import type { Permission } from './permissions.ts';
import { listBuiltInRoleIds } from './roles.ts';

/** True for an enabled row of `userAlias` that holds `permission` through any role. */
export function buildHasPermissionCondition(
  userAlias: string,
  orgId: string,
  permission: Permission,
): Sql {
  const user = raw(userAlias);
  return sql`(NOT ${user}.disabled AND ${user}.roles && (${listBuiltInRoleIds(permission)}::text[] || ARRAY(
    SELECT id::text FROM roles WHERE org_id = ${orgId} AND ${permission} = ANY (permissions)
  )))`;
}

/** The enabled members of the site `siteId` who hold `permission`, by name. */
export function selectPermissionHolders(
  { database, organization }: ServiceContext,
  permission: Permission,
  siteId: string,
): Promise<UserReference[]> {
  return database.queryRows<UserReference>(sql`
    SELECT u.id, u.display_name FROM users u JOIN user_sites us ON us.user_id = u.id
    WHERE u.org_id = ${organization.id} AND us.site_id = ${siteId}
      AND ${buildHasPermissionCondition('u', organization.id, permission)}
    ORDER BY u.display_name, u.id
  `);
}

export async function selectPermissionHolderIds(
  context: ServiceContext,
  permission: Permission,
  siteId: string,
): Promise<string[]> {
  const holders = await selectPermissionHolders(context, permission, siteId);
  return holders.map((holder) => holder.id);
}

/**
 * Who is told of a request by `requesterId`: their supervisor if that user can decide it,
 * otherwise every other holder of `permission` at the site. Empty when nobody else can decide it.
 */
export async function selectApproverIds(
  context: ServiceContext,
  permission: Permission,
  { siteId, requesterId }: { siteId: string; requesterId: string },
): Promise<string[]> {
  const holderIds = await selectPermissionHolderIds(context, permission, siteId);
  const approverIds = holderIds.filter((id) => id !== requesterId);
  const { supervisorId } = await context.database.queryRow<{ supervisorId: string | null }>(sql`
    SELECT supervisor_id FROM users WHERE org_id = ${context.organization.id} AND id = ${requesterId}
  `);
  return supervisorId && approverIds.includes(supervisorId) ? [supervisorId] : approverIds;
}
