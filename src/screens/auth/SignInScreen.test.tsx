import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/in-memory-server/server';
import { launchApp, pressButton, renderApp, typeText } from '../../../test/render-app';
import { createTestSession, PASSWORD } from '../../../test/test-session';
import { findDraft, saveDraft } from '../../store/draft-store';
import { useTokenStore } from '../../store/session-store';

async function submitCredentials(password) {
  await typeText('Username', 'sam.reed');
  await typeText('Password', password);
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('opens Home and keeps the token in the token storage', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    await submitCredentials(PASSWORD);

    expect(await screen.findByText('Good morning, Sam')).toBeOnTheScreen();
    expect(await services.tokenStorage.readToken()).toBe('token-of-user-1');
  });

  it('shows "Wrong username or password"', async () => {
    await renderApp({ isSignedIn: false });

    await submitCredentials('wrong');

    expect(await screen.findByText('Wrong username or password')).toBeOnTheScreen();
  });

  it('carries a one-time password over to the first-password screen', async () => {
    await renderApp({ isSignedIn: false, profile: { mustChangePassword: true } });

    await submitCredentials(PASSWORD);

    expect(await screen.findByLabelText('One-time password')).toHaveDisplayValue(PASSWORD);
  });

  it('reveals the password on request', async () => {
    await renderApp({ isSignedIn: false });

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('gives the crash reporter only the user id and organization id', async () => {
    const { services } = await renderApp();

    expect(services.crashReporter.setUser.mock.calls).toEqual([
      [{ id: 'user-1', orgId: 'organization-1' }],
    ]);
  });
});

describe('an ended session', () => {
  it('returns to sign-in with the username filled in', async () => {
    await renderApp({
      handlers: { getHome: () => Promise.reject(createRefusal(401, 'SESSION_REQUIRED')) },
    });

    expect(await screen.findByLabelText('Username')).toHaveDisplayValue('sam.reed');
  });

  it('shows sign-in and keeps the drafts when the token storage throws', async () => {
    const { services, user } = await createTestSession();
    await saveDraft({ userId: user.id, key: 'task.new', values: { title: 'Fix guard' } });
    // A new process has no token in memory.
    useTokenStore.setState({ token: null });
    services.tokenStorage.readToken = () => Promise.reject(new Error('Keystore is unavailable'));

    await launchApp(services);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(findDraft(user.id, 'task.new').values).toEqual({ title: 'Fix guard' });
  });
});
