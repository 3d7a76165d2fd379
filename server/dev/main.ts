import { existsSync } from 'node:fs';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp } from '../src/app.ts';
import { applyMigrations } from '../src/database/migrations.ts';
import { createPool } from '../src/database/pool.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { parseEnvironment } from '../src/environment.ts';
import type { HonoEnvironment } from '../src/http/hono-environment.ts';
import { createAssistantModel } from '../src/integrations/assistant-model.ts';
import { createDirectoryPhotoStorage } from '../src/integrations/photo-storage.ts';
import { createLogger } from '../src/logger.ts';
import { runServer } from '../src/server.ts';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databases.ts';
import { createFakeAssistantModel } from './fake-assistant-model.ts';
import { createFakePushSender } from './fake-push-sender.ts';
import { printTestLogins } from './seed/logins.ts';
import { seedDatabaseOnce } from './seed/seed.ts';

if (existsSync('.env')) process.loadEnvFile();
const environment = parseEnvironment({ DATABASE_URL: DEFAULT_DATABASE_URL, ...process.env });
const logger = createLogger(environment.LOG_LEVEL);

try {
  await createDatabaseIfMissing(environment.DATABASE_URL);
} catch (error) {
  const { username, host, pathname } = new URL(environment.DATABASE_URL);
  const cause = error instanceof AggregateError ? error.errors[0] : error;
  console.error(`Cannot use PostgreSQL at ${username}@${host}${pathname} (${cause}).`);
  console.error('Start it, or set DATABASE_URL in the environment or in server/.env.');
  process.exit(1);
}
await applyMigrations(environment.DATABASE_URL, logger);

const dependencies: Dependencies = {
  pool: createPool(environment.DATABASE_URL, logger, environment.DATABASE_POOL_SIZE),
  logger,
  getCurrentTime: () => new Date(),
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  integrations: {
    photoStorage: createDirectoryPhotoStorage(environment.UPLOAD_DIRECTORY),
    pushSender: createFakePushSender(logger),
    assistantModel: createAssistantModel(environment) ?? createFakeAssistantModel(),
  },
};
if (!process.argv.includes('--no-seed')) {
  await seedDatabaseOnce(dependencies);
  printTestLogins();
}

// The browser preview runs on another origin. Phones do not use CORS.
const app = new Hono<HonoEnvironment>().use(cors()).mount('/', createApp(dependencies).fetch, {
  replaceRequest: false,
});
await runServer(app, dependencies, environment);
