import type { AccessRules } from '../../http/authentication.ts';
import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { PageQuerySchema } from '../../http/pagination.ts';
import { exportTasks } from './export-service.ts';
import { getActionInsights } from './insight-queries.ts';
import { getTaskSummary, listTasks } from './list-queries.ts';
import {
  ActionInsightsSchema,
  TaskFilterSchema,
  TaskPageSchema,
  TaskSummarySchema,
} from './schemas.ts';

/** Anybody can be assigned a task, so the rules of each task decide access, not a permission. */
export const TASK_ACCESS: AccessRules = { module: 'tasks', permissions: [] };
const TRACKER_ACCESS: AccessRules = { module: 'actionTracker', permissions: ['actions.track'] };

const ListQuerySchema = TaskFilterSchema.extend(PageQuerySchema.shape);
const SummaryQuerySchema = TaskFilterSchema.omit({ state: true, status: true });

export const taskListOperations = [
  defineOperation({
    operationId: 'listTasks',
    method: 'get',
    path: '/tasks',
    summary: 'List tasks: unfinished by due date, then done, then verified',
    ...TASK_ACCESS,
    query: ListQuerySchema,
    response: TaskPageSchema,
    handler: (context, { query }) => listTasks(context, 'tasks', query),
  }),
  defineOperation({
    operationId: 'getTaskSummary',
    method: 'get',
    path: '/tasks/summary',
    summary: 'Count the unverified tasks in each section of the list',
    ...TASK_ACCESS,
    query: SummaryQuerySchema,
    response: TaskSummarySchema,
    handler: (context, { query }) => getTaskSummary(context, 'tasks', query),
  }),
  defineFileOperation({
    operationId: 'exportTasks',
    method: 'get',
    path: '/tasks/export',
    summary: 'Export the filtered tasks as CSV',
    ...TASK_ACCESS,
    query: TaskFilterSchema,
    mediaType: 'text/csv',
    handler: (context, { query }) => exportTasks(context, 'tasks', query),
  }),
  defineOperation({
    operationId: 'listCorrectiveActions',
    method: 'get',
    path: '/corrective-actions',
    summary: 'List corrective actions: unfinished by due date, then done, then verified',
    ...TRACKER_ACCESS,
    query: ListQuerySchema,
    response: TaskPageSchema,
    handler: (context, { query }) => listTasks(context, 'tracker', query),
  }),
  defineOperation({
    operationId: 'getCorrectiveActionSummary',
    method: 'get',
    path: '/corrective-actions/summary',
    summary: 'Count the unverified corrective actions in each section of the list',
    ...TRACKER_ACCESS,
    query: SummaryQuerySchema,
    response: TaskSummarySchema,
    handler: (context, { query }) => getTaskSummary(context, 'tracker', query),
  }),
  defineFileOperation({
    operationId: 'exportCorrectiveActions',
    method: 'get',
    path: '/corrective-actions/export',
    summary: 'Export the filtered corrective actions as CSV',
    ...TRACKER_ACCESS,
    query: TaskFilterSchema,
    mediaType: 'text/csv',
    handler: (context, { query }) => exportTasks(context, 'tracker', query),
  }),
  defineOperation({
    operationId: 'getCorrectiveActionInsights',
    method: 'get',
    path: '/corrective-actions/insights',
    summary: 'Get ageing, on-time closure and overdue rankings',
    ...TRACKER_ACCESS,
    query: TaskFilterSchema.pick({ siteId: true }),
    response: ActionInsightsSchema,
    handler: (context, { query }) => getActionInsights(context, query),
  }),
];
