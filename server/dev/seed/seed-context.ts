import type { Faker } from '@faker-js/faker';
import { mergePermissions } from '../../src/access/roles.ts';
import type { RequestContext, ServiceContext } from '../../src/context.ts';
import type { Site } from '../../src/modules/sites/schemas.ts';
import { getLocalDate } from '../../src/time/dates.ts';
import type { TEST_LOGINS } from './logins.ts';

export const HISTORY_DAYS = 183;

export interface SeedUser {
  id: string;
  username: string;
  displayName: string;
  roles: string[];
  /** The first element is the site where the user usually works. */
  siteIds: [string, ...string[]];
  trade: string;
  contractorCompany: string | null;
  supervisorId: string | null;
  disabled: boolean;
}

/** The refinery that every module adds its history to. `database` is one open transaction. */
export interface SeedContext extends ServiceContext {
  faker: Faker;
  sites: [refinery: Site, terminal: Site];
  users: SeedUser[];
  logins: Record<Exclude<keyof typeof TEST_LOGINS, 'otherOrganizationAdmin'>, SeedUser>;
}

/** A context in which `user` calls a service at the time `now`, so that history obeys the rules. */
export function createActorContext(seed: SeedContext, user: SeedUser, now: Date): RequestContext {
  const { database, organization, logger, dependencies } = seed;
  const actor = {
    id: user.id,
    orgId: organization.id,
    sessionId: user.id,
    displayName: user.displayName,
    language: 'en' as const,
    permissions: mergePermissions(user.roles, []),
    siteIds: user.siteIds,
  };
  const today = getLocalDate(now, organization.timezone);
  return { database, organization, actor, now, today, sentAt: now, logger, dependencies };
}

/** The enabled users of the site `siteId` who have the built-in role `roleId`. */
export function listSiteUsers(seed: SeedContext, siteId: string, roleId: string): SeedUser[] {
  return seed.users.filter(
    (user) => !user.disabled && user.siteIds.includes(siteId) && user.roles.includes(roleId),
  );
}
