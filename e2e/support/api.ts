import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from './servers';

export const SITE_CENTRE = { lat: 10, lng: 76 };

/** Calls the API, and throws unless it answers 200. */
async function sendRequest(method, path, body, token) {
  const response = await fetch(process.env.E2E_API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return JSON.parse(text);
}

/** An account with a session, and request methods for arranging and checking data. */
export async function signInThroughApi(username, password) {
  const { token, user } = await sendRequest('POST', '/auth/login', { username, password });
  const createMethod = (method) => (path, body) => sendRequest(method, path, body, token);
  return {
    ...user,
    password,
    token,
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    put: createMethod('PUT'),
  };
}

async function activateAccount(username, oneTimePassword) {
  const account = await signInThroughApi(username, oneTimePassword);
  const password = randomUUID();
  const profile = await account.post('/auth/change-password', {
    currentPassword: oneTimePassword,
    newPassword: password,
  });
  return { ...account, ...profile, password };
}

/** Runs `create-organization`, as an operator would. */
export async function createEmptyOrganization() {
  const username = `admin-${randomUUID().slice(0, 8)}`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      '--import',
      'tsx',
      'src/cli/create-organization.ts',
      '--name',
      'Test Works',
      '--timezone',
      'Asia/Kolkata',
      '--admin-username',
      username,
    ],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: process.env.E2E_DATABASE_URL } },
  );
  return { username, oneTimePassword: stdout.trim().split('\n').at(-1) };
}

/** A new organization with an administrator and "Site A". */
export async function createOrganization() {
  const { username, oneTimePassword } = await createEmptyOrganization();
  const admin = await activateAccount(username, oneTimePassword);
  const site = await admin.post('/sites', { name: 'Site A', ...SITE_CENTRE });

  async function createUser(displayName, role = 'worker', fields = {}) {
    const user = await admin.post('/users', {
      username: `user-${randomUUID().slice(0, 8)}`,
      displayName,
      roles: [role],
      siteIds: [site.id],
      ...fields,
    });
    return activateAccount(user.username, user.oneTimePassword);
  }
  return { admin, site, createUser };
}
