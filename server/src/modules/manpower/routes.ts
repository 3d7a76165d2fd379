import { createCsvResponse } from '../../http/csv.ts';
import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { MANPOWER_CSV_COLUMNS } from './csv-columns.ts';
import { selectManpowerPage, selectManpowerTotals } from './queries.ts';
import {
  ManpowerFiltersSchema,
  ManpowerListQuerySchema,
  ManpowerPageSchema,
  ManpowerTotalsSchema,
} from './schemas.ts';

export const manpowerOperations = [
  defineOperation({
    operationId: 'listManpower',
    method: 'get',
    path: '/manpower',
    summary: "List the enabled users of the caller's sites with their shift and on-site state",
    module: 'manpower',
    permissions: ['manpower.read'],
    query: ManpowerListQuerySchema,
    response: ManpowerPageSchema,
    handler: (context, { query }) => selectManpowerPage(context, query),
  }),
  defineOperation({
    operationId: 'getManpowerTotals',
    method: 'get',
    path: '/manpower/totals',
    summary: 'Count the users of the manpower list, by company and by trade',
    module: 'manpower',
    permissions: ['manpower.read'],
    query: ManpowerFiltersSchema,
    response: ManpowerTotalsSchema,
    handler: (context, { query }) => selectManpowerTotals(context, query),
  }),
  defineFileOperation({
    operationId: 'exportManpower',
    method: 'get',
    path: '/manpower/export',
    summary: 'Export the manpower list as CSV',
    module: 'manpower',
    permissions: ['manpower.read'],
    query: ManpowerFiltersSchema,
    mediaType: 'text/csv',
    handler: (context, { query }) =>
      createCsvResponse(context, MANPOWER_CSV_COLUMNS, (pageQuery) =>
        selectManpowerPage(context, { ...query, ...pageQuery }),
      ),
  }),
];
