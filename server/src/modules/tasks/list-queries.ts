import { z } from '@hono/zod-openapi';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildFilter } from '../../database/fragments.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { DateSchema, IdSchema } from '../../http/schemas.ts';
import {
  buildAssigneeCondition,
  buildCollectionCondition,
  buildStateCondition,
  buildTaskSearchCondition,
  type TaskCollection,
} from './list-conditions.ts';
import { buildTaskColumns, getWeekEndDate, type TaskRow } from './queries.ts';
import type { TaskFilter, TaskListItem, TaskState, TaskStatus, TaskSummary } from './schemas.ts';
import { listAllowedActions } from './task-rules.ts';
import { buildTaskInvolvementCondition, canReadOnlyOwnTasks } from './visibility.ts';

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

/** A search first reads this many pages of rows in order. */
const SEARCH_PROBE_PAGE_COUNT = 20;

const SortKeySchema = z.tuple([z.enum(STAGES), DateSchema, IdSchema]);
type SortKey = z.infer<typeof SortKeySchema>;

/** The stages that can hold a row of the page after `sortKey`. */
function listPageStages({ state, status }: TaskFilter, sortKey: SortKey | undefined): Stage[] {
  return STAGES.slice(sortKey ? STAGES.indexOf(sortKey[0]) : 0)
    .filter((stage) => !state || STAGES_BY_STATE[state].includes(stage))
    .filter((stage) => !status || STAGE_BY_STATUS[status] === stage);
}

interface StageScan {
  /** Every filter except the search. */
  condition: Sql;
  search: string | undefined;
  /** True when `condition` leaves only the tasks of one user, team or company, or of disabled users. */
  hasFewUsers: boolean;
  sortKey: SortKey | undefined;
  rowCount: number;
}

/**
 * The ids of the first `rowCount` matches in `stage`, as an array. Verified tasks are history, so
 * the latest comes first; otherwise the most urgent does.
 *
 * Reading an index in order is fast when matches are frequent, and reads the whole stage when they
 * are rare. The planner cannot estimate that for a user or for several words, so this
 * function chooses the scan.
 */
function buildStageIdList(stage: Stage, scan: StageScan): Sql {
  const { condition, search, hasFewUsers, sortKey, rowCount } = scan;
  const [direction, comparison] = stage === 'verified' ? [sql`DESC`, sql`<`] : [sql`ASC`, sql`>`];
  const order = sql`ORDER BY t.due_date ${direction}, t.id ${direction}`;
  const cursorCondition =
    sortKey?.[0] === stage
      ? sql`AND (t.due_date, t.id) ${comparison} (${sortKey[1]}, ${sortKey[2]})`
      : empty;
  const rows = sql`SELECT * FROM tasks t WHERE t.stage = ${stage} AND ${condition} ${cursorCondition}`;
  const searchCondition = search ? buildTaskSearchCondition(search) : sql`true`;
  const buildIdList = (source: Sql, rowCondition = sql`true`) =>
    sql`ARRAY(SELECT t.id FROM (${source}) t WHERE ${rowCondition} ${order} LIMIT ${rowCount})`;

  // OFFSET 0 makes PostgreSQL find every row of the subquery first, and sort afterwards.
  if (hasFewUsers) return buildIdList(sql`${rows} OFFSET 0`, searchCondition);
  if (!search) return buildIdList(rows);

  // A frequent term fills the page from the leading rows. Only a rare one needs the trigram index.
  const leadingMatches = buildIdList(
    sql`${rows} ${order} LIMIT ${SEARCH_PROBE_PAGE_COUNT * rowCount}`,
    searchCondition,
  );
  return sql`coalesce(
    (SELECT ids FROM (SELECT ${leadingMatches} AS ids OFFSET 0) probe WHERE cardinality(ids) = ${rowCount}),
    ${buildIdList(sql`${rows} AND ${searchCondition} OFFSET 0`)}
  )`;
}

/** A page of `TaskRow`s with `extraColumns`, which are read only for the rows of the page. */
export async function selectTaskPage<Row extends TaskRow>(
  context: RequestContext,
  collection: TaskCollection,
  { cursor, limit, search, ...filter }: TaskFilter & PageQuery,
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
  const hasFewUsers =
    canReadOnlyOwnTasks(actor) ||
    filter.scope === 'mine' ||
    filter.scope === 'team' ||
    filter.state === 'needs_reassignment' ||
    filter.assigneeId !== undefined ||
    filter.contractorCompany !== undefined;
  const scan = { condition, search, hasFewUsers, sortKey, rowCount: limit + 1 };
  // One index range a stage lets a due date filter narrow each scan.
  const idQueries = stages.map((stage) => sql`SELECT unnest(${buildStageIdList(stage, scan)})`);
  // The limit skips the scans of the later stages once the page is full.
  const pageIds = sql`ARRAY(${join(idQueries, ' UNION ALL ')} LIMIT ${scan.rowCount})`;
  const rows = await database.queryRows<Row>(sql`
    SELECT ${join([buildTaskColumns(today), ...extraColumns])}
    FROM unnest(${pageIds}) WITH ORDINALITY AS page (id, row_index)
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
  // Each half can use one index, whereas their disjunction reads the whole organization.
  const buildStageRows = (stage: Stage) => sql`(
    SELECT t.due_date, t.assignee_id FROM tasks t
    WHERE t.stage = ${stage} AND ${condition} AND t.site_id = ANY (${actor.siteIds})
    UNION ALL
    SELECT t.due_date, t.assignee_id FROM tasks t
    WHERE t.stage = ${stage} AND ${condition} AND t.site_id <> ALL (${actor.siteIds})
      AND ${buildTaskInvolvementCondition(actor)}
  ) t`;
  const weekEndDate = getWeekEndDate(today);
  const counts = await database.queryRow<Omit<TaskSummary, 'onTrackCount'>>(sql`
    SELECT count(*) FILTER (WHERE t.due_date < ${today}) AS overdue_count,
      count(*) FILTER (WHERE t.due_date = ${today}) AS today_count,
      count(*) FILTER (WHERE t.due_date > ${today} AND t.due_date <= ${weekEndDate}) AS this_week_count,
      count(*) FILTER (WHERE t.due_date > ${weekEndDate}) AS later_count,
      count(*) FILTER (WHERE ${buildAssigneeCondition(actor, sql`disabled`)}) AS needs_reassignment_count,
      (SELECT count(*) FROM ${buildStageRows('done')}) AS to_verify_count
    FROM ${buildStageRows('active')}
  `);
  return { ...counts, onTrackCount: counts.todayCount + counts.thisWeekCount + counts.laterCount };
}
