import { defineOperation } from '../../http/operation.ts';
import { HomeSchema } from './schemas.ts';
import { getHome } from './service.ts';

export const homeOperations = [
  defineOperation({
    operationId: 'getHome',
    method: 'get',
    path: '/home',
    summary: 'Get everything that the Home screen shows',
    permissions: [],
    response: HomeSchema,
    handler: getHome,
  }),
];
