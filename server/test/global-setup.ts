import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/databases.ts';
import { applyMigrations } from '../src/database/migrations.ts';
import { createLogger } from '../src/logger.ts';

export default async function createTestDatabase(project) {
  if (existsSync('.env')) process.loadEnvFile();
  const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const databaseUrl = replaceDatabaseName(serverUrl, `lanyard_test_${randomUUID().slice(0, 8)}`);
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-uploads-'));
  await createDatabaseIfMissing(databaseUrl);
  await applyMigrations(databaseUrl, createLogger('silent'));
  project.provide('databaseUrl', databaseUrl);
  project.provide('uploadDirectory', uploadDirectory);

  return async () => {
    await dropDatabase(databaseUrl);
    await rm(uploadDirectory, { recursive: true });
  };
}
