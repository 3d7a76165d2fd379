import { z } from '@hono/zod-openapi';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { buildFilter } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { DateSchema, IdSchema } from '../../http/schemas.ts';
import { buildTaskColumns, getWeekEndDate, type TaskRow } from './queries.ts';
import type {
  TaskFilter,
  TaskListItem,
  TaskScope,
  TaskState,
  TaskStatus,
  TaskSummary,
} from './schemas.ts';
import { listAllowedActions } from './task-rules.ts';
import { buildTaskVisibilityCondition } from './visibility.ts';

/** `tasks` holds what the actor can read; `tracker` holds the corrective actions of their sites. */
export type TaskCollection = 'tasks' | 'tracker';

/** The values of the `stage` column, in list order. */
const STAGES = ['active', 'done', 'verified'] as const;
type Stage = (typeof STAGES)[number];

const STAGE_BY_STATUS: Record<TaskStatus, Stage> = {
  open: 'active',
  in_progress: 'active',
  done: 'done',
  verified: 'verified',
};

const STAGES_BY_STATE: Record<TaskState, Stage[]> = {
  unfinished: ['active'],
  unverified: ['active', 'done'],
  overdue: ['active'],
  on_track: ['active'],
  to_verify: ['done'],
  needs_reassignment: ['active'],
};

const SortKeySchema = z.tuple([z.enum(STAGES), DateSchema, IdSchema]);
type SortKey = z.infer<typeof SortKeySchema>;

function buildAssigneeCondition(actor: Actor, userCondition: Sql): Sql {
  return sql`t.assignee_id IN (SELECT id FROM users WHERE org_id = ${actor.orgId} AND ${userCondition})`;
}

function buildScopeCondition(actor: Actor, scope: TaskScope): Sql {
  return {
    mine: sql`t.assignee_id = ${actor.id}`,
    created: sql`t.creator_id = ${actor.id}`,
    team: buildAssigneeCondition(actor, sql`supervisor_id = ${actor.id}`),
    all: sql`true`,
  }[scope];
}

/** The part of `state` that `STAGES_BY_STATE` does not express. */
function buildStateCondition({ actor, today }: RequestContext, state: TaskState): Sql {
  if (state === 'overdue') return sql`t.due_date < ${today}`;
  if (state === 'on_track') return sql`t.due_date >= ${today}`;
  if (state === 'needs_reassignment') return buildAssigneeCondition(actor, sql`disabled`);
  return sql`true`;
}

/** Selects the rows aliased `t` of `collection` by every filter except `state` and `status`. */
export function buildCollectionCondition(
  actor: Actor,
  collection: TaskCollection,
  filter: TaskFilter,
): Sql {
  const accessCondition =
    collection === 'tracker'
      ? sql`t.corrective AND t.site_id = ANY (${listPermittedSiteIds(actor, 'actions.track')})`
      : buildTaskVisibilityCondition(actor);
  return sql`
    t.org_id = ${actor.orgId} AND ${accessCondition}
    ${buildFilter(filter.scope, (scope) => buildScopeCondition(actor, scope))}
    ${buildFilter(filter.source, (source) => sql`t.source = ${source}`)}
    ${buildFilter(filter.priority, (priority) => sql`t.priority = ${priority}`)}
    ${buildFilter(filter.corrective, (corrective) => sql`t.corrective = ${corrective}`)}
    ${buildFilter(filter.siteId, (siteId) => sql`t.site_id = ${siteId}`)}
    ${buildFilter(filter.assigneeId, (assigneeId) => sql`t.assignee_id = ${assigneeId}`)}
    ${buildFilter(filter.contractorCompany, (company) => buildAssigneeCondition(actor, sql`contractor_company = ${company}`))}
    ${buildFilter(filter.from, (from) => sql`t.due_date >= ${from}`)}
    ${buildFilter(filter.to, (to) => sql`t.due_date <= ${to}`)}
    ${buildFilter(filter.search || undefined, (search) => buildSearchCondition('t', search, 'TSK'))}
  `;
}

/** The stages that can hold a row of the page after `sortKey`. */
function listPageStages({ state, status }: TaskFilter, sortKey: SortKey | undefined): Stage[] {
  return STAGES.slice(sortKey ? STAGES.indexOf(sortKey[0]) : 0)
    .filter((stage) => !state || STAGES_BY_STATE[state].includes(stage))
    .filter((stage) => !status || STAGE_BY_STATUS[status] === stage);
}

