import { crc32 } from 'node:zlib';
import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildFilter, buildUserReference } from '../../database/fragments.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import { PERMIT_WORKER_IDS } from '../permits/visibility.ts';
import { buildPermitInUseCondition, buildRollCallQuery } from './roll-call-queries.ts';
import { MusterEntryStatusSchema, type Muster, type MusterEntry } from './schemas.ts';

/** The roll call with the missing first, or only the entries of `personIds`. */
export async function selectEntries(
  context: ServiceContext,
  musterId: string,
  personIds?: string[],
): Promise<MusterEntry[]> {
  const rows = await context.database.queryRows<Omit<MusterEntry, 'checksum'>>(sql`
    WITH m AS (SELECT * FROM musters WHERE org_id = ${context.organization.id} AND id = ${musterId}),
    worker_permits AS (
      SELECT worker.id, json_agg(json_build_object(
        'id', p.id, 'number', p.number, 'title', p.title, 'location', p.location,
        'lat', p.lat, 'lng', p.lng
      ) ORDER BY p.ends_at DESC, p.id) AS permits
      FROM m JOIN permits p ON ${buildPermitInUseCondition(context.now)},
        unnest(${PERMIT_WORKER_IDS}) AS worker (id)
      GROUP BY worker.id
    )
    SELECT entry.person_id, coalesce(entry.visitor_name, u.display_name) AS display_name,
      coalesce(entry.visitor_company, u.contractor_company) AS company, u.trade,
      coalesce(entry.visitor_phone, u.phone) AS phone, entry.source, entry.status,
      entry.self_reported_at, entry.checked_in_at,
      ${buildUserReference('entry.check_in_recorder_id')} AS check_in_recorder,
      entry.check_in_recorded_offline IS TRUE AS check_in_recorded_offline,
      coalesce(worker_permits.permits, '[]') AS permits
    FROM m CROSS JOIN LATERAL (${buildRollCallQuery(context)}) entry
    LEFT JOIN users u ON u.org_id = m.org_id AND u.id = entry.person_id
    LEFT JOIN worker_permits ON worker_permits.id = entry.person_id
    WHERE TRUE ${buildFilter(personIds, (ids) => sql`entry.person_id = ANY (${ids})`)}
    ORDER BY array_position(${MusterEntryStatusSchema.options}::text[], entry.status),
      display_name, entry.person_id
  `);
  return rows.map((row) => ({ ...row, checksum: crc32(JSON.stringify(row)) }));
}

/**
 * The id of the oldest transaction in progress. A change that a later read cannot see yet has this
 * id or a higher one, which a timestamp would not guarantee for a transaction that commits late.
 */
export async function selectRollCallCursor({ database }: ServiceContext): Promise<string> {
  const query = sql`SELECT pg_snapshot_xmin(pg_current_snapshot())::text AS cursor`;
  return (await database.queryRow<{ cursor: string }>(query)).cursor;
}

/**
 * The people whose entry was written since `cursor`, or differs from its stored row because of
 * attendance: a clock-in that is not stored yet, or one that contradicts "off site".
 */
export async function selectChangedPersonIds(
  context: ServiceContext,
  musterId: string,
  cursor: string,
): Promise<Set<string>> {
  const rows = await context.database.queryRows<{ personId: string }>(sql`
    SELECT entry.person_id
    FROM musters m CROSS JOIN LATERAL (${buildRollCallQuery(context)}) entry
    LEFT JOIN muster_entries stored ON stored.muster_id = m.id AND stored.person_id = entry.person_id
    WHERE m.org_id = ${context.organization.id} AND m.id = ${musterId} AND (
      stored.change_transaction_id >= ${cursor}::xid8
      OR stored.source IS DISTINCT FROM entry.source
      OR (stored.check_in_status = 'off_site' AND entry.status <> 'off_site')
    )
  `);
  return new Set(rows.map((row) => row.personId));
}

export async function selectAuditEvents({ database, organization }: ServiceContext, id: string) {
  const { auditEvents } = await database.queryRow<Pick<Muster, 'auditEvents'>>(sql`
    SELECT ${buildAuditEventList('muster', 'm.id')} AS audit_events
    FROM musters m WHERE m.org_id = ${organization.id} AND m.id = ${id}
  `);
  return auditEvents;
}
