import { screen } from '@testing-library/react-native';
import { createHome, createProfile, SITE } from '../../../dev/in-memory-server/account';
import { advanceTime, launchApp, pressButton, renderApp } from '../../../test/render-app';
import { queryClient } from '../../api/query-client';
import { useTokenStore } from '../../store/session-store';

const renderHome = (fields) =>
  renderApp({ handlers: { getHome: () => createHome(createProfile(), fields) } });

describe('Home', () => {
  it('loads with one request', async () => {
    const { server } = await renderApp();

    await screen.findByText('Not clocked in');

    expect(server.listRequests('getHome')).toHaveLength(1);
  });

  it('offers clocking and a retry when it has never loaded and the server fails', async () => {
    const { server } = await renderApp({
      handlers: { getHome: () => Promise.reject(new Error('No signal')) },
    });

    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(server.listRequests('getHome').length).toBeLessThan(5);
  });

  it('claims no clock state when it has never loaded', async () => {
    await renderApp({ handlers: { getHome: () => Promise.reject(new Error('No signal')) } });

    await screen.findByText('You can clock in without signal');

    expect(screen.queryByText('Not clocked in')).not.toBeOnTheScreen();
  });

  it('shows the time on site', async () => {
    const openRecord = { date: '2027-03-01', clockIn: '2027-03-01T05:30:00+05:30', clockOut: null };

    await renderHome({ attendance: { openRecord } });

    expect(await screen.findByText('3 h 45 min')).toBeOnTheScreen();
  });

  it('shows a running muster', async () => {
    await renderHome({
      muster: { running: [{ id: 'muster-1', kind: 'emergency', site: SITE, instructions: '' }] },
    });

    expect(await screen.findByText('Emergency muster at Main site')).toBeOnTheScreen();
  });

  it('shows an unread urgent notification as a card instead of a row', async () => {
    const notification = {
      id: 'notification-1',
      kind: 'permits',
      isUrgent: true,
      title: 'Stop work on PTW-0001',
      body: 'Gas test failed',
      recordType: 'permit',
      recordId: 'permit-1',
      read: false,
      at: '2027-03-01T03:40:00Z',
    };

    await renderHome({ notifications: { unreadCount: 1, items: [notification] } });

    expect(await screen.findByRole('button', { name: /^Urgent.*Stop work/ })).toBeOnTheScreen();
    expect(screen.queryByText('Latest alerts')).not.toBeOnTheScreen();
  });

  it('shows cached data with its age after a restart without a connection', async () => {
    const { server, services } = await renderHome({
      tasks: { openCount: 7, overdueCount: 0, nextTasks: [] },
    });
    await advanceTime(3000);
    await screen.unmount();
    queryClient.clear();
    useTokenStore.setState({ token: null });
    server.isReachable = false;
    jest.setSystemTime(new Date('2027-03-01T12:00:00+05:30'));

    await launchApp(services);

    expect(await screen.findByText('Offline · last updated: Today, 09:15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Open tasks: 7')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('switches the app and the server to Spanish', async () => {
    const { server } = await renderApp({ path: 'settings' });

    await pressButton(/^Español/, 'radio');

    expect(await screen.findByText('Idioma')).toBeOnTheScreen();
    expect(server.listRequests('updateProfile')[0].args).toEqual([{ language: 'es' }]);
  });
});
