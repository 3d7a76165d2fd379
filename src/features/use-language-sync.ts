import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateLanguageMutation } from '../api/auth';
import { useIsOnline } from '../store/connection-store';
import { getCurrentUser } from '../store/session-store';
import { useReportError } from './error-messages';

/** Tells the server the app's language, in which it words notifications and exports. */
export function useLanguageSync(): void {
  const language = useTranslation().i18n.language === 'es' ? 'es' : 'en';
  const isOnline = useIsOnline();
  const reportError = useReportError();
  const { mutate } = useUpdateLanguageMutation();

  // It does not follow the stored profile, or two phones with different languages would alternate.
  useEffect(() => {
    if (isOnline && getCurrentUser()?.language !== language)
      mutate(language, { onError: reportError });
  }, [language, isOnline, mutate, reportError]);
}
