import { z } from '@hono/zod-openapi';
import { IdSchema } from '../../http/schemas.ts';

const DirectoryUserSchema = z
  .object({
    id: IdSchema,
    displayName: z.string(),
    trade: z.string().nullable(),
    contractorCompany: z.string().nullable(),
    siteIds: z.array(IdSchema),
  })
  .openapi('DirectoryUser');
export type DirectoryUser = z.infer<typeof DirectoryUserSchema>;

export const DirectorySchema = z
  .object({ users: z.array(DirectoryUserSchema), nextCursor: z.string().nullable() })
  .openapi('Directory');
