import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

/** Applies the first `count` pending migrations in one transaction and returns their names. */
export async function applyMigrations(
  databaseUrl: string,
  logger: Logger,
  count = Infinity,
): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  return migrations.map((migration) => migration.name);
}
