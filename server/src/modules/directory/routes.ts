import { defineOperation } from '../../http/operation.ts';
import { selectDirectoryUsers } from './queries.ts';
import { DirectorySchema } from './schemas.ts';

export const directoryOperations = [
  defineOperation({
    operationId: 'getDirectory',
    method: 'get',
    path: '/directory',
    summary: "Get the enabled users of the caller's sites, unpaged, for offline pickers",
    permissions: [],
    response: DirectorySchema,
    handler: async (context) => ({ users: await selectDirectoryUsers(context) }),
  }),
];