/** Verified tasks are history, so the latest comes first. Otherwise the most urgent comes first. */
function buildStageIdList(
  stage: Stage,
  condition: Sql,
  sortKey: SortKey | undefined,
  limit: number,
): Sql {
  const [direction, comparison] = stage === 'verified' ? [sql`DESC`, sql`<`] : [sql`ASC`, sql`>`];
  const cursorCondition =
    sortKey?.[0] === stage
      ? sql`AND (t.due_date, t.id) ${comparison} (${sortKey[1]}, ${sortKey[2]})`
      : empty;
  return sql`ARRAY(
    SELECT t.id FROM tasks t WHERE t.stage = ${stage} AND ${condition} ${cursorCondition}
    ORDER BY t.due_date ${direction}, t.id ${direction} LIMIT ${limit}
  )`;
}

/** A page of `TaskRow`s with `extraColumns`, which are read only for the rows of the page. */
export async function selectTaskPage<Row extends TaskRow>(
  context: RequestContext,
  collection: TaskCollection,
  { cursor, limit, ...filter }: TaskFilter & PageQuery,
  extraColumns: Sql[] = [],
): Promise<Page<Row>> {
  const { database, actor, today } = context;
  const sortKey = decodeCursor(cursor, SortKeySchema);
  const stages = listPageStages(filter, sortKey);
  if (stages.length === 0) return { items: [], nextCursor: null };

  // done and verified are implied by the stage; repeating them would skew the planner's estimate.
  const activeStatus =
    filter.status && STAGE_BY_STATUS[filter.status] === 'active' ? filter.status : undefined;
  const condition = sql`
    ${buildCollectionCondition(actor, collection, filter)}
    ${buildFilter(filter.state, (state) => buildStateCondition(context, state))}
    ${buildFilter(activeStatus, (status) => sql`t.status = ${status}`)}
  `;
  // One index range a stage lets a due date filter narrow each scan.
  const idLists = stages.map((stage) => buildStageIdList(stage, condition, sortKey, limit + 1));
  const rows = await database.queryRows<Row>(sql`
    SELECT ${join([buildTaskColumns(today), ...extraColumns])}
    FROM unnest((${join(idLists, ' || ')})[1:${limit + 1}]) WITH ORDINALITY AS page (id, row_index)
    JOIN tasks t ON t.id = page.id
    ORDER BY page.row_index
  `);
  return createPage(rows, limit, (row) => [STAGE_BY_STATUS[row.status], row.dueDate, row.id]);
}

export async function listTasks(
  context: RequestContext,
  collection: TaskCollection,
  query: TaskFilter & PageQuery,
): Promise<Page<TaskListItem>> {
  const { items, nextCursor } = await selectTaskPage(context, collection, query);
  return {
    items: items.map((row) => ({ ...row, allowedActions: listAllowedActions(context.actor, row) })),
    nextCursor,
  };
}

export async function getTaskSummary(
  { database, actor, today }: RequestContext,
  collection: TaskCollection,
  filter: TaskFilter,
): Promise<TaskSummary> {
  const condition = buildCollectionCondition(actor, collection, filter);
  const weekEndDate = getWeekEndDate(today);
  const counts = await database.queryRow<Omit<TaskSummary, 'onTrackCount'>>(sql`
    SELECT count(*) FILTER (WHERE t.due_date < ${today}) AS overdue_count,
      count(*) FILTER (WHERE t.due_date = ${today}) AS today_count,
      count(*) FILTER (WHERE t.due_date > ${today} AND t.due_date <= ${weekEndDate}) AS this_week_count,
      count(*) FILTER (WHERE t.due_date > ${weekEndDate}) AS later_count,
      count(*) FILTER (WHERE ${buildAssigneeCondition(actor, sql`disabled`)}) AS needs_reassignment_count,
      (SELECT count(*) FROM tasks t WHERE t.stage = 'done' AND ${condition}) AS to_verify_count
    FROM tasks t WHERE t.stage = 'active' AND ${condition}
  `);
  return { ...counts, onTrackCount: counts.todayCount + counts.thisWeekCount + counts.laterCount };
}
