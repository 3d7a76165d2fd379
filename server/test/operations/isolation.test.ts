import { afterAll, describe, expect, test } from 'vitest';
import { operations } from '../test-server.ts';
import { accessRows } from './access-table.ts';
import { createFixture, createRecords } from './fixture.ts';
import { createRollbackServer, getOperation, getResponseText } from './rollback-server.ts';
import { buildValidRequest } from './valid-requests.ts';

const fixture = await createFixture();
const outsiders = {
  otherSite: fixture.users.otherSite,
  otherOrg: (await createFixture()).users.allRoles,
};
const { sendOperation, close } = await createRollbackServer();
afterAll(close);

/** Lists, exports, summaries, dashboards and search: every read that does not name one record. */
const collectionOperationIds = operations
  .filter(({ method, path }) => method === 'get' && !path.includes('{id}'))
  .map(({ operationId }) => operationId);

/** The valid request, and one more for each filter that can point at the main site's rows. */
function listRequests(operationId) {
  const request = buildValidRequest(operationId, fixture);
  const shape = getOperation(operationId).query?.shape ?? {};
  const userFields = ['userId', 'assigneeId', 'actorId', 'requesterId', 'inspectorId'];
  const filters = [
    { siteId: fixture.siteId },
    { search: fixture.marker },
    ...['team', 'site', 'all'].map((scope) => ({ scope })),
    ...['site', 'all'].map((scope) => ({ scope, siteId: fixture.siteId })),
    ...userFields.map((field) => ({ [field]: fixture.users.owner.id })),
  ].filter((filter) =>
    Object.entries(filter).every(([field, value]) => shape[field]?.safeParse(value).success),
  );
  return [{}, ...filters].map((filter) => ({ ...request, query: { ...request.query, ...filter } }));
}

async function readResponses(operationId, user) {
  const responses = [];
  for (const request of listRequests(operationId)) {
    responses.push(getResponseText(await sendOperation(operationId, user, request)));
  }
  return responses;
}

const responsesBeforeRecords = { otherSite: {}, otherOrg: {} };
for (const [name, user] of Object.entries(outsiders)) {
  for (const operationId of collectionOperationIds) {
    responsesBeforeRecords[name][operationId] = await readResponses(operationId, user);
  }
}
await createRecords(fixture);

describe.each(Object.keys(outsiders))('for the %s user', (name) => {
  // Equal responses show that not even a count or a total includes the main site's rows.
  test.each(collectionOperationIds)('%s is unchanged by the records', async (operationId) => {
    const responses = await readResponses(operationId, outsiders[name]);
    expect(responses).toEqual(responsesBeforeRecords[name][operationId]);
  });

  test.each(collectionOperationIds)("%s names none of the main site's users", (operationId) => {
    expect(responsesBeforeRecords[name][operationId].join()).not.toContain(fixture.marker);
  });

  test.each(['full', 'thumbnail'])("a record's %s photo is refused", async (size) => {
    const request = { params: { id: fixture.records.photo.id }, query: { size } };
    const { status } = await sendOperation('getPhoto', outsiders[name], request);
    expect(status).toBe(name === 'otherSite' ? 403 : 404);
  });

  test('the assistant cites no record', async () => {
    const request = buildValidRequest('sendChatMessage', fixture);
    const response = await sendOperation('sendChatMessage', outsiders[name], request);
    expect(getResponseText(response)).not.toContain(fixture.marker);
  });
});

describe('for a user of the main site', () => {
  const exportOperationIds = accessRows
    .map(({ operationId }) => operationId)
    .filter((operationId) => operationId.startsWith('export'));

  test.each([...exportOperationIds, 'searchRecords', 'sendChatMessage'])(
    '%s contains the rows that the others must not see',
    async (operationId) => {
      const responses = await readResponses(operationId, fixture.users.allRoles);
      expect(responses.join()).toContain(fixture.marker);
    },
  );
});
