import { defineOperation } from '../../http/operation.ts';
import { copyPreviousWeek, fillRosterPattern, setRosterCells } from './edit-service.ts';
import { getRoster } from './grid-service.ts';
import { selectOwnShifts } from './queries.ts';
import {
  OwnRosterSchema,
  RosterCellsInputSchema,
  RosterCopyInputSchema,
  RosterPatternInputSchema,
  RosterQuerySchema,
  RosterRangeSchema,
  RosterSchema,
  RosterUpdateSchema,
} from './schemas.ts';

export const rosterOperations = [
  defineOperation({
    operationId: 'getRoster',
    method: 'get',
    path: '/roster',
    summary: "Get a site's grid of users by date, with leave days and totals",
    module: 'roster',
    permissions: ['roster.edit'],
    query: RosterQuerySchema,
    response: RosterSchema,
    handler: (context, { query }) => getRoster(context, query),
  }),
  defineOperation({
    operationId: 'getOwnRoster',
    method: 'get',
    path: '/roster/mine',
    summary: "Get the caller's rostered shifts",
    module: 'roster',
    permissions: [],
    query: RosterRangeSchema,
    response: OwnRosterSchema,
    handler: async (context, { query }) => ({ shifts: await selectOwnShifts(context, query) }),
  }),
  defineOperation({
    operationId: 'setRosterCells',
    method: 'post',
    path: '/roster/cells',
    summary: 'Set or clear cells, and notify each affected user once',
    module: 'roster',
    permissions: ['roster.edit'],
    body: RosterCellsInputSchema,
    response: RosterUpdateSchema,
    handler: (context, { body }) => setRosterCells(context, body),
  }),
  defineOperation({
    operationId: 'copyPreviousRosterWeek',
    method: 'post',
    path: '/roster/copy-week',
    summary: 'Fill seven days from the seven days before them',
    module: 'roster',
    permissions: ['roster.edit'],
    body: RosterCopyInputSchema,
    response: RosterUpdateSchema,
    handler: (context, { body }) => copyPreviousWeek(context, body),
  }),
  defineOperation({
    operationId: 'fillRosterPattern',
    method: 'post',
    path: '/roster/fill-pattern',
    summary: 'Repeat a pattern of shifts over a range of dates',
    module: 'roster',
    permissions: ['roster.edit'],
    body: RosterPatternInputSchema,
    response: RosterUpdateSchema,
    handler: (context, { body }) => fillRosterPattern(context, body),
  }),
];
