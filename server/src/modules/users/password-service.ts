import { stringify } from 'csv-stringify/sync';
import type { RequestContext } from '../../context.ts';
import { lockUsers } from '../../database/user-locks.ts';
import { ForbiddenError } from '../../errors/api-error.ts';
import { CSV_OPTIONS, formatCsvTime } from '../../http/csv.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import type { Language } from '../../http/schemas.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { createOneTimePassword } from '../auth/passwords.ts';
import { lockOrganization } from '../organizations/queries.ts';
import {
  selectPasswordRecipients,
  updateOneTimePasswords,
  type UserPassword,
} from './password-queries.ts';
import { deleteUserSessions } from './queries.ts';
import {
  UserSortKeySchema,
  type IssuedPassword,
  type OneTimePasswordBatchRequest,
} from './schemas.ts';
import { getUser } from './service.ts';

const CSV_HEADINGS: Record<Language, string[]> = {
  en: ['Name', 'Username', 'One-time password', 'Valid until'],
  es: ['Nombre', 'Usuario', 'Contraseña de un solo uso', 'Válida hasta'],
};

export async function resetPassword(context: RequestContext, userId: string) {
  // A lost response would otherwise lock the caller out, possibly as the only administrator.
  if (userId === context.actor.id) {
    throw new ForbiddenError('OWN_RECORD', 'Use POST /auth/change-password for the own password');
  }
  await getUser(context, userId);
  const oneTimePassword = await createOneTimePassword(context.now);

  return context.dependencies.pool.runTransaction(async (database) => {
    const transaction = { ...context, database };
    await updateOneTimePasswords(transaction, [{ userId, ...oneTimePassword }]);
    await deleteUserSessions(transaction, [userId]);
    await insertAuditEvents(transaction, [
      { recordType: 'user', recordId: userId, action: 'passwordReset' },
    ]);
    return { ...(await getUser(transaction, userId)), oneTimePassword: oneTimePassword.password };
  });
}

function formatPasswordCsv(
  context: RequestContext,
  items: IssuedPassword[],
  isFirstBatch: boolean,
): string {
  const records = items.map((item) => [
    item.displayName,
    item.username,
    item.oneTimePassword,
    formatCsvTime(item.expiresAt, context),
  ]);
  const headings = isFirstBatch ? [CSV_HEADINGS[context.actor.language]] : [];
  return stringify([...headings, ...records], { ...CSV_OPTIONS, bom: isFirstBatch });
}

/** Returns the ids of the users whose password was stored. */
function storeBatch(
  context: RequestContext,
  passwords: UserPassword[],
  request: OneTimePasswordBatchRequest,
) {
  return context.dependencies.pool.runTransaction(async (database) => {
    const transaction = { ...context, database };
    await lockOrganization(transaction);
    await lockUsers(
      transaction,
      passwords.map((password) => password.userId),
    );
    const userIds = await updateOneTimePasswords(transaction, passwords, request);
    await insertAuditEvents(
      transaction,
      userIds.map((recordId) => ({ recordType: 'user', recordId, action: 'passwordIssued' })),
    );
    return userIds;
  });
}

export async function issueOneTimePasswords(
  context: RequestContext,
  request: OneTimePasswordBatchRequest,
) {
  const after = decodeCursor(request.cursor, UserSortKeySchema);
  const recipients = await selectPasswordRecipients(context, request, after);
  const page = createPage(recipients, request.limit, (user) => [user.displayName, user.userId]);

  // Hashed one at a time, so that sign-ins keep the rest of the thread pool.
  const passwords = [];
  for (const { userId, username, displayName } of page.items) {
    passwords.push({
      userId,
      username,
      displayName,
      ...(await createOneTimePassword(context.now)),
    });
  }
  const storedUserIds = await storeBatch(context, passwords, request);

  const items = passwords
    .filter(({ userId }) => storedUserIds.includes(userId))
    .map(({ password, passwordHash, expiresAt, ...user }) => ({
      ...user,
      oneTimePassword: password,
      expiresAt: expiresAt.toISOString(),
    }));
  return {
    items,
    nextCursor: page.nextCursor,
    remainingCount: (recipients[0]?.recipientCount ?? 0) - page.items.length,
    csv: formatPasswordCsv(context, items, after === undefined),
  };
}
