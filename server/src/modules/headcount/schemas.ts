import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  DateSchema,
  IdSchema,
  SearchSchema,
  SiteReferenceSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { ShiftSchema } from '../organizations/schemas.ts';

const UserTypeSchema = z.enum(['employee', 'contractor']).openapi('HeadcountUserType');

const onSiteShape = { total: z.int(), employees: z.int(), contractors: z.int() };

const ShiftHeadcountSchema = z
  .object({
    shift: ShiftSchema,
    date: DateSchema.openapi({ description: 'Today, or yesterday while that shift still runs' }),
    startsAt: TimestampSchema,
    endsAt: TimestampSchema,
    isRunning: z.boolean(),
    ...onSiteShape,
    rostered: z.int().openapi({ description: 'Excludes users on a full day of leave' }),
  })
  .openapi('ShiftHeadcount');

const SiteHeadcountSchema = z
  .object({
    site: SiteReferenceSchema,
    ...onSiteShape,
    rostered: z.int().openapi({ description: 'For the shifts that are running' }),
    missedClockOuts: z.int().openapi({ description: 'That can still be regularized' }),
    shifts: z.array(ShiftHeadcountSchema),
  })
  .openapi('SiteHeadcount');
export type SiteHeadcount = z.infer<typeof SiteHeadcountSchema>;

export const HeadcountQuerySchema = z.object({ siteId: IdSchema.optional() });

export const HeadcountSchema = z
  .object({ asOf: TimestampSchema, sites: z.array(SiteHeadcountSchema) })
  .openapi('Headcount');
export type Headcount = z.infer<typeof HeadcountSchema>;

const HeadcountGroupSchema = z
  .enum(['on_site', 'rostered', 'missed_clock_out'])
  .openapi('HeadcountGroup');
export type HeadcountGroup = z.infer<typeof HeadcountGroupSchema>;

export const HeadcountUserQuerySchema = PageQuerySchema.extend({
  siteId: IdSchema.optional(),
  group: HeadcountGroupSchema.optional().openapi({ description: 'Defaults to `on_site`' }),
  shift: ShiftSchema.optional().openapi({
    description: 'For `rostered`, defaults to the shifts that are running',
  }),
  type: UserTypeSchema.optional(),
  search: SearchSchema.optional(),
});
export type HeadcountUserQuery = z.infer<typeof HeadcountUserQuerySchema>;

const HeadcountUserSchema = z
  .object({
    id: IdSchema.openapi({ description: 'Identifies the row: a user can miss several clock-outs' }),
    userId: IdSchema,
    displayName: z.string(),
    type: UserTypeSchema,
    contractorCompany: z.string().nullable(),
    trade: z.string().nullable(),
    phone: z.string().nullable(),
    site: SiteReferenceSchema,
    date: DateSchema,
    shift: ShiftSchema,
    recordId: IdSchema.nullable().openapi({ description: 'Null for a rostered user not on site' }),
    clockIn: TimestampSchema.nullable(),
  })
  .openapi('HeadcountUser');
export type HeadcountUser = z.infer<typeof HeadcountUserSchema>;

export const HeadcountUserPageSchema =
  createPageSchema(HeadcountUserSchema).openapi('HeadcountUserPage');
