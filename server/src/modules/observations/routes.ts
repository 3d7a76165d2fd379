import { createCsvResponse } from '../../http/csv.ts';
import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { CorrectiveActionInputSchema } from '../incidents/schemas.ts';
import { reportAnonymousObservation } from './anonymous-service.ts';
import { OBSERVATION_CSV_COLUMNS } from './csv-columns.ts';
import { selectObservationMap, selectObservationPage } from './queries.ts';
import {
  AnonymousObservationReceiptSchema,
  NewAnonymousObservationSchema,
  NewObservationCommentSchema,
  NewObservationSchema,
  ObservationFilterSchema,
  ObservationListQuerySchema,
  ObservationMapSchema,
  ObservationPageSchema,
  ObservationSchema,
} from './schemas.ts';
import {
  addObservationAction,
  commentOnObservation,
  getObservation,
  reportObservation,
} from './service.ts';

export const observationOperations = [
  defineOperation({
    operationId: 'listObservations',
    method: 'get',
    path: '/observations',
    summary: 'List the observations that the caller may read, latest first',
    module: 'observations',
    permissions: [],
    query: ObservationListQuerySchema,
    response: ObservationPageSchema,
    handler: (context, { query }) => selectObservationPage(context, query),
  }),
  defineOperation({
    operationId: 'getObservationMap',
    method: 'get',
    path: '/observations/map',
    summary: 'Get the latest filtered observations at once, for a map',
    module: 'observations',
    permissions: [],
    query: ObservationFilterSchema,
    response: ObservationMapSchema,
    handler: (context, { query }) => selectObservationMap(context, query),
  }),
  defineFileOperation({
    operationId: 'exportObservations',
    method: 'get',
    path: '/observations/export',
    summary: 'Export the filtered observations as CSV',
    module: 'observations',
    permissions: [],
    query: ObservationFilterSchema,
    mediaType: 'text/csv',
    handler: (context, { query }) =>
      createCsvResponse(context, OBSERVATION_CSV_COLUMNS, (page) =>
        selectObservationPage(context, { ...query, ...page }),
      ),
  }),
  defineOperation({
    operationId: 'reportObservation',
    method: 'post',
    path: '/observations',
    summary: 'Report an observation by name',
    module: 'observations',
    permissions: ['observations.report'],
    body: NewObservationSchema,
    response: ObservationSchema,
    handler: (context, { body }) => reportObservation(context, body),
  }),
  defineOperation({
    operationId: 'reportAnonymousObservation',
    method: 'post',
    path: '/observations/anonymous',
    summary: 'Report an observation that keeps no link to the caller',
    module: 'observations',
    permissions: ['observations.report'],
    isAnonymous: true,
    body: NewAnonymousObservationSchema,
    response: AnonymousObservationReceiptSchema,
    handler: (context, { body }) => reportAnonymousObservation(context, body),
  }),
  defineOperation({
    operationId: 'getObservation',
    method: 'get',
    path: '/observations/{id}',
    summary: 'Get an observation with its actions and timeline',
    module: 'observations',
    permissions: [],
    params: IdParamsSchema,
    response: ObservationSchema,
    handler: (context, { params }) => getObservation(context, params.id),
  }),
  defineOperation({
    operationId: 'addObservationAction',
    method: 'post',
    path: '/observations/{id}/actions',
    summary: 'Turn an unsafe observation into a corrective action that shares its photos',
    module: 'observations',
    permissions: ['actions.assign'],
    params: IdParamsSchema,
    body: CorrectiveActionInputSchema,
    response: ObservationSchema,
    handler: (context, { params, body }) => addObservationAction(context, params.id, body),
  }),
  defineOperation({
    operationId: 'commentOnObservation',
    method: 'post',
    path: '/observations/{id}/comments',
    summary: 'Add a comment to the timeline of an observation',
    module: 'observations',
    permissions: [],
    params: IdParamsSchema,
    body: NewObservationCommentSchema,
    response: ObservationSchema,
    handler: (context, { params, body }) => commentOnObservation(context, params.id, body.comment),
  }),
];
