import { z } from '@hono/zod-openapi';
import {
  createNullableSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  MAX_NAME_LENGTH,
  NameSchema,
  SearchSchema,
  SiteReferenceSchema,
  TextSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

const MAX_CHECK_IN_COUNT = 200;

const MusterKindSchema = z.enum(['drill', 'emergency']).openapi('MusterKind');
const MusterStatusSchema = z.enum(['running', 'ended']).openapi('MusterStatus');

/** In the order of the roll call. */
export const MusterEntryStatusSchema = z
  .enum(['missing', 'unconfirmed', 'self_reported', 'confirmed', 'off_site'])
  .openapi('MusterEntryStatus', {
    description: '`missing` is known to be on site, and `unconfirmed` may be',
  });

const CheckInStatusSchema = z.enum(['safe', 'off_site', 'missing']).openapi('MusterCheckInStatus');

export const NewMusterSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema,
    kind: MusterKindSchema,
    instructions: TextSchema.optional(),
    suspendPermits: z.boolean(),
  })
  .openapi('NewMuster');
export type NewMuster = z.infer<typeof NewMusterSchema>;

const ENTRY_WRITE_FIELDS = {
  capturedAt: TimestampSchema.optional(),
  affectedOnly: z.boolean().optional().openapi({
    description:
      'Keeps the response small: `entries` holds only the people of this request and the caller, and `auditEvents` is empty',
  }),
};

export const MusterSelfReportSchema = z.object(ENTRY_WRITE_FIELDS).openapi('MusterSelfReport');
export type MusterSelfReport = z.infer<typeof MusterSelfReportSchema>;

export const NewMusterCheckInSchema = z
  .object({
    personIds: z.array(IdSchema).min(1).max(MAX_CHECK_IN_COUNT).openapi({
      description: 'Listed people, or users of the site, who then join the list',
    }),
    status: CheckInStatusSchema,
    ...ENTRY_WRITE_FIELDS,
  })
  .openapi('NewMusterCheckIn');
export type NewMusterCheckIn = z.infer<typeof NewMusterCheckInSchema>;

export const NewMusterVisitorSchema = z
  .object({
    id: IdSchema.optional(),
    name: NameSchema,
    company: createTextSchema(MAX_NAME_LENGTH).optional(),
    phone: createTextSchema(MAX_NAME_LENGTH).optional(),
    safe: z.boolean().openapi({ description: 'The visitor is at the muster point' }),
    ...ENTRY_WRITE_FIELDS,
  })
  .openapi('NewMusterVisitor');
export type NewMusterVisitor = z.infer<typeof NewMusterVisitorSchema>;

export const MusterEndSchema = z
  .object({
    acknowledgedUnaccountedCount: z.int32().min(0).openapi({
      description: 'The `unaccountedCount` that the user saw. A higher actual count answers 409.',
    }),
    comment: TextSchema.optional().openapi({ description: 'Required if anyone is unaccounted' }),
  })
  .openapi('MusterEnd');
export type MusterEnd = z.infer<typeof MusterEndSchema>;

export const MusterFiltersSchema = z.object({
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
  kind: MusterKindSchema.optional(),
  status: MusterStatusSchema.optional(),
});
export type MusterFilters = z.infer<typeof MusterFiltersSchema>;

export const MusterSummarySchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    kind: MusterKindSchema,
    status: MusterStatusSchema,
    siteId: IdSchema,
    site: SiteReferenceSchema,
    instructions: z.string(),
    starter: UserReferenceSchema,
    startedAt: TimestampSchema,
    endedAt: TimestampSchema.nullable(),
    totalCount: z.int(),
    missingCount: z.int(),
    unconfirmedCount: z.int(),
    selfReportedCount: z.int(),
    confirmedCount: z.int(),
    offSiteCount: z.int(),
    unaccountedCount: z.int().openapi({ description: 'Missing, unconfirmed and self-reported' }),
    allClearAt: TimestampSchema.nullable().openapi({
      description: 'Set only while the list is not empty and a supervisor has confirmed everyone',
    }),
  })
  .openapi('MusterSummary');
export type MusterSummary = z.infer<typeof MusterSummarySchema>;

const MusterEntrySchema = z
  .object({
    personId: IdSchema,
    displayName: z.string(),
    company: z.string().nullable(),
    trade: z.string().nullable(),
    phone: z.string().nullable(),
    source: z
      .enum([
        'clocked_in',
        'late_clock_in',
        'missed_clock_out',
        'permit_crew',
        'rostered',
        'check_in',
        'visitor',
      ])
      .openapi('MusterEntrySource'),
    status: MusterEntryStatusSchema,
    selfReportedAt: TimestampSchema.nullable(),
    checkedInAt: TimestampSchema.nullable(),
    checkInRecorder: createNullableSchema(UserReferenceSchema),
    checkInRecordedOffline: z.boolean(),
    permits: z.array(
      z
        .object({
          id: IdSchema,
          number: z.string(),
          title: z.string(),
          location: z.string(),
          lat: z.number(),
          lng: z.number(),
        })
        .openapi('MusterPermit'),
    ),
    checksum: z.int().openapi({ description: 'Changes with any other field of the entry' }),
  })
  .openapi('MusterEntry');
export type MusterEntry = z.infer<typeof MusterEntrySchema>;

const MusterActionSchema = z
  .enum(['reportSafe', 'checkIn', 'addVisitor', 'suspendPermits', 'end'])
  .openapi('MusterAction');

export const MusterSchema = z
  .object({
    ...MusterSummarySchema.shape,
    ender: createNullableSchema(UserReferenceSchema),
    endComment: z.string().nullable(),
    suspendedPermitCount: z.int(),
    unsuspendedPermitCount: z.int().openapi({ description: 'Live permits of a running muster' }),
    ownEntry: createNullableSchema(MusterEntrySchema),
    entries: z.array(MusterEntrySchema).nullable().openapi({
      description: 'The missing first. Null for a user who may not read the roll call.',
    }),
    rollCallCursor: z.string().nullable().openapi({
      description: 'Send it as `since` to get later changes. Null without the whole roll call.',
    }),
    auditEvents: z.array(AuditEventSchema),
    allowedActions: z.array(MusterActionSchema),
  })
  .openapi('Muster');
export type Muster = z.infer<typeof MusterSchema>;

export const MusterChangesQuerySchema = z.object({
  since: z
    .string()
    .regex(/^[1-9]\d{0,17}$/)
    .optional()
    .openapi({
      description: 'The last `rollCallCursor`. Without it, `entries` is the whole roll call.',
    }),
});

export const MusterChangesSchema = z
  .object({
    ...MusterSchema.omit({ auditEvents: true }).shape,
    rollCallChecksum: z.int().openapi({
      description:
        'The sum of `checksum` over the whole roll call. If the merged entries give another sum, read again without `since`.',
    }),
  })
  .openapi('MusterChanges');
export type MusterChanges = z.infer<typeof MusterChangesSchema>;
