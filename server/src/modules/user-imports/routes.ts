import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { applyUserImport } from './apply-service.ts';
import {
  createTemplateResponse,
  getUserImport,
  listPreviewRows,
  previewUserImport,
} from './preview-service.ts';
import {
  MAX_FILE_BYTES,
  UserImportRowPageSchema,
  UserImportRowQuerySchema,
  UserImportSchema,
  UserImportUploadSchema,
} from './schemas.ts';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export const userImportOperations = [
  defineFileOperation({
    operationId: 'getUserImportTemplate',
    method: 'get',
    path: '/user-imports/template',
    summary: "Get an empty CSV file with the headings in the caller's language",
    permissions: ['admin.manage'],
    mediaType: 'text/csv',
    handler: (context) => createTemplateResponse(context),
  }),
  defineOperation({
    operationId: 'previewUserImport',
    method: 'post',
    path: '/user-imports',
    summary: 'Upload a CSV or XLSX file of users and preview its effect',
    permissions: ['admin.manage'],
    body: UserImportUploadSchema,
    response: UserImportSchema,
    managesTransaction: true,
    maxMultipartBytes: MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    handler: (context, { body }) => previewUserImport(context, body.file),
  }),
  defineOperation({
    operationId: 'getUserImport',
    method: 'get',
    path: '/user-imports/{id}',
    summary: 'Get the counts and the progress of an import',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    response: UserImportSchema,
    handler: (context, { params }) => getUserImport(context, params.id),
  }),
  defineOperation({
    operationId: 'listUserImportRows',
    method: 'get',
    path: '/user-imports/{id}/rows',
    summary: 'List the previewed rows of an import that is not yet applied',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    query: UserImportRowQuerySchema,
    response: UserImportRowPageSchema,
    handler: (context, { params, query }) => listPreviewRows(context, params.id, query),
  }),
  defineOperation({
    operationId: 'applyUserImport',
    method: 'post',
    path: '/user-imports/{id}/apply',
    summary: 'Apply every row of an import, or none',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    response: UserImportSchema,
    managesTransaction: true,
    handler: (context, { params }) => applyUserImport(context, params.id),
  }),
];
