import sql, { raw } from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createReleasedDatabase } from './released-database.ts';
import { createTestServer, operations } from './test-server.ts';

const RECORD_PATHS = {
  attendance_records: '/attendance/records',
  checklist_templates: '/checklist-templates',
  deviations: '/deviations',
  incidents: '/incidents',
  inspections: '/inspections',
  jhas: '/jhas',
  leave_requests: '/leave-requests',
  musters: '/musters',
  observations: '/observations',
  permits: '/permits',
  regularization_requests: '/regularization-requests',
  scaffolds: '/scaffolds',
  tasks: '/tasks',
  users: '/users',
};

const parameterlessPaths = operations
  .filter(({ method, params }) => method === 'get' && !params)
  .filter(({ query }) => !query || query.safeParse({}).success)
  .map(({ path }) => path);

let database;
let server;
let releasedTables;

/** Each table of the current schema, as a query of its present columns. */
function selectTableQueries() {
  return database.pool.queryRows(sql`
    SELECT table_name, format(
      'SELECT ROW(%s)::text AS row FROM %I ORDER BY 1', string_agg(quote_ident(column_name), ', '),
      table_name
    ) AS query
    FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'migrations'
    GROUP BY table_name
  `);
}

async function readTables(tableQueries) {
  const rowsByTable = {};
  for (const { tableName, query } of tableQueries) {
    rowsByTable[tableName] = await database.pool.queryRows(raw(query));
  }
  return rowsByTable;
}

const createClient = (username) => server.createClient(`${username}-token`);

beforeAll(async () => {
  database = await createReleasedDatabase();
  const tableQueries = await selectTableQueries();
  const before = await readTables(tableQueries);
  await database.applyPendingMigrations();
  releasedTables = { before, after: await readTables(tableQueries) };
  server = createTestServer({ databasePool: database.pool });
});

afterAll(() => database.drop());

describe('a 1.0.0 database after the pending migrations', () => {
  it('keeps every value of every released column', () => {
    expect(releasedTables.after).toEqual(releasedTables.before);
  });

  it.each(parameterlessPaths)('answers GET %s', async (path) => {
    expect((await createClient('all-roles').get(path)).status).toBe(200);
  });

  it.each(Object.entries(RECORD_PATHS))('returns each row of %s', async (tableName, path) => {
    const rows = await database.pool.queryRows(sql`SELECT id FROM ${raw(tableName)}`);

    const responses = await Promise.all(
      rows.map(({ id }) => createClient('all-roles').get(`${path}/${id}`)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  it('accepts a password that 1.0.0 stored', async () => {
    const body = { username: 'worker', password: 'harbour-lights-27' };

    expect((await server.sendRequest('POST', '/auth/login', { body })).status).toBe(200);
  });

  it('replays a write that 1.0.0 committed under its Idempotency-Key', async () => {
    const task = await database.pool.queryRow(sql`
      SELECT id, site_id, title FROM tasks WHERE title = 'Replace the pump guard'
    `);

    const { body } = await createClient('owner').post(
      '/tasks',
      { title: task.title, siteId: task.siteId },
      { 'Idempotency-Key': 'released-request-1' },
    );

    expect(body.id).toBe(task.id);
  });

  it('continues the record numbers', async () => {
    const { siteId } = await database.pool.queryRow(sql`SELECT site_id FROM tasks LIMIT 1`);

    const { body } = await createClient('owner').post('/tasks', { title: 'Fit a lock', siteId });

    expect(body.number).toBe('TSK-0008');
  });
});
