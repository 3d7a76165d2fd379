import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/lanyard_dev';

const DUPLICATE_DATABASE = '42P04';

/** The URL of `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

async function runMaintenanceCommand(databaseUrl: string, buildCommand: (name: string) => string) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query(buildCommand(pg.escapeIdentifier(databaseName)));
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runMaintenanceCommand(
      databaseUrl,
      (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE)) throw error;
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceCommand(
    databaseUrl,
    (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
