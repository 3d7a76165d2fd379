import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createPool } from '../database/pool.ts';
import { parseEnvironment } from '../environment.ts';
import { ApiError } from '../errors/api-error.ts';
import { NameSchema } from '../http/schemas.ts';
import { createLogger } from '../logger.ts';
import { TimezoneSchema } from '../modules/organizations/schemas.ts';
import { UsernameSchema } from '../modules/users/username.ts';
import { createOrganization } from '../workflows/create-organization.ts';

const ArgumentsSchema = z.object({
  name: NameSchema,
  timezone: TimezoneSchema,
  'admin-username': UsernameSchema,
});

const { values } = parseArgs({
  options: {
    name: { type: 'string' },
    timezone: { type: 'string' },
    'admin-username': { type: 'string' },
  },
});
const parsedArguments = ArgumentsSchema.safeParse(values);
if (!parsedArguments.success) {
  console.error(z.prettifyError(parsedArguments.error));
  console.error('Usage: create-organization --name N --timezone Z --admin-username U');
  process.exit(2);
}

const { name, timezone, 'admin-username': adminUsername } = parsedArguments.data;
const environment = parseEnvironment(process.env);
const pool = createPool(environment.DATABASE_URL, createLogger(environment.LOG_LEVEL));
try {
  const { oneTimePassword } = await pool.runTransaction((database) =>
    createOrganization(database, { name, timezone, adminUsername }, new Date()),
  );
  console.log(`Created "${name}". One-time password of ${adminUsername}:\n${oneTimePassword}`);
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await pool.close();
}
