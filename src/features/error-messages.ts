import i18next from 'i18next';
import { useCallback } from 'react';
import { ApiError, isRequestError, UnreachableError } from '../api/errors';
import type { ErrorResponse } from '../api/generated/lanyard.schemas';
import { showToast } from '../components/Toast';
import { useServices } from '../services/services';

/** Words a refusal for the user. `details` are the interpolation values of `errors.<code>`. */
export function getRefusalMessage({ code, details }: ErrorResponse): string {
  return i18next.t(`errors.${code}`, {
    replace: details,
    defaultValue: i18next.t('errors.INTERNAL_ERROR'),
  });
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getRefusalMessage(error.body);
  return i18next.t(
    error instanceof UnreachableError ? 'common.offlineTryLater' : 'errors.INTERNAL_ERROR',
  );
}

/** Returns a function that reports an error as a crash, unless it is an ordinary request failure. */
export function useReportError() {
  const { crashReporter } = useServices();
  return useCallback(
    (error: unknown) => {
      if (!isRequestError(error)) crashReporter.captureError(error);
    },
    [crashReporter],
  );
}

/** Returns a function that shows an error in a toast. Pass it as `onError` or to `catch`. */
export function useShowError() {
  const reportError = useReportError();
  return useCallback(
    (error: unknown) => {
      reportError(error);
      showToast(getErrorMessage(error), 'error');
    },
    [reportError],
  );
}
