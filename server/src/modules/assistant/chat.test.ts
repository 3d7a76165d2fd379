import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { respondWithJson, respondWithReply, startOpenAiMock } from '../../../test/openai-mock.ts';
import { createRecordFixtures } from '../../../test/record-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';
import { pool } from '../../../test/test-server.ts';
import { ASSISTANT_RATE_LIMIT } from './service.ts';

const jhaDraft = {
  type: 'jhaSteps',
  job: 'Change a lamp',
  steps: [{ text: 'Isolate', hazard: 'Shock', control: 'Lock out', controlLevel: 'engineering' }],
};

async function setUpAssistant(handler) {
  const mock = await startOpenAiMock({ handler });
  const { assistantModel } = mock;
  const organization = await createTestOrganization({ integrations: { assistantModel } });
  return { mock, organization, worker: await organization.createUser() };
}

async function listMessageTexts(user) {
  const { body } = await user.get('/assistant/messages');
  return body.items.map((message) => message.text);
}

describe('POST /assistant/chat', () => {
  it('returns the reply', async () => {
    const { worker } = await setUpAssistant(respondWithReply({ text: 'Clip on' }));

    const { body } = await worker.post('/assistant/chat', { message: 'Harness rules?' });

    expect(body).toMatchObject({ role: 'assistant', text: 'Clip on', citations: [], draft: null });
  });

  it('drops a citation that was not in the context', async () => {
    const { mock, organization, worker } = await setUpAssistant();
    const { insertTask } = await createRecordFixtures(organization);
    const ownTask = await insertTask({ title: 'Fix the rail', assignee_id: worker.id });
    const otherTask = await insertTask();
    mock.handler = respondWithReply({ citedRecordIds: [otherTask.id, ownTask.id, 'invented'] });

    const { body } = await worker.post('/assistant/chat', { message: 'My tasks?' });

    expect(body.citations).toEqual([
      { recordType: 'task', id: ownTask.id, number: ownTask.number, title: 'Fix the rail' },
    ]);
  });

  it('returns a draft without saving a record', async () => {
    const { worker } = await setUpAssistant(respondWithReply({ draft: jhaDraft }));

    const { body } = await worker.post('/assistant/chat', { message: 'Draft a JHA' });

    expect(body.draft).toEqual(jhaDraft);
    expect((await worker.get('/search?search=lamp')).body.groups).toEqual([]);
  });

  it('answers 503 and keeps the message when the model fails', async () => {
    const { worker } = await setUpAssistant(respondWithJson(500, {}));

    const { status, body } = await worker.post('/assistant/chat', { message: 'Hello' });

    expect([status, body.code]).toEqual([503, 'ASSISTANT_UNAVAILABLE']);
    expect(await listMessageTexts(worker)).toEqual(['Hello']);
  });

  it('answers 503 and keeps the message when no model is configured', async () => {
    const worker = await (await createTestOrganization()).createUser();

    const { status, body } = await worker.post('/assistant/chat', { message: 'Hello' });

    expect([status, body.details]).toEqual([503, { reason: 'notConfigured' }]);
    expect(await listMessageTexts(worker)).toEqual(['Hello']);
  });

  it.each([
    ['is empty', { text: ' ' }],
    ['holds a NUL character', { text: 'a\0b' }],
    ['has a draft without steps', { draft: { ...jhaDraft, steps: [] } }],
  ])('answers 503 when the reply %s', async (_name, reply) => {
    const { worker } = await setUpAssistant(respondWithReply(reply));

    const { status } = await worker.post('/assistant/chat', { message: 'Hello' });

    expect(status).toBe(503);
  });

  it('stores the message once when it is retried after a failure', async () => {
    const { mock, worker } = await setUpAssistant(respondWithJson(500, {}));
    const request = { id: randomUUID(), message: 'Hello' };
    await worker.post('/assistant/chat', request);
    mock.handler = respondWithReply({ text: 'Hi' });

    await worker.post('/assistant/chat', request);

    expect(await listMessageTexts(worker)).toEqual(['Hi', 'Hello']);
  });

  it('gives concurrent repeats the same reply', async () => {
    const { worker } = await setUpAssistant();
    const request = { id: randomUUID(), message: 'Hello' };

    const [first, second] = await Promise.all([
      worker.post('/assistant/chat', request),
      worker.post('/assistant/chat', request),
    ]);

    expect(second.body).toEqual(first.body);
    expect(await listMessageTexts(worker)).toHaveLength(2);
  });

  it("answers 409 for the id of another user's message", async () => {
    const { organization, worker } = await setUpAssistant();
    const request = { id: randomUUID(), message: 'Hello' };
    await worker.post('/assistant/chat', request);
    const colleague = await organization.createUser();

    const { status } = await colleague.post('/assistant/chat', request);

    expect(status).toBe(409);
  });

  it('holds no database connection during the model call', async () => {
    const { mock, worker } = await setUpAssistant();
    let busyConnectionCount;
    mock.handler = (response) => {
      busyConnectionCount = pool.pgPool.totalCount - pool.pgPool.idleCount;
      respondWithReply()(response);
    };

    await worker.post('/assistant/chat', { message: 'Hello' });

    expect(busyConnectionCount).toBe(0);
  });

  it('stores no reply when the conversation is cleared during the model call', async () => {
    const { mock, worker } = await setUpAssistant();
    mock.handler = async (response) => {
      await worker.delete('/assistant/messages');
      respondWithReply()(response);
    };

    await worker.post('/assistant/chat', { message: 'Hello' });

    expect(await listMessageTexts(worker)).toEqual([]);
  });

  it('answers 429 past the rate limit, for that user only', async () => {
    const { organization, worker } = await setUpAssistant(respondWithReply({ draft: jhaDraft }));
    const colleague = await organization.createUser();
    for (let attempt = 0; attempt < ASSISTANT_RATE_LIMIT.maxAttempts; attempt += 1) {
      await worker.post('/assistant/drafts', { type: 'jhaSteps', notes: 'Change a lamp' });
    }

    const workerResponse = await worker.post('/assistant/chat', { message: 'Hello' });
    const colleagueResponse = await colleague.post('/assistant/chat', { message: 'Hello' });

    expect([workerResponse.status, colleagueResponse.status]).toEqual([429, 200]);
  });
});

