import { useEffect, useLayoutEffect } from 'react';
import { useUpdateLanguageMutation } from '../api/auth';
import type { Language } from '../api/generated/lanyard.schemas';
import { getDeviceLanguage, i18next } from '../i18n';
import { useIsOnline } from '../store/connection-store';
import { getCurrentUser, sessionStore, useUser } from '../store/session-store';
import { settingsStore, type LanguagePreference } from '../store/settings-store';
import { useReportError, useShowError } from './error-messages';

/** The user's own choice, or else their account's language, or else the phone's. */
export function resolveLanguage(
  preference: LanguagePreference | null,
  accountLanguage: Language | undefined,
): Language {
  if (preference === 'device') return getDeviceLanguage();
  return preference ?? accountLanguage ?? getDeviceLanguage();
}

/** Keeps the catalogue in step with the setting and the signed-in account. */
export function useApplyLanguage(): void {
  const language = resolveLanguage(
    settingsStore.useStore((settings) => settings.language),
    sessionStore.useStore((session) => session.user?.language),
  );
  useLayoutEffect(() => {
    if (i18next.language !== language) void i18next.changeLanguage(language);
  }, [language]);
}

/** The option to show as selected, and a function that stores the user's choice. */
export function useLanguageChoice() {
  const user = useUser();
  const showError = useShowError();
  const preference = settingsStore.useStore((settings) => settings.language);
  return {
    selectedLanguage: preference ?? user.language,
    chooseLanguage: (language: LanguagePreference) =>
      settingsStore.update(() => ({ language, languageUserId: user.id })).catch(showError),
  };
}

/** Sends the user's own choice to the server, which words notifications and exports in it. */
export function useLanguageSync(): void {
  const preference = settingsStore.useStore((settings) => settings.language);
  const isOnline = useIsOnline();
  const reportError = useReportError();
  const { mutate } = useUpdateLanguageMutation();

  // It does not follow the stored profile, or two phones with different languages would alternate.
  useEffect(() => {
    const accountLanguage = getCurrentUser()?.language;
    const language = resolveLanguage(preference, accountLanguage);
    if (isOnline && language !== accountLanguage) mutate(language, { onError: reportError });
  }, [preference, isOnline, mutate, reportError]);
}
