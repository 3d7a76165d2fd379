import { createContext, use } from 'react';
import { create } from 'zustand';
import type { Profile, Site } from '../api/generated/lanyard.schemas';
import { createPersistedStore } from './persisted-store';

interface SessionState {
  user: Profile | null;
  /** The site that the user chose on Home. Forms and lists start from it. */
  activeSiteId: string | null;
  /** Set when the server ended the session, so that sign-in can say why it appears. */
  expiredUsername: string | null;
}

export const sessionStore = createPersistedStore<SessionState>('session', {
  user: null,
  activeSiteId: null,
  expiredUsername: null,
});

/** In memory only. `TokenStorage` holds the token between launches. */
export const useTokenStore = create<{ token: string | null }>(() => ({ token: null }));

/** In memory only, from a first sign-in until the password is replaced, so that it is typed once. */
export const useOneTimePasswordStore = create<{ password: string }>(() => ({ password: '' }));

/** Signed-in screens read the user from here, so they unmount before it becomes null. */
export const UserContext = createContext<Profile | null>(null);

export function useUser(): Profile {
  const user = use(UserContext);
  if (!user) throw new Error('useUser requires a signed-in user');
  return user;
}

/** Undefined for a user who has no site. */
export function useActiveSite(): Site | undefined {
  const { sites } = useUser();
  const activeSiteId = sessionStore.useStore((state) => state.activeSiteId);
  return sites.find((site) => site.id === activeSiteId) ?? sites[0];
}

export function getCurrentUser(): Profile | null {
  return sessionStore.useStore.getState().user;
}

/** Replaces the stored profile, unless another user has signed in since it was requested. */
export function updateStoredProfile(profile: Profile): Promise<void> {
  return sessionStore.update(({ user }) => {
    const isChanged = user?.id === profile.id && JSON.stringify(user) !== JSON.stringify(profile);
    return isChanged ? { user: profile } : {};
  });
}
