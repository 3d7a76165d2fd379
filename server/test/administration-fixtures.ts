import { randomUUID } from 'node:crypto';
import { createTestOrganization } from './test-organization.ts';

/** A new organization with a signed-in administrator. */
export async function createAdministeredOrganization(options) {
  const organization = await createTestOrganization(options);
  const admin = await organization.createUser({ roles: ['admin'], displayName: 'Ada Admin' });

  /** Usernames are unique across organizations, so each test appends its own suffix. */
  const usernameSuffix = randomUUID().slice(0, 8);
  const createUsername = (name) => `${name}.${usernameSuffix}`;

  const signInUser = (username, password) =>
    organization.sendRequest('POST', '/auth/login', { body: { username, password } });

  return { ...organization, admin, createUsername, signInUser };
}
