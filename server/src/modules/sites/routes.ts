import { defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import {
  NewSiteSchema,
  SiteChangesSchema,
  SiteDetailSchema,
  SiteListQuerySchema,
  SitePageSchema,
} from './schemas.ts';
import { createSite, editSite, getSite, listSites, setSiteDisabled } from './service.ts';

export const siteOperations = [
  defineOperation({
    operationId: 'listSites',
    method: 'get',
    path: '/sites',
    summary: 'List the sites by name',
    permissions: ['admin.manage'],
    query: SiteListQuerySchema,
    response: SitePageSchema,
    handler: (context, { query }) => listSites(context, query),
  }),
  defineOperation({
    operationId: 'createSite',
    method: 'post',
    path: '/sites',
    summary: 'Create a site',
    permissions: ['admin.manage'],
    body: NewSiteSchema,
    response: SiteDetailSchema,
    handler: (context, { body }) => createSite(context, body),
  }),
  defineOperation({
    operationId: 'getSite',
    method: 'get',
    path: '/sites/{id}',
    summary: 'Get a site',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    response: SiteDetailSchema,
    handler: (context, { params }) => getSite(context, params.id),
  }),
  defineOperation({
    operationId: 'editSite',
    method: 'patch',
    path: '/sites/{id}',
    summary: 'Change the name, position or radius of a site',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    body: SiteChangesSchema,
    response: SiteDetailSchema,
    handler: (context, { params, body }) => editSite(context, params.id, body),
  }),
  defineOperation({
    operationId: 'disableSite',
    method: 'post',
    path: '/sites/{id}/disable',
    summary: 'Disable a site, keeping its records',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    response: SiteDetailSchema,
    handler: (context, { params }) => setSiteDisabled(context, params.id, true),
  }),
  defineOperation({
    operationId: 'enableSite',
    method: 'post',
    path: '/sites/{id}/enable',
    summary: 'Enable a site',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    response: SiteDetailSchema,
    handler: (context, { params }) => setSiteDisabled(context, params.id, false),
  }),
];
