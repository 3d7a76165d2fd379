import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  NameSchema,
  QueryBooleanSchema,
  SearchSchema,
  VersionSchema,
} from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

const DEFAULT_RADIUS_M = 300;
const RadiusSchema = z.int().min(10).max(50_000);

export const SiteSchema = z
  .object({ id: IdSchema, name: z.string(), lat: z.number(), lng: z.number(), radiusM: z.int() })
  .openapi('Site');
export type Site = z.infer<typeof SiteSchema>;

const SiteListItemSchema = z
  .object({
    ...SiteSchema.shape,
    disabled: z.boolean(),
    userCount: z.int().openapi({ description: 'Enabled members of the site' }),
  })
  .openapi('SiteListItem');
export type SiteListItem = z.infer<typeof SiteListItemSchema>;

export const SitePageSchema = createPageSchema(SiteListItemSchema).openapi('SitePage');

export const SiteDetailSchema = z
  .object({
    ...SiteListItemSchema.shape,
    version: z.int(),
    allowedActions: z.array(z.enum(['edit', 'disable', 'enable']).openapi('SiteAction')),
    auditEvents: z.array(AuditEventSchema),
  })
  .openapi('SiteDetail');
export type SiteDetail = z.infer<typeof SiteDetailSchema>;

export const SiteListQuerySchema = PageQuerySchema.extend({
  search: SearchSchema.optional(),
  disabled: QueryBooleanSchema.optional(),
});
export type SiteListQuery = z.infer<typeof SiteListQuerySchema>;

const SiteFieldsSchema = z.object({
  name: NameSchema,
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  radiusM: RadiusSchema,
});

export const NewSiteSchema = SiteFieldsSchema.extend({
  radiusM: RadiusSchema.default(DEFAULT_RADIUS_M),
}).openapi('NewSite');
export type NewSite = z.infer<typeof NewSiteSchema>;

export const SiteChangesSchema = SiteFieldsSchema.partial()
  .extend({ version: VersionSchema })
  .openapi('SiteChanges');
export type SiteChanges = z.infer<typeof SiteChangesSchema>;
