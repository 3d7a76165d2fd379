import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  createAdminHandlers,
  createUserDetail,
  ONE_TIME_PASSWORD,
} from '../../../dev/in-memory-server/admin';
import { createRefusal } from '../../../dev/in-memory-server/server';
import {
  advanceTime,
  chooseMenuAction,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/render-app';
import { getCacheFileName } from '../../api/query-persistence';

const USER_PATH = 'admin/users/user-2';

function renderAdmin({ path = 'admin', handlers, services } = {}) {
  return renderApp({
    path,
    permissions: ['admin.manage'],
    handlers: { ...createAdminHandlers(), ...handlers },
    services,
  });
}

describe('Administration', () => {
  it('refuses a deep link from a user without admin.manage', async () => {
    await renderApp({ path: USER_PATH, handlers: createAdminHandlers() });

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  });
});

describe('users', () => {
  async function submitNewUser(username) {
    await pressButton(/Add, edit, disable/);
    await pressButton('Add person');
    await typeText('Full name', 'Zoë Martin');
    await typeText('Username', username);
    await pressButton('Add person');
  }

  it('shows a taken username under its field', async () => {
    const createUser = () =>
      Promise.reject(createRefusal(409, 'USERNAME_TAKEN', { field: 'username' }));
    await renderAdmin({ handlers: { createUser } });

    await submitNewUser('zoe');

    expect(await screen.findByText(/That username is taken/)).toBeOnTheScreen();
  });

  it('sends only the changed field, with the version', async () => {
    const { server } = await renderAdmin({ path: USER_PATH });
    await pressButton('Edit');
    await typeText('Trade', 'Welder');

    await pressButton('Save');

    await waitFor(() =>
      expect(server.listRequests('editUser')[0].args).toEqual([
        'user-2',
        { trade: 'Welder', version: 1 },
      ]),
    );
  });

  it('offers no language for a user who has signed in', async () => {
    const user = createUserDetail({ firstSignedInAt: '2027-01-04T08:00:00Z' });
    await renderAdmin({ path: USER_PATH, handlers: createAdminHandlers(user) });

    await pressButton('Edit');

    await screen.findByLabelText('Trade');
    expect(screen.queryByRole('radio', { name: 'Español' })).not.toBeOnTheScreen();
  });

  it('refetches the directory after a user is edited', async () => {
    const { server } = await renderAdmin({ path: USER_PATH });
    await pressButton('Edit');
    await typeText('Trade', 'Welder');
    const requestCount = server.listRequests('getDirectory').length;

    await pressButton('Save');

    await waitFor(() => expect(server.listRequests('getDirectory')).toHaveLength(requestCount + 1));
  });

  it("shares a reset password in the recipient's language", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderAdmin({
      path: USER_PATH,
      handlers: createAdminHandlers(createUserDetail({ language: 'es' })),
    });
    await chooseMenuAction('Reset password');

    await pressButton('Share sign-in details');

    expect(share.mock.calls[0][0].message).toContain(`un solo uso: ${ONE_TIME_PASSWORD}`);
  });

  it('keeps a one-time password out of the cache file', async () => {
    const { services, user } = await renderAdmin({ path: USER_PATH });
    await chooseMenuAction('Reset password');
    await screen.findByText(ONE_TIME_PASSWORD);

    await advanceTime(3000);

    expect(await services.fileStorage.readText(getCacheFileName(user.id))).not.toContain(
      ONE_TIME_PASSWORD,
    );
  });

  it('says "Offline – try later" when disabling has no connection', async () => {
    const { server } = await renderAdmin({ path: USER_PATH });
    await screen.findByText('Asha Patel');
    server.isReachable = false;

    await chooseMenuAction('Disable account');

    expect(await screen.findByText('Offline – try later')).toBeOnTheScreen();
  });
});

