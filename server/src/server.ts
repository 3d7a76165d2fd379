import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { serve } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Dependencies } from './dependencies.ts';
import type { Environment } from './environment.ts';
import type { HonoEnvironment } from './http/hono-environment.ts';
import { startScheduler } from './jobs/scheduler.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Serves `app` and runs the jobs until SIGINT or SIGTERM, then finishes the work in progress. */
export async function runServer(
  app: Hono<HonoEnvironment>,
  dependencies: Dependencies,
  { HOST, PORT }: Environment,
): Promise<void> {
  const { logger, pool } = dependencies;
  const server = serve({ fetch: app.fetch, hostname: HOST, port: PORT });
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  await once(server, 'listening');
  const stopScheduler = startScheduler(dependencies);
  logger.info({ port: PORT }, 'server listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  logger.info('server stopping');
  setTimeout(() => {
    logger.error(`shutdown exceeded SHUTDOWN_TIMEOUT_MS (${SHUTDOWN_TIMEOUT_MS})`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // close() ends only idle connections, and a busy keep-alive connection may never become idle.
  server.prependListener('request', (_request, response: ServerResponse) => {
    response.setHeader('Connection', 'close');
  });
  // Nor does it end one that a browser or proxy opened ahead of time and has not used.
  for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  await Promise.all([once(server.close(), 'close'), stopScheduler()]);
  await pool.close();
}
