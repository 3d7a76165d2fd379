import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { useTokenStore } from '../src/store/session-store';
import { createTestSession } from './test-session';

/** Renders the app on `services`. Call it again after `screen.unmount()` to restart the app. */
export async function launchApp(services, path = '') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`lanyard://${path}`);
  // A new process has no token in memory.
  useTokenStore.setState({ token: null });
  await render(<App services={services} />);
  await screen.findAllByText(/./);
}

/** Renders the whole app at the deep link `path`. See `createTestSession` for the other options. */
export async function renderApp({ path, ...options } = {}) {
  const session = await createTestSession(options);
  await launchApp(session.services, path);
  return session;
}

export async function pressButton(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function chooseMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
