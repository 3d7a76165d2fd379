import sql, { type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildFilter, buildUserReference } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import type {
  UserDetail,
  UserFields,
  UserListItem,
  UserListQuery,
  UserSortKey,
} from './schemas.ts';

const SITE_IDS = sql`ARRAY(SELECT site_id::text FROM user_sites WHERE user_id = u.id)`;

export function buildSiteMemberCondition(siteId: string): Sql {
  return sql`EXISTS (SELECT FROM user_sites WHERE user_id = u.id AND site_id = ${siteId})`;
}

export function buildAfterUserCondition([displayName, id]: UserSortKey): Sql {
  return sql`(u.display_name, u.id) > (${displayName}, ${id})`;
}

export function buildUserStatus(now: Date): Sql {
  return sql`CASE
    WHEN u.disabled THEN 'disabled'
    WHEN u.password_hash IS NULL OR u.one_time_password_expires_at <= ${now} THEN 'needsPassword'
    WHEN u.one_time_password_expires_at IS NOT NULL THEN 'awaitingSignIn'
    ELSE 'active'
  END`;
}

function buildListColumns(now: Date): Sql {
  return sql`
    u.id, u.org_id, u.username, u.display_name, u.roles, u.type, u.contractor_company, u.trade,
    u.disabled, ${buildUserStatus(now)} AS status, ${SITE_IDS} AS site_ids,
    (
      SELECT coalesce(json_agg(json_build_object('id', r.id, 'name', r.name) ORDER BY r.name), '[]')
      FROM roles r WHERE r.org_id = u.org_id AND r.id::text = ANY (u.roles)
    ) AS custom_roles,
    (
      SELECT coalesce(json_agg(json_build_object('id', s.id, 'name', s.name) ORDER BY s.name), '[]')
      FROM user_sites us JOIN sites s ON s.id = us.site_id WHERE us.user_id = u.id
    ) AS sites
  `;
}

function buildAdministratorCount(orgId: string): Sql {
  return sql`(
    SELECT count(*) FROM users WHERE org_id = ${orgId} AND roles @> '{admin}' AND NOT disabled
  )`;
}

export function selectUsers(
  { database, organization, now }: ServiceContext,
  { search, siteId, role, type, status, limit }: UserListQuery,
  after?: UserSortKey,
) {
  return database.queryRows<UserListItem>(sql`
    SELECT ${buildListColumns(now)} FROM users u
    WHERE u.org_id = ${organization.id}
      ${buildFilter(search, (text) => buildSearchCondition('u', text))}
      ${buildFilter(siteId, buildSiteMemberCondition)}
      ${buildFilter(role, (roleId) => sql`u.roles @> ${[roleId]}`)}
      ${buildFilter(type, (value) => sql`u.type = ${value}`)}
      ${buildFilter(status, (value) => sql`${buildUserStatus(now)} = ${value}`)}
      ${buildFilter(after, buildAfterUserCondition)}
    ORDER BY u.display_name, u.id LIMIT ${limit + 1}
  `);
}

export function selectUser({ database, organization, now }: ServiceContext, id: string) {
  return database.queryOptionalRow<Omit<UserDetail, 'allowedActions'>>(sql`
    SELECT ${buildListColumns(now)}, u.phone, u.language, u.supervisor_id, u.first_signed_in_at,
      u.one_time_password_expires_at, u.created_at, u.version,
      ${buildUserReference('u.supervisor_id')} AS supervisor,
      'admin' = ANY (u.roles) AND NOT u.disabled
        AND ${buildAdministratorCount(organization.id)} = 1 AS is_last_administrator,
      ${buildAuditEventList('user', 'u.id')} AS audit_events
    FROM users u WHERE u.org_id = ${organization.id} AND u.id = ${id}
  `);
}

/** The users with the given `ids`, or every user of the organization. */
export function selectUserFields({ database, organization }: ServiceContext, ids?: string[]) {
  return database.queryRows<UserFields>(sql`
    SELECT u.id, u.username, u.display_name, u.roles, ${SITE_IDS} AS site_ids, u.type,
      u.contractor_company, u.trade, u.phone, u.supervisor_id, u.language, u.disabled
    FROM users u
    WHERE u.org_id = ${organization.id} ${buildFilter(ids, (values) => sql`u.id = ANY (${values})`)}
  `);
}

export async function selectAdministratorCount({ database, organization }: ServiceContext) {
  const row = await database.queryRow<{ administratorCount: number }>(
    sql`SELECT ${buildAdministratorCount(organization.id)} AS administrator_count`,
  );
  return row.administratorCount;
}

/** Lets the current transaction store a supervisorId before it inserts that supervisor. */
export async function deferSupervisorConstraint({ database }: ServiceContext) {
  await database.execute(sql`SET CONSTRAINTS users_supervisor_fkey DEFERRED`);
}

function buildUserRecordSet(users: UserFields[]): Sql {
  return sql`json_to_recordset(${JSON.stringify(users)}) AS input (
    id uuid, username text, "displayName" text, roles text[], "siteIds" uuid[], type text,
    "contractorCompany" text, trade text, phone text, "supervisorId" uuid, language text,
    disabled boolean
  )`;
}

async function insertUserSites({ database, organization }: ServiceContext, users: UserFields[]) {
  await database.execute(sql`
    INSERT INTO user_sites (org_id, user_id, site_id)
    SELECT ${organization.id}, input.id, unnest(input."siteIds") FROM ${buildUserRecordSet(users)}
    ON CONFLICT DO NOTHING
  `);
}

export async function insertUsers(context: ServiceContext, users: UserFields[]) {
  const { database, organization, now } = context;
  await database.execute(sql`
    INSERT INTO users (
      id, org_id, username, display_name, roles, type, contractor_company, trade, phone,
      supervisor_id, language, disabled, created_at
    )
    SELECT id, ${organization.id}, username, "displayName", roles, type, "contractorCompany", trade,
      phone, "supervisorId", language, disabled, ${now}
    FROM ${buildUserRecordSet(users)}
  `);
  await insertUserSites(context, users);
}

export async function updateUsers(context: ServiceContext, users: UserFields[]) {
  const { database, organization } = context;
  await database.execute(sql`
    WITH updated AS (
      UPDATE users u SET username = input.username, display_name = input."displayName",
        roles = input.roles, type = input.type, contractor_company = input."contractorCompany",
        trade = input.trade, phone = input.phone, supervisor_id = input."supervisorId",
        language = input.language, disabled = input.disabled, version = u.version + 1
      FROM ${buildUserRecordSet(users)}
      WHERE u.org_id = ${organization.id} AND u.id = input.id
      RETURNING u.id, input."siteIds" AS site_ids
    )
    DELETE FROM user_sites us USING updated
    WHERE us.user_id = updated.id AND us.site_id <> ALL (updated.site_ids)
  `);
  await insertUserSites(context, users);
}

export async function deleteUserSessions(
  { database, organization }: ServiceContext,
  userIds: string[],
) {
  await database.execute(sql`
    DELETE FROM sessions WHERE org_id = ${organization.id} AND user_id = ANY (${userIds})
  `);
}
