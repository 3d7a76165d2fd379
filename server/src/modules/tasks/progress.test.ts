import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTaskFixture } from '../../../test/task-fixtures.ts';

describe('task progress', () => {
  it('runs an action from creation through offline completion with a photo to verification', async () => {
    const { organization, supervisor, worker, createTask } = await createTaskFixture();
    const task = await createTask({ id: randomUUID(), corrective: true });
    const photos = [await organization.createUpload(worker)];
    organization.setTime('2027-03-01T12:00:00Z');

    await worker.post(`${task.path}/start`, { capturedAt: '2027-03-01T05:00:00Z' });
    await worker.post(`${task.path}/complete`, {
      comment: 'Fitted',
      photos,
      capturedAt: '2027-03-01T06:00:00Z',
    });
    const { body } = await supervisor.post(`${task.path}/verify`, {});

    expect(body).toMatchObject({
      status: 'verified',
      photos,
      completedAt: '2027-03-01T06:00:00.000Z',
      auditEvents: [
        { action: 'created' },
        { action: 'started' },
        { action: 'completed', comment: 'Fitted' },
        { action: 'verified' },
      ],
    });
  });

  it('marks a delayed event with the time it arrived', async () => {
    const { organization, worker, createTask } = await createTaskFixture();
    const task = await createTask();
    organization.setTime('2027-03-01T12:00:00Z');

    const { body } = await worker.post(`${task.path}/comments`, {
      comment: 'Parts ordered',
      capturedAt: '2027-03-01T05:00:00Z',
    });

    expect(body.auditEvents.at(-1).changes).toEqual([
      { field: 'receivedAt', to: '2027-03-01T12:00:00.000Z' },
    ]);
  });

  it('never dates a completion before the creation', async () => {
    const { worker, createTask } = await createTaskFixture();
    const task = await createTask();

    const { body } = await worker.post(`${task.path}/complete`, {
      capturedAt: '1971-01-01T00:00:00Z',
    });

    expect(body.completedAt).toBe(task.createdAt);
  });

  it('lets only the assignee finish a task', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask();

    expect((await supervisor.post(`${task.path}/complete`, {})).status).toBe(403);
  });

  it('accepts one of two concurrent completions', async () => {
    const { worker, createTask } = await createTaskFixture();
    const task = await createTask();

    const responses = await Promise.all([1, 2].map(() => worker.post(`${task.path}/complete`, {})));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('tells the creator when the work is done', async () => {
    const { organization, supervisor, createDoneTask } = await createTaskFixture();

    await createDoneTask();

    expect(await organization.listNotifications(supervisor)).toMatchObject([
      { title: 'Ravi finished a task for you to verify' },
    ]);
  });

  it('tells the other supervisors when the creator finished their own corrective action', async () => {
    const { organization, supervisor, createTask } = await createTaskFixture();
    const colleague = await organization.createUser({ roles: ['supervisor'] });
    const task = await createTask({ corrective: true, assigneeId: supervisor.id });

    await supervisor.post(`${task.path}/complete`, {});

    expect(await organization.listNotifications(colleague)).toMatchObject([{ recordId: task.id }]);
  });

  it('reports that nobody else can verify an action', async () => {
    const { supervisor, createTask } = await createTaskFixture();

    expect((await createTask({ corrective: true, assigneeId: supervisor.id })).hasVerifier).toBe(
      false,
    );
  });

  it('notifies the other party of a comment', async () => {
    const { organization, supervisor, worker, createTask } = await createTaskFixture();
    const task = await createTask();

    await worker.post(`${task.path}/comments`, { comment: 'Parts arrive on Tuesday' });

    expect(await organization.listNotifications(supervisor)).toMatchObject([
      { title: 'Ravi commented on a task' },
    ]);
  });

  it("refuses another user's upload as evidence", async () => {
    const { organization, supervisor, worker, createTask } = await createTaskFixture();
    const task = await createTask();
    const photos = [await organization.createUpload(supervisor)];

    expect((await worker.post(`${task.path}/photos`, { photos })).body.code).toBe('UPLOAD_MISSING');
  });

  it('refuses a 21st photo', async () => {
    const { organization, worker, createTask } = await createTaskFixture();
    const [extraPhoto, ...photos] = await Promise.all(
      Array.from({ length: 21 }, () => organization.createUpload(worker)),
    );
    const task = await createTask({ photos }, worker);

    expect((await worker.post(`${task.path}/photos`, { photos: [extraPhoto] })).body.code).toBe(
      'TOO_MANY_PHOTOS',
    );
  });
});

describe('task verification', () => {
  it('returns 409 before the task is done', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask();

    expect((await supervisor.post(`${task.path}/verify`, {})).body.code).toBe('WRONG_STATUS');
  });

  it('lets a worker verify an ordinary task that they created for themselves', async () => {
    const { worker, createDoneTask } = await createTaskFixture();
    const task = await createDoneTask({}, worker);

    expect((await worker.post(`${task.path}/verify`, {})).body.status).toBe('verified');
  });

  it('returns 403 to a reader who is neither the creator nor a supervisor', async () => {
    const { organization, createDoneTask } = await createTaskFixture();
    const manager = await organization.createUser({ roles: ['manager'] });
    const task = await createDoneTask();

    expect((await manager.post(`${task.path}/verify`, {})).status).toBe(403);
  });

  it('never lets the assignee verify a corrective action', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask({ corrective: true, assigneeId: supervisor.id });
    await supervisor.post(`${task.path}/complete`, {});

    expect((await supervisor.post(`${task.path}/verify`, {})).body.code).toBe('OWN_RECORD');
  });

  it('returns a reopened task to its assignee with the comment', async () => {
    const { supervisor, createDoneTask } = await createTaskFixture();
    const task = await createDoneTask();

    const { body } = await supervisor.post(`${task.path}/reopen`, { comment: 'A bolt is missing' });

    expect(body).toMatchObject({ status: 'in_progress', completedAt: null });
    expect(body.auditEvents.at(-1)).toMatchObject({
      action: 'reopened',
      comment: 'A bolt is missing',
    });
  });

  it('requires a comment to reopen a task', async () => {
    const { supervisor, createDoneTask } = await createTaskFixture();
    const task = await createDoneTask();

    expect((await supervisor.post(`${task.path}/reopen`, { comment: ' ' })).status).toBe(400);
  });
});

describe("Home's toVerifyCount", () => {
  it('leaves out a corrective action that its creator finished and cannot verify', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask({ corrective: true, assigneeId: supervisor.id });

    await supervisor.post(`${task.path}/complete`, {});

    expect((await supervisor.get('/home')).body.tasks.toVerifyCount).toBe(0);
  });
});
