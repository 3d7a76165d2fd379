import { z } from '@hono/zod-openapi';
import type { RequestContext } from '../../context.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { TimestampSchema } from '../../http/schemas.ts';
import { selectAuditLog } from './log-queries.ts';
import type { AuditLogQuery } from './log-schemas.ts';

export async function listAuditLog(context: RequestContext, query: AuditLogQuery) {
  const before = decodeCursor(query.cursor, z.tuple([TimestampSchema, z.int()]));
  const rows = await selectAuditLog(context, query, before);
  return createPage(rows, query.limit, (event) => [event.at, event.id]);
}
