import { fireEvent, screen } from '@testing-library/react-native';
import { createTaskHandlers, createTaskRecord } from '../../../dev/in-memory-server/tasks';
import { pressButton, renderApp } from '../../../test/render-app';

function renderTracker(handlers = {}) {
  const fields = { corrective: true, allowedActions: ['reassign', 'remind'] };
  const tasks = [
    createTaskRecord({ ...fields, dueDate: '2027-02-27' }),
    createTaskRecord({ ...fields, id: 'task-2', number: 'TSK-0002', title: 'Fit toe boards' }),
  ];
  return renderApp({
    path: 'actions',
    permissions: ['actions.track'],
    handlers: { ...createTaskHandlers(tasks), ...handlers },
  });
}

describe('the action tracker', () => {
  it('is not permitted to a worker', async () => {
    await renderApp({ path: 'actions' });

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  });

  it('counts overdue days from today, whatever the cached row says', async () => {
    await renderTracker();

    expect(await screen.findByText('2 days overdue')).toBeOnTheScreen();
  });

  it('filters by a figure of its summary', async () => {
    const { server } = await renderTracker();

    await pressButton('On track: 1');

    await screen.findByRole('button', { name: 'On track' });
    expect(server.listRequests('listCorrectiveActions').at(-1).args[0]).toEqual({
      state: 'on_track',
    });
  });

  it('keeps the actions that a reminder skipped selected', async () => {
    await renderTracker({
      remindTaskAssignees: () => ({ taskIds: ['task-1'], skippedTaskIds: ['task-2'] }),
    });
    await fireEvent(await screen.findByRole('button', { name: /TSK-0001/ }), 'longPress');
    await pressButton('Select all');

    await pressButton('Remind');

    expect(await screen.findByText(/1 task was left out/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /TSK-0002.*Selected/ })).toBeOnTheScreen();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});
