import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { recordClockEvent } from './clock-service.ts';
import { recordCrewClockEvent } from './crew-service.ts';
import {
  AttendanceDayDetailSchema,
  AttendanceDayParamsSchema,
  AttendanceHistoryQuerySchema,
  AttendanceHistorySchema,
  AttendanceRecordDetailSchema,
  AttendanceUserQuerySchema,
  TeamDayQuerySchema,
  TeamDaySchema,
  TimesheetQuerySchema,
} from './day-schemas.ts';
import { getAttendanceDay, getAttendanceHistory, getAttendanceRecord } from './history-service.ts';
import {
  AttendanceRecordSchema,
  ClockEventSchema,
  CrewClockEventSchema,
  CrewClockResultSchema,
} from './schemas.ts';
import { getTeamDay } from './team-service.ts';
import { exportTimesheet } from './timesheet-service.ts';

export const attendanceOperations = [
  defineOperation({
    operationId: 'recordClockEvent',
    method: 'post',
    path: '/attendance/clock',
    summary: 'Clock the caller in or out',
    module: 'attendance',
    permissions: ['attendance.clock'],
    body: ClockEventSchema,
    response: AttendanceRecordSchema,
    handler: (context, { body }) => recordClockEvent(context, body),
  }),
  defineOperation({
    operationId: 'recordCrewClockEvent',
    method: 'post',
    path: '/attendance/clock-crew',
    summary: 'Clock several other users in or out',
    module: 'attendance',
    permissions: ['attendance.supervise'],
    body: CrewClockEventSchema,
    response: CrewClockResultSchema,
    handler: (context, { body }) => recordCrewClockEvent(context, body),
  }),
  defineOperation({
    operationId: 'getAttendanceHistory',
    method: 'get',
    path: '/attendance/history',
    summary: "Get every day of a user's month, with its records",
    module: 'attendance',
    permissions: [],
    query: AttendanceHistoryQuerySchema,
    response: AttendanceHistorySchema,
    handler: (context, { query }) => getAttendanceHistory(context, query),
  }),
  defineOperation({
    operationId: 'getAttendanceDay',
    method: 'get',
    path: '/attendance/days/{date}',
    summary: "Get a user's day, with its records and their audit events",
    module: 'attendance',
    permissions: [],
    params: AttendanceDayParamsSchema,
    query: AttendanceUserQuerySchema,
    response: AttendanceDayDetailSchema,
    handler: (context, { params, query }) => getAttendanceDay(context, params.date, query.userId),
  }),
  defineOperation({
    operationId: 'getAttendanceRecord',
    method: 'get',
    path: '/attendance/records/{id}',
    summary: 'Get an attendance record',
    module: 'attendance',
    permissions: [],
    params: IdParamsSchema,
    response: AttendanceRecordDetailSchema,
    handler: (context, { params }) => getAttendanceRecord(context, params.id),
  }),
  defineOperation({
    operationId: 'getTeamDay',
    method: 'get',
    path: '/attendance/team',
    summary: "List one day of the caller's team or site, with the count of each filter",
    module: 'attendance',
    permissions: ['attendance.supervise'],
    query: TeamDayQuerySchema,
    response: TeamDaySchema,
    handler: (context, { query }) => getTeamDay(context, query),
  }),
  defineFileOperation({
    operationId: 'exportTimesheet',
    method: 'get',
    path: '/attendance/export',
    summary: "Export a month's timesheet as CSV",
    module: 'attendance',
    permissions: ['attendance.supervise'],
    query: TimesheetQuerySchema,
    mediaType: 'text/csv',
    handler: (context, { query }) => exportTimesheet(context, query),
  }),
];
