import sql, { type Sql } from 'sql-template-tag';
import { isModuleEnabled, requireVisibleRow } from '../../access/actor.ts';
import { buildHasPermissionCondition } from '../../access/permission-holders.ts';
import type { RequestContext } from '../../context.ts';
import { buildSiteReference, buildUserReference } from '../../database/fragments.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import { buildIncidentVisibilityCondition } from '../incidents/visibility.ts';
import { buildInspectionVisibilityCondition } from '../inspections/visibility.ts';
import { buildObservationVisibilityCondition } from '../observations/visibility.ts';
import { buildPhotoIdList } from '../uploads/record-photos.ts';
import type { Task, TaskListItem } from './schemas.ts';
import { listAllowedActions } from './task-rules.ts';
import { buildTaskOverdueCondition, buildTaskVisibilityCondition } from './visibility.ts';

const SOURCE_TITLE_LENGTH = 120;

export type TaskRow = Omit<TaskListItem, 'allowedActions'>;

export type LockedTask = TaskRow & Pick<Task, 'description' | 'version' | 'createdAt'>;

/** The last due date of the `thisWeek` group. */
export function getWeekEndDate(today: string): string {
  return addDaysToDate(today, 6);
}

/** The columns of a `TaskRow`, for the `tasks` row aliased `t`. */
export function buildTaskColumns(today: string): Sql {
  return sql`
    t.id, t.number, t.title, t.status, t.priority, t.corrective, t.source, t.source_id,
    t.due_date, t.original_due_date,
    CASE t.source
      WHEN 'incident' THEN (SELECT number FROM incidents WHERE id = t.source_id)
      WHEN 'inspection' THEN (SELECT number FROM inspections WHERE id = t.source_id)
    END AS source_number,
    ${buildSiteReference('t.site_id')} AS site,
    ${buildUserReference('t.assignee_id')} AS assignee,
    ${buildUserReference('t.creator_id')} AS creator,
    ${buildTaskOverdueCondition(today)} AS overdue,
    CASE
      WHEN t.stage = 'verified' THEN 'verified'
      WHEN t.stage = 'done' THEN 'toVerify'
      WHEN t.due_date < ${today} THEN 'overdue'
      WHEN t.due_date = ${today} THEN 'today'
      WHEN t.due_date <= ${getWeekEndDate(today)} THEN 'thisWeek'
      ELSE 'later'
    END AS "group",
    t.stage = 'active' AND (SELECT disabled FROM users WHERE id = t.assignee_id) AS needs_reassignment
  `;
}

/** The `TaskSourceRecord` of the row aliased `t`, or NULL when the actor cannot open its source. */
function buildSourceRecord({ actor, organization }: RequestContext): Sql {
  return sql`(
    SELECT json_build_object('title', left(title, ${SOURCE_TITLE_LENGTH})) FROM (
      SELECT i.description AS title FROM incidents i
      WHERE t.source = 'incident' AND i.id = t.source_id
        AND ${isModuleEnabled(organization, 'incidents')}
        AND ${buildIncidentVisibilityCondition(actor)}
      UNION ALL
      SELECT ins.template_name FROM inspections ins
      WHERE t.source = 'inspection' AND ins.id = t.source_id
        AND ${isModuleEnabled(organization, 'inspections')}
        AND ${buildInspectionVisibilityCondition(actor)}
      UNION ALL
      SELECT ob.note FROM observations ob
      WHERE t.source = 'observation' AND ob.id = t.source_id
        AND ${isModuleEnabled(organization, 'observations')}
        AND ${buildObservationVisibilityCondition(actor)}
    ) sources LIMIT 1
  )`;
}

/**
 * The ids of the users who are asked to verify the row aliased `t`: its creator if that user can,
 * otherwise the supervisors of its site.
 */
function buildVerifierIdList(orgId: string): Sql {
  const isEligible = sql`NOT (t.corrective AND u.id = t.assignee_id)`;
  return sql`coalesce(
    (SELECT ARRAY[u.id::text] FROM users u WHERE u.id = t.creator_id AND NOT u.disabled AND ${isEligible}),
    ARRAY(
      SELECT u.id::text FROM users u JOIN user_sites us ON us.user_id = u.id
      WHERE us.site_id = t.site_id AND ${isEligible}
        AND ${buildHasPermissionCondition('u', orgId, 'tasks.manage')}
    )
  )`;
}

export async function selectVerifierIds({ database, actor }: RequestContext, id: string) {
  const { verifierIds } = await database.queryRow<{ verifierIds: string[] }>(sql`
    SELECT ${buildVerifierIdList(actor.orgId)} AS verifier_ids
    FROM tasks t WHERE t.org_id = ${actor.orgId} AND t.id = ${id}
  `);
  return verifierIds;
}

async function selectTask(
  context: RequestContext,
  id: string,
  visibilityCondition: Sql,
): Promise<Task> {
  const { database, actor, today } = context;
  const row = await database.queryOptionalRow<
    Omit<Task, 'allowedActions'> & { isVisible: boolean }
  >(sql`
    SELECT ${buildTaskColumns(today)}, t.description, t.completed_at, t.created_at, t.updated_at,
      t.version, ${buildPhotoIdList('task', 't.id')} AS photos,
      ${buildSourceRecord(context)} AS source_record,
      cardinality(${buildVerifierIdList(actor.orgId)}) > 0 AS has_verifier,
      ${buildAuditEventList('task', 't.id')} AS audit_events,
      ${visibilityCondition} AS is_visible
    FROM tasks t WHERE t.org_id = ${actor.orgId} AND t.id = ${id}
  `);
  const task = requireVisibleRow(row, 'task', id);
  return { ...task, allowedActions: listAllowedActions(actor, task) };
}

export function getTask(context: RequestContext, id: string): Promise<Task> {
  return selectTask(context, id, buildTaskVisibilityCondition(context.actor));
}

/** The result of an edit. It skips the visibility check, because an assignee may have handed it on. */
export function getEditedTask(context: RequestContext, id: string): Promise<Task> {
  return selectTask(context, id, sql`true`);
}

/** Locks the tasks among `ids` in id order, so that concurrent bulk operations cannot deadlock. */
export function lockTasks({ database, actor, today }: RequestContext, ids: string[]) {
  return database.queryRows<LockedTask & { isVisible: boolean }>(sql`
    SELECT ${buildTaskColumns(today)}, t.description, t.version, t.created_at,
      ${buildTaskVisibilityCondition(actor)} AS is_visible
    FROM tasks t WHERE t.org_id = ${actor.orgId} AND t.id = ANY (${ids})
    ORDER BY t.id FOR UPDATE OF t
  `);
}

export async function lockTask(context: RequestContext, id: string): Promise<LockedTask> {
  const [row] = await lockTasks(context, [id]);
  return requireVisibleRow(row, 'task', id);
}

export async function selectDisplayName({ database, actor }: RequestContext, userId: string) {
  const { displayName } = await database.queryRow<{ displayName: string }>(sql`
    SELECT display_name FROM users WHERE org_id = ${actor.orgId} AND id = ${userId}
  `);
  return displayName;
}
