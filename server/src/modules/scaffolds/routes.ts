import type { AccessRules } from '../../http/authentication.ts';
import { createCsvResponse } from '../../http/csv.ts';
import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { DownloadQuerySchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { dismantleScaffold, inspectScaffold } from '../../workflows/tag-scaffold.ts';
import { SCAFFOLD_CSV_COLUMNS } from './csv-columns.ts';
import { selectScaffoldOptionPage, selectScaffoldPage } from './queries.ts';
import {
  NewScaffoldInspectionSchema,
  NewScaffoldSchema,
  ScaffoldDetailSchema,
  ScaffoldDismantlingSchema,
  ScaffoldEditSchema,
  ScaffoldFiltersSchema,
  ScaffoldOptionListSchema,
  ScaffoldPageSchema,
} from './schemas.ts';
import { editScaffold, getScaffold, registerScaffold } from './service.ts';

const READ_ACCESS: AccessRules = {
  module: 'scaffolds',
  permissions: ['scaffolds.read', 'scaffolds.inspect', 'safetyRecords.read'],
};
const INSPECT_ACCESS: AccessRules = { module: 'scaffolds', permissions: ['scaffolds.inspect'] };

export const scaffoldOperations = [
  defineOperation({
    operationId: 'listScaffolds',
    method: 'get',
    path: '/scaffolds',
    summary: 'List scaffolds by tag number, dismantled ones last',
    ...READ_ACCESS,
    query: ScaffoldFiltersSchema.extend(PageQuerySchema.shape),
    response: ScaffoldPageSchema,
    handler: (context, { query }) => selectScaffoldPage(context, query),
  }),
  defineFileOperation({
    operationId: 'exportScaffolds',
    method: 'get',
    path: '/scaffolds/export',
    summary: 'Export the scaffold register as CSV',
    ...READ_ACCESS,
    query: ScaffoldFiltersSchema,
    mediaType: 'text/csv',
    handler: (context, { query }) =>
      createCsvResponse(context, SCAFFOLD_CSV_COLUMNS, (pageQuery) =>
        selectScaffoldPage(context, { ...query, ...pageQuery }),
      ),
  }),
  defineOperation({
    operationId: 'listScaffoldOptions',
    method: 'get',
    path: '/scaffolds/options',
    summary: 'List standing scaffolds and those dismantled in the last 30 days, for offline use',
    ...READ_ACCESS,
    query: DownloadQuerySchema.extend({ siteId: ScaffoldFiltersSchema.shape.siteId }),
    response: ScaffoldOptionListSchema,
    handler: (context, { query }) => selectScaffoldOptionPage(context, query),
  }),
  defineOperation({
    operationId: 'registerScaffold',
    method: 'post',
    path: '/scaffolds',
    summary: 'Register a scaffold, with or without its first inspection',
    ...INSPECT_ACCESS,
    body: NewScaffoldSchema,
    response: ScaffoldDetailSchema,
    handler: (context, { body }) => registerScaffold(context, body),
  }),
  defineOperation({
    operationId: 'getScaffold',
    method: 'get',
    path: '/scaffolds/{id}',
    summary: 'Get a scaffold with its inspections, permits and timeline',
    ...READ_ACCESS,
    params: IdParamsSchema,
    response: ScaffoldDetailSchema,
    handler: (context, { params }) => getScaffold(context, params.id),
  }),
  defineOperation({
    operationId: 'editScaffold',
    method: 'patch',
    path: '/scaffolds/{id}',
    summary: "Correct a scaffold's tag number or location",
    ...INSPECT_ACCESS,
    params: IdParamsSchema,
    body: ScaffoldEditSchema,
    response: ScaffoldDetailSchema,
    handler: (context, { params, body }) => editScaffold(context, params.id, body),
  }),
  defineOperation({
    operationId: 'inspectScaffold',
    method: 'post',
    path: '/scaffolds/{id}/inspect',
    summary: 'Tag a scaffold green or red; red suspends its active permits',
    ...INSPECT_ACCESS,
    params: IdParamsSchema,
    body: NewScaffoldInspectionSchema,
    response: ScaffoldDetailSchema,
    handler: (context, { params, body }) => inspectScaffold(context, params.id, body),
  }),
  defineOperation({
    operationId: 'dismantleScaffold',
    method: 'post',
    path: '/scaffolds/{id}/dismantle',
    summary: 'Dismantle a scaffold for good, suspending its active permits',
    ...INSPECT_ACCESS,
    params: IdParamsSchema,
    body: ScaffoldDismantlingSchema,
    response: ScaffoldDetailSchema,
    handler: (context, { params, body }) => dismantleScaffold(context, params.id, body.comment),
  }),
];