describe('sites', () => {
  async function openSiteForm(options) {
    await renderAdmin(options);
    await pressButton(/Map pin/);
    await pressButton('Add site');
  }

  it('returns to the map after typed coordinates', async () => {
    await renderAdmin({ services: { MapView: () => null } });
    await pressButton(/Map pin and clock-in radius/);
    await pressButton('Add site');
    await pressButton('Type coordinates');

    await pressButton('Show the map');

    expect(await screen.findByText('Tap the map to place the pin.')).toBeOnTheScreen();
  });

  it('requires a position', async () => {
    await openSiteForm();
    await typeText('Site name', 'North Yard');

    await pressButton('Add site');

    expect(await screen.findByText('Place the pin, or use your position.')).toBeOnTheScreen();
  });

  it('explains a denied location permission', async () => {
    await openSiteForm({ services: { location: { requestAccess: async () => 'denied' } } });

    await pressButton('Use my position');

    expect(await screen.findByText(/may not use your location/)).toBeOnTheScreen();
  });
});

describe('leave adjustments', () => {
  async function submitAdjustment() {
    await pressButton(/Adjust for one person or many/);
    await pressButton('Adjust for many people');
    await typeText('Number of days', '2');
    await typeText('Reason', 'Shutdown');
    await pressButton('Apply');
  }

  it('sends nothing for everyone when the confirmation is declined', async () => {
    const confirm = jest.fn(async () => false);
    const { server } = await renderAdmin({ services: { dialogs: { confirm } } });

    await submitAdjustment();

    await waitFor(() => expect(confirm).toHaveBeenCalled());
    expect(server.listRequests('adjustLeaveBalances')).toEqual([]);
  });

  it('repeats the idempotency key after a lost response', async () => {
    const adjustLeaveBalances = () => Promise.reject(new Error('Network Error'));
    const { server } = await renderAdmin({ handlers: { adjustLeaveBalances } });
    await submitAdjustment();
    await screen.findByText('Offline – try later');

    await pressButton('Apply');

    await waitFor(() => expect(server.listRequests('adjustLeaveBalances')).toHaveLength(2));
    const [first, second] = server.listRequests('adjustLeaveBalances');
    expect(first.idempotencyKey).toEqual(expect.any(String));
    expect(second.idempotencyKey).toBe(first.idempotencyKey);
  });
});

describe('the audit log', () => {
  it('moves the rest of a long list of changes into a sheet', async () => {
    const entry = {
      id: 1,
      recordType: 'roster',
      recordId: 'user-2',
      recordLabel: 'Asha Patel',
      action: 'updated',
      actor: null,
      comment: null,
      at: '2027-03-01T03:00:00Z',
      changes: Array.from({ length: 12 }, (_, index) => ({
        field: 'shift',
        to: `2027-03-${index + 10} A`,
      })),
    };
    await renderAdmin({
      handlers: { listAuditEvents: () => ({ items: [entry], nextCursor: null }) },
    });
    await pressButton(/Audit log/);
    await pressButton(/and 4 more changes/);

    await pressButton('Show all changes');

    expect(await screen.findByText(/Shift: 21 Mar A/)).toBeOnTheScreen();
  });

  it('filters by the chosen person', async () => {
    const { server } = await renderAdmin();
    await pressButton(/Audit log/);
    await pressButton('Person');

    await pressButton(/Asha Patel/, 'radio');

    await waitFor(() =>
      expect(server.listRequests('listAuditEvents').at(-1).args).toEqual([{ actorId: 'user-2' }]),
    );
  });
});

describe('a role', () => {
  it('is given to a user, who keeps their other roles', async () => {
    const getUser = () => createUserDetail({ roles: ['manager'], version: 4 });
    const { server } = await renderAdmin({ path: 'admin/roles/worker', handlers: { getUser } });
    await pressButton('Give this role');

    await pressButton(/Asha Patel/, 'radio');

    await screen.findByText('Asha Patel has the Worker role');
    expect(server.listRequests('editUser')[0].args[1]).toEqual({
      roles: ['manager', 'worker'],
      version: 4,
    });
  });
});
