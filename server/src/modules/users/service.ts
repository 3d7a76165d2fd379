import { BUILT_IN_ROLES } from '../../access/roles.ts';
import type { RequestContext } from '../../context.ts';
import { lockUsers } from '../../database/user-locks.ts';
import {
  ConflictError,
  NotFoundError,
  requireCurrentVersion,
  ValidationError,
} from '../../errors/api-error.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { createOneTimePassword } from '../auth/passwords.ts';
import { lockOrganization } from '../organizations/queries.ts';
import { selectCustomRoles, type CustomRole } from '../roles/queries.ts';
import { selectSiteOptions, type SiteOption } from '../sites/queries.ts';
import { updateOneTimePasswords } from './password-queries.ts';
import {
  deleteUserSessions,
  insertUsers,
  selectAdministratorCount,
  selectUser,
  selectUserFields,
  selectUsers,
  updateUsers,
} from './queries.ts';
import {
  UserSortKeySchema,
  type NewUser,
  type UserChanges,
  type UserDetail,
  type UserFields,
  type UserListQuery,
} from './schemas.ts';
import {
  createUserFields,
  isMissingSite,
  listUserChanges,
  mergeUserFields,
} from './user-fields.ts';
import { mapUsernameConflict } from './username.ts';

export async function listUsers(context: RequestContext, query: UserListQuery) {
  const rows = await selectUsers(context, query, decodeCursor(query.cursor, UserSortKeySchema));
  return createPage(rows, query.limit, (user) => [user.displayName, user.id]);
}

export async function getUser(context: RequestContext, id: string): Promise<UserDetail> {
  const user = await selectUser(context, id);
  if (!user) throw new NotFoundError('user', id);
  const allowedActions: UserDetail['allowedActions'] = ['edit'];
  if (!user.isLastAdministrator) allowedActions.push(user.disabled ? 'enable' : 'disable');
  if (id !== context.actor.id) allowedActions.push('resetPassword');
  return { ...user, allowedActions };
}

function createLastAdministratorError(): ConflictError {
  return new ConflictError('LAST_ADMINISTRATOR', 'At least one enabled user must have role admin');
}

function validateRoles({ roles }: UserFields, customRoles: CustomRole[]): void {
  const knownIds = [...Object.keys(BUILT_IN_ROLES), ...customRoles.map((role) => role.id)];
  const unknownId = roles.find((id) => !knownIds.includes(id));
  if (unknownId) {
    throw new ValidationError('UNKNOWN_ROLE', `role (${unknownId}) does not exist`, {
      field: 'roles',
    });
  }
}

/** A user may stay a member of a disabled site, but cannot join one. */
function validateSites(user: UserFields, previous: UserFields | undefined, sites: SiteOption[]) {
  const details = { field: 'siteIds' };
  if (isMissingSite(user)) {
    throw new ValidationError('SITE_REQUIRED', 'siteIds is empty and roles lacks admin', details);
  }
  for (const siteId of user.siteIds.filter((id) => !previous?.siteIds.includes(id))) {
    const site = sites.find(({ id }) => id === siteId);
    if (!site)
      throw new ValidationError('UNKNOWN_SITE', `site (${siteId}) does not exist`, details);
    if (site.disabled) {
      throw new ValidationError('SITE_DISABLED', `site (${siteId}) is disabled`, details);
    }
  }
}

function validateSupervisor(
  { id, supervisorId }: UserFields,
  previous: UserFields | undefined,
  supervisors: UserFields[],
): void {
  if (supervisorId === null || supervisorId === previous?.supervisorId) return;
  const supervisor = supervisors.find((candidate) => candidate.id === supervisorId);
  if (!supervisor || supervisor.disabled || supervisorId === id) {
    throw new ValidationError(
      'INVALID_SUPERVISOR',
      `supervisorId (${supervisorId}) must be another enabled user`,
      { field: 'supervisorId' },
    );
  }
}

/** Validates the roles, sites and supervisor of `user`, and lists its changes from `previous`. */
async function validateUserChanges(
  context: RequestContext,
  user: UserFields,
  previous?: UserFields,
) {
  const customRoles = await selectCustomRoles(context);
  const sites = await selectSiteOptions(context);
  const supervisorIds = [user.supervisorId, previous?.supervisorId].flatMap((id) => id ?? []);
  const supervisors = await selectUserFields(context, supervisorIds);
  validateRoles(user, customRoles);
  validateSites(user, previous, sites);
  validateSupervisor(user, previous, supervisors);

  const names = new Map([...customRoles, ...sites].map(({ id, name }) => [id, name]));
  for (const { id, displayName } of supervisors) names.set(id, displayName);
  return listUserChanges(previous, user, names);
}

/** Stores `users` and ends the sessions of the disabled ones. The caller holds the organization lock. */
export async function saveUsers(context: RequestContext, users: UserFields[]): Promise<void> {
  await updateUsers(context, users);
  const disabledUserIds = users.filter((user) => user.disabled).map((user) => user.id);
  await deleteUserSessions(context, disabledUserIds);
  if ((await selectAdministratorCount(context)) === 0) throw createLastAdministratorError();
}

export async function createUser(context: RequestContext, input: NewUser) {
  const oneTimePassword = await createOneTimePassword(context.now);
  const user = createUserFields({ language: context.actor.language, ...input });

  return context.dependencies.pool.runTransaction(async (database) => {
    const transaction = { ...context, database };
    await lockOrganization(transaction);
    const changes = await validateUserChanges(transaction, user);
    await mapUsernameConflict(insertUsers(transaction, [user]), user.username);
    await updateOneTimePasswords(transaction, [{ userId: user.id, ...oneTimePassword }]);
    await insertAuditEvents(transaction, [
      { recordType: 'user', recordId: user.id, action: 'created', changes },
    ]);
    return { ...(await getUser(transaction, user.id)), oneTimePassword: oneTimePassword.password };
  });
}

async function getLockedUser(context: RequestContext, id: string): Promise<UserDetail> {
  await lockOrganization(context);
  await lockUsers(context, [id]);
  return getUser(context, id);
}

export async function editUser(context: RequestContext, id: string, edits: UserChanges) {
  const user = await getLockedUser(context, id);
  requireCurrentVersion(edits.version, user.version);
  const editedUser = mergeUserFields(user, edits);
  // Checked first, because a first administrator has no site and would get SITE_REQUIRED.
  if (user.isLastAdministrator && !editedUser.roles.includes('admin')) {
    throw createLastAdministratorError();
  }
  const changes = await validateUserChanges(context, editedUser, user);
  if (changes.length === 0) return user;

  await mapUsernameConflict(saveUsers(context, [editedUser]), editedUser.username);
  await insertAuditEvents(context, [
    { recordType: 'user', recordId: id, action: 'updated', changes },
  ]);
  return getUser(context, id);
}

export async function setUserDisabled(context: RequestContext, id: string, disabled: boolean) {
  const user = await getLockedUser(context, id);
  if (user.disabled === disabled) return user;

  await saveUsers(context, [{ ...user, disabled }]);
  await insertAuditEvents(context, [
    { recordType: 'user', recordId: id, action: disabled ? 'disabled' : 'enabled' },
  ]);
  return getUser(context, id);
}
