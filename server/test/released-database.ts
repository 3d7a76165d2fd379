import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../dev/databases.ts';
import { applyMigrations } from '../src/database/migrations.ts';
import { createPool } from '../src/database/pool.ts';
import { createLogger } from '../src/logger.ts';

const RELEASED_MIGRATION_COUNT = 19;

/** A new database with the schema of 1.0.0 and the rows of fixtures/release-1.0.0.sql. */
export async function createReleasedDatabase() {
  const databaseName = `lanyard_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(inject('databaseUrl'), databaseName);
  const logger = createLogger('silent');
  await createDatabaseIfMissing(databaseUrl);
  await applyMigrations(databaseUrl, logger, RELEASED_MIGRATION_COUNT);
  const pool = createPool(databaseUrl, logger);
  await pool.pgPool.query(
    await readFile(new URL('fixtures/release-1.0.0.sql', import.meta.url), 'utf8'),
  );

  return {
    pool,
    applyPendingMigrations: () => applyMigrations(databaseUrl, logger),
    async drop() {
      await pool.close();
      await dropDatabase(databaseUrl);
    },
  };
}
