import sql from 'sql-template-tag';
import type { Database } from '../../database/database.ts';
import type { Organization } from './schemas.ts';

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

export async function selectOrganizations(database: Database): Promise<Organization[]> {
  const rows = await database.queryRows<{ organization: Organization }>(sql`
    SELECT ${ORGANIZATION_JSON} AS organization FROM organizations o
  `);
  return rows.map((row) => row.organization);
}
