import sql, { type Sql } from 'sql-template-tag';
import { listPermittedSiteIds } from '../../access/actor.ts';
import { buildHasPermissionCondition } from '../../access/permission-holders.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { buildFilter, buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import type { UserReference } from '../../http/schemas.ts';
import type {
  InspectionSchedule,
  InspectionScheduleFilters,
  NewInspectionSchedule,
} from './schedule-schemas.ts';

export type ScheduleRow = Omit<InspectionSchedule, 'dueDate' | 'state' | 'allowedActions'>;

/** A `ScheduleRow` as JSON, for the schedule aliased `s` and its template aliased `ct`. */
const SCHEDULE_JSON = sql`json_build_object(
  'id', s.id, 'site', ${buildSiteReference('s.site_id')}, 'templateId', ct.id,
  'templateName', ct.name, 'itemCount', jsonb_array_length(ct.items),
  'inspector', ${buildUserReference('s.inspector_id')}, 'frequency', s.frequency,
  'startDate', s.start_date, 'version', s.version,
  'lastInspectedAt', (
    SELECT max(submitted_at) FROM inspections WHERE site_id = s.site_id AND template_id = ct.id
  )
)`;

/** The `ScheduleRow[]` of the actor's enabled sites, without archived checklists, as JSON. */
export function buildScheduleList(
  { actor }: RequestContext,
  filters: InspectionScheduleFilters,
): Sql {
  return sql`(
    SELECT coalesce(json_agg(${SCHEDULE_JSON} ORDER BY ct.name, site.name), '[]')
    FROM inspection_schedules s
    JOIN checklist_templates ct ON ct.id = s.template_id
    JOIN sites site ON site.id = s.site_id
    WHERE s.org_id = ${actor.orgId} AND s.site_id = ANY (${actor.siteIds})
      AND NOT ct.archived AND NOT site.disabled
      ${buildFilter(filters.siteId, (siteId) => sql`s.site_id = ${siteId}`)}
      ${buildFilter(filters.templateId, (templateId) => sql`s.template_id = ${templateId}`)}
      ${buildFilter(filters.inspectorId, (userId) => sql`s.inspector_id = ${userId}`)}
  )`;
}

export async function selectSchedules(context: RequestContext, filters: InspectionScheduleFilters) {
  const { schedules } = await context.database.queryRow<{ schedules: ScheduleRow[] }>(sql`
    SELECT ${buildScheduleList(context, filters)} AS schedules
  `);
  return schedules;
}

export async function lockSchedule({ database, organization }: ServiceContext, id: string) {
  const row = await database.queryOptionalRow<{ schedule: ScheduleRow }>(sql`
    SELECT ${SCHEDULE_JSON} AS schedule
    FROM inspection_schedules s JOIN checklist_templates ct ON ct.id = s.template_id
    WHERE s.org_id = ${organization.id} AND s.id = ${id} FOR UPDATE OF s
  `);
  return row?.schedule;
}

/** The users who may run inspections at `siteId`. Empty unless the actor may schedule there. */
export function selectInspectors({ database, actor }: RequestContext, siteId: string) {
  return database.queryRows<UserReference>(sql`
    SELECT u.id, u.display_name FROM users u JOIN user_sites us ON us.user_id = u.id
    WHERE u.org_id = ${actor.orgId} AND us.site_id = ${siteId}
      AND us.site_id = ANY (${listPermittedSiteIds(actor, 'checklists.edit')})
      AND ${buildHasPermissionCondition('u', actor.orgId, 'inspections.run')}
    ORDER BY u.display_name, u.id
  `);
}

export function insertSchedule(
  { database, organization }: ServiceContext,
  { siteId, templateId, inspectorId, frequency, startDate }: NewInspectionSchedule,
) {
  return database.queryRow<{ id: string }>(sql`
    INSERT INTO inspection_schedules (org_id, site_id, template_id, inspector_id, frequency, start_date)
    VALUES (${organization.id}, ${siteId}, ${templateId}, ${inspectorId}, ${frequency}, ${startDate})
    RETURNING id
  `);
}

export async function updateSchedule(
  { database, organization }: ServiceContext,
  id: string,
  fields: Pick<NewInspectionSchedule, 'inspectorId' | 'frequency' | 'startDate'>,
) {
  await database.execute(sql`
    UPDATE inspection_schedules
    SET inspector_id = ${fields.inspectorId}, frequency = ${fields.frequency},
      start_date = ${fields.startDate}, version = version + 1
    WHERE org_id = ${organization.id} AND id = ${id}
  `);
}

export async function deleteSchedule({ database, organization }: ServiceContext, id: string) {
  await database.execute(sql`
    DELETE FROM inspection_schedules WHERE org_id = ${organization.id} AND id = ${id}
  `);
}
