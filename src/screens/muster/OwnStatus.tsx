import { useTranslation } from 'react-i18next';
import { useAcknowledgementQuery, type RollCall } from '../../api/muster';
import { Icon } from '../../components/Icon';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { useFormatters } from '../../features/use-formatters';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import { useMusterReports, useUnsentMusterItems } from './muster-outbox';
import { describeEntry } from './muster-wording';
import { isNewerEntry } from './roll-call';

function ReportSafeButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Touchable aria-label={t('muster.own.reportSafe')} onPress={onPress} style={styles.button}>
        <Icon name="shield-checkmark" size={72} color="onPrimary" />
        <Text variant="display" color="onPrimary" align="center">
          {t('muster.own.reportSafe')}
        </Text>
      </Touchable>
      <Text variant="bodyStrong" align="center">
        {t('muster.own.instruction')}
      </Text>
    </>
  );
}

interface OwnStatusProps {
  musterId: string;
  /** Undefined when it could not be loaded. The user can still report, because that needs only the id. */
  muster: RollCall | undefined;
}

/** The user's own part in a muster. It says nothing about anyone else, so it gives no all-clear. */
export function OwnStatus({ musterId, muster }: OwnStatusProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { reportSafe, isSubmitting } = useMusterReports(musterId);
  const unsentReports = useUnsentMusterItems(musterId).filter(
    (item) => item.operation === 'reportMusterSafe',
  );
  const acknowledgedEntry = useAcknowledgementQuery(musterId).data?.ownEntry;
  const entry =
    acknowledgedEntry && isNewerEntry(acknowledgedEntry, muster?.ownEntry)
      ? acknowledgedEntry
      : muster?.ownEntry;

  if (muster?.status === 'ended') {
    return (
      <StateMessage
        icon="megaphone"
        tone="info"
        title={t('muster.own.endedTitle')}
        message={t('muster.own.endedMessage')}
      />
    );
  }
  if (isSubmitting || unsentReports.length > 0) {
    return (
      <>
        <StateMessage
          icon="cloud-upload"
          tone="warning"
          title={t('muster.own.unsentTitle')}
          message={t('muster.own.unsentMessage')}
        />
        {!isSubmitting && <UnsentRows items={unsentReports} />}
      </>
    );
  }
  if (entry?.status === 'confirmed' || entry?.status === 'self_reported') {
    const isConfirmed = entry.status === 'confirmed';
    return (
      <StateMessage
        icon={isConfirmed ? 'shield-checkmark' : 'hand-right'}
        tone={isConfirmed ? 'success' : 'info'}
        title={t(`muster.own.${entry.status}.title`)}
        message={`${describeEntry(entry, formatters)}\n${t(`muster.own.${entry.status}.message`)}`}
      />
    );
  }
  return <ReportSafeButton onPress={reportSafe} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 220,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
  },
}));
