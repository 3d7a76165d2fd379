import { screen, waitFor } from '@testing-library/react-native';
import { createObservationHandlers } from '../../../dev/in-memory-server/observations';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';

function openPath(path, permissions = []) {
  return renderApp({ path, permissions, handlers: createObservationHandlers() });
}

describe('an anonymous observation', () => {
  it('is sent with its photo through the anonymous operations only', async () => {
    const { server } = await openPath('observations');
    await pressButton('Report an observation');
    await pressButton('Unsafe', 'radio');
    await pressButton('Electrical', 'radio');
    await pressButton('Gallery');
    await pressButton(/Send anonymously/, 'switch');

    await pressButton('Send without my name');

    await waitFor(() => expect(server.listRequests('reportAnonymousObservation')).toHaveLength(1));
    expect(server.listRequests('uploadAnonymousPhoto')).toHaveLength(1);
    expect(
      ['uploadPhoto', 'reportObservation', 'getObservation'].flatMap(server.listRequests),
    ).toEqual([]);
  });

  it('shows no time of day', async () => {
    await openPath('observations/observation-1');

    await screen.findByText('Oil on the walkway');

    expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
  });

  it('has no time of day in its PDF', async () => {
    const { services } = await openPath('observations/observation-1');

    await pressButton('Export as PDF');

    await waitFor(() => expect(services.sharing.sharePdf).toHaveBeenCalled());
    const [, html] = services.sharing.sharePdf.mock.calls[0];
    expect(html).toContain('<td>10 Feb 2027</td>');
    expect(html).not.toContain('00:00');
  });
});

describe('an unsent observation', () => {
  async function openOfflineForm() {
    const { server } = await openPath('observations');
    await pressButton('Report an observation');
    await pressButton('Unsafe', 'radio');
    await pressButton('Electrical', 'radio');
    server.isReachable = false;
    return server;
  }

  it('opens from the list', async () => {
    await openOfflineForm();
    await pressButton('Send observation');

    await pressButton(/Unsafe · Electrical/);

    expect(await screen.findByText('Reporter')).toBeOnTheScreen();
  });

  it('is not requested by id after it is sent anonymously', async () => {
    const server = await openOfflineForm();
    await pressButton(/Send anonymously/, 'switch');
    await pressButton('Send without my name');
    await pressButton(/Unsafe · Electrical/);

    server.isReachable = true;
    await advanceTime(60_000);

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(server.listRequests('getObservation')).toEqual([]);
  });
});

describe('the observation map', () => {
  it('says when no map can be drawn', async () => {
    await openPath('observations', ['safetyRecords.read']);

    await pressButton('Map', 'radio');

    expect(await screen.findByText('The map cannot be shown')).toBeOnTheScreen();
  });
});
