import { z } from '@hono/zod-openapi';
import { defineOperation } from '../../http/operation.ts';
import { IdParamsSchema, QueryBooleanSchema } from '../../http/schemas.ts';
import { EDIT_ACCESS, READ_ACCESS } from './access-rules.ts';
import { selectChecklistTemplates } from './checklist-queries.ts';
import {
  ChecklistTemplateDetailSchema,
  ChecklistTemplateEditSchema,
  ChecklistTemplateListSchema,
  NewChecklistTemplateSchema,
} from './checklist-schemas.ts';
import {
  createChecklistTemplate,
  editChecklistTemplate,
  getChecklistTemplate,
} from './checklist-service.ts';

export const checklistOperations = [
  defineOperation({
    operationId: 'listChecklistTemplates',
    method: 'get',
    path: '/checklist-templates',
    summary: 'List every current checklist with its items, or every archived one',
    ...READ_ACCESS,
    query: z.object({ archived: QueryBooleanSchema.optional() }),
    response: ChecklistTemplateListSchema,
    handler: async (context, { query }) => ({
      items: await selectChecklistTemplates(context, query.archived ?? false),
    }),
  }),
  defineOperation({
    operationId: 'createChecklistTemplate',
    method: 'post',
    path: '/checklist-templates',
    summary: 'Create a checklist',
    ...EDIT_ACCESS,
    body: NewChecklistTemplateSchema,
    response: ChecklistTemplateDetailSchema,
    handler: (context, { body }) => createChecklistTemplate(context, body),
  }),
  defineOperation({
    operationId: 'getChecklistTemplate',
    method: 'get',
    path: '/checklist-templates/{id}',
    summary: 'Get a checklist with its schedules and timeline',
    ...READ_ACCESS,
    params: IdParamsSchema,
    response: ChecklistTemplateDetailSchema,
    handler: (context, { params }) => getChecklistTemplate(context, params.id),
  }),
  defineOperation({
    operationId: 'editChecklistTemplate',
    method: 'patch',
    path: '/checklist-templates/{id}',
    summary: 'Rename, archive or restore a checklist, or replace its items',
    ...EDIT_ACCESS,
    params: IdParamsSchema,
    body: ChecklistTemplateEditSchema,
    response: ChecklistTemplateDetailSchema,
    handler: (context, { params, body }) => editChecklistTemplate(context, params.id, body),
  }),
];
