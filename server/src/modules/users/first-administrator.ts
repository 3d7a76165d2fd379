import sql from 'sql-template-tag';
import type { Database } from '../../database/database.ts';
import type { OneTimePassword } from '../auth/passwords.ts';
import { mapUsernameConflict } from './username.ts';

export async function insertFirstAdministrator(
  database: Database,
  user: { orgId: string; username: string; oneTimePassword: OneTimePassword; now: Date },
): Promise<string> {
  const { orgId, username, oneTimePassword, now } = user;
  const insert = database.queryRow<{ id: string }>(sql`
    INSERT INTO users (
      org_id, username, display_name, roles, password_hash, one_time_password_expires_at, created_at
    )
    VALUES (
      ${orgId}, ${username}, ${username}, '{admin}', ${oneTimePassword.passwordHash},
      ${oneTimePassword.expiresAt}, ${now}
    )
    RETURNING id
  `);
  return (await mapUsernameConflict(insert, username)).id;
}
