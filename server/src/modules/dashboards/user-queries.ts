import sql from 'sql-template-tag';
import { BUILT_IN_ROLES } from '../../access/roles.ts';
import { buildFilter, buildUserReference } from '../../database/fragments.ts';
import type { DisabledAssignee, UserFigures } from './admin-schemas.ts';
import { buildScopeCondition, type DashboardScope } from './scope.ts';

const MAX_DISABLED_ASSIGNEE_COUNT = 20;

export function selectUserFigures({ database, actor, siteId }: DashboardScope) {
  const siteFilter = buildFilter(
    siteId,
    (id) => sql`u.id IN (SELECT user_id FROM user_sites WHERE site_id = ${id})`,
  );
  return database.queryRow<UserFigures>(sql`
    WITH members AS (
      SELECT u.id, u.roles, u.type, u.disabled FROM users u
      WHERE u.org_id = ${actor.orgId} ${siteFilter}
    ), all_roles AS (
      SELECT unnest(${Object.keys(BUILT_IN_ROLES)}::text[]) AS id, NULL AS name
      UNION ALL SELECT id::text, name FROM roles WHERE org_id = ${actor.orgId}
    ), role_counts AS (
      SELECT r.id, r.name, count(m.id) FROM all_roles r
      LEFT JOIN members m ON r.id = ANY (m.roles)
      GROUP BY r.id, r.name
    ), site_counts AS (
      SELECT s.id, s.name, count(m.id) FROM sites s
      LEFT JOIN user_sites us ON us.site_id = s.id
      LEFT JOIN members m ON m.id = us.user_id
      WHERE s.org_id = ${actor.orgId} AND NOT s.disabled
        ${buildFilter(siteId, (id) => sql`s.id = ${id}`)}
      GROUP BY s.id
    )
    SELECT count(*),
      count(*) FILTER (WHERE disabled) AS disabled_count,
      count(*) FILTER (WHERE type = 'employee') AS employee_count,
      count(*) FILTER (WHERE type = 'contractor') AS contractor_count,
      to_json(ARRAY(
        SELECT json_build_object('roleId', id, 'name', name, 'count', count)
        FROM role_counts ORDER BY count DESC, id
      )) AS by_role,
      to_json(ARRAY(
        SELECT json_build_object('site', json_build_object('id', id, 'name', name), 'count', count)
        FROM site_counts ORDER BY count DESC, name
      )) AS by_site
    FROM members
  `);
}

/** The disabled users with the most open tasks. */
export function selectDisabledAssignees(scope: DashboardScope) {
  return scope.database.queryRows<DisabledAssignee>(sql`
    SELECT ${buildUserReference('u.id')} AS user, count(*) AS open_task_count
    FROM users u JOIN tasks t ON t.assignee_id = u.id
    WHERE u.org_id = ${scope.actor.orgId} AND u.disabled
      AND ${buildScopeCondition(scope, 't')} AND t.stage = 'active'
    GROUP BY u.id ORDER BY open_task_count DESC, u.id LIMIT ${MAX_DISABLED_ASSIGNEE_COUNT}
  `);
}
