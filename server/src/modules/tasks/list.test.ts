import { parse } from 'csv-parse/sync';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTaskFixture, listTitles } from '../../../test/task-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

const ALL_TITLES = [
  'Ancient',
  'Late',
  'Válvula',
  'Soon',
  'Distant',
  'Done',
  'Verified last',
  'Verified first',
];

/** One task in every section. All but "Soon" are corrective actions. */
async function createTracker() {
  const fixture = await createTaskFixture();
  const { organization, supervisor, worker, createTask, createDoneTask } = fixture;
  const contractor = await organization.createUser({
    displayName: 'Lucía',
    type: 'contractor',
    contractor_company: 'Apex',
    supervisor_id: supervisor.id,
  });
  const formerWorker = await organization.createUser();
  const corrective = true;
  await createTask({
    corrective,
    title: 'Distant',
    dueDate: '2027-03-08',
    assigneeId: formerWorker.id,
  });
  await createTask(
    { title: 'Soon', dueDate: '2027-03-07', description: 'Use 100% cotton' },
    worker,
  );
  await createTask({ corrective, title: 'Válvula', dueDate: '2027-03-01', priority: 'high' });
  const lateTask = await createTask({ corrective, title: 'Late', dueDate: '2027-02-22' });
  await worker.post(`${lateTask.path}/start`, {});
  await createTask({
    corrective,
    title: 'Ancient',
    dueDate: '2027-01-29',
    assigneeId: contractor.id,
  });
  await createDoneTask({ corrective, title: 'Done', dueDate: '2027-01-01' });
  for (const [title, dueDate] of [
    ['Verified first', '2027-03-01'],
    ['Verified last', '2027-03-02'],
  ]) {
    const task = await createDoneTask({ corrective, title, dueDate });
    await supervisor.post(`${task.path}/verify`, {});
  }
  await pool.execute(sql`UPDATE users SET disabled = true WHERE id = ${formerWorker.id}`);
  return { ...fixture, contractor };
}

let tracker;
beforeAll(async () => {
  tracker = await createTracker();
});

describe('GET /tasks', () => {
  it('orders the sections from overdue to verified', async () => {
    const { body } = await tracker.supervisor.get('/tasks');

    expect(body.items.map((task) => task.group)).toEqual([
      'overdue',
      'overdue',
      'today',
      'thisWeek',
      'later',
      'toVerify',
      'verified',
      'verified',
    ]);
  });

  it.each([1, 3])('returns every task once in pages of %i', async (limit) => {
    const titles = [];

    for (let cursorQuery = ''; cursorQuery !== null;) {
      const { body } = await tracker.supervisor.get(`/tasks?limit=${limit}${cursorQuery}`);
      titles.push(...body.items.map((task) => task.title));
      cursorQuery = body.nextCursor && `&cursor=${body.nextCursor}`;
    }

    expect(titles).toEqual(ALL_TITLES);
  });

  it.each([
    ['state=overdue', ['Ancient', 'Late']],
    ['state=on_track', ['Válvula', 'Soon', 'Distant']],
    ['state=to_verify', ['Done']],
    ['state=unfinished', ALL_TITLES.slice(0, 5)],
    ['state=unverified', ALL_TITLES.slice(0, 6)],
    ['state=needs_reassignment', ['Distant']],
    ['status=in_progress', ['Late']],
    ['status=verified', ['Verified last', 'Verified first']],
    ['status=verified&state=overdue', []],
    ['from=2027-03-02&to=2027-03-07', ['Soon', 'Verified last']],
    ['from=2027-03-07&to=2027-03-02', []],
    ['priority=high', ['Válvula']],
    ['source=incident', []],
    ['contractorCompany=Apex', ['Ancient']],
    ['scope=team', ['Ancient']],
    ['scope=mine', []],
    ['search=3', ['Válvula']],
    ['search=tsk-3', ['Válvula']],
    ['search=%20VALV%20', ['Válvula']],
    ['search=use%20co', ['Soon']],
    ['search=ot', []],
    ['search=%25', ['Soon']],
    ['search=', ALL_TITLES],
  ])('filters by %s', async (query, expectedTitles) => {
    expect(await listTitles(tracker.supervisor, `/tasks?${query}`)).toEqual(expectedTitles);
  });

  it('pages a search that fills a page from the first rows of a section', async () => {
    const firstPage = await tracker.supervisor.get('/tasks?search=verified&limit=1');

    expect(firstPage.body.items).toMatchObject([{ title: 'Verified last' }]);
    expect(
      await listTitles(
        tracker.supervisor,
        `/tasks?search=verified&cursor=${firstPage.body.nextCursor}`,
      ),
    ).toEqual(['Verified first']);
  });

  it('finds a rare term beyond the leading rows', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    await Promise.all(Array.from({ length: 41 }, () => createTask({ priority: 'high' })));
    await createTask({ title: 'Paint kerb', priority: 'low' });

    expect(await listTitles(supervisor, '/tasks?search=kerb&limit=1')).toEqual(['Paint kerb']);
  });

  it('filters by assignee', async () => {
    const { supervisor, contractor } = tracker;

    expect(await listTitles(supervisor, `/tasks?assigneeId=${contractor.id}`)).toEqual(['Ancient']);
  });

  it('filters by site', async () => {
    const { id } = await tracker.organization.createSite();

    expect(await listTitles(tracker.supervisor, `/tasks?siteId=${id}`)).toEqual([]);
  });

  it('shows a worker only their own tasks', async () => {
    expect(await listTitles(tracker.contractor, '/tasks')).toEqual(['Ancient']);
  });

  it("shows nothing to another site's supervisor", async () => {
    const { organization } = tracker;
    const outsider = await organization.createUser({
      roles: ['supervisor'],
      sites: [await organization.createSite()],
    });

    expect(await listTitles(outsider, '/tasks')).toEqual([]);
  });

  it("flags a disabled user's unfinished task", async () => {
    const { body } = await tracker.supervisor.get('/tasks');

    expect(body.items.filter((task) => task.needsReassignment)).toMatchObject([
      { title: 'Distant' },
    ]);
  });
});

