import { defineOperation } from '../../http/operation.ts';
import {
  HeadcountQuerySchema,
  HeadcountSchema,
  HeadcountUserPageSchema,
  HeadcountUserQuerySchema,
} from './schemas.ts';
import { getHeadcount, listHeadcountUsers } from './service.ts';

export const headcountOperations = [
  defineOperation({
    operationId: 'getHeadcount',
    method: 'get',
    path: '/headcount',
    summary: 'Count the users on site, by site, shift and type',
    module: 'headcount',
    permissions: ['headcount.read'],
    query: HeadcountQuerySchema,
    response: HeadcountSchema,
    handler: (context, { query }) => getHeadcount(context, query.siteId),
  }),
  defineOperation({
    operationId: 'listHeadcountUsers',
    method: 'get',
    path: '/headcount/users',
    summary: 'List the users behind a headcount figure',
    module: 'headcount',
    permissions: ['headcount.read'],
    query: HeadcountUserQuerySchema,
    response: HeadcountUserPageSchema,
    handler: (context, { query }) => listHeadcountUsers(context, query),
  }),
];
