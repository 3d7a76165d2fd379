import { createCsvResponse } from '../../http/csv.ts';
import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { READ_ACCESS, REVIEW_ACCESS, RUN_ACCESS } from './access-rules.ts';
import { checklistOperations } from './checklist-routes.ts';
import { INSPECTION_CSV_COLUMNS } from './csv-columns.ts';
import { selectInspectionPage } from './queries.ts';
import { scheduleOperations } from './schedule-routes.ts';
import {
  InspectionAcceptanceSchema,
  InspectionDetailSchema,
  InspectionFiltersSchema,
  InspectionPageSchema,
  InspectionResubmissionSchema,
  InspectionReturnSchema,
  NewInspectionSchema,
} from './schemas.ts';
import {
  getInspection,
  resubmitInspection,
  reviewInspection,
  submitInspection,
} from './service.ts';

export const inspectionOperations = [
  ...checklistOperations,
  ...scheduleOperations,
  defineOperation({
    operationId: 'listInspections',
    method: 'get',
    path: '/inspections',
    summary: 'List inspections, newest first',
    ...READ_ACCESS,
    query: InspectionFiltersSchema.extend(PageQuerySchema.shape),
    response: InspectionPageSchema,
    handler: (context, { query }) => selectInspectionPage(context, query),
  }),
  defineFileOperation({
    operationId: 'exportInspections',
    method: 'get',
    path: '/inspections/export',
    summary: 'Export the inspection list as CSV',
    ...READ_ACCESS,
    query: InspectionFiltersSchema,
    mediaType: 'text/csv',
    handler: (context, { query }) =>
      createCsvResponse(context, INSPECTION_CSV_COLUMNS, (pageQuery) =>
        selectInspectionPage(context, { ...query, ...pageQuery }),
      ),
  }),
  defineOperation({
    operationId: 'submitInspection',
    method: 'post',
    path: '/inspections',
    summary: 'Submit a fully answered inspection for review, creating a task for each fail',
    ...RUN_ACCESS,
    body: NewInspectionSchema,
    response: InspectionDetailSchema,
    handler: (context, { body }) => submitInspection(context, body),
  }),
  defineOperation({
    operationId: 'getInspection',
    method: 'get',
    path: '/inspections/{id}',
    summary: 'Get an inspection with its answers, tasks and timeline',
    ...READ_ACCESS,
    params: IdParamsSchema,
    response: InspectionDetailSchema,
    handler: (context, { params }) => getInspection(context, params.id),
  }),
  defineOperation({
    operationId: 'acceptInspection',
    method: 'post',
    path: '/inspections/{id}/accept',
    summary: "Accept another user's inspection",
    ...REVIEW_ACCESS,
    params: IdParamsSchema,
    body: InspectionAcceptanceSchema,
    response: InspectionDetailSchema,
    handler: (context, { params, body }) =>
      reviewInspection(context, params.id, { status: 'accepted', ...body }),
  }),
  defineOperation({
    operationId: 'returnInspection',
    method: 'post',
    path: '/inspections/{id}/return',
    summary: 'Return an inspection to its inspector with a comment',
    ...REVIEW_ACCESS,
    params: IdParamsSchema,
    body: InspectionReturnSchema,
    response: InspectionDetailSchema,
    handler: (context, { params, body }) =>
      reviewInspection(context, params.id, { status: 'returned', ...body }),
  }),
  defineOperation({
    operationId: 'resubmitInspection',
    method: 'post',
    path: '/inspections/{id}/resubmit',
    summary: 'Replace the answers of a returned inspection and submit it again',
    ...RUN_ACCESS,
    params: IdParamsSchema,
    body: InspectionResubmissionSchema,
    response: InspectionDetailSchema,
    handler: (context, { params, body }) => resubmitInspection(context, params.id, body),
  }),
];
