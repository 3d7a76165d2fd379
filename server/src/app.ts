import { Hono } from 'hono';
import type { Dependencies } from './dependencies.ts';
import { NotFoundError } from './errors/api-error.ts';
import { handleError } from './http/error-handler.ts';
import type { HonoEnvironment } from './http/hono-environment.ts';
import { logRequest } from './http/request-logging.ts';
import { createRouter } from './http/router.ts';
import { operationsByTag } from './operations.ts';

export function createApp(dependencies: Dependencies): Hono<HonoEnvironment> {
  const app = new Hono<HonoEnvironment>();
  app.use((c, next) => {
    c.set('dependencies', dependencies);
    c.header('Cache-Control', 'no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    return next();
  });
  app.use(logRequest);
  app.route('/', createRouter(operationsByTag));
  app.notFound((c) => handleError(new NotFoundError('route', `${c.req.method} ${c.req.path}`), c));
  app.onError(handleError);
  return app;
}
