import { act, screen } from '@testing-library/react-native';
import { createFakeLocalNotifications } from '../../../dev/fakes/local-notifications';
import { createFakePushService } from '../../../dev/fakes/push';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import { createTestSession } from '../../../test/test-session';
import { notificationStore } from '../../store/notification-store';
import { runBackgroundSync } from './background-sync';

const NOTIFICATION = {
  id: 'notification-1',
  kind: 'tasks',
  title: 'New task',
  body: 'Replace the guard',
  recordType: 'task',
  recordId: 'task-1',
  isUrgent: false,
  read: false,
  at: '2027-03-01T03:40:00Z',
};
const TAP_DATA = { notificationId: 'notification-1', recordType: 'task', recordId: 'task-1' };

function addNotification(server, fields) {
  server.handlers.listNewNotifications = ({ afterId }) => ({
    unreadCount: 1,
    items: afterId ? [] : [{ ...NOTIFICATION, ...fields }],
  });
}

const listAlertTitles = (services) =>
  [...services.localNotifications.notifications.values()].map(({ title }) => title);

describe('while the app is open', () => {
  it('shows a new notification as a device alert', async () => {
    const { server, services } = await renderApp();
    addNotification(server);

    await advanceTime(30_000);

    expect(listAlertTitles(services)).toEqual(['New task']);
  });

  it('shows an urgent notification as an urgent device alert', async () => {
    const { server, services } = await renderApp();
    addNotification(server, { isUrgent: true });

    await advanceTime(30_000);

    expect(services.localNotifications.notifications.get(NOTIFICATION.id).isUrgent).toBe(true);
  });

  it("fetches a notification's permit for use offline", async () => {
    const { server } = await renderApp({ handlers: { getPermit: (id) => ({ id }) } });
    addNotification(server, { recordType: 'permit', recordId: 'permit-1' });

    await advanceTime(30_000);

    expect(server.listRequests('getPermit')).toMatchObject([{ args: ['permit-1'] }]);
  });

  it('fetches at once when a push arrives', async () => {
    const { server, services } = await renderApp();
    addNotification(server);

    await act(async () => services.push.emitMessage({ title: 'New task', body: '', data: {} }));
    await advanceTime(0);

    expect(listAlertTitles(services)).toEqual(['New task']);
  });

  it('shows no alert for a kind that is muted in Settings', async () => {
    const { server, services } = await renderApp({ path: 'settings' });
    await pressButton('Tasks and actions', 'switch');
    addNotification(server);

    await advanceTime(30_000);

    expect(listAlertTitles(services)).toEqual([]);
  });

  it('opens Home although push registration never settles', async () => {
    const push = { ...createFakePushService(jest.fn()), register: () => new Promise(() => {}) };

    await renderApp({ services: { push } });

    expect(await screen.findByText('Not clocked in')).toBeOnTheScreen();
  });

  it('opens the record of the alert that started the app, and marks it read', async () => {
    const localNotifications = {
      ...createFakeLocalNotifications(),
      onTap: (handler) => (handler(TAP_DATA), () => {}),
    };

    const { server } = await renderApp({ services: { localNotifications } });
    await advanceTime(0);

    expect(server.listRequests('getTask')[0].args).toEqual(['task-1']);
    expect(server.listRequests('markNotificationRead')[0].args).toEqual(['notification-1']);
  });
});

describe('runBackgroundSync', () => {
  async function createClosedApp() {
    const session = await createTestSession();
    await runBackgroundSync(session.services);
    addNotification(session.server);
    return session;
  }

  it('shows a new notification once', async () => {
    const { services } = await createClosedApp();
    const schedule = jest.spyOn(services.localNotifications, 'schedule');

    await runBackgroundSync(services);
    await runBackgroundSync(services);

    expect(schedule.mock.calls).toEqual([[expect.objectContaining({ data: TAP_DATA })]]);
  });

  it('leaves the alert to the push relay when there is one', async () => {
    const { services } = await createClosedApp();
    await notificationStore.update(() => ({ receivesPush: true }));

    await runBackgroundSync(services);

    expect(listAlertTitles(services)).toEqual([]);
  });
});
