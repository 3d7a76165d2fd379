import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  setUser(user: { id: string; orgId: string } | null): void;
  captureError(error: unknown): void;
}

/** Without `dsn` nothing is sent. The SDK drops or caches events while Sentry is unreachable. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and screen names, which could identify an anonymous reporter.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    enableAutoSessionTracking: false,
  });
  return {
    setUser(user) {
      Sentry.setUser(user && { id: user.id });
      Sentry.setTag('orgId', user?.orgId);
    },
    captureError: (error) => void Sentry.captureException(error),
  };
}
