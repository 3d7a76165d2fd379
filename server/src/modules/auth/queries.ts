import { subDays } from 'date-fns';
import sql, { type Sql } from 'sql-template-tag';
import type { Permission } from '../../access/permissions.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { prepareStatements, type Database } from '../../database/database.ts';
import { buildFilter } from '../../database/fragments.ts';
import type { Language } from '../../http/schemas.ts';
import { ORGANIZATION_JSON } from '../organizations/queries.ts';
import type { Organization } from '../organizations/schemas.ts';
import type { DeviceSession, Profile } from './schemas.ts';

const SESSION_IDLE_DAYS = 30;

const CUSTOM_ROLES = sql`roles r WHERE r.org_id = u.org_id AND r.id::text = ANY (u.roles)`;

const REACHABLE_SITES = sql`sites WHERE sites.org_id = u.org_id AND (
  'admin' = ANY (u.roles) OR sites.id IN (SELECT site_id FROM user_sites WHERE user_id = u.id)
)`;

const USER_COLUMNS = sql`
  u.id, u.org_id, u.display_name, u.language, u.roles,
  u.one_time_password_expires_at IS NOT NULL AS must_change_password,
  ARRAY(SELECT unnest(r.permissions) FROM ${CUSTOM_ROLES}) AS custom_permissions,
  ARRAY(SELECT sites.id::text FROM ${REACHABLE_SITES}) AS site_ids,
  ${ORGANIZATION_JSON} AS organization
`;

function buildActiveSessionCondition(now: Date): Sql {
  return sql`s.last_used_at > ${subDays(now, SESSION_IDLE_DAYS)}`;
}

interface SessionRow {
  id: string;
  orgId: string;
  displayName: string;
  language: Language;
  roles: string[];
  mustChangePassword: boolean;
  customPermissions: Permission[];
  siteIds: string[];
  organization: Organization;
  sessionId: string;
  lastUsedAt: string;
}

export function selectSession(database: Database, tokenHash: Buffer, now: Date) {
  return prepareStatements(database).queryOptionalRow<SessionRow>(sql`
    SELECT ${USER_COLUMNS}, s.id AS session_id, s.last_used_at
    FROM sessions s JOIN users u ON u.id = s.user_id JOIN organizations o ON o.id = u.org_id
    WHERE s.token_hash = ${tokenHash} AND ${buildActiveSessionCondition(now)} AND NOT u.disabled
      AND (u.one_time_password_expires_at IS NULL OR u.one_time_password_expires_at > ${now})
  `);
}

type ProfileRow = Omit<Profile, 'permissions'> & { customPermissions: Permission[] };

export function selectProfile(database: Database, userId: string) {
  return database.queryRow<ProfileRow>(sql`
    SELECT ${USER_COLUMNS}, u.username, u.type, u.contractor_company, u.trade,
      (
        SELECT coalesce(json_agg(json_build_object('id', r.id, 'name', r.name)), '[]')
        FROM ${CUSTOM_ROLES}
      ) AS custom_roles,
      (
        SELECT coalesce(json_agg(json_build_object(
          'id', sites.id, 'name', sites.name, 'lat', lat, 'lng', lng, 'radiusM', radius_m
        ) ORDER BY sites.name), '[]')
        FROM ${REACHABLE_SITES} AND NOT sites.disabled
      ) AS sites
    FROM users u JOIN organizations o ON o.id = u.org_id WHERE u.id = ${userId}
  `);
}

interface Account {
  id: string;
  username: string;
  disabled: boolean;
  passwordHash: string | null;
  oneTimePasswordExpiresAt: string | null;
}

const ACCOUNT_COLUMNS = sql`id, username, disabled, password_hash, one_time_password_expires_at`;

export function selectAccountByUsername(database: Database, username: string) {
  return database.queryOptionalRow<Account>(sql`
    SELECT ${ACCOUNT_COLUMNS} FROM users WHERE username = ${username}
  `);
}

export function selectOwnAccount({ database, actor }: RequestContext) {
  return database.queryRow<Account>(
    sql`SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = ${actor.id}`,
  );
}

/** Returns false when the password changed after `account` was read. */
export async function insertSession(
  database: Database,
  account: Account,
  { tokenHash, deviceName, now }: { tokenHash: Buffer; deviceName?: string; now: Date },
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    WITH account AS (
      UPDATE users SET first_signed_in_at = coalesce(first_signed_in_at, ${now})
      WHERE id = ${account.id} AND password_hash = ${account.passwordHash}
      RETURNING id, org_id
    )
    INSERT INTO sessions (org_id, user_id, token_hash, device_name, created_at, last_used_at)
    SELECT org_id, id, ${tokenHash}, ${deviceName || null}, ${now}, ${now} FROM account
  `);
  return rowCount > 0;
}

export async function updateSessionLastUsedAt(database: Database, sessionId: string, now: Date) {
  await database.execute(sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${sessionId}`);
}

export function selectOwnSessions(
  { database, actor, now }: RequestContext,
  { after, limit }: { after?: [string, string]; limit: number },
) {
  return database.queryRows<DeviceSession>(sql`
    SELECT id, device_name, created_at, last_used_at, id = ${actor.sessionId} AS is_current
    FROM sessions s
    WHERE org_id = ${actor.orgId} AND user_id = ${actor.id} AND ${buildActiveSessionCondition(now)}
      ${buildFilter(after, ([createdAt, id]) => sql`(created_at, id) < (${createdAt}, ${id})`)}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}
  `);
}

export function deleteOwnSession({ database, actor }: RequestContext, sessionId: string) {
  return database.execute(sql`
    DELETE FROM sessions WHERE org_id = ${actor.orgId} AND user_id = ${actor.id} AND id = ${sessionId}
  `);
}

/** Ends every session of `userId`, except the one that makes the current request. */
export async function deleteOtherSessions({ database, actor }: RequestContext, userId: string) {
  await database.execute(sql`
    DELETE FROM sessions
    WHERE org_id = ${actor.orgId} AND user_id = ${userId} AND id <> ${actor.sessionId}
  `);
}

export async function deleteExpiredSessions({ database, organization, now }: ServiceContext) {
  await database.execute(sql`
    DELETE FROM sessions s
    WHERE org_id = ${organization.id} AND NOT ${buildActiveSessionCondition(now)}
  `);
}

/** Returns false when the password changed after `account` was read. */
export async function updatePasswordHash(
  database: Database,
  account: Account,
  passwordHash: string,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE users SET password_hash = ${passwordHash}, one_time_password_expires_at = NULL
    WHERE id = ${account.id} AND password_hash = ${account.passwordHash}
  `);
  return rowCount > 0;
}

export async function updateOwnLanguage({ database, actor }: RequestContext, language: Language) {
  await database.execute(sql`UPDATE users SET language = ${language} WHERE id = ${actor.id}`);
}
