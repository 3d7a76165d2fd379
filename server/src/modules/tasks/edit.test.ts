import { describe, expect, it } from 'vitest';
import { createTaskFixture } from '../../../test/task-fixtures.ts';

describe('PATCH /tasks/{id}', () => {
  it('keeps the photo and the status when the due date is edited on a stale screen', async () => {
    const { organization, supervisor, worker, createTask } = await createTaskFixture();
    const task = await createTask();
    const photos = [await organization.createUpload(worker)];
    await worker.post(`${task.path}/photos`, { photos });
    await worker.post(`${task.path}/complete`, {});

    const { body } = await supervisor.patch(task.path, {
      version: task.version,
      dueDate: '2027-03-20',
    });

    expect(body).toMatchObject({ dueDate: '2027-03-20', status: 'done', photos });
  });

  it("answers a conflict with the other person's change", async () => {
    const { supervisor, worker, createTask } = await createTaskFixture();
    const task = await createTask();
    await supervisor.patch(task.path, { version: 1, priority: 'high' });
    await worker.patch(task.path, { version: 2, title: 'Repair guard' });

    const { status, body } = await supervisor.patch(task.path, {
      version: 2,
      title: 'Order guard',
    });

    expect(status).toBe(409);
    expect(body.details).toMatchObject({
      currentVersion: 3,
      edits: [
        {
          actor: { displayName: 'Ravi' },
          changes: [{ field: 'title', from: 'Replace guard', to: 'Repair guard' }],
        },
      ],
    });
  });

  it('accepts one of two concurrent edits', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask();

    const responses = await Promise.all(
      ['A', 'B'].map((title) => supervisor.patch(task.path, { version: 1, title })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('writes nothing for an edit that changes nothing', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask();

    const { body } = await supervisor.patch(task.path, { version: 1 });

    expect(body).toMatchObject({ version: 1, auditEvents: [{ action: 'created' }] });
  });

  it("requires a reason to move a corrective action's due date", async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask({ corrective: true });

    const { body } = await supervisor.patch(task.path, { version: 1, dueDate: '2027-03-20' });

    expect(body).toMatchObject({ code: 'TASK_REASON_REQUIRED', details: { field: 'reason' } });
  });

  it('keeps the original due date and the reason', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask({ corrective: true });

    const { body } = await supervisor.patch(task.path, {
      version: 1,
      dueDate: '2027-03-20',
      reason: 'Parts are late',
    });

    expect(body).toMatchObject({
      originalDueDate: '2027-03-08',
      auditEvents: [{}, { comment: 'Parts are late' }],
    });
  });

  it("returns 403 when the assignee moves a corrective action's due date", async () => {
    const { worker, createTask } = await createTaskFixture();
    const task = await createTask({ corrective: true });

    const { status } = await worker.patch(task.path, {
      version: 1,
      dueDate: '2027-03-20',
      reason: 'Busy',
    });

    expect(status).toBe(403);
  });

  it('lets the assignee hand an ordinary task to a colleague', async () => {
    const { organization, worker, createTask } = await createTaskFixture();
    const colleague = await organization.createUser();
    const task = await createTask();

    const { status } = await worker.patch(task.path, { version: 1, assigneeId: colleague.id });

    expect(status).toBe(200);
    expect(await organization.listNotifications(colleague)).toMatchObject([{ recordId: task.id }]);
  });

  it('refuses to reassign a done action, which would let its assignee verify it', async () => {
    const { supervisor, worker, createTask } = await createTaskFixture();
    const task = await createTask({ corrective: true, assigneeId: supervisor.id });
    await supervisor.post(`${task.path}/complete`, {});

    expect((await supervisor.patch(task.path, { version: 1, assigneeId: worker.id })).status).toBe(
      409,
    );
  });
});

