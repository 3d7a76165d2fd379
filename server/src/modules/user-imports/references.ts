import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../context.ts';
import { findBuiltInRoleId } from '../roles/built-in-names.ts';
import { selectCustomRoles } from '../roles/queries.ts';
import { selectSiteOptions } from '../sites/queries.ts';
import { selectUserFields } from '../users/queries.ts';
import type { UserFields } from '../users/schemas.ts';
import { normalizeUsername } from '../users/username.ts';
import { iterateBatches } from './batches.ts';
import { createRowError, getDisplayName, splitNames } from './parse-cells.ts';
import { selectEnabledLeaveTypes, selectForeignUsernames, selectLeaveBalances } from './queries.ts';
import type { RowError } from './schemas.ts';
import type { SourceRow } from './source-rows.ts';

/** A user of the organization or of the file, whom a row can name as its supervisor. */
interface KnownUser {
  id: string;
  displayName: string;
  /** Undefined for a user whom the import creates. */
  stored?: UserFields;
  /** The number of rows with this username. */
  rowCount: number;
}

/** Ignores letter case, repeated spaces and the kind of apostrophe. */
function normalizeName(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toLowerCase();
}

function indexByName<Item extends { name: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [normalizeName(item.name), item]));
}

async function loadKnownUsers(context: RequestContext, rows: SourceRow[]) {
  const users = new Map<string, KnownUser>();
  for (const stored of await selectUserFields(context)) {
    const { id, displayName } = stored;
    users.set(stored.username, { id, displayName, stored, rowCount: 0 });
  }
  for await (const batch of iterateBatches(rows)) {
    for (const { cells } of batch) {
      if (!cells.username) continue;
      const username = normalizeUsername(cells.username);
      const user = users.get(username) ?? { id: randomUUID(), displayName: username, rowCount: 0 };
      const displayName = getDisplayName(cells) ?? user.displayName;
      users.set(username, { ...user, displayName, rowCount: user.rowCount + 1 });
    }
  }
  return users;
}

/** Loads everything that the cells of `rows` can refer to, indexed for lookup. */
export async function loadReferences(context: RequestContext, rows: SourceRow[]) {
  const customRoles = await selectCustomRoles(context);
  const sites = await selectSiteOptions(context);
  const leaveTypes = await selectEnabledLeaveTypes(context);
  const usersByUsername = await loadKnownUsers(context, rows);
  const foreignUsernames = await selectForeignUsernames(context, [...usersByUsername.keys()]);
  const balances = await selectLeaveBalances(context);

  const names = new Map([...customRoles, ...sites].map(({ id, name }) => [id, name]));
  const usersByName = new Map<string, KnownUser[]>();
  for (const user of usersByUsername.values()) {
    names.set(user.id, user.displayName);
    const namesakes = usersByName.get(normalizeName(user.displayName));
    if (namesakes) namesakes.push(user);
    else usersByName.set(normalizeName(user.displayName), [user]);
  }
  const enabledSiteIds = sites.filter((site) => !site.disabled).map((site) => site.id);
  return {
    names,
    usersByUsername,
    usersByName,
    foreignUsernames: new Set(foreignUsernames),
    customRolesByName: indexByName(customRoles),
    sitesByName: indexByName(sites),
    defaultSiteIds: enabledSiteIds.length === 1 ? enabledSiteIds : [],
    leaveTypeNames: new Map(leaveTypes.map(({ id, name }) => [id, name])),
    balancesByUserId: new Map(balances.map((row) => [row.userId, row.daysByLeaveTypeId])),
  };
}

export type References = Awaited<ReturnType<typeof loadReferences>>;

export function resolveRoleIds(text: string, references: References, errors: RowError[]) {
  const findRoleId = (name: string) =>
    findBuiltInRoleId(name) ?? references.customRolesByName.get(normalizeName(name))?.id;
  const roleNames = splitNames(text, (name) => findRoleId(name) !== undefined);
  const unknownName = roleNames.length === 0 ? text : roleNames.find((name) => !findRoleId(name));
  if (unknownName) errors.push(createRowError('UNKNOWN_ROLE', 'roles', unknownName));
  return roleNames.flatMap((name) => findRoleId(name) ?? []);
}

export function resolveSiteIds(
  text: string,
  { sitesByName }: References,
  { currentSiteIds, errors }: { currentSiteIds: string[]; errors: RowError[] },
) {
  const siteIds = [];
  for (const name of splitNames(text, (part) => sitesByName.has(normalizeName(part)))) {
    const site = sitesByName.get(normalizeName(name));
    if (!site || (site.disabled && !currentSiteIds.includes(site.id))) {
      errors.push(createRowError(site ? 'SITE_DISABLED' : 'UNKNOWN_SITE', 'sites', name));
      break;
    }
    siteIds.push(site.id);
  }
  return siteIds;
}

/** `text` is a username, or a name that only one user has. */
export function resolveSupervisorId(
  text: string,
  { usersByUsername, usersByName }: References,
  { user, errors }: { user: KnownUser | undefined; errors: RowError[] },
) {
  const usernameMatch = usersByUsername.get(normalizeUsername(text));
  const matches = usernameMatch ? [usernameMatch] : (usersByName.get(normalizeName(text)) ?? []);
  const [supervisor] = matches;
  const addError = (code: RowError['code']) =>
    errors.push(createRowError(code, 'supervisor', text));
  if (!supervisor) addError('UNKNOWN_SUPERVISOR');
  else if (matches.length > 1) addError('AMBIGUOUS_SUPERVISOR');
  else if (supervisor.id === user?.id) addError('OWN_SUPERVISOR');
  else if (supervisor.stored?.disabled && supervisor.id !== user?.stored?.supervisorId) {
    addError('SUPERVISOR_DISABLED');
  }
  return supervisor?.id ?? null;
}
