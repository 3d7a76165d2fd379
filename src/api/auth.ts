import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { updateStoredProfile, useOneTimePasswordStore } from '../store/session-store';
import { changePassword, endSession, listSessions, updateProfile } from './generated';
import type { Language, PasswordChange } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';

export function useSessionListQuery() {
  return useInfiniteQuery(createListQueryOptions('sessions', listSessions, {}));
}

export function useEndSessionMutation() {
  return useMutation({ mutationFn: (sessionId: string) => endSession(sessionId) });
}

export function useChangePasswordMutation() {
  return useMutation({
    mutationFn: (change: PasswordChange) => changePassword(change),
    onSuccess(profile) {
      useOneTimePasswordStore.setState({ password: '' });
      return updateStoredProfile(profile);
    },
  });
}

export function useUpdateLanguageMutation() {
  return useMutation({
    mutationFn: (language: Language) => updateProfile({ language }),
    onSuccess: updateStoredProfile,
  });
}
