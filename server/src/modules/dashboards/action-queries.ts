import { z } from '@hono/zod-openapi';
import sql, { type Sql } from 'sql-template-tag';
import { buildFilter } from '../../database/fragments.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { DateSchema, IdSchema } from '../../http/schemas.ts';
import { buildTaskColumns, type TaskRow } from '../tasks/queries.ts';
import { buildTaskOverdueCondition, buildTaskVisibilityCondition } from '../tasks/visibility.ts';
import type { ActionFigures, OpenActionQuery } from './schemas.ts';
import { buildScopeCondition, type DashboardScope } from './scope.ts';

const SortKeySchema = z.tuple([DateSchema, IdSchema]);

function buildOpenActionCondition(scope: DashboardScope): Sql {
  return sql`${buildScopeCondition(scope, 't')} AND ${buildTaskVisibilityCondition(scope.actor)}
    AND t.corrective AND t.stage = 'active'`;
}

export function selectActionFigures(scope: DashboardScope) {
  const isOverdue = buildTaskOverdueCondition(scope.today);
  return scope.database.queryRow<ActionFigures>(sql`
    SELECT count(*) FILTER (WHERE NOT ${isOverdue}) AS on_track_count,
      count(*) FILTER (WHERE ${isOverdue}) AS overdue_count
    FROM tasks t WHERE ${buildOpenActionCondition(scope)}
  `);
}

/** The list behind `selectActionFigures`. An administrator cannot open the action tracker's. */
export async function selectOpenActions(scope: DashboardScope, query: OpenActionQuery) {
  const { database, today } = scope;
  const sortKey = decodeCursor(query.cursor, SortKeySchema);
  const rows = await database.queryRows<TaskRow>(sql`
    SELECT ${buildTaskColumns(today)} FROM tasks t WHERE ${buildOpenActionCondition(scope)}
      ${buildFilter(query.overdue, (overdue) =>
        overdue ? buildTaskOverdueCondition(today) : sql`t.due_date >= ${today}`,
      )}
      ${buildFilter(sortKey, ([dueDate, id]) => sql`(t.due_date, t.id) > (${dueDate}, ${id})`)}
    ORDER BY t.due_date, t.id LIMIT ${query.limit + 1}
  `);
  return createPage(rows, query.limit, ({ dueDate, id }) => [dueDate, id]);
}
