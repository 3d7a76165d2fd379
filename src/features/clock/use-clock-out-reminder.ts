import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { useUser } from '../../store/session-store';
import { settingsStore } from '../../store/settings-store';
import { useReportError } from '../error-messages';
import { useFormatters } from '../use-formatters';
import { findShiftEnd } from './shift-end';
import { useClockState } from './use-clock-state';

const REMINDER_ID = 'clock-out-reminder';

/** Keeps one local notification scheduled for the end of the shift while the user is clocked in. */
export function useClockOutReminder(): void {
  const { t } = useTranslation();
  const { localNotifications } = useServices();
  const { shiftTimes } = useUser().organization;
  const formatters = useFormatters();
  const reportError = useReportError();
  const { clockIn, shift } = useClockState();
  const isMuted = settingsStore.useStore((settings) =>
    settings.mutedNotificationKinds.includes('attendance'),
  );
  const shiftEnd =
    clockIn && !isMuted ? findShiftEnd(clockIn, shift, shiftTimes, formatters) : undefined;

  useEffect(() => {
    if (!shiftEnd) {
      localNotifications.cancel(REMINDER_ID).catch(reportError);
    } else if (Date.parse(shiftEnd) > Date.now()) {
      localNotifications
        .schedule({
          id: REMINDER_ID,
          title: t('clock.reminderTitle'),
          body: t('clock.reminderBody'),
          data: { module: 'attendance' },
          showAt: new Date(shiftEnd),
        })
        .catch(reportError);
    }
  }, [shiftEnd, localNotifications, reportError, t]);
}
