import { screen } from '@testing-library/react-native';
import { COLLEAGUE, SITE } from '../../../dev/in-memory-server/account';
import { pressButton, renderApp, typeText } from '../../../test/render-app';

const LEAVE_ITEM = {
  kind: 'leave',
  id: 'leave-1',
  requester: COLLEAGUE,
  site: SITE,
  createdAt: '2027-02-28T10:00:00Z',
  summary: {
    leaveType: { name: 'Annual leave' },
    from: '2027-03-08',
    to: '2027-03-09',
    days: 2,
    reason: 'Wedding',
    balanceBefore: 5,
    balanceAfter: 3,
    othersOffCount: 0,
    othersOff: [],
  },
};

function renderInbox(counts = []) {
  let items = [LEAVE_ITEM];
  const handlers = {
    listApprovals: () => ({ items, nextCursor: null, counts }),
    decideApproval: (id) => ((items = []), { id }),
  };
  return renderApp({ path: 'approvals', permissions: ['leave.decide'], handlers });
}

describe('the approvals inbox', () => {
  it('shows the balance before and after, and who else is off', async () => {
    await renderInbox();

    expect(await screen.findByText('2 days · Balance 5 → 3')).toBeOnTheScreen();
    expect(screen.getByText('Nobody else is off')).toBeOnTheScreen();
  });

  it('removes an approved request from the list', async () => {
    await renderInbox();

    await pressButton(/^Approve/);

    expect(await screen.findByText('Nothing to decide')).toBeOnTheScreen();
  });

  it('offers to clear a filter that hides the waiting requests', async () => {
    const counts = [
      { kind: 'leave', teamCount: 1, siteCount: 1 },
      { kind: 'permit', teamCount: 0, siteCount: 0 },
    ];
    const listApprovals = ({ kind }) => ({
      items: kind ? [] : [LEAVE_ITEM],
      nextCursor: null,
      counts,
    });
    await renderApp({
      path: 'approvals',
      permissions: ['leave.decide'],
      handlers: { listApprovals },
    });

    await pressButton('Permits 0', 'radio');

    expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  });

  it('keeps the filters when one of them fails to load', async () => {
    const counts = [
      { kind: 'leave', teamCount: 1, siteCount: 1 },
      { kind: 'permit', teamCount: 0, siteCount: 0 },
    ];
    const { server } = await renderInbox(counts);
    await screen.findByText('Nobody else is off');
    server.isReachable = false;

    await pressButton('Leave 1', 'radio');

    await screen.findByText('Could not load this');
    expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
  });

  it('sends no rejection without a comment', async () => {
    const { server } = await renderInbox();
    await pressButton(/^Reject:/);

    await pressButton('Reject');

    expect(screen.getByText('Fill this in to continue.')).toBeOnTheScreen();
    expect(server.listRequests('decideApproval')).toEqual([]);
  });

  it('keeps the comment and says "Offline – try later" without a connection', async () => {
    const { server } = await renderInbox();
    await pressButton(/^Reject:/);
    await typeText('Why is it rejected?', 'Shutdown week');
    server.isReachable = false;

    await pressButton('Reject');

    expect(await screen.findByText('Offline – try later')).toBeOnTheScreen();
    expect(screen.getByLabelText('Why is it rejected?')).toHaveDisplayValue('Shutdown week');
  });

  it('shows "Not permitted" to a worker who follows its deep link', async () => {
    const { server } = await renderApp({ path: 'approvals' });

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
    expect(server.listRequests('listApprovals')).toEqual([]);
  });
});
