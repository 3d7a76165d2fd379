import sql, { type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildFilter } from '../../database/fragments.ts';
import type { OneTimePassword } from '../auth/passwords.ts';
import { buildAfterUserCondition, buildSiteMemberCondition, buildUserStatus } from './queries.ts';
import type {
  OneTimePasswordBatchRequest,
  OneTimePasswordSummary,
  UserSortKey,
} from './schemas.ts';

export interface UserPassword extends OneTimePassword {
  userId: string;
}

function buildNeverSignedInCondition({ actor }: RequestContext): Sql {
  return sql`u.org_id = ${actor.orgId} AND u.id <> ${actor.id}
    AND u.first_signed_in_at IS NULL AND NOT u.disabled`;
}

/** True for an enabled user `u` who has never signed in and has no valid password. */
export function buildNeedsPasswordCondition(context: RequestContext): Sql {
  return sql`${buildNeverSignedInCondition(context)}
    AND ${buildUserStatus(context.now)} = 'needsPassword'`;
}

function buildRecipientCondition(
  context: RequestContext,
  { runId, siteId, replacesValidPasswords }: OneTimePasswordBatchRequest,
): Sql {
  return sql`${buildNeverSignedInCondition(context)}
    AND (
      ${replacesValidPasswords} OR u.one_time_password_run_id = ${runId}
      OR ${buildUserStatus(context.now)} = 'needsPassword'
    )
    ${buildFilter(siteId, buildSiteMemberCondition)}`;
}

export function selectPasswordSummary(context: RequestContext, siteId?: string) {
  const status = buildUserStatus(context.now);
  return context.database.queryRow<OneTimePasswordSummary>(sql`
    SELECT count(*) FILTER (WHERE ${status} = 'needsPassword') AS needs_password_count,
      count(*) FILTER (WHERE ${status} <> 'needsPassword') AS valid_password_count
    FROM users u
    WHERE ${buildNeverSignedInCondition(context)} ${buildFilter(siteId, buildSiteMemberCondition)}
  `);
}

interface Recipient {
  userId: string;
  username: string;
  displayName: string;
  /** The number of recipients from the cursor onwards, whatever the limit. */
  recipientCount: number;
}

export function selectPasswordRecipients(
  context: RequestContext,
  request: OneTimePasswordBatchRequest,
  after?: UserSortKey,
) {
  return context.database.queryRows<Recipient>(sql`
    SELECT u.id AS user_id, u.username, u.display_name, count(*) OVER () AS recipient_count
    FROM users u
    WHERE ${buildRecipientCondition(context, request)} ${buildFilter(after, buildAfterUserCondition)}
    ORDER BY u.display_name, u.id LIMIT ${request.limit + 1}
  `);
}

/** Returns the updated user ids. With `request`, it skips users who are no longer its recipients. */
export async function updateOneTimePasswords(
  context: RequestContext,
  passwords: UserPassword[],
  request?: OneTimePasswordBatchRequest,
): Promise<string[]> {
  const hashes = passwords.map(({ password, ...hash }) => hash);
  const rows = await context.database.queryRows<{ id: string }>(sql`
    UPDATE users u SET password_hash = input."passwordHash",
      one_time_password_expires_at = input."expiresAt",
      one_time_password_run_id = ${request?.runId ?? null}
    FROM json_to_recordset(${JSON.stringify(hashes)})
      AS input ("userId" uuid, "passwordHash" text, "expiresAt" timestamptz)
    WHERE u.org_id = ${context.organization.id} AND u.id = input."userId"
      ${buildFilter(request, (value) => buildRecipientCondition(context, value))}
    RETURNING u.id
  `);
  return rows.map((row) => row.id);
}
