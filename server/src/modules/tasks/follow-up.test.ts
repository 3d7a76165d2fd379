import { describe, expect, it } from 'vitest';
import { createTaskFixture } from '../../../test/task-fixtures.ts';
import { taskFollowUpJob } from './jobs.ts';

async function createFollowUpFixture() {
  const fixture = await createTaskFixture();
  const { organization } = fixture;

  /** Runs the job on `day` of March, and returns the titles of the notifications that `user` gets. */
  async function runFollowUp(user, day, time = '07:00') {
    const previousCount = (await organization.listNotifications(user)).length;
    organization.setTime(`2027-03-${String(day).padStart(2, '0')}T${time}:00+05:30`);
    await Promise.all([organization.runJob(taskFollowUpJob), organization.runJob(taskFollowUpJob)]);
    return (await organization.listNotifications(user))
      .slice(previousCount)
      .map(({ title }) => title);
  }

  async function collectTitlesByDay(user, firstDay, lastDay) {
    const titlesByDay = {};
    for (let day = firstDay; day <= lastDay; day++) {
      const titles = await runFollowUp(user, day);
      if (titles.length > 0) titlesByDay[day] = titles;
    }
    return titlesByDay;
  }

  return { ...fixture, runFollowUp, collectTitlesByDay };
}

describe('task follow-up job', () => {
  it('reminds the assignee the day before and on the first overdue day, once each', async () => {
    const { worker, createTask, collectTitlesByDay } = await createFollowUpFixture();
    await createTask({ dueDate: '2027-03-05' });

    expect(await collectTitlesByDay(worker, 2, 10)).toEqual({
      4: ['1 task due tomorrow'],
      6: ['1 task overdue'],
    });
  });

  it("tells the site's supervisors once, after three days", async () => {
    const { supervisor, createTask, collectTitlesByDay } = await createFollowUpFixture();
    await createTask({ dueDate: '2027-03-05', corrective: true });

    expect(await collectTitlesByDay(supervisor, 2, 10)).toEqual({
      8: ['1 task at your site overdue by 3 days or more'],
    });
  });

  it('does not escalate a task that a worker set for themselves', async () => {
    const { supervisor, worker, createTask, runFollowUp } = await createFollowUpFixture();
    await createTask({ dueDate: '2027-03-01' }, worker);

    expect(await runFollowUp(supervisor, 9)).toEqual([]);
  });

  it("gathers a person's reminders into one notification", async () => {
    const { worker, createTask, runFollowUp } = await createFollowUpFixture();
    for (const dueDate of ['2027-02-01', '2027-03-01', '2027-03-03']) await createTask({ dueDate });

    expect(await runFollowUp(worker, 2)).toEqual(['2 tasks overdue, 1 task due tomorrow']);
  });

  it("holds a reminder that arises after the day's notification until the next day", async () => {
    const { worker, createTask, runFollowUp } = await createFollowUpFixture();
    await runFollowUp(worker, 2);
    await createTask({ dueDate: '2027-03-01' }, worker);

    expect([await runFollowUp(worker, 2, '15:00'), await runFollowUp(worker, 3)]).toEqual([
      [],
      ['1 task overdue'],
    ]);
  });

  it('sends nothing at night', async () => {
    const { worker, createTask, runFollowUp } = await createFollowUpFixture();
    await createTask({ dueDate: '2027-03-01' });

    expect(await runFollowUp(worker, 2, '00:15')).toEqual([]);
  });

  it('starts again when the due date moves', async () => {
    const { supervisor, worker, createTask, runFollowUp } = await createFollowUpFixture();
    const task = await createTask({ dueDate: '2027-03-01' }, worker);
    await runFollowUp(worker, 2);

    await supervisor.patch(task.path, { version: 1, dueDate: '2027-03-10' });

    expect(await runFollowUp(worker, 9)).toEqual(['1 task due tomorrow']);
  });

  it('ignores a done task', async () => {
    const { worker, createDoneTask, runFollowUp } = await createFollowUpFixture();
    await createDoneTask({ dueDate: '2027-03-01' });

    expect(await runFollowUp(worker, 2)).toEqual([]);
  });

  it('sends nothing while the module is disabled', async () => {
    const { organization, worker, createTask, runFollowUp } = await createFollowUpFixture();
    await createTask({ dueDate: '2027-03-01' });
    await organization.disableModule('tasks');

    expect(await runFollowUp(worker, 2)).toEqual([]);
  });
});
