import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { MissedClockOutNotice } from '../../features/clock/MissedClockOutNotice';
import { useClockState } from '../../features/clock/use-clock-state';
import { OutboxBadge } from '../../features/outbox/UnsentRows';
import { useCurrentTime, useFormatters } from '../../features/use-formatters';

/** `isLoaded` is false when the server has never answered, so only the phone's events are known. */
export function AttendanceCard({ isLoaded }: { isLoaded: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatTime } = useFormatters();
  const now = useCurrentTime();
  const { clockIn, clockOut, missedClockOutDate, shift, isPending } = useClockState();

  function describeState(): string {
    if (clockOut) return t('clock.clockedOutAt', { time: formatTime(clockOut) });
    return t(isLoaded ? 'clock.notClockedIn' : 'modules.attendance');
  }

  function describeShift(): string {
    if (!isLoaded) return t('clock.worksOffline');
    if (!shift) return t('clock.noShift');
    if (now > Date.parse(shift.endsAt))
      return t('clock.shiftEnded', { shift: shift.shift, time: formatTime(shift.endsAt) });
    const key = now < Date.parse(shift.startsAt) ? 'clock.shiftStarts' : 'clock.shiftStarted';
    return t(key, { shift: shift.shift, time: formatTime(shift.startsAt) });
  }

  return (
    <>
      {missedClockOutDate && <MissedClockOutNotice date={missedClockOutDate} />}
      <Card>
        <Row gap="md" wrap>
          <Column gap="xs" align="flex-start" style={styles.summary}>
            {clockIn ? (
              <>
                <Badge
                  tone="success"
                  icon="ellipse"
                  label={t('clock.onSiteSince', { time: formatTime(clockIn) })}
                />
                <Text variant="pageTitle">{formatDuration(now - Date.parse(clockIn))}</Text>
              </>
            ) : (
              <Column gap="none">
                <Text variant="cardTitle">{describeState()} </Text>
                <Text variant="caption" color="secondary">
                  {describeShift()}
                </Text>
              </Column>
            )}
            {isPending && <OutboxBadge status="pending" />}
          </Column>
          <Button
            variant={clockIn || clockOut ? 'secondary' : 'primary'}
            icon={clockIn ? 'log-out-outline' : 'log-in-outline'}
            label={t(clockIn ? 'clock.out' : 'clock.in')}
            onPress={() => navigation.navigate('Attendance')}
            style={styles.button}
          />
        </Row>
        {clockIn && shift && (
          <ProgressBar
            label={t('clock.shiftProgress')}
            segments={[{ value: Math.max(0, now - Date.parse(shift.startsAt)), color: 'success' }]}
            total={Date.parse(shift.endsAt) - Date.parse(shift.startsAt)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The button keeps its own width beside the summary, and takes the full width once it wraps.
  summary: { flexGrow: 100, flexBasis: 160 },
  button: { flexGrow: 1 },
});
