import { createAccountHandlers, createProfile } from '../dev/in-memory-server/account';
import { createInMemoryServer } from '../dev/in-memory-server/server';
import { httpClient } from '../src/api/client';
import { startSession } from '../src/api/session';
import { createFakeServices } from './fake-services';

export const PASSWORD = 'in-memory password';

/**
 * Connects the API client to an in-memory server and signs a worker in. `permissions` are added to
 * the worker's, `profile` replaces profile fields, and `services` and `handlers` replace defaults.
 */
export async function createTestSession({
  permissions = [],
  profile,
  handlers,
  services: serviceOverrides,
  isSignedIn = true,
} = {}) {
  const user = createProfile({
    permissions: [...createProfile().permissions, ...permissions],
    ...profile,
  });
  const services = createFakeServices(serviceOverrides);
  const server = createInMemoryServer({ ...createAccountHandlers(user, PASSWORD), ...handlers });
  httpClient.defaults.adapter = server.adapter;
  if (isSignedIn) await startSession(services, { username: user.username, password: PASSWORD });
  return { user, services, server };
}
