import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { inject } from 'vitest';
import { createApp } from '../src/app.ts';
import { createPool } from '../src/database/pool.ts';
import { ErrorResponseSchema } from '../src/http/error-handler.ts';
import { createDirectoryPhotoStorage } from '../src/integrations/photo-storage.ts';
import { createLogger } from '../src/logger.ts';
import { operationsByTag } from '../src/operations.ts';

/** 09:15 on Monday 1 March 2027 in Asia/Kolkata. */
const DEFAULT_TIME = '2027-03-01T09:15:00+05:30';

export const pool = createPool(inject('databaseUrl'), createLogger('silent'));

export const operations = Object.values(operationsByTag).flat();

/** Throws unless a successful JSON `body` matches its schema exactly, with no extra fields. */
function verifyResponseSchema(method, path, body) {
  const pathname = path.split('?')[0];
  const { operationId, response } = operations.find(
    (operation) =>
      operation.method === method.toLowerCase() &&
      new RegExp(`^${operation.path.replaceAll(/{\w+}/g, '[^/]+')}$`).test(pathname),
  );
  deepStrictEqual(response.parse(body), body, `${operationId} returns fields outside its schema`);
}

/** The app on the test database, with a settable clock and captured log lines. */
export function createTestServer({
  now = DEFAULT_TIME,
  integrations = {},
  trustedProxyCount = 0,
  databasePool = pool,
} = {}) {
  let currentTime = new Date(now);
  const logLines = [];
  const dependencies = {
    pool: databasePool,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    getCurrentTime: () => currentTime,
    trustedProxyCount,
    integrations: {
      photoStorage: createDirectoryPhotoStorage(inject('uploadDirectory')),
      pushSender: null,
      assistantModel: null,
      ...integrations,
    },
  };
  const app = createApp(dependencies);
  const defaultAddress = randomUUID();

  /** `body` is sent as JSON unless it is a string or FormData. Throws on a 500. */
  async function sendRequest(
    method,
    path,
    { token, body, headers, address = defaultAddress } = {},
  ) {
    const isJson = body !== undefined && typeof body !== 'string' && !(body instanceof FormData);
    const response = await app.request(
      path,
      {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(isJson && { 'Content-Type': 'application/json' }),
          'Sent-At': currentTime.toISOString(),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : body,
      },
      { incoming: { socket: { remoteAddress: address } } },
    );
    const { status } = response;
    if (status === 500) throw new Error(`${method} ${path} failed: ${logLines.slice(-2).join('')}`);
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.headers.get('Content-Type')?.startsWith('application/json')) {
      return { status, headers: response.headers, bytes, text: bytes.toString() };
    }
    const responseBody = JSON.parse(bytes.toString());
    if (response.ok) verifyResponseSchema(method, path, responseBody);
    else deepStrictEqual(ErrorResponseSchema.parse(responseBody), responseBody);
    return { status, headers: response.headers, body: responseBody };
  }

  /** Request methods that send `token`. */
  function createClient(token) {
    const createMethod = (method) => (path, body, headers) =>
      sendRequest(method, path, { token, body, headers });
    return {
      token,
      get: (path) => sendRequest('GET', path, { token }),
      post: createMethod('POST'),
      patch: createMethod('PATCH'),
      put: createMethod('PUT'),
      delete: createMethod('DELETE'),
    };
  }

  return {
    dependencies,
    logLines,
    sendRequest,
    createClient,
    setTime: (time) => (currentTime = new Date(time)),
  };
}
