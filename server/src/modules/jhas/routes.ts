import { createCsvResponse } from '../../http/csv.ts';
import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { editJha } from '../../workflows/edit-jha.ts';
import { JHA_CSV_COLUMNS } from './csv-columns.ts';
import {
  JhaEditSchema,
  JhaFilterSchema,
  JhaListQuerySchema,
  JhaPageSchema,
  JhaSchema,
  JhaSignatureSchema,
  NewJhaCommentSchema,
  NewJhaSchema,
} from './schemas.ts';
import { commentOnJha, createJha, getJha, signJha } from './service.ts';
import { selectJhaPage } from './summary-queries.ts';

export const jhaOperations = [
  defineOperation({
    operationId: 'listJhas',
    method: 'get',
    path: '/jhas',
    summary: 'List the job hazard analyses that the caller may read, newest first',
    module: 'jhas',
    permissions: [],
    query: JhaListQuerySchema,
    response: JhaPageSchema,
    handler: (context, { query }) => selectJhaPage(context, query),
  }),
  defineFileOperation({
    operationId: 'exportJhas',
    method: 'get',
    path: '/jhas/export',
    summary: 'Export the filtered job hazard analyses as CSV',
    module: 'jhas',
    permissions: [],
    query: JhaFilterSchema,
    mediaType: 'text/csv',
    handler: (context, { query }) =>
      createCsvResponse(context, JHA_CSV_COLUMNS, (page) =>
        selectJhaPage(context, { ...query, ...page }),
      ),
  }),
  defineOperation({
    operationId: 'createJha',
    method: 'post',
    path: '/jhas',
    summary: 'Save a job hazard analysis as a draft',
    module: 'jhas',
    permissions: ['jhas.write'],
    body: NewJhaSchema,
    response: JhaSchema,
    handler: (context, { body }) => createJha(context, body),
  }),
  defineOperation({
    operationId: 'getJha',
    method: 'get',
    path: '/jhas/{id}',
    summary: 'Get a job hazard analysis with its crew, permits and timeline',
    module: 'jhas',
    permissions: [],
    params: IdParamsSchema,
    response: JhaSchema,
    handler: (context, { params }) => getJha(context, params.id),
  }),
  defineOperation({
    operationId: 'editJha',
    method: 'patch',
    path: '/jhas/{id}',
    summary: 'Edit the job, steps or crew',
    module: 'jhas',
    permissions: ['jhas.write'],
    params: IdParamsSchema,
    body: JhaEditSchema,
    response: JhaSchema,
    handler: (context, { params, body }) => editJha(context, params.id, body),
  }),
  defineOperation({
    operationId: 'signJha',
    method: 'post',
    path: '/jhas/{id}/sign',
    summary: 'Sign the current steps as a crew member',
    module: 'jhas',
    permissions: ['jhas.write'],
    params: IdParamsSchema,
    body: JhaSignatureSchema,
    response: JhaSchema,
    handler: (context, { params, body }) => signJha(context, params.id, body),
  }),
  defineOperation({
    operationId: 'commentOnJha',
    method: 'post',
    path: '/jhas/{id}/comments',
    summary: 'Add a comment to the timeline of a job hazard analysis',
    module: 'jhas',
    permissions: [],
    params: IdParamsSchema,
    body: NewJhaCommentSchema,
    response: JhaSchema,
    handler: (context, { params, body }) => commentOnJha(context, params.id, body.comment),
  }),
];
