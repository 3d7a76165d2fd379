import { randomUUID } from 'node:crypto';
import { listFieldChanges } from '../audit/changes.ts';
import type { FieldChange } from '../audit/schemas.ts';
import type { NewUser, UserFields } from './schemas.ts';

/** Display names by the id of a custom role, site or user. */
type NamesById = ReadonlyMap<string, string>;

/** Merges `edits` into `user`. Blank text becomes null, and an employee has no contractorCompany. */
export function mergeUserFields(user: UserFields, edits: Partial<UserFields>): UserFields {
  const merged = { ...user, ...edits };
  return {
    ...merged,
    roles: [...new Set(merged.roles)],
    siteIds: [...new Set(merged.siteIds)],
    contractorCompany: (merged.type === 'contractor' && merged.contractorCompany) || null,
    trade: merged.trade || null,
    phone: merged.phone || null,
  };
}

export function createUserFields(input: NewUser, id: string = randomUUID()): UserFields {
  const defaults: UserFields = {
    id,
    username: input.username,
    displayName: input.displayName,
    roles: ['worker'],
    siteIds: [],
    type: input.contractorCompany ? 'contractor' : 'employee',
    contractorCompany: null,
    trade: null,
    phone: null,
    supervisorId: null,
    language: 'en',
    disabled: false,
  };
  return mergeUserFields(defaults, input);
}

/** An administrator reaches every site. Any other user can do nothing without one. */
export function isMissingSite({ roles, siteIds }: UserFields): boolean {
  return siteIds.length === 0 && !roles.includes('admin');
}

function getAuditValues(user: UserFields, names: NamesById) {
  const formatNames = (ids: string[]) =>
    ids
      .map((id) => names.get(id) ?? id)
      .sort()
      .join(', ') || null;
  return {
    username: user.username,
    displayName: user.displayName,
    roles: formatNames(user.roles),
    sites: formatNames(user.siteIds),
    type: user.type,
    contractorCompany: user.contractorCompany,
    trade: user.trade,
    phone: user.phone,
    language: user.language,
    disabled: user.disabled,
  };
}

/** A built-in role appears by its id, which the app translates. */
export function listUserChanges(
  before: UserFields | undefined,
  after: UserFields,
  names: NamesById,
): FieldChange[] {
  const changes = listFieldChanges(
    before ? getAuditValues(before, names) : { disabled: false },
    getAuditValues(after, names),
  ).filter((change) => change.from !== change.to);

  // Compared by id, because two supervisors may have the same name.
  const previousSupervisorId = before?.supervisorId ?? null;
  if (previousSupervisorId !== after.supervisorId) {
    const getName = (id: string | null) => (id && names.get(id)) ?? null;
    const [from, to] = [getName(previousSupervisorId), getName(after.supervisorId)];
    changes.push({ field: 'supervisor', from, to });
  }
  return changes;
}
