import { z } from '@hono/zod-openapi';
import sql, { raw, type Sql } from 'sql-template-tag';
import { buildUserReference } from '../../database/fragments.ts';
import { DateSchema, IdSchema, UserReferenceSchema, type RecordType } from '../../http/schemas.ts';
import { TaskPrioritySchema, TaskStatusSchema } from './schemas.ts';
import { buildTaskOverdueCondition } from './visibility.ts';

export const SourceTaskSchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    title: z.string(),
    status: TaskStatusSchema,
    priority: TaskPrioritySchema,
    assignee: UserReferenceSchema,
    dueDate: DateSchema,
    overdue: z.boolean(),
  })
  .openapi('SourceTask');

/** The `SourceTask[]` of the record whose id is in `column`, oldest first, as JSON. */
export function buildSourceTaskList(source: RecordType, column: string, today: string): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', t.id, 'number', t.number, 'title', t.title, 'status', t.status,
      'priority', t.priority, 'assignee', ${buildUserReference('t.assignee_id')},
      'dueDate', t.due_date, 'overdue', ${buildTaskOverdueCondition(today)}
    ) ORDER BY length(t.number), t.number), '[]')
    FROM tasks t WHERE t.source_id = ${raw(column)} AND t.source = ${source}
  )`;
}
