import { screen } from '@testing-library/react-native';
import { createRosterHandlers } from '../../../dev/in-memory-server/roster';
import { pressButton, renderApp } from '../../../test/render-app';

const MONDAY_CELL = /^Worker 1, Monday/;

function renderRoster(userCount = 2) {
  return renderApp({
    path: 'roster',
    permissions: ['roster.edit'],
    handlers: createRosterHandlers(userCount),
  });
}

describe('the roster grid', () => {
  it('sends several taps in one request', async () => {
    const { server } = await renderRoster();
    await pressButton(MONDAY_CELL);
    await pressButton('Day off', 'radio');
    await pressButton(/^Worker 2, Sunday/);

    await pressButton('Save 2 changes');

    await screen.findByText(/Roster changed/);
    expect(server.listRequests('setRosterCells').map(({ args }) => args[0].cells)).toEqual([
      [
        { userId: 'worker-1', date: '2027-03-01', shift: 'A' },
        { userId: 'worker-2', date: '2027-03-07', shift: 'off' },
      ],
    ]);
  });

  it('drops an edit on a second tap', async () => {
    await renderRoster();
    await pressButton(MONDAY_CELL);

    await pressButton(MONDAY_CELL);

    expect(screen.getByLabelText('Worker 1, Monday 1 March, Not set')).toBeOnTheScreen();
  });

  it('counts unsaved edits in the totals', async () => {
    await renderRoster();

    await pressButton(MONDAY_CELL);

    expect(screen.getByLabelText(/^Monday 1 March: 1 on A/)).toBeOnTheScreen();
  });

  it("shows the chosen shift's total under each date", async () => {
    await renderRoster();
    await pressButton('Shift B', 'radio');

    await pressButton(MONDAY_CELL);

    expect(screen.getByLabelText(/^Monday 1 March: /)).toHaveTextContent('B1');
  });

  it('keeps the edits when saving fails offline', async () => {
    const { server } = await renderRoster();
    await pressButton(MONDAY_CELL);
    server.isReachable = false;

    await pressButton('Save 1 change');

    expect(await screen.findByText('Offline – try later')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save 1 change' })).toBeOnTheScreen();
  });

  it('mounts only the rows near the viewport for 500 users', async () => {
    await renderRoster(500);

    const mountedNames = await screen.findAllByText(/^Worker \d+$/);

    expect(mountedNames.length).toBeLessThan(40);
  });
});
