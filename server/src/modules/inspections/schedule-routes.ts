import { z } from '@hono/zod-openapi';
import { defineOperation } from '../../http/operation.ts';
import { EmptySchema, IdParamsSchema, IdSchema } from '../../http/schemas.ts';
import { EDIT_ACCESS, READ_ACCESS } from './access-rules.ts';
import { selectInspectors } from './schedule-queries.ts';
import {
  InspectionScheduleEditSchema,
  InspectionScheduleFiltersSchema,
  InspectionScheduleListSchema,
  InspectionScheduleSchema,
  InspectorListSchema,
  NewInspectionScheduleSchema,
} from './schedule-schemas.ts';
import { createSchedule, editSchedule, listSchedules, removeSchedule } from './schedule-service.ts';

export const scheduleOperations = [
  defineOperation({
    operationId: 'listInspectionSchedules',
    method: 'get',
    path: '/inspection-schedules',
    summary: "List the recurring inspections of the caller's sites, the earliest due first",
    ...READ_ACCESS,
    query: InspectionScheduleFiltersSchema,
    response: InspectionScheduleListSchema,
    handler: async (context, { query }) => ({ items: await listSchedules(context, query) }),
  }),
  defineOperation({
    operationId: 'listInspectors',
    method: 'get',
    path: '/inspection-schedules/inspectors',
    summary: 'List the users who can be the inspector of a schedule at a site',
    ...EDIT_ACCESS,
    query: z.object({ siteId: IdSchema }),
    response: InspectorListSchema,
    handler: async (context, { query }) => ({
      items: await selectInspectors(context, query.siteId),
    }),
  }),
  defineOperation({
    operationId: 'createInspectionSchedule',
    method: 'post',
    path: '/inspection-schedules',
    summary: 'Make a checklist recur at a site',
    ...EDIT_ACCESS,
    body: NewInspectionScheduleSchema,
    response: InspectionScheduleSchema,
    handler: (context, { body }) => createSchedule(context, body),
  }),
  defineOperation({
    operationId: 'editInspectionSchedule',
    method: 'patch',
    path: '/inspection-schedules/{id}',
    summary: "Change a schedule's inspector, frequency or start date",
    ...EDIT_ACCESS,
    params: IdParamsSchema,
    body: InspectionScheduleEditSchema,
    response: InspectionScheduleSchema,
    handler: (context, { params, body }) => editSchedule(context, params.id, body),
  }),
  defineOperation({
    operationId: 'deleteInspectionSchedule',
    method: 'delete',
    path: '/inspection-schedules/{id}',
    summary: 'Stop a checklist from recurring at a site',
    ...EDIT_ACCESS,
    params: IdParamsSchema,
    response: EmptySchema,
    handler: (context, { params }) => removeSchedule(context, params.id),
  }),
];
