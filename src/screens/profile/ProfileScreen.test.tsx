import { screen, waitFor } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/in-memory-server/server';
import { advanceTime, pressButton, renderApp, typeText } from '../../../test/render-app';
import { getCacheFileName } from '../../api/query-persistence';

describe('Profile', () => {
  it('signs another device out', async () => {
    await renderApp({ path: 'profile' });
    await pressButton('Signed-in devices');

    await pressButton('Sign out Tablet');

    await waitFor(() => expect(screen.queryByText('Tablet')).not.toBeOnTheScreen());
  });

  it('shows a refused password under its field', async () => {
    const changePassword = () =>
      Promise.reject(createRefusal(422, 'PASSWORD_TOO_COMMON', { field: 'newPassword' }));
    await renderApp({ path: 'profile', handlers: { changePassword } });
    await pressButton('Change password');
    await typeText('Current password', 'old password');
    await typeText('New password', 'qwertyuiop');
    await typeText('Repeat new password', 'qwertyuiop');

    await pressButton('Save password');

    expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
  });

  it('deletes the token and the cache file on sign-out', async () => {
    const { services, user } = await renderApp({ path: 'profile' });
    await advanceTime(3000);
    expect(await services.fileStorage.readText(getCacheFileName(user.id))).toContain('Sam Reed');

    await pressButton('Sign out');
    await advanceTime(3000);

    expect(await services.tokenStorage.readToken()).toBeNull();
    expect(await services.fileStorage.readText(getCacheFileName(user.id))).toBeNull();
  });
});
