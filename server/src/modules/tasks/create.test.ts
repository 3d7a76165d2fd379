import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTaskFixture } from '../../../test/task-fixtures.ts';

describe('POST /tasks', () => {
  it('needs only a title', async () => {
    const { worker, organization } = await createTaskFixture();

    const { body } = await worker.post('/tasks', { title: 'Order gloves' });

    expect(body).toMatchObject({
      number: 'TSK-0001',
      status: 'open',
      source: 'manual',
      corrective: false,
      site: { id: organization.site.id },
      assignee: { id: worker.id },
    });
  });

  it.each([
    ['high', '2027-03-02'],
    ['medium', '2027-03-08'],
    ['low', '2027-03-31'],
  ])('defaults the due date of a %s priority to %s', async (priority, dueDate) => {
    const { createTask } = await createTaskFixture();

    expect(await createTask({ priority })).toMatchObject({ dueDate, originalDueDate: dueDate });
  });

  it('notifies the assignee', async () => {
    const { organization, worker, createTask } = await createTaskFixture();

    const task = await createTask();

    expect(await organization.listNotifications(worker)).toMatchObject([
      { recordId: task.id, title: 'Meera assigned you a task', body: 'TSK-0001 · Replace guard' },
    ]);
  });

  it('gives concurrent tasks distinct numbers', async () => {
    const { createTask } = await createTaskFixture();

    const tasks = await Promise.all([createTask(), createTask(), createTask()]);

    expect(tasks.map((task) => task.number).sort()).toEqual(['TSK-0001', 'TSK-0002', 'TSK-0003']);
  });

  it('creates one task for concurrent repeats of an idempotency key', async () => {
    const { worker } = await createTaskFixture();
    const headers = { 'Idempotency-Key': randomUUID() };
    const sendRequest = () => worker.post('/tasks', { title: 'Order gloves' }, headers);

    await Promise.all([sendRequest(), sendRequest()]);

    expect((await worker.get('/tasks')).body.items).toHaveLength(1);
  });

  it('returns 409 for an id that is already used', async () => {
    const { worker, createTask } = await createTaskFixture();
    const { id } = await createTask();

    expect((await worker.post('/tasks', { id, title: 'Other' })).body.code).toBe('DUPLICATE_ID');
  });

  it('requires siteId from a user with several sites', async () => {
    const { organization } = await createTaskFixture();
    const user = await organization.createUser({
      sites: [organization.site, await organization.createSite()],
    });

    const { status, body } = await user.post('/tasks', { title: 'Order gloves' });

    expect([status, body.details.field]).toEqual([400, 'siteId']);
  });

  it('returns 403 for a site that the user does not belong to', async () => {
    const { organization, worker } = await createTaskFixture();
    const { id: siteId } = await organization.createSite();

    expect((await worker.post('/tasks', { title: 'Order gloves', siteId })).status).toBe(403);
  });

  it('returns 422 for an assignee of another site', async () => {
    const { organization, createTask } = await createTaskFixture();
    const outsider = await organization.createUser({ sites: [await organization.createSite()] });

    expect((await createTask({ assigneeId: outsider.id })).code).toBe('USER_NOT_AT_SITE');
  });

  it('returns 403 when a worker marks a task as corrective', async () => {
    const { worker } = await createTaskFixture();

    expect((await worker.post('/tasks', { title: 'Fix', corrective: true })).status).toBe(403);
  });
});

describe('GET /tasks/{id}', () => {
  it('returns 403 to a worker who is not involved', async () => {
    const { organization, createTask } = await createTaskFixture();
    const task = await createTask();
    const colleague = await organization.createUser();

    expect((await colleague.get(task.path)).status).toBe(403);
  });

  it('returns 404 to another organization', async () => {
    const task = await (await createTaskFixture()).createTask();
    const { supervisor } = await createTaskFixture();

    expect((await supervisor.get(task.path)).status).toBe(404);
  });

  it("becomes overdue at midnight in the organization's timezone", async () => {
    const { organization, worker, createTask } = await createTaskFixture();
    const task = await createTask({ dueDate: '2027-03-01' });

    organization.setTime('2027-03-01T18:29:00Z');
    const before = await worker.get(task.path);
    organization.setTime('2027-03-01T18:30:00Z');
    const after = await worker.get(task.path);

    expect([before.body.overdue, after.body.overdue]).toEqual([false, true]);
  });

  it('links the source record for a user who can open it', async () => {
    const { supervisor, createIncidentAction } = await createTaskFixture();
    const { taskPath } = await createIncidentAction();

    expect((await supervisor.get(taskPath)).body).toMatchObject({
      sourceNumber: 'INC-0001',
      sourceRecord: { title: 'Hand caught in coupling' },
    });
  });

  it("withholds the source's text from an assignee who cannot open it", async () => {
    const { worker, createIncidentAction } = await createTaskFixture();
    const { taskPath } = await createIncidentAction();

    expect((await worker.get(taskPath)).body).toMatchObject({
      sourceNumber: 'INC-0001',
      sourceRecord: null,
    });
  });
});
