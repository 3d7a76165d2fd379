import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, typeText } from '../../../test/render-app';

function renderWithLocation({ access = 'granted', getPosition }) {
  return renderApp({
    path: 'attendance',
    services: { location: { requestAccess: async () => access, getPosition } },
  });
}

describe('clocking', () => {
  it('sends the position and offers to clock out', async () => {
    const { server } = await renderApp({ path: 'attendance' });

    await pressButton('Clock in');

    expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
    expect(server.listRequests('recordClockEvent')[0].args[0]).toMatchObject({
      direction: 'in',
      siteId: 'site-1',
      lat: 10,
      lng: 76,
      accuracyM: 8,
    });
  });

  it('shows the new state with a pending badge while offline', async () => {
    const { server } = await renderApp({ path: 'attendance' });
    server.isReachable = false;

    await pressButton('Clock in');

    expect(await screen.findByText(/On site since 09:15/)).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it.each([
    ['Weak GPS', { accuracyM: 3000 }],
    ['Simulated position', { mocked: true }],
    ['Outside site', { lat: 10.009 }],
  ])('requires a reason for "%s"', async (badgeText, fields) => {
    const { server } = await renderWithLocation({
      getPosition: async () => ({ lat: 10.0009, lng: 76, ...fields }),
    });

    await pressButton('Clock in');

    expect(screen.getByText(badgeText)).toBeOnTheScreen();
    expect(screen.getByText('Give a reason to continue.')).toBeOnTheScreen();
    expect(server.listRequests('recordClockEvent')).toEqual([]);
  });

  it('offers a manual pin and a reason when no fix arrives in 15 s', async () => {
    await renderWithLocation({ getPosition: () => new Promise(() => {}) });

    await advanceTime(15_000);

    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toBeOnTheScreen();
  });

  it('sends typed coordinates as a manual pin when permission is denied', async () => {
    const { server } = await renderWithLocation({ access: 'denied' });
    await typeText('Latitude', '10,001');
    await typeText('Longitude', '76');
    await typeText('Reason', 'No GPS');

    await pressButton('Clock in');

    await screen.findByText('Clocked in');
    expect(server.listRequests('recordClockEvent')[0].args[0]).toMatchObject({
      lat: 10.001,
      manualPin: true,
      offsiteReason: 'No GPS',
    });
  });

  it('shows a field error for latitude -111.5', async () => {
    await renderWithLocation({ access: 'switchedOff' });

    await typeText('Latitude', '-111.5');

    expect(screen.getByText('Enter a number from -90 to 90.')).toBeOnTheScreen();
  });
});
