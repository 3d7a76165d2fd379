import { screen } from '@testing-library/react-native';
import { COLLEAGUE, createProfile, SITE } from '../../../dev/in-memory-server/account';
import { createRefusal } from '../../../dev/in-memory-server/server';
import { advanceTime, pressButton, renderApp, typeText } from '../../../test/render-app';

const OVERVIEW = {
  balances: [
    {
      leaveType: { id: 'annual', name: 'Annual leave' },
      remainingDays: 5,
      pendingDays: 0,
      takenDays: 0,
    },
  ],
  offDates: ['2027-03-07'],
  bookedPeriods: [],
};

async function renderLeaveForm(createLeaveRequest = () => ({ hasApprover: true })) {
  const handlers = {
    getLeaveOverview: () => OVERVIEW,
    listLeaveRequests: () => ({ items: [], nextCursor: null }),
    createLeaveRequest,
  };
  const session = await renderApp({ path: 'leave', handlers });
  await pressButton('Request leave');
  await typeText('Reason', 'Family visit');
  return session;
}

async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}`));
  await typeText(`${label} picker`, date);
}

describe('the leave form', () => {
  it("opens from the user's rejected request", async () => {
    const request = {
      leaveType: OVERVIEW.balances[0].leaveType,
      from: '2027-03-08',
      to: '2027-03-08',
      user: createProfile(),
      site: SITE,
      status: 'rejected',
      approver: COLLEAGUE,
      allowedActions: [],
      auditEvents: [],
    };
    const handlers = { getLeaveRequest: () => request, getLeaveOverview: () => OVERVIEW };
    await renderApp({ path: 'leave/leave-1', handlers });

    await pressButton('Request other days');

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
  });

  it('leaves rostered days off out of the cost', async () => {
    await renderLeaveForm();

    await pickDate('First day', '2027-03-06');
    await pickDate('Last day', '2027-03-08');

    expect(screen.getByText('This request uses 2 days')).toBeOnTheScreen();
  });

  it('drops the half-day flag once the request spans several days', async () => {
    const { server } = await renderLeaveForm();
    await pressButton('Half day', 'switch');
    await pickDate('Last day', '2027-03-03');

    await pressButton('Send request');

    expect(server.listRequests('createLeaveRequest')[0].args[0]).toMatchObject({
      from: '2027-03-02',
      to: '2027-03-03',
      halfDay: false,
    });
  });

  it("shows the server's refusal and keeps the reason", async () => {
    await renderLeaveForm(() => Promise.reject(createRefusal(422, 'LEAVE_OVERLAP')));

    await pressButton('Send request');

    expect(
      await screen.findByText('You already have leave on some of these days.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Family visit');
  });

  it('lists a request made offline as pending, and sends it on reconnect', async () => {
    const { server } = await renderLeaveForm();
    server.isReachable = false;
    await pressButton('Send request');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();

    server.isReachable = true;
    await advanceTime(5000);

    expect(server.listRequests('createLeaveRequest')).toHaveLength(1);
  });

  it('tells the requester when nobody can approve', async () => {
    await renderLeaveForm(() => ({ hasApprover: false }));

    await pressButton('Send request');

    expect(await screen.findByText(/nobody else at your site can approve/)).toBeOnTheScreen();
  });
});
