import { z } from '@hono/zod-openapi';
import sql from 'sql-template-tag';
import type { Operation } from './operation.ts';

export const healthOperation: Operation = {
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check that the server can reach its database',
  response: z.object({ status: z.literal('ok') }).openapi('Health'),
  access: null,
  async handleRequest(c) {
    await c.var.dependencies.pool.execute(sql`SELECT 1`);
    return c.json({ status: 'ok' });
  },
};
