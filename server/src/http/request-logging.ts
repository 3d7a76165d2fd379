import { randomUUID } from 'node:crypto';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { HonoEnvironment } from './hono-environment.ts';

/** Logs one line a request. It names the route pattern, never the URL, headers or body. */
export const logRequest = createMiddleware<HonoEnvironment>(async (c, next) => {
  const startTime = performance.now();
  const requestId = randomUUID();
  c.set('logger', c.var.dependencies.logger.child({ requestId }));
  c.header('X-Request-Id', requestId);
  await next();
  if (c.var.isAnonymous) return;
  c.var.logger.info(
    {
      method: c.req.method,
      route: routePath(c),
      status: c.res.status,
      durationMs: Math.round(performance.now() - startTime),
      userId: c.var.userId,
    },
    'request completed',
  );
});
