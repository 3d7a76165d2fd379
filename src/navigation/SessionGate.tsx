import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo } from 'react';
import type { Profile } from '../api/generated/lanyard.schemas';
import { queryClient } from '../api/query-client';
import { createPersistOptions } from '../api/query-persistence';
import { clearSession } from '../api/session';
import { useApplyLanguage } from '../features/language';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useServices } from '../services/services';
import { sessionStore, UserContext, useTokenStore } from '../store/session-store';
import { SignedInNavigator } from './SignedInNavigator';

function SignedInApp({ user }: { user: Profile }) {
  const { crashReporter, fileStorage } = useServices();
  const { id, orgId } = user;
  const persistOptions = useMemo(() => createPersistOptions(fileStorage, id), [fileStorage, id]);

  useEffect(() => {
    crashReporter.setUser({ id, orgId });
    return () => crashReporter.setUser(null);
  }, [crashReporter, id, orgId]);

  return (
    <UserContext value={user}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <SignedInNavigator />
      </PersistQueryClientProvider>
    </UserContext>
  );
}

/** Shows the app to a signed-in user, and the sign-in screen to anyone else. */
export function SessionGate() {
  const services = useServices();
  const { user, expiredUsername } = sessionStore.useStore();
  const hasToken = useTokenStore((state) => state.token !== null);
  useApplyLanguage();

  useEffect(() => {
    if (user && !hasToken)
      clearSession(services, user.username).catch(services.crashReporter.captureError);
  }, [services, user, hasToken]);

  if (!user) return <SignInScreen expiredUsername={expiredUsername} />;
  return hasToken && <SignedInApp key={user.id} user={user} />;
}
