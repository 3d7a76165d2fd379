import { act } from '@testing-library/react-native';
import { createObservationHandlers } from '../../../dev/in-memory-server/observations';
import { createRefusal } from '../../../dev/in-memory-server/server';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';

describe('a form that the user leaves while it is sent', () => {
  it('reports a refusal in a device alert', async () => {
    const refuseAfterDelay = () =>
      new Promise((_resolve, reject) =>
        setTimeout(reject, 10_000, createRefusal(422, 'SITE_DISABLED')),
      );
    const { services } = await renderApp({
      path: 'observations',
      handlers: { ...createObservationHandlers(), reportObservation: refuseAfterDelay },
    });
    await pressButton('Report an observation');
    await pressButton('Unsafe', 'radio');
    await pressButton('Electrical', 'radio');
    await pressButton('Send observation');

    await act(async () => services.localNotifications.tapNotification('another-alert'));
    await advanceTime(10_000);

    expect([...services.localNotifications.notifications.values()]).toMatchObject([
      { body: 'This could not be sent. Tap to see why.' },
    ]);
  });
});
