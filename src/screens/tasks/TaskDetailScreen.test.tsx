import { screen } from '@testing-library/react-native';
import { COLLEAGUE } from '../../../dev/in-memory-server/account';
import { createRefusal } from '../../../dev/in-memory-server/server';
import { createTaskHandlers, createTaskRecord } from '../../../dev/in-memory-server/tasks';
import {
  advanceTime,
  chooseMenuAction,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/render-app';

async function openTask(fields = {}) {
  const task = createTaskRecord(fields);
  const session = await renderApp({
    path: `tasks/${task.id}`,
    handlers: createTaskHandlers([task]),
  });
  await screen.findByRole('heading', { name: task.title });
  return { ...session, task };
}

function editAsColleague(task, description) {
  const changes = [{ field: 'description', from: task.description, to: description }];
  const event = {
    id: 1,
    action: 'edited',
    actor: COLLEAGUE,
    changes,
    comment: null,
    at: task.createdAt,
  };
  Object.assign(task, { description, version: 2, auditEvents: [event] });
}

describe('a task while offline', () => {
  it('opens with its details although it was never opened before', async () => {
    const { server } = await renderApp({
      path: 'tasks',
      handlers: createTaskHandlers([createTaskRecord()]),
    });
    await advanceTime(1000);
    server.isReachable = false;

    await pressButton(/Replace pump guard/);

    expect(await screen.findByText('The guard is cracked.')).toBeOnTheScreen();
  });

  it('can be started from its list row when its details were never fetched', async () => {
    const getTask = () => {
      throw createRefusal(500, 'INTERNAL_ERROR');
    };
    const handlers = { ...createTaskHandlers([createTaskRecord()]), getTask };
    const { server } = await renderApp({ path: 'tasks', handlers });
    await advanceTime(1000);
    server.isReachable = false;

    await pressButton(/Replace pump guard/);
    await pressButton('Start');

    expect(await screen.findByRole('progressbar', { name: 'In progress' })).toBeOnTheScreen();
  });

  it('shows a comment as pending', async () => {
    const { server } = await openTask();
    server.isReachable = false;

    await pressButton('Comment');
    await typeText('Comment', 'Guard arrives on Tuesday.');
    await pressButton('Send');

    expect(await screen.findByText('Guard arrives on Tuesday.')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('uploads an added photo after reconnecting', async () => {
    const { server, task } = await openTask();
    server.isReachable = false;
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });

    server.isReachable = true;
    await advanceTime(6000);

    expect(server.listRequests('uploadPhoto')).toHaveLength(1);
    expect(task.photos).toHaveLength(1);
  });

  it('refuses verification', async () => {
    const { server } = await openTask({ status: 'done', allowedActions: ['verify', 'reopen'] });
    server.isReachable = false;

    await pressButton('Verify');
    await pressButton('Verify and close');

    expect(await screen.findByText('Offline – try later')).toBeOnTheScreen();
  });
});

describe('a corrective action', () => {
  it('can be finished without a note or a photo', async () => {
    const { task } = await openTask({ corrective: true });

    await pressButton('Mark done');
    await pressButton('Send for verification');

    await screen.findByText('Marked done');
    expect(task.status).toBe('done');
  });

  it('needs a reason to move its due date', async () => {
    const { server } = await openTask({ corrective: true });
    await chooseMenuAction('Edit');
    await pressButton(/^Due date/);
    await typeText('Due date picker', '2027-03-12');

    await pressButton('Save changes');

    expect(await screen.findByText(/Give a reason/)).toBeOnTheScreen();
    expect(server.listRequests('editTask')).toEqual([]);
  });

  it('is deleted with the reason', async () => {
    const { server } = await openTask({ corrective: true, allowedActions: ['delete'] });
    await chooseMenuAction('Delete');
    await typeText('Reason', 'Raised twice');

    await pressButton('Delete action');

    await screen.findByText('Task deleted');
    expect(server.listRequests('deleteTask')[0].args).toEqual([
      'task-1',
      { reason: 'Raised twice' },
    ]);
  });
});

describe('an edit that conflicts', () => {
  it('shows the other change, and keeps both descriptions by default', async () => {
    const { task } = await openTask();
    await chooseMenuAction('Edit');
    await typeText('Details', 'My words');
    editAsColleague(task, 'Their words');

    await pressButton('Save changes');
    await screen.findByText(/Asha Patel edited the task/);
    await pressButton('Merge and save');

    await screen.findByText('Saved');
    expect(task.description).toBe('Their words\n\nMy words');
  });

  it('is merged from Unsent items when it was made offline', async () => {
    const { server, task } = await openTask();
    await chooseMenuAction('Edit');
    await typeText('What needs doing?', 'Replace both guards');
    server.isReachable = false;
    await pressButton('Save changes');
    await screen.findByText('Pending');
    editAsColleague(task, 'Their words');
    server.isReachable = true;
    await advanceTime(6000);

    await pressButton(/Not sent/);
    await pressButton('Edit');
    await pressButton('Merge and save');

    await screen.findByText('Saved');
    expect(task).toMatchObject({ title: 'Replace both guards', description: 'Their words' });
  });
});
