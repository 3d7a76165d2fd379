import * as Device from 'expo-device';
import { Image } from 'expo-image';
import type { Services } from '../services/services';
import {
  getCurrentUser,
  sessionStore,
  useOneTimePasswordStore,
  useTokenStore,
} from '../store/session-store';
import { settingsStore } from '../store/settings-store';
import { httpClient } from './client';
import { ApiError, UnreachableError } from './errors';
import { signIn, signOut } from './generated';
import type { Credentials } from './generated/lanyard.schemas';
import { queryClient } from './query-client';
import { getCacheFileName } from './query-persistence';

/** Loads the stored session without a request. An unreadable token leads to the sign-in screen. */
export async function restoreSession({ apiUrl, tokenStorage, crashReporter }: Services) {
  httpClient.defaults.baseURL = apiUrl;
  await sessionStore.load();
  // The background task can start while the app is already running.
  if (useTokenStore.getState().token) return;
  const token = await tokenStorage.readToken().catch((error: unknown) => {
    crashReporter.captureError(error);
    return null;
  });
  useTokenStore.setState({ token: getCurrentUser() ? token : null });
}

export async function startSession({ tokenStorage }: Services, credentials: Credentials) {
  const { token, user } = await signIn({
    ...credentials,
    deviceName: Device.modelName ?? undefined,
  });
  await tokenStorage.writeToken(token);
  // On a shared phone, one user's language must not replace the next one's.
  await settingsStore.update(({ languageUserId }) =>
    languageUserId === user.id ? {} : { language: null, languageUserId: null },
  );
  if (user.mustChangePassword) useOneTimePasswordStore.setState({ password: credentials.password });
  // The token comes first: a user without a token counts as an expired session.
  useTokenStore.setState({ token });
  await sessionStore.update(() => ({ user, expiredUsername: null }));
}

/** Removes the session and cached data from the phone. Drafts and the outbox stay for their owner. */
export async function clearSession(services: Services, expiredUsername: string | null = null) {
  const user = getCurrentUser();
  await sessionStore.update(() => ({ user: null, expiredUsername }));
  useTokenStore.setState({ token: null });
  useOneTimePasswordStore.setState({ password: '' });
  queryClient.clear();
  await Promise.all([
    services.tokenStorage.deleteToken(),
    user && services.fileStorage.deleteFile(getCacheFileName(user.id)),
    services.localNotifications.clearAll(),
    Image.clearDiskCache(),
  ]);
}

/** Signs out on the phone at once, then on the server. Offline, the server's session expires by itself. */
export async function endCurrentSession(services: Services) {
  const { token } = useTokenStore.getState();
  await clearSession(services);
  if (!token) return;
  try {
    await signOut({ token });
  } catch (error) {
    const isAlreadyEnded = error instanceof ApiError && error.status === 401;
    if (!isAlreadyEnded && !(error instanceof UnreachableError)) throw error;
  }
}
