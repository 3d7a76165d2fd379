import { hasAnyPermission, isModuleEnabled } from '../access/actor.ts';
import type { ModuleId, Permission } from '../access/permissions.ts';
import type { RequestContext } from '../context.ts';
import { ApiError, ForbiddenError } from '../errors/api-error.ts';
import { findSession, touchSession } from '../modules/auth/session-service.ts';
import { getLocalDate } from '../time/dates.ts';
import type { HonoContext } from './hono-environment.ts';

export interface AccessRules {
  /** Answers 403 while the organization has this module switched off. */
  module?: ModuleId;
  /** The user needs at least one of these. An empty list admits every signed-in user. */
  permissions: Permission[];
  /** Stays available while the user must replace a one-time password. */
  allowsOneTimePassword?: boolean;
  /** Leaves no trace of the caller: no session update and no access log line. */
  isAnonymous?: boolean;
}

/** Builds the context of a request, or throws 401 or 403 according to `rules`. */
export async function authenticateRequest(
  c: HonoContext,
  rules: AccessRules,
): Promise<Omit<RequestContext, 'sentAt'>> {
  const { dependencies, logger } = c.var;
  const database = dependencies.pool;
  const now = dependencies.getCurrentTime();
  c.set('isAnonymous', rules.isAnonymous);

  const token = /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  const session = token && (await findSession(database, token, now));
  if (!session) {
    throw new ApiError(401, 'SESSION_REQUIRED', 'Authorization must hold a valid bearer token');
  }
  const { actor, organization } = session;
  if (!rules.isAnonymous) {
    c.set('userId', actor.id);
    await touchSession(database, session, now);
  }

  if (session.mustChangePassword && !rules.allowsOneTimePassword) {
    throw new ForbiddenError(
      'PASSWORD_CHANGE_REQUIRED',
      'The one-time password must be replaced through POST /auth/change-password',
    );
  }
  if (rules.module && !isModuleEnabled(organization, rules.module)) {
    throw new ForbiddenError('MODULE_DISABLED', `module (${rules.module}) is disabled`);
  }
  const { permissions } = rules;
  if (permissions.length > 0 && !hasAnyPermission(actor, permissions)) {
    throw new ForbiddenError('NOT_PERMITTED', `One of (${permissions.join(', ')}) is required`);
  }

  const today = getLocalDate(now, organization.timezone);
  return { database, organization, actor, now, today, logger, dependencies };
}
