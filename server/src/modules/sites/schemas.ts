import { z } from '@hono/zod-openapi';
import { IdSchema } from '../../http/schemas.ts';

export const SiteSchema = z
  .object({ id: IdSchema, name: z.string(), lat: z.number(), lng: z.number(), radiusM: z.int() })
  .openapi('Site');
export type Site = z.infer<typeof SiteSchema>;
