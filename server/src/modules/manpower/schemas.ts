import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  IdSchema,
  QueryBooleanSchema,
  SearchSchema,
  SiteReferenceSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';
import { UserTypeSchema } from '../auth/schemas.ts';

const ManpowerShiftSchema = z.enum(['A', 'B', 'C', 'off']).openapi('ManpowerShift');

export const ManpowerFiltersSchema = z.object({
  scope: z.enum(['team', 'site']).default('site'),
  siteId: IdSchema.optional(),
  search: SearchSchema.optional(),
  type: UserTypeSchema.optional(),
  contractorCompany: SearchSchema.optional().openapi({ description: 'Empty selects no company' }),
  trade: SearchSchema.optional().openapi({ description: 'Empty selects no trade' }),
  shift: ManpowerShiftSchema.optional(),
  onSite: QueryBooleanSchema.optional(),
});
export type ManpowerFilters = z.infer<typeof ManpowerFiltersSchema>;

export const ManpowerListQuerySchema = ManpowerFiltersSchema.extend(PageQuerySchema.shape);
export type ManpowerListQuery = z.infer<typeof ManpowerListQuerySchema>;

const ManpowerUserSchema = z
  .object({
    id: IdSchema,
    displayName: z.string(),
    type: UserTypeSchema,
    contractorCompany: z.string().nullable(),
    trade: z.string().nullable(),
    phone: z.string().nullable(),
    supervisor: createNullableSchema(UserReferenceSchema),
    shift: createNullableSchema(ManpowerShiftSchema).openapi({
      description: "The shift of the open attendance record, or else today's on the roster",
    }),
    onLeave: z.boolean(),
    currentSite: createNullableSchema(SiteReferenceSchema).openapi({
      description: 'Where the user is clocked in, among the sites in view',
    }),
    onSiteSince: TimestampSchema.nullable(),
  })
  .openapi('ManpowerUser');
export type ManpowerUser = z.infer<typeof ManpowerUserSchema>;

export const ManpowerPageSchema = createPageSchema(ManpowerUserSchema).openapi('ManpowerPage');

const ManpowerGroupSchema = z
  .object({ name: z.string().nullable(), userCount: z.int(), onSiteCount: z.int() })
  .openapi('ManpowerGroup');

export const ManpowerTotalsSchema = z
  .object({
    userCount: z.int(),
    employeeCount: z.int(),
    contractorCount: z.int(),
    onSiteCount: z.int(),
    onLeaveCount: z.int(),
    companies: z.array(ManpowerGroupSchema),
    trades: z.array(ManpowerGroupSchema),
  })
  .openapi('ManpowerTotals');
export type ManpowerTotals = z.infer<typeof ManpowerTotalsSchema>;
