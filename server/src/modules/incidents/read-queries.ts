import { z } from '@hono/zod-openapi';
import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import {
  buildFilter,
  buildLocalDateFilter,
  buildSiteReference,
  buildUserReference,
} from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import { buildSourceTaskList } from '../tasks/source-tasks.ts';
import { buildPhotoIdList } from '../uploads/record-photos.ts';
import type { Incident, IncidentListQuery, IncidentSummary } from './schemas.ts';
import {
  buildIncidentVisibilityCondition,
  buildInjuryClassCondition,
  type InjuryClass,
} from './visibility.ts';

const SortKeySchema = z.tuple([TimestampSchema, IdSchema]);

const SUMMARY_COLUMNS = sql`
  i.id, i.number, i.type, i.severity, i.status, i.psm_tier, i.occurred_at, i.description,
  i.root_cause,
  ${buildSiteReference('i.site_id')} AS site,
  ${buildUserReference('i.reporter_id')} AS reporter,
  ${buildUserReference('i.investigator_id')} AS investigator,
  (SELECT count(*) FROM injured_persons WHERE incident_id = i.id) AS injured_count,
  (SELECT count(*) FROM tasks WHERE source = 'incident' AND source_id = i.id) AS task_count,
  (SELECT count(*) FROM tasks WHERE source = 'incident' AND source_id = i.id AND stage = 'active') AS open_task_count,
  ${buildPhotoIdList('incident', 'i.id')} AS photos
`;

/** A match reveals an outcome, so it counts only the injuries that `actor` reads or sees rates of. */
function buildHasInjuryCondition(actor: Actor, injuryClass: InjuryClass): Sql {
  const siteIds = listPermittedSiteIds(actor, 'incidents.investigate', 'dashboards.read');
  return sql`EXISTS (
    SELECT FROM injured_persons ip
    WHERE ip.org_id = i.org_id AND ip.incident_id = i.id AND ${buildInjuryClassCondition(injuryClass)}
      AND (i.site_id = ANY (${siteIds}) OR ${actor.id} IN (i.reporter_id, ip.user_id))
  )`;
}

export async function selectIncidentPage(
  { database, organization, actor }: RequestContext,
  query: IncidentListQuery,
): Promise<Page<IncidentSummary>> {
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const isMine = sql`((${actor.id} IN (i.reporter_id, i.investigator_id)) IS TRUE)`;
  const rows = await database.queryRows<IncidentSummary>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM incidents i
    WHERE i.org_id = ${organization.id} AND ${buildIncidentVisibilityCondition(actor)}
      ${buildFilter(query.siteId, (siteId) => sql`i.site_id = ${siteId}`)}
      ${buildFilter(query.search, (search) => buildSearchCondition('i', search, 'INC'))}
      ${buildLocalDateFilter('i.occurred_at', query, organization.timezone)}
      ${buildFilter(query.status, (status) => sql`i.status = ${status}`)}
      ${buildFilter(query.type, (type) => sql`i.type = ${type}`)}
      ${buildFilter(query.severity, (severity) => sql`i.severity = ${severity}`)}
      ${buildFilter(query.minSeverity, (severity) => sql`i.severity >= ${severity}`)}
      ${buildFilter(query.psmTier, (psmTier) => sql`i.psm_tier = ${psmTier}`)}
      ${buildFilter(query.injuryClass, (injuryClass) => buildHasInjuryCondition(actor, injuryClass))}
      ${buildFilter(query.mine, (value) => sql`${isMine} = ${value}`)}
      ${buildFilter(sortKey, ([time, id]) => sql`(i.occurred_at, i.id) < (${new Date(time)}, ${id})`)}
    ORDER BY i.occurred_at DESC, i.id DESC
    LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, (incident) => [incident.occurredAt, incident.id]);
}

export type IncidentRow = Omit<
  Incident,
  'allowedActions' | 'closureBlockers' | 'deletedTaskEvents' | 'investigatorCandidates'
>;

/** `injured` is complete here. Pass it through `redactInjuredPersons` before returning it. */
export function selectIncident({ database, actor, today }: RequestContext, id: string) {
  return database.queryOptionalRow<IncidentRow & { isVisible: boolean }>(sql`
    SELECT ${SUMMARY_COLUMNS}, i.lat, i.lng, i.created_at, i.captured_at, i.closed_at, i.version,
      (
        SELECT coalesce(json_agg(json_build_object(
          'user', ${buildUserReference('ip.user_id')}, 'visitorName', ip.visitor_name,
          'outcome', ip.outcome, 'dayCount', ip.day_count
        ) ORDER BY ip.position), '[]')
        FROM injured_persons ip WHERE ip.incident_id = i.id
      ) AS injured,
      ${buildSourceTaskList('incident', 'i.id', today)} AS tasks,
      ${buildAuditEventList('incident', 'i.id')} AS audit_events,
      ${buildIncidentVisibilityCondition(actor)} AS is_visible
    FROM incidents i WHERE i.org_id = ${actor.orgId} AND i.id = ${id}
  `);
}

/** The ids among `userIds` that belong to the organization. */
export async function selectKnownUserIds({ database, actor }: RequestContext, userIds: string[]) {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM users WHERE org_id = ${actor.orgId} AND id = ANY (${userIds})
  `);
  return rows.map((row) => row.id);
}
