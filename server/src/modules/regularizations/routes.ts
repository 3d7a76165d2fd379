import { defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { selectOwnRegularizationPage } from './queries.ts';
import {
  NewRegularizationSchema,
  RegularizationDetailSchema,
  RegularizationPageSchema,
  RegularizationQuerySchema,
} from './schemas.ts';
import { createRegularization, getRegularization } from './service.ts';

export const regularizationOperations = [
  defineOperation({
    operationId: 'createRegularization',
    method: 'post',
    path: '/regularization-requests',
    summary: 'Request corrected times for a past day, or for a forgotten clock-out',
    module: 'attendance',
    permissions: ['regularizations.request'],
    body: NewRegularizationSchema,
    response: RegularizationDetailSchema,
    handler: (context, { body }) => createRegularization(context, body),
  }),
  defineOperation({
    operationId: 'listRegularizations',
    method: 'get',
    path: '/regularization-requests',
    summary: "List the caller's requests, latest day first",
    module: 'attendance',
    permissions: ['regularizations.request'],
    query: RegularizationQuerySchema,
    response: RegularizationPageSchema,
    handler: (context, { query }) => selectOwnRegularizationPage(context, query),
  }),
  defineOperation({
    operationId: 'getRegularization',
    method: 'get',
    path: '/regularization-requests/{id}',
    summary: 'Get a regularization request',
    module: 'attendance',
    permissions: [],
    params: IdParamsSchema,
    response: RegularizationDetailSchema,
    handler: (context, { params }) => getRegularization(context, params.id),
  }),
];
