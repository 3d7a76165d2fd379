import { defineOperation } from '../../http/operation.ts';
import { recordClockEvent } from './clock-service.ts';
import { AttendanceRecordSchema, ClockEventSchema } from './schemas.ts';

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
];
