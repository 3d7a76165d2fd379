import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/render-app';
import { enqueueRequest } from '../../outbox/outbox';

describe('Send now', () => {
  it('says that the server did not answer', async () => {
    const { server, user } = await renderApp({ path: 'unsent' });
    server.isReachable = false;
    const request = { operation: 'createTask', args: [{}], recordId: 'task-1', title: 'Fix guard' };
    await act(() => enqueueRequest(user.id, request));

    await pressButton('Send now');

    expect(await screen.findByText(/The server did not answer/)).toBeOnTheScreen();
  });
});
