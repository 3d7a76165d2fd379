import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  DateSchema,
  IdSchema,
  NameSchema,
  QueryBooleanSchema,
  RequiredTextSchema,
  SearchSchema,
  SiteReferenceSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

export const DeviationStatusSchema = z
  .enum(['pending', 'approved', 'rejected', 'expired'])
  .openapi('DeviationStatus');
export type DeviationStatus = z.infer<typeof DeviationStatusSchema>;

const DeviationActionSchema = z
  .enum(['decide', 'changeApprover', 'renew'])
  .openapi('DeviationAction');
export type DeviationAction = z.infer<typeof DeviationActionSchema>;

export const NewDeviationSchema = z
  .object({
    id: IdSchema.optional(),
    siteId: IdSchema,
    standard: NameSchema,
    justification: RequiredTextSchema,
    compensatingControls: RequiredTextSchema,
    expiresAt: DateSchema,
    approverId: IdSchema.optional().openapi({
      description: 'Required unless the site has no eligible approver',
    }),
    previousId: IdSchema.optional().openapi({ description: 'The deviation that this one renews' }),
  })
  .openapi('NewDeviation');
export type NewDeviation = z.infer<typeof NewDeviationSchema>;

export const DeviationApproverChangeSchema = z
  .object({ approverId: IdSchema })
  .openapi('DeviationApproverChange');

export const DeviationFiltersSchema = z.object({
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  status: DeviationStatusSchema.optional(),
  expiringSoon: QueryBooleanSchema.optional(),
  requesterId: IdSchema.optional(),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
});
export type DeviationFilters = z.infer<typeof DeviationFiltersSchema>;

const deviationFields = {
  id: IdSchema,
  number: z.string(),
  site: SiteReferenceSchema,
  standard: z.string(),
  justification: z.string(),
  compensatingControls: z.string(),
  status: DeviationStatusSchema,
  expiresAt: DateSchema,
  expiringSoon: z.boolean().openapi({ description: 'Approved, and expires within 7 days' }),
  requester: UserReferenceSchema,
  approver: createNullableSchema(UserReferenceSchema),
  createdAt: TimestampSchema,
};

export const DeviationSchema = z.object(deviationFields).openapi('Deviation');
export type Deviation = z.infer<typeof DeviationSchema>;

export const DeviationPageSchema = createPageSchema(DeviationSchema).openapi('DeviationPage');

export const DeviationReferenceSchema = z
  .object({
    id: IdSchema,
    number: z.string(),
    status: DeviationStatusSchema,
    expiresAt: DateSchema,
  })
  .openapi('DeviationReference');

export const DeviationDetailSchema = z
  .object({
    ...deviationFields,
    decidedAt: TimestampSchema.nullable(),
    comment: z.string().nullable().openapi({ description: "The approver's comment" }),
    hasApprover: z.boolean().openapi({
      description: 'False when no approver is named, or the named one may no longer decide',
    }),
    previous: createNullableSchema(DeviationReferenceSchema),
    renewal: createNullableSchema(DeviationReferenceSchema),
    auditEvents: z.array(AuditEventSchema),
    allowedActions: z.array(DeviationActionSchema),
  })
  .openapi('DeviationDetail');
export type DeviationDetail = z.infer<typeof DeviationDetailSchema>;

const DeviationApproverSchema = z
  .object({
    id: IdSchema,
    displayName: z.string(),
    trade: z.string().nullable(),
    siteIds: z.array(IdSchema),
  })
  .openapi('DeviationApprover');
export type DeviationApprover = z.infer<typeof DeviationApproverSchema>;

export const DeviationApproverListSchema = z
  .object({ items: z.array(DeviationApproverSchema) })
  .openapi('DeviationApproverList');