describe('POST /assistant/drafts', () => {
  const incidentDraft = { type: 'incidentDescription', description: 'A pipe fell.' };

  it.each([jhaDraft, incidentDraft])('returns a draft of type $type', async (draft) => {
    const { worker } = await setUpAssistant(respondWithReply({ draft }));

    const { body } = await worker.post('/assistant/drafts', { type: draft.type, notes: 'Notes' });

    expect(body).toEqual(draft);
  });

  it('adds nothing to the conversation', async () => {
    const { worker } = await setUpAssistant(respondWithReply({ draft: jhaDraft }));

    await worker.post('/assistant/drafts', { type: 'jhaSteps', notes: 'Notes' });

    expect(await listMessageTexts(worker)).toEqual([]);
  });

  it('answers 503 when the model drafts another type', async () => {
    const { worker } = await setUpAssistant(respondWithReply({ draft: incidentDraft }));

    const { status } = await worker.post('/assistant/drafts', { type: 'jhaSteps', notes: 'Notes' });

    expect(status).toBe(503);
  });

  it('answers 503 while the model is unreachable, and a JHA still saves', async () => {
    const { organization, worker } = await setUpAssistant((response) => response.destroy());

    const draft = await worker.post('/assistant/drafts', { type: 'jhaSteps', notes: 'Notes' });
    const jha = await worker.post('/jhas', { siteId: organization.site.id, job: 'Change a lamp' });

    expect([draft.body.code, jha.status]).toEqual(['ASSISTANT_UNAVAILABLE', 200]);
  });
});

describe('/assistant/messages', () => {
  it('pages from the newest message to the oldest', async () => {
    const { worker } = await setUpAssistant();
    await worker.post('/assistant/chat', { message: 'First' });
    await worker.post('/assistant/chat', { message: 'Second' });

    const firstPage = await worker.get('/assistant/messages?limit=3');
    const { body } = await worker.get(`/assistant/messages?cursor=${firstPage.body.nextCursor}`);

    expect(body).toMatchObject({ items: [{ text: 'First' }], nextCursor: null });
  });

  it("clears only the caller's conversation", async () => {
    const { organization, worker } = await setUpAssistant();
    const colleague = await organization.createUser();
    await worker.post('/assistant/chat', { message: 'Mine' });
    await colleague.post('/assistant/chat', { message: 'Theirs' });

    await worker.delete('/assistant/messages');

    expect(await listMessageTexts(worker)).toEqual([]);
    expect(await listMessageTexts(colleague)).toEqual(['A reply', 'Theirs']);
  });

  it.each([
    ['worker', ['myTasks', 'nextShift', 'leaveBalance', 'draftJha', 'workAtHeightRules']],
    ['supervisor', ['overdueActions', 'activePermits', 'myTasks', 'nextShift', 'leaveBalance']],
  ])('offers a %s the starter questions of their permissions', async (role, expectedQuestions) => {
    const user = await (await createTestOrganization()).createUser({ roles: [role] });

    const { body } = await user.get('/assistant/messages');

    expect(body.starterQuestions).toEqual(expectedQuestions);
  });

  it('offers no starter question about a disabled module', async () => {
    const { organization, worker } = await setUpAssistant();
    await organization.disableModule('leave');

    const { body } = await worker.get('/assistant/messages');

    expect(body.starterQuestions).not.toContain('leaveBalance');
  });
});