describe('action tracker', () => {
  it('lists only corrective actions', async () => {
    expect(await listTitles(tracker.supervisor, '/corrective-actions')).toEqual(
      ALL_TITLES.filter((title) => title !== 'Soon'),
    );
  });

  it('returns 403 to a worker', async () => {
    expect((await tracker.worker.get('/corrective-actions')).status).toBe(403);
  });

  it('counts each section', async () => {
    expect((await tracker.supervisor.get('/corrective-actions/summary')).body).toEqual({
      overdueCount: 2,
      onTrackCount: 2,
      todayCount: 1,
      thisWeekCount: 0,
      laterCount: 1,
      toVerifyCount: 1,
      needsReassignmentCount: 1,
    });
  });

  it('counts a task that the user created at a site that they have left', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    await createTask({ dueDate: '2027-03-01' });
    await pool.execute(sql`DELETE FROM user_sites WHERE user_id = ${supervisor.id}`);

    const { body } = await supervisor.get('/tasks/summary');

    expect(body.todayCount).toBe(1);
  });

  it('applies the filters of the list to the summary', async () => {
    const { body } = await tracker.supervisor.get('/tasks/summary?search=soon');

    expect(body).toMatchObject({ overdueCount: 0, thisWeekCount: 1, toVerifyCount: 0 });
  });

  it('puts 7 days in the first ageing bucket and 31 days in the last', async () => {
    const { body } = await tracker.supervisor.get('/corrective-actions/insights');

    expect(body.ageing).toEqual([
      { minDays: 1, maxDays: 7, from: '2027-02-22', to: '2027-02-28', overdueCount: 1 },
      { minDays: 8, maxDays: 30, from: '2027-01-30', to: '2027-02-21', overdueCount: 0 },
      { minDays: 31, maxDays: null, from: null, to: '2027-01-29', overdueCount: 1 },
    ]);
  });

  it('counts an action finished on its due date as on time', async () => {
    const { body } = await tracker.supervisor.get('/corrective-actions/insights');

    expect(body.closure).toEqual({
      periodDays: 90,
      closedCount: 3,
      onTimeCount: 2,
      onTimePercent: 66.7,
    });
  });

  it('ranks overdue actions by assignee and by contractor company', async () => {
    const { body } = await tracker.supervisor.get('/corrective-actions/insights');

    expect(body).toMatchObject({
      overdueByAssignee: [
        { assignee: { displayName: 'Lucía' }, overdueCount: 1 },
        { assignee: { displayName: 'Ravi' }, overdueCount: 1 },
      ],
      overdueByCompany: [{ contractorCompany: 'Apex', overdueCount: 1 }],
    });
  });

  it('has no closure rate before any action is finished', async () => {
    const { supervisor } = await createTaskFixture();

    expect(
      (await supervisor.get('/corrective-actions/insights')).body.closure.onTimePercent,
    ).toBeNull();
  });
});

describe('tasks on Home', () => {
  it("counts the user's unfinished tasks and lists the most urgent first", async () => {
    expect((await tracker.worker.get('/home')).body.tasks).toMatchObject({
      openCount: 3,
      overdueCount: 1,
      dueTodayCount: 1,
      overdueActionCount: 0,
      nextTasks: [{ title: 'Late', overdue: true }, { title: 'Válvula' }, { title: 'Soon' }],
    });
  });

  it('counts the work that a supervisor verifies and tracks', async () => {
    expect((await tracker.supervisor.get('/home')).body.tasks).toMatchObject({
      toVerifyCount: 1,
      overdueActionCount: 2,
    });
  });
});

describe('task export', () => {
  async function exportRecords(user, path) {
    return parse((await user.get(path)).text, { bom: true, columns: true });
  }

  it('exports the filtered list with local times', async () => {
    expect(
      await exportRecords(tracker.supervisor, '/corrective-actions/export?state=overdue'),
    ).toMatchObject([
      {
        Title: 'Ancient',
        'Contractor company': 'Apex',
        'Days overdue': '31',
        Created: '2027-03-01 09:15',
      },
      { Title: 'Late', Status: 'In progress' },
    ]);
  });

  it('exports a title that looks like a formula as text', async () => {
    const { supervisor, createTask } = await createTaskFixture();
    await createTask({ title: '=1+1' });

    expect(await exportRecords(supervisor, '/tasks/export')).toMatchObject([{ Title: "'=1+1" }]);
  });

  it("uses the user's language", async () => {
    const manager = await tracker.organization.createUser({ roles: ['manager'], language: 'es' });

    expect(await exportRecords(manager, '/tasks/export?status=done')).toMatchObject([
      { Estado: 'Terminada' },
    ]);
  });
});