describe('POST /tasks/{id}/delete', () => {
  it('lets the creator delete an open task', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask();

    await supervisor.post(`${task.path}/delete`, {});

    expect((await supervisor.get(task.path)).status).toBe(404);
  });

  it('notifies the assignee', async () => {
    const { organization, supervisor, worker, createTask } = await createTaskFixture();
    const task = await createTask();

    await supervisor.post(`${task.path}/delete`, {});

    expect(await organization.listNotifications(worker)).toContainEqual(
      expect.objectContaining({
        title: 'Meera deleted your task',
        body: 'TSK-0001 · Replace guard',
      }),
    );
  });

  it('returns 403 to a supervisor who is not the creator', async () => {
    const { supervisor, worker, createTask } = await createTaskFixture();
    const task = await createTask({}, worker);

    expect((await supervisor.post(`${task.path}/delete`, {})).status).toBe(403);
  });

  it('returns 409 once work has started', async () => {
    const { supervisor, worker, createTask } = await createTaskFixture();
    const task = await createTask();
    await worker.post(`${task.path}/start`, {});

    expect((await supervisor.post(`${task.path}/delete`, {})).status).toBe(409);
  });

  it('requires a reason for a corrective action', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    const task = await createTask({ corrective: true });

    expect((await supervisor.post(`${task.path}/delete`, {})).body.code).toBe(
      'TASK_REASON_REQUIRED',
    );
  });

  it("stays on the source record's timeline", async () => {
    const { createIncidentAction } = await createTaskFixture();
    const { investigator, incidentPath, taskPath } = await createIncidentAction();

    await investigator.post(`${taskPath}/delete`, { reason: 'Duplicate' });

    expect((await investigator.get(incidentPath)).body.auditEvents.at(-1)).toMatchObject({
      action: 'actionDeleted',
      comment: 'Duplicate',
      changes: [{ from: 'TSK-0001 · Replace guard' }],
    });
  });
});

describe('bulk operations', () => {
  it('reassigns the unfinished tasks and reports the others as skipped', async () => {
    const { organization, supervisor, createTask, createDoneTask } = await createTaskFixture();
    const colleague = await organization.createUser();
    const [openTask, doneTask] = [await createTask(), await createDoneTask()];

    const { body } = await supervisor.post('/tasks/reassign', {
      taskIds: [openTask.id, doneTask.id, doneTask.id],
      assigneeId: colleague.id,
    });

    expect(body).toEqual({ taskIds: [openTask.id], skippedTaskIds: [doneTask.id] });
    expect((await colleague.get(openTask.path)).body).toMatchObject({
      version: 2,
      assignee: { id: colleague.id },
    });
  });

  it('sends the new assignee one notification', async () => {
    const { organization, supervisor, createTask } = await createTaskFixture();
    const colleague = await organization.createUser();
    const taskIds = [(await createTask()).id, (await createTask()).id];

    await supervisor.post('/tasks/reassign', { taskIds, assigneeId: colleague.id });

    expect(await organization.listNotifications(colleague)).toMatchObject([
      { title: 'Meera assigned you 2 tasks' },
    ]);
  });

  it('returns 422 for an assignee of another site', async () => {
    const { organization, supervisor, createTask } = await createTaskFixture();
    const outsider = await organization.createUser({ sites: [await organization.createSite()] });
    const taskIds = [(await createTask()).id];

    expect(
      (await supervisor.post('/tasks/reassign', { taskIds, assigneeId: outsider.id })).status,
    ).toBe(422);
  });

  it('skips the tasks that the caller may not reassign', async () => {
    const { organization, createTask } = await createTaskFixture();
    const manager = await organization.createUser({ roles: ['manager'] });
    const taskIds = [(await createTask()).id];

    const { body } = await manager.post('/tasks/reassign', { taskIds, assigneeId: manager.id });

    expect(body).toEqual({ taskIds: [], skippedTaskIds: taskIds });
  });

  it('reminds an assignee once, and opens the most urgent task', async () => {
    const { organization, worker, createTask } = await createTaskFixture();
    const manager = await organization.createUser({ roles: ['manager'], displayName: 'Anita' });
    const laterTask = await createTask({ priority: 'low' }, worker);
    const urgentTask = await createTask({ priority: 'high' }, worker);

    await manager.post('/tasks/remind', { taskIds: [laterTask.id, urgentTask.id] });

    expect(await organization.listNotifications(worker)).toMatchObject([
      { title: 'Anita reminded you about 2 tasks', recordId: urgentTask.id },
    ]);
  });
});
