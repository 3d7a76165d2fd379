import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import type { Organization, OrganizationDetail, TimezoneOption } from './schemas.ts';

/** An `Organization` as JSON, for the `organizations` row aliased `o`. */
export const ORGANIZATION_JSON = sql`json_build_object(
  'id', o.id, 'name', o.name, 'timezone', o.timezone, 'disabledModules', o.disabled_modules,
  'shiftTimes', o.shift_times, 'openRecordHours', o.open_record_hours,
  'scaffoldValidityDays', o.scaffold_validity_days, 'gasLimits', o.gas_limits, 'version', o.version
)`;

export async function insertOrganization(
  database: Database,
  { name, timezone }: { name: string; timezone: string },
  now: Date,
): Promise<Organization> {
  const row = await database.queryRow<{ organization: Organization }>(sql`
    INSERT INTO organizations AS o (name, timezone, created_at) VALUES (${name}, ${timezone}, ${now})
    RETURNING ${ORGANIZATION_JSON} AS organization
  `);
  return row.organization;
}

export async function selectOrganizationCreatedAt(
  database: Database,
  orgId: string,
): Promise<string> {
  const row = await database.queryRow<{ createdAt: string }>(sql`
    SELECT created_at FROM organizations WHERE id = ${orgId}
  `);
  return row.createdAt;
}

export async function selectOrganizations(database: Database): Promise<Organization[]> {
  const rows = await database.queryRows<{ organization: Organization }>(sql`
    SELECT ${ORGANIZATION_JSON} AS organization FROM organizations o
  `);
  return rows.map((row) => row.organization);
}

export async function selectOrganizationDetail({
  database,
  organization,
}: ServiceContext): Promise<OrganizationDetail> {
  const row = await database.queryRow<
    { organization: Organization } & Pick<OrganizationDetail, 'auditEvents'>
  >(sql`
    SELECT ${ORGANIZATION_JSON} AS organization, ${buildAuditEventList('organization', 'o.id')} AS audit_events
    FROM organizations o WHERE o.id = ${organization.id}
  `);
  return { ...row.organization, auditEvents: row.auditEvents };
}

/**
 * Serializes changes to an organization's settings, users, roles and sites. Take it before any user
 * lock. It does not block the foreign key checks of other writes.
 */
export async function lockOrganization({ database, organization }: ServiceContext) {
  const row = await database.queryRow<{ organization: Organization }>(sql`
    SELECT ${ORGANIZATION_JSON} AS organization FROM organizations o
    WHERE o.id = ${organization.id} FOR NO KEY UPDATE
  `);
  return row.organization;
}

export async function updateOrganization(database: Database, organization: Organization) {
  await database.execute(sql`
    UPDATE organizations SET name = ${organization.name}, timezone = ${organization.timezone},
      disabled_modules = ${organization.disabledModules},
      shift_times = ${JSON.stringify(organization.shiftTimes)},
      open_record_hours = ${organization.openRecordHours},
      scaffold_validity_days = ${organization.scaffoldValidityDays},
      gas_limits = ${JSON.stringify(organization.gasLimits)}, version = version + 1
    WHERE id = ${organization.id}
  `);
}

export async function isDatabaseTimezone(database: Database, timezone: string): Promise<boolean> {
  const row = await database.queryOptionalRow(
    sql`SELECT name FROM pg_timezone_names WHERE name = ${timezone} LIMIT 1`,
  );
  return row !== undefined;
}

export function selectTimezones(database: Database) {
  return database.queryRows<TimezoneOption>(sql`
    SELECT name, (extract(epoch FROM utc_offset) / 60)::int AS utc_offset_minutes
    FROM pg_timezone_names
    WHERE name = 'UTC'
      OR name ~ '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
    ORDER BY name
  `);
}
