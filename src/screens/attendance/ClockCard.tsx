import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import type { Site } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { ClockState } from '../../features/clock/use-clock-state';
import { useShowError } from '../../features/error-messages';
import { PinPicker } from '../../features/location/PinPicker';
import { formatCoordinates, SiteMap } from '../../features/location/SiteMap';
import { OutboxBadge } from '../../features/outbox/UnsentRows';
import { useCurrentTime, useFormatters } from '../../features/use-formatters';
import { radii, spacing } from '../../theme/theme';
import { measureDistanceM } from '../../utils/geometry';
import { MAX_TEXT_LENGTH } from '../../utils/limits';
import { useClockForm } from './use-clock-form';

type ClockForm = ReturnType<typeof useClockForm>;

function ManualPosition({ form }: { form: ClockForm }) {
  const { t } = useTranslation();
  const showError = useShowError();
  if (!form.failure) return null;
  return (
    <>
      <Notice tone="warning" icon="location" message={t(`clock.failures.${form.failure}`)}>
        <Row gap="lg" wrap>
          <Button
            variant="link"
            label={t('common.openSettings')}
            onPress={() => Linking.openSettings().catch(showError)}
          />
          <Button variant="link" label={t('common.retry')} onPress={form.locateAgain} />
        </Row>
      </Notice>
      <PinPicker site={form.site} value={form.manualPin} onChange={form.setManualPin} />
    </>
  );
}

function PositionSummary({
  form: { site, position, isLocating, failure, locateAgain },
}: {
  form: ClockForm;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const parts = [
    isLocating ? t('location.locating') : site.name,
    position &&
      t('clock.fromCentre', { distance: formatDistance(measureDistanceM(site, position)) }),
    position?.accuracyM !== undefined &&
      t('clock.accuracy', { distance: formatDistance(position.accuracyM) }),
  ];
  return (
    <Row>
      <Icon name="navigate" size={15} />
      <Text variant="caption" color="secondary" style={styles.fill}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {!failure && (
        <IconButton
          icon="locate"
          color="secondary"
          label={t('clock.locateAgain')}
          isLoading={isLocating}
          onPress={locateAgain}
          style={styles.locateButton}
        />
      )}
    </Row>
  );
}

export function ClockCard({ activeSite, state }: { activeSite: Site; state: ClockState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatLongDate, formatTime, getLocalDate } = useFormatters();
  const now = useCurrentTime(1000);
  const { clockIn, clockOut, shift, workDate } = state;
  const direction = clockIn ? 'out' : 'in';
  const form = useClockForm(activeSite, direction);
  const { site, position, flag } = form;
  const isShiftOver = shift !== undefined && now > Date.parse(shift.endsAt);

  return (
    <Card style={styles.card}>
      {!form.failure && (
        <SiteMap
          site={site}
          pins={
            position
              ? [{ ...position, id: 'position', tone: 'position', label: t('location.you') }]
              : []
          }
          style={styles.map}
          fallback={
            position && (
              <Text variant="caption" color="secondary" style={styles.coordinates}>
                {formatCoordinates(position)}
              </Text>
            )
          }
        />
      )}
      <Column style={styles.body}>
        <Column gap="none">
          <Row justify="space-between" wrap>
            <Text variant="display">{formatTime(now)}</Text>
            {position &&
              (flag ? (
                <Badge tone="warning" icon="warning" label={t(`clock.flags.${flag}`)} />
              ) : (
                <Badge tone="success" icon="checkmark-circle" label={t('clock.insideSite')} />
              ))}
          </Row>
          <Text variant="caption" color="secondary">
            {[formatLongDate(getLocalDate(now)), shift && t('common.shift', { shift: shift.shift })]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        {(clockIn ?? clockOut) !== undefined && (
          <Row wrap>
            {clockIn && (
              <>
                <Badge
                  tone="success"
                  icon="ellipse"
                  label={t('clock.onSiteSince', { time: formatTime(clockIn) })}
                />
                <Badge
                  tone="neutral"
                  icon="time-outline"
                  label={formatDuration(now - Date.parse(clockIn))}
                />
              </>
            )}
            {clockOut && (
              <Badge
                tone="neutral"
                icon="log-out-outline"
                label={t('clock.clockedOutAt', { time: formatTime(clockOut) })}
              />
            )}
            {state.isPending && <OutboxBadge status="pending" />}
          </Row>
        )}
        <ManualPosition form={form} />
        <PositionSummary form={form} />
        {form.needsReason && (
          <TextField
            label={t('common.reason')}
            hint={flag && t(`clock.flagHints.${flag}`)}
            placeholder={t('clock.reasonPlaceholder')}
            maxLength={MAX_TEXT_LENGTH}
            returnKeyType="done"
            value={form.reason}
            onChangeText={form.changeReason}
            error={form.errors.reason}
          />
        )}
        {form.errors.submit !== undefined && <Notice tone="danger" message={form.errors.submit} />}
        <Button
          label={t(`clock.${direction}`)}
          icon={clockIn ? 'log-out-outline' : 'log-in-outline'}
          disabled={form.isLocating || form.isCoolingDown}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        {workDate && isShiftOver && (
          <Button
            variant="link"
            label={t('clock.forgotToClockOut')}
            onPress={() => navigation.navigate('RegularizationForm', { date: workDate })}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  map: { borderRadius: 0, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  coordinates: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  body: { padding: spacing.lg },
  fill: { flex: 1 },
  locateButton: { margin: -spacing.md, marginLeft: 0 },
});
