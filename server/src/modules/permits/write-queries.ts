import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { buildJhaVisibilityCondition } from '../jhas/visibility.ts';
import { buildScaffoldObject } from './detail-queries.ts';
import { NOTIFIABLE_PERMIT_COLUMNS, type NotifiablePermit } from './notifications.ts';
import type { NewPermit, PermitScaffold, PermitStatus, StoredPermit } from './schemas.ts';
import { buildPermitExpiredCondition } from './visibility.ts';

/** The scaffolds of the site among `ids`, locked against a concurrent change of tag. */
export async function lockSiteScaffolds(context: RequestContext, siteId: string, ids: string[]) {
  const rows = await context.database.queryRows<{ scaffold: PermitScaffold }>(sql`
    SELECT ${buildScaffoldObject(context)} AS scaffold FROM scaffolds sc
    WHERE sc.org_id = ${context.actor.orgId} AND sc.site_id = ${siteId} AND sc.id = ANY (${ids})
    ORDER BY sc.id FOR SHARE
  `);
  return rows.map((row) => row.scaffold);
}

export function selectRequestState(
  { database, actor }: RequestContext,
  { siteId, jhaId }: NewPermit,
) {
  return database.queryRow<{ isSiteDisabled: boolean; isJhaAvailable: boolean }>(sql`
    SELECT s.disabled AS is_site_disabled, EXISTS (
      SELECT FROM jhas j
      WHERE j.id = ${jhaId ?? null} AND j.site_id = s.id AND ${buildJhaVisibilityCondition(actor)}
    ) AS is_jha_available
    FROM sites s WHERE s.org_id = ${actor.orgId} AND s.id = ${siteId}
  `);
}

export async function replaceCrew({ database, actor }: RequestContext, id: string, ids: string[]) {
  await database.execute(sql`
    DELETE FROM permit_crew_members WHERE org_id = ${actor.orgId} AND permit_id = ${id}
  `);
  await database.execute(sql`
    INSERT INTO permit_crew_members (org_id, permit_id, user_id)
    SELECT ${actor.orgId}, ${id}, unnest(${[...new Set(ids)]}::uuid[])
  `);
}

export async function insertPermit(
  context: RequestContext,
  permit: NewPermit & { id: string; number: string },
): Promise<void> {
  const { database, actor, now } = context;
  const additionalTypes = new Set(permit.additionalTypes?.filter((type) => type !== permit.type));
  await database.execute(sql`
    INSERT INTO permits (
      id, org_id, site_id, number, type, additional_types, title, description, location, lat, lng,
      starts_at, ends_at, hazards, jha_id, attendant_id, fire_watch_id, requester_id, created_at
    )
    VALUES (
      ${permit.id}, ${actor.orgId}, ${permit.siteId}, ${permit.number}, ${permit.type},
      ${[...additionalTypes]}, ${permit.title}, ${permit.description ?? ''}, ${permit.location},
      ${permit.lat}, ${permit.lng}, ${new Date(permit.start)}, ${new Date(permit.end)},
      ${[...new Set(permit.hazards)]}, ${permit.jhaId ?? null}, ${permit.attendantId ?? null},
      ${permit.fireWatchId ?? null}, ${actor.id}, ${now}
    )
  `);
  await replaceCrew(context, permit.id, permit.crewIds);
  await database.execute(sql`
    INSERT INTO permit_scaffolds (org_id, permit_id, scaffold_id)
    SELECT ${actor.orgId}, ${permit.id}, unnest(${[...new Set(permit.scaffoldIds)]}::uuid[])
  `);
}

export interface PermitColumns {
  status?: PermitStatus;
  ends_at?: Date;
  attendant_id?: string;
  fire_watch_id?: string;
  approver_id?: string;
  decided_at?: Date;
  decision_comment?: string | null;
  gas_test_waived?: boolean;
  activated_at?: Date;
  suspended_at?: null;
  suspension_cause?: null;
  suspension_reason?: null;
  suspender_id?: null;
  resumed_at?: Date;
  closed_at?: Date;
  closure_reason?: StoredPermit['closureReason'];
  closure_confirmed_at?: Date;
  closure_confirmer_id?: string;
}

/** Sets the defined `columns` of a locked permit, and increments its version. */
export async function updatePermit(context: ServiceContext, id: string, columns: PermitColumns) {
  const assignments = Object.entries(columns)
    .filter(([, value]) => value !== undefined)
    .map(([column, value]) => sql`${raw(column)} = ${value}`);
  await context.database.execute(sql`
    UPDATE permits SET ${join([...assignments, sql`version = version + 1`])}
    WHERE org_id = ${context.organization.id} AND id = ${id}
  `);
}

/** Stores the closure of the permits that match `condition` and have reached their end. */
export function updateExpiredPermits(
  { database, organization, now }: ServiceContext,
  condition: Sql,
) {
  return database.queryRows<NotifiablePermit & { wasActivated: boolean }>(sql`
    UPDATE permits p SET status = 'closed', closure_reason = 'expired', closed_at = p.ends_at
    WHERE p.id IN (
      SELECT p.id FROM permits p
      WHERE p.org_id = ${organization.id} AND ${buildPermitExpiredCondition(now)} AND ${condition}
      ORDER BY p.id FOR UPDATE
    )
    RETURNING ${NOTIFIABLE_PERMIT_COLUMNS}, p.activated_at IS NOT NULL AS was_activated
  `);
}
