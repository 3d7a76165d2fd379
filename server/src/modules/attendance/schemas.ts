import { z } from '@hono/zod-openapi';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  MAX_CREW_SIZE,
  SiteReferenceSchema,
  TextSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { ShiftSchema } from '../organizations/schemas.ts';

const ClockDirectionSchema = z.enum(['in', 'out']).openapi('ClockDirection');

export const ClockEventSchema = z
  .object({
    direction: ClockDirectionSchema,
    siteId: IdSchema,
    lat: LatitudeSchema,
    lng: LongitudeSchema,
    accuracyM: z.number().min(0).optional(),
    mocked: z.boolean().optional(),
    manualPin: z.boolean().optional(),
    offsiteReason: TextSchema.optional(),
    capturedAt: TimestampSchema.optional(),
  })
  .openapi('ClockEvent');
export type ClockEvent = z.infer<typeof ClockEventSchema>;

const PositionFlagSchema = z
  .enum(['outside_geofence', 'low_accuracy', 'mocked', 'manual_pin'])
  .openapi('PositionFlag');
export type PositionFlag = z.infer<typeof PositionFlagSchema>;

const ClockPositionSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number().nullable(),
    distanceM: z.number(),
    flags: z.array(PositionFlagSchema),
  })
  .openapi('ClockPosition');
export type ClockPosition = z.infer<typeof ClockPositionSchema>;

const ClockEvidenceSchema = z
  .object({
    position: createNullableSchema(ClockPositionSchema),
    reason: z.string().nullable(),
    recordedOffline: z.boolean(),
    receivedAt: TimestampSchema,
    recordedBy: createNullableSchema(UserReferenceSchema).openapi({
      description: 'The supervisor who clocked for the user',
    }),
  })
  .openapi('ClockEvidence');
export type ClockEvidence = z.infer<typeof ClockEvidenceSchema>;

export const AttendanceRecordSchema = z
  .object({
    id: IdSchema,
    userId: IdSchema,
    siteId: IdSchema,
    site: SiteReferenceSchema,
    date: DateSchema,
    shift: ShiftSchema,
    status: z.enum(['present', 'regularized']),
    clockIn: TimestampSchema,
    clockOut: TimestampSchema.nullable(),
    missedClockOut: z.boolean(),
    inLat: z.number().nullable(),
    inLng: z.number().nullable(),
    offsiteReason: z.string().nullable(),
    inEvidence: createNullableSchema(ClockEvidenceSchema),
    outEvidence: createNullableSchema(ClockEvidenceSchema),
  })
  .openapi('AttendanceRecord');
export type AttendanceRecord = z.infer<typeof AttendanceRecordSchema>;

export const AttendanceStateSchema = z
  .object({
    openRecord: createNullableSchema(AttendanceRecordSchema),
    lastRecord: createNullableSchema(AttendanceRecordSchema).openapi({
      description: 'The latest record of the last 30 days, when none is open',
    }),
    missedClockOutDate: DateSchema.nullable().openapi({
      description: 'The latest day with a missed clock-out and no pending regularization',
    }),
    shift: createNullableSchema(
      z
        .object({
          date: DateSchema,
          shift: ShiftSchema,
          startsAt: TimestampSchema,
          endsAt: TimestampSchema,
        })
        .openapi('ShiftPeriod'),
    ).openapi({ description: "The open record's shift, or else the rostered one" }),
  })
  .openapi('AttendanceState');
export type AttendanceState = z.infer<typeof AttendanceStateSchema>;

export const CrewClockEventSchema = z
  .object({
    direction: ClockDirectionSchema,
    siteId: IdSchema,
    userIds: z.array(IdSchema).min(1).max(MAX_CREW_SIZE),
    capturedAt: TimestampSchema.optional(),
  })
  .openapi('CrewClockEvent');
export type CrewClockEvent = z.infer<typeof CrewClockEventSchema>;

export const CrewClockSkipCodeSchema = z
  .enum(['ALREADY_CLOCKED_IN', 'NOT_CLOCKED_IN', 'CLOCK_OUT_BEFORE_CLOCK_IN', 'ATTENDANCE_OVERLAP'])
  .openapi('CrewClockSkipCode');

export const CrewClockResultSchema = z
  .object({
    records: z.array(AttendanceRecordSchema),
    skipped: z.array(
      z
        .object({ user: UserReferenceSchema, code: CrewClockSkipCodeSchema })
        .openapi('CrewClockSkip'),
    ),
  })
  .openapi('CrewClockResult');
export type CrewClockResult = z.infer<typeof CrewClockResultSchema>;
