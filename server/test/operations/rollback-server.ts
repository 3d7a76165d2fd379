import { createFakeAssistantModel } from '../../dev/fake-assistant-model.ts';
import { createDatabase } from '../../src/database/database.ts';
import { createTestServer, operations, pool } from '../test-server.ts';

/** A pool on `client` whose transactions are savepoints, so that one ROLLBACK undoes them all. */
function createSavepointPool(client) {
  // Handlers may query a pool concurrently, and one connection runs one query at a time.
  let previousQuery = Promise.resolve();
  const connection = {
    query(...parameters) {
      const result = previousQuery.then(() => client.query(...parameters));
      previousQuery = Promise.allSettled([result]);
      return result;
    },
  };
  const database = createDatabase(connection);
  return {
    ...database,
    pgPool: connection,
    reserveConnection: (operation) => operation(database),
    async runTransaction(operation) {
      await connection.query('SAVEPOINT handler');
      try {
        const result = await operation(database);
        // Checks the deferred constraints, as COMMIT would.
        await connection.query('SET CONSTRAINTS ALL IMMEDIATE');
        return result;
      } catch (error) {
        await connection.query('ROLLBACK TO SAVEPOINT handler');
        throw error;
      }
    },
  };
}

export function getOperation(operationId) {
  return operations.find((operation) => operation.operationId === operationId);
}

function buildUrl(path, { params, query }) {
  const pathname = path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const entries = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  return `${pathname}?${new URLSearchParams(entries)}`;
}

export function buildFormData(fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.set(name, value);
  return formData;
}

/** A server that rolls back every request, so that each one meets the same records. */
export async function createRollbackServer() {
  const client = await pool.pgPool.connect();
  const savepointPool = createSavepointPool(client);
  const server = createTestServer({
    databasePool: savepointPool,
    integrations: { assistantModel: createFakeAssistantModel() },
  });

  /** `setupQuery` runs first, and is rolled back with the request. */
  async function sendOperation(operationId, user, request, setupQuery) {
    const { method, path, maxMultipartBytes } = getOperation(operationId);
    const { body, headers } = request;
    const isMultipart = maxMultipartBytes && body instanceof Object;
    await savepointPool.pgPool.query('BEGIN');
    try {
      if (setupQuery) await savepointPool.execute(setupQuery);
      return await server.sendRequest(method.toUpperCase(), buildUrl(path, request), {
        token: user?.token,
        headers,
        body: isMultipart ? buildFormData(body) : body,
      });
    } finally {
      await savepointPool.pgPool.query('ROLLBACK');
    }
  }

  return { sendOperation, close: () => client.release() };
}

export function getResponseText(response) {
  return response.text ?? JSON.stringify(response.body);
}
