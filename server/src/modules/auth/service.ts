import { mergePermissions } from '../../access/roles.ts';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, ForbiddenError, ValidationError } from '../../errors/api-error.ts';
import { consumeAttempt, type RateLimit } from '../../http/rate-limits.ts';
import type { Language } from '../../http/schemas.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { normalizeUsername } from '../users/username.ts';
import { hashPassword, validateNewPassword, verifyPassword } from './passwords.ts';
import {
  deleteOtherSessions,
  insertSession,
  selectAccountByUsername,
  selectOwnAccount,
  selectProfile,
  updateOwnLanguage,
  updatePasswordHash,
} from './queries.ts';
import type { Credentials, PasswordChange, Profile, SignInResponse } from './schemas.ts';
import { createSessionToken } from './session-service.ts';
import { throttleSignIn } from './throttle.ts';

const PASSWORD_CHANGE_LIMIT: RateLimit = {
  name: 'passwordChangesPerUser',
  maxAttempts: 5,
  windowSeconds: 60,
};

function createWrongCredentialsError(): ApiError {
  return new ApiError(401, 'WRONG_CREDENTIALS', 'Wrong username or password');
}

function createWrongCurrentPasswordError(): ApiError {
  return new ValidationError('WRONG_CURRENT_PASSWORD', 'currentPassword is incorrect', {
    field: 'currentPassword',
  });
}

export async function getProfile(database: Database, userId: string): Promise<Profile> {
  const { customPermissions, ...profile } = await selectProfile(database, userId);
  return { ...profile, permissions: mergePermissions(profile.roles, customPermissions) };
}

export async function signIn(
  { pool, getCurrentTime }: Dependencies,
  credentials: Credentials,
  address: string,
): Promise<SignInResponse> {
  const now = getCurrentTime();
  const username = normalizeUsername(credentials.username);
  const account = await throttleSignIn(pool, { username, address }, async () => {
    const candidate = await selectAccountByUsername(pool, username);
    const isMatch = await verifyPassword(candidate?.passwordHash, credentials.password);
    return isMatch ? candidate : undefined;
  });
  if (!account) throw createWrongCredentialsError();
  if (account.disabled) throw new ForbiddenError('ACCOUNT_DISABLED', 'Account disabled');

  const expiresAt = account.oneTimePasswordExpiresAt;
  if (expiresAt !== null && new Date(expiresAt) <= now) {
    throw new ForbiddenError(
      'ONE_TIME_PASSWORD_EXPIRED',
      `The one-time password expired at ${expiresAt}`,
    );
  }

  const { token, tokenHash } = createSessionToken();
  const session = { tokenHash, deviceName: credentials.deviceName, now };
  if (!(await insertSession(pool, account, session))) throw createWrongCredentialsError();
  return { token, user: await getProfile(pool, account.id) };
}

export async function changePassword(
  context: RequestContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<Profile> {
  const { pool } = context.dependencies;
  const account = await selectOwnAccount(context);
  validateNewPassword(newPassword, account.username);
  await consumeAttempt(pool, PASSWORD_CHANGE_LIMIT, account.id);
  if (!(await verifyPassword(account.passwordHash, currentPassword))) {
    throw createWrongCurrentPasswordError();
  }
  if (newPassword === currentPassword) {
    throw new ValidationError('PASSWORD_UNCHANGED', 'newPassword equals currentPassword', {
      field: 'newPassword',
    });
  }

  const passwordHash = await hashPassword(newPassword);
  return pool.runTransaction(async (database) => {
    const isUpdated = await updatePasswordHash(database, account, passwordHash);
    if (!isUpdated) throw createWrongCurrentPasswordError();
    await deleteOtherSessions({ ...context, database }, account.id);
    await insertAuditEvents({ ...context, database }, [
      { recordType: 'user', recordId: account.id, action: 'passwordChanged' },
    ]);
    return getProfile(database, account.id);
  });
}

export async function changeLanguage(context: RequestContext, language: Language) {
  const { actor } = context;
  if (language !== actor.language) {
    await updateOwnLanguage(context, language);
    const changes = [{ field: 'language', from: actor.language, to: language }];
    await insertAuditEvents(context, [
      { recordType: 'user', recordId: actor.id, action: 'updated', changes },
    ]);
  }
  return getProfile(context.database, actor.id);
}
