import { z } from '@hono/zod-openapi';
import type { AccessRules } from '../../http/authentication.ts';
import { createCsvResponse } from '../../http/csv.ts';
import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema, IdSchema } from '../../http/schemas.ts';
import { DEVIATION_CSV_COLUMNS } from './csv-columns.ts';
import { selectDeviationApprovers, selectDeviationPage } from './queries.ts';
import {
  DeviationApproverChangeSchema,
  DeviationApproverListSchema,
  DeviationDetailSchema,
  DeviationFiltersSchema,
  DeviationPageSchema,
  NewDeviationSchema,
} from './schemas.ts';
import { changeDeviationApprover, createDeviation, getDeviation } from './service.ts';

const READ_ACCESS: AccessRules = {
  module: 'deviations',
  permissions: ['safetyRecords.read', 'deviations.request', 'deviations.decide'],
};
const REQUEST_ACCESS: AccessRules = { module: 'deviations', permissions: ['deviations.request'] };

export const deviationOperations = [
  defineOperation({
    operationId: 'listDeviations',
    method: 'get',
    path: '/deviations',
    summary: 'List deviations, newest first',
    ...READ_ACCESS,
    query: DeviationFiltersSchema.extend(PageQuerySchema.shape),
    response: DeviationPageSchema,
    handler: (context, { query }) => selectDeviationPage(context, query),
  }),
  defineFileOperation({
    operationId: 'exportDeviations',
    method: 'get',
    path: '/deviations/export',
    summary: 'Export the deviation list as CSV',
    ...READ_ACCESS,
    query: DeviationFiltersSchema,
    mediaType: 'text/csv',
    handler: (context, { query }) =>
      createCsvResponse(context, DEVIATION_CSV_COLUMNS, (pageQuery) =>
        selectDeviationPage(context, { ...query, ...pageQuery }),
      ),
  }),
  defineOperation({
    operationId: 'listDeviationApprovers',
    method: 'get',
    path: '/deviations/approvers',
    summary: 'List the users whom the caller can name as approver, at one site or at all of theirs',
    ...REQUEST_ACCESS,
    query: z.object({ siteId: IdSchema.optional() }),
    response: DeviationApproverListSchema,
    handler: async (context, { query }) => ({
      items: await selectDeviationApprovers(context, query.siteId),
    }),
  }),
  defineOperation({
    operationId: 'createDeviation',
    method: 'post',
    path: '/deviations',
    summary: 'Request a deviation, or the renewal of one',
    ...REQUEST_ACCESS,
    body: NewDeviationSchema,
    response: DeviationDetailSchema,
    handler: (context, { body }) => createDeviation(context, body),
  }),
  defineOperation({
    operationId: 'getDeviation',
    method: 'get',
    path: '/deviations/{id}',
    summary: 'Get a deviation with its timeline',
    ...READ_ACCESS,
    params: IdParamsSchema,
    response: DeviationDetailSchema,
    handler: (context, { params }) => getDeviation(context, params.id),
  }),
  defineOperation({
    operationId: 'changeDeviationApprover',
    method: 'post',
    path: '/deviations/{id}/change-approver',
    summary: 'Name another approver for a pending deviation',
    ...REQUEST_ACCESS,
    params: IdParamsSchema,
    body: DeviationApproverChangeSchema,
    response: DeviationDetailSchema,
    handler: (context, { params, body }) =>
      changeDeviationApprover(context, params.id, body.approverId),
  }),
];
