import type { Permission } from '../../access/permissions.ts';
import { createCsvResponse } from '../../http/csv.ts';
import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { leaveBalanceOperations } from './balance-routes.ts';
import { LEAVE_REQUEST_CSV_COLUMNS } from './csv-columns.ts';
import { selectLeaveRequestPage } from './request-queries.ts';
import {
  cancelLeaveRequest,
  createLeaveRequest,
  getLeaveCost,
  getLeaveRequest,
} from './request-service.ts';
import {
  CreatedLeaveRequestSchema,
  LeaveCostQuerySchema,
  LeaveCostSchema,
  LeaveRequestFiltersSchema,
  LeaveRequestListQuerySchema,
  LeaveRequestPageSchema,
  LeaveRequestSchema,
  NewLeaveRequestSchema,
} from './schemas.ts';

const READ_PERMISSIONS: Permission[] = ['leave.request', 'leave.decide', 'admin.manage'];

export const leaveOperations = [
  ...leaveBalanceOperations,
  defineOperation({
    operationId: 'listLeaveRequests',
    method: 'get',
    path: '/leave-requests',
    summary: 'List leave requests, latest start first',
    module: 'leave',
    permissions: READ_PERMISSIONS,
    query: LeaveRequestListQuerySchema,
    response: LeaveRequestPageSchema,
    handler: (context, { query }) => selectLeaveRequestPage(context, query),
  }),
  defineFileOperation({
    operationId: 'exportLeaveRequests',
    method: 'get',
    path: '/leave-requests/export',
    summary: 'Export leave requests as CSV, without their reasons',
    module: 'leave',
    permissions: READ_PERMISSIONS,
    query: LeaveRequestFiltersSchema,
    mediaType: 'text/csv',
    handler: (context, { query }) =>
      createCsvResponse(context, LEAVE_REQUEST_CSV_COLUMNS, (pageQuery) =>
        selectLeaveRequestPage(context, { ...query, ...pageQuery }),
      ),
  }),
  defineOperation({
    operationId: 'getLeaveCost',
    method: 'get',
    path: '/leave-requests/cost',
    summary: 'Calculate the days that a request would cost the caller',
    module: 'leave',
    permissions: ['leave.request'],
    query: LeaveCostQuerySchema,
    response: LeaveCostSchema,
    handler: (context, { query }) => getLeaveCost(context, query),
  }),
  defineOperation({
    operationId: 'createLeaveRequest',
    method: 'post',
    path: '/leave-requests',
    summary: 'Request leave',
    module: 'leave',
    permissions: ['leave.request'],
    body: NewLeaveRequestSchema,
    response: CreatedLeaveRequestSchema,
    handler: (context, { body }) => createLeaveRequest(context, body),
  }),
  defineOperation({
    operationId: 'getLeaveRequest',
    method: 'get',
    path: '/leave-requests/{id}',
    summary: 'Get a leave request',
    module: 'leave',
    permissions: READ_PERMISSIONS,
    params: IdParamsSchema,
    response: LeaveRequestSchema,
    handler: (context, { params }) => getLeaveRequest(context, params.id),
  }),
  defineOperation({
    operationId: 'cancelLeaveRequest',
    method: 'post',
    path: '/leave-requests/{id}/cancel',
    summary: "Cancel the caller's pending request",
    module: 'leave',
    permissions: ['leave.request'],
    params: IdParamsSchema,
    response: LeaveRequestSchema,
    handler: (context, { params }) => cancelLeaveRequest(context, params.id),
  }),
];
