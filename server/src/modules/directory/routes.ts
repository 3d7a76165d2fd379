import { defineOperation } from '../../http/operation.ts';
import { DownloadQuerySchema } from '../../http/pagination.ts';
import { selectDirectoryPage } from './queries.ts';
import { DirectorySchema } from './schemas.ts';

export const directoryOperations = [
  defineOperation({
    operationId: 'getDirectory',
    method: 'get',
    path: '/directory',
    summary: "Get the enabled users of the caller's sites, for offline pickers",
    permissions: [],
    query: DownloadQuerySchema,
    response: DirectorySchema,
    async handler(context, { query }) {
      const { items, nextCursor } = await selectDirectoryPage(context, query);
      return { users: items, nextCursor };
    },
  }),
];
