import { defineOperation } from '../../http/operation.ts';
import { selectOrganizationDetail, selectTimezones } from './queries.ts';
import {
  OrganizationChangesSchema,
  OrganizationDetailSchema,
  TimezoneListSchema,
} from './schemas.ts';
import { editOrganization } from './service.ts';

export const organizationOperations = [
  defineOperation({
    operationId: 'getOrganization',
    method: 'get',
    path: '/organization',
    summary: "Get the settings of the caller's organization, with their history",
    permissions: ['admin.manage'],
    response: OrganizationDetailSchema,
    handler: (context) => selectOrganizationDetail(context),
  }),
  defineOperation({
    operationId: 'editOrganization',
    method: 'patch',
    path: '/organization',
    summary: 'Change the name, timezone, modules, shift times or safety limits',
    permissions: ['admin.manage'],
    body: OrganizationChangesSchema,
    response: OrganizationDetailSchema,
    handler: (context, { body }) => editOrganization(context, body),
  }),
  defineOperation({
    operationId: 'listTimezones',
    method: 'get',
    path: '/timezones',
    summary: 'List the timezones that an organization can use, unpaged',
    permissions: ['admin.manage'],
    response: TimezoneListSchema,
    handler: async ({ database }) => ({ items: await selectTimezones(database) }),
  }),
];
