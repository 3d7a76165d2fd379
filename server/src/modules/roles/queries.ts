import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import type { NewRole, Role, RoleDetail } from './schemas.ts';

export type CustomRole = Pick<Role, 'id' | 'name' | 'permissions'>;

export function selectCustomRoles({ database, organization }: ServiceContext) {
  return database.queryRows<CustomRole>(sql`
    SELECT id, name, permissions FROM roles WHERE org_id = ${organization.id} ORDER BY name
  `);
}

export async function selectUserCountsByRoleId({ database, organization }: ServiceContext) {
  const rows = await database.queryRows<{ roleId: string; userCount: number }>(sql`
    SELECT role_id, sum(user_count) AS user_count FROM (
      SELECT roles, count(*) AS user_count FROM users
      WHERE org_id = ${organization.id} GROUP BY roles
    ) role_sets, unnest(roles) role_id
    GROUP BY role_id
  `);
  return new Map(rows.map((row) => [row.roleId, row.userCount]));
}

export function selectRole({ database, organization }: ServiceContext, id: string) {
  return database.queryOptionalRow<Omit<RoleDetail, 'isBuiltIn' | 'allowedActions'>>(sql`
    SELECT r.id, r.name, r.permissions, r.version, ${buildAuditEventList('role', 'r.id')} AS audit_events,
      (
        SELECT count(*) FROM users u WHERE u.org_id = r.org_id AND u.roles @> ARRAY[r.id::text]
      ) AS user_count
    FROM roles r WHERE r.org_id = ${organization.id} AND r.id = ${id}
  `);
}

export function insertRole({ database, organization }: ServiceContext, role: NewRole) {
  return database.queryRow<{ id: string }>(sql`
    INSERT INTO roles (org_id, name, permissions)
    VALUES (${organization.id}, ${role.name}, ${role.permissions}) RETURNING id
  `);
}

export async function updateRole({ database, organization }: ServiceContext, role: CustomRole) {
  await database.execute(sql`
    UPDATE roles SET name = ${role.name}, permissions = ${role.permissions}, version = version + 1
    WHERE org_id = ${organization.id} AND id = ${role.id}
  `);
}

export async function deleteRole({ database, organization }: ServiceContext, id: string) {
  await database.execute(sql`DELETE FROM roles WHERE org_id = ${organization.id} AND id = ${id}`);
}
