import { defineOperation } from '../../http/operation.ts';
import { EmptySchema, IdParamsSchema } from '../../http/schemas.ts';
import { NewRoleSchema, RoleChangesSchema, RoleDetailSchema, RoleListSchema } from './schemas.ts';
import { createRole, editRole, getRole, listRoles, removeRole } from './service.ts';

export const roleOperations = [
  defineOperation({
    operationId: 'listRoles',
    method: 'get',
    path: '/roles',
    summary: 'List the built-in and custom roles, unpaged',
    permissions: ['admin.manage'],
    response: RoleListSchema,
    handler: (context) => listRoles(context),
  }),
  defineOperation({
    operationId: 'createRole',
    method: 'post',
    path: '/roles',
    summary: 'Create a custom role',
    permissions: ['admin.manage'],
    body: NewRoleSchema,
    response: RoleDetailSchema,
    handler: (context, { body }) => createRole(context, body),
  }),
  defineOperation({
    operationId: 'getRole',
    method: 'get',
    path: '/roles/{id}',
    summary: 'Get a custom role',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    response: RoleDetailSchema,
    handler: (context, { params }) => getRole(context, params.id),
  }),
  defineOperation({
    operationId: 'editRole',
    method: 'patch',
    path: '/roles/{id}',
    summary: 'Change the name or permissions of a custom role',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    body: RoleChangesSchema,
    response: RoleDetailSchema,
    handler: (context, { params, body }) => editRole(context, params.id, body),
  }),
  defineOperation({
    operationId: 'deleteRole',
    method: 'delete',
    path: '/roles/{id}',
    summary: 'Delete a custom role that no user holds',
    permissions: ['admin.manage'],
    params: IdParamsSchema,
    response: EmptySchema,
    handler: (context, { params }) => removeRole(context, params.id),
  }),
];
