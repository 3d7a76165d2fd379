import { applyMigrations } from '../database/migrations.ts';
import { parseEnvironment } from '../environment.ts';
import { createLogger } from '../logger.ts';

const environment = parseEnvironment(process.env);
const names = await applyMigrations(environment.DATABASE_URL, createLogger(environment.LOG_LEVEL));
console.log(names.length > 0 ? `Applied: ${names.join(', ')}` : 'No pending migrations');
