import { z } from '@hono/zod-openapi';
import sql, { empty, type Sql } from 'sql-template-tag';
import { ApiError } from '../errors/api-error.ts';

export const PageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});
export type PageQuery = z.infer<typeof PageQuerySchema>;

/** For a list that phones download whole, to use offline. Its pages are larger, and optional. */
export const DownloadQuerySchema = PageQuerySchema.extend({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(500)
    .optional()
    .openapi({ description: 'Without it, the response holds every row' }),
});
export type DownloadQuery = z.infer<typeof DownloadQuerySchema>;

/** The `LIMIT` clause whose rows `createPage` takes. */
export function buildDownloadLimit({ limit }: DownloadQuery): Sql {
  return limit === undefined ? empty : sql`LIMIT ${limit + 1}`;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from `rows`, which were selected with `LIMIT limit + 1`. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => (string | number | boolean)[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}

/** Returns the sort key that `createPage` encoded, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'INVALID_INPUT', 'cursor is not a nextCursor of this list', {
      field: 'cursor',
    });
  }
}
