import pg from 'pg';
import type { Logger } from 'pino';
import { createDatabase, type Database } from './database.ts';

export interface DatabasePool extends Database {
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction<Result>(operation: (database: Database) => Promise<Result>): Promise<Result>;
  /** Holds one connection, in autocommit mode, until `operation` settles. */
  reserveConnection<Result>(operation: (database: Database) => Promise<Result>): Promise<Result>;
  /** For libraries that take a pg pool. */
  pgPool: pg.Pool;
  close(): Promise<void>;
}

/** Dates stay strings, timestamps become ISO 8601 strings, and numeric types become numbers. */
function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger, poolSize = 10): DatabasePool {
  const pgPool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    // A new connection loads its caches and prepares its statements again, which would fall on the
    // first seconds of every shift change. Keep-alive packets stop a firewall from dropping idle ones.
    min: poolSize,
    keepAlive: true,
    keepAliveInitialDelayMillis: 60_000,
    connectionTimeoutMillis: 15_000,
    // JIT compilation takes longer than any query here. Starting a parallel worker takes longer
    // than reading a page, so the higher cost leaves parallel plans to the dashboards.
    options: '-c timezone=UTC -c jit=off -c parallel_setup_cost=10000',
    types: createTypeParsers(),
  });
  // Without listeners, a dropped connection is an unhandled 'error' event and ends the process.
  pgPool.on('error', (error) => logger.debug({ err: error }, 'idle database connection removed'));
  pgPool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });

  return {
    ...createDatabase(pgPool),
    async runTransaction(operation) {
      const client = await pgPool.connect();
      try {
        await client.query('BEGIN');
        const result = await operation(createDatabase(client));
        await client.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Passing an error to release() destroys the connection, which also rolls back.
        await client.query('ROLLBACK').then(
          () => client.release(),
          (rollbackError: Error) => client.release(rollbackError),
        );
        throw error;
      }
    },
    async reserveConnection(operation) {
      const client = await pgPool.connect();
      try {
        return await operation(createDatabase(client));
      } finally {
        client.release();
      }
    },
    pgPool,
    close: () => pgPool.end(),
  };
}
