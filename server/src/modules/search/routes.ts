import { defineOperation } from '../../http/operation.ts';
import { SearchQuerySchema, SearchResultsSchema } from './schemas.ts';
import { searchRecords } from './service.ts';

export const searchOperations = [
  defineOperation({
    operationId: 'searchRecords',
    method: 'get',
    path: '/search',
    summary: 'Search the records and users that the caller may read, by text or number',
    permissions: [],
    query: SearchQuerySchema,
    response: SearchResultsSchema,
    handler: (context, { query }) => searchRecords(context, query),
  }),
];
