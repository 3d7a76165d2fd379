import { useTranslation } from 'react-i18next';
import type {
  ClockDirection,
  ClockEvidence,
  ClockPosition,
} from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../features/use-formatters';
import { LocationCard } from '../../features/location/SiteMap';

function PositionSummary({ position }: { position: ClockPosition }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const details = [
    t('clock.fromCentre', { distance: formatDistance(position.distanceM) }),
    position.accuracyM !== null &&
      t('clock.accuracy', { distance: formatDistance(position.accuracyM) }),
  ];
  return (
    <Row wrap>
      {position.flags.length === 0 && (
        <Badge tone="success" icon="checkmark-circle" label={t('clock.insideSite')} />
      )}
      {position.flags.map((flag) => (
        <Badge key={flag} tone="warning" icon="warning" label={t(`clock.flags.${flag}`)} />
      ))}
      <Text variant="caption" color="secondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

interface ClockEvidenceSectionProps {
  direction: ClockDirection;
  time: string;
  evidence: ClockEvidence;
  siteId: string;
}

/** Where a clock event happened, who recorded it and when it reached the server. */
export function ClockEvidenceSection({
  direction,
  time,
  evidence,
  siteId,
}: ClockEvidenceSectionProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { position, reason, recordedBy, recordedOffline, receivedAt } = evidence;
  return (
    <Section title={t(`attendance.${direction}`)} note={formatDateTime(time)}>
      <Card>
        {position && <PositionSummary position={position} />}
        {!position && (
          <Text color={recordedBy ? 'text' : 'secondary'}>
            {recordedBy
              ? t('attendance.record.clockedBy', { name: recordedBy.displayName })
              : t('attendance.record.privatePosition')}
          </Text>
        )}
        {reason !== null && (
          <Column gap="none">
            <Text variant="caption" color="secondary">
              {t('common.reason')}
            </Text>
            <Text variant="bodyStrong" selectable>
              {reason}
            </Text>
          </Column>
        )}
        {recordedOffline && (
          <Notice
            tone="info"
            icon="cloud-offline-outline"
            title={t('attendance.recordedOffline')}
            message={t('attendance.record.phoneReported', { time: formatDateTime(receivedAt) })}
          />
        )}
      </Card>
      {position && <LocationCard siteId={siteId} lat={position.lat} lng={position.lng} />}
    </Section>
  );
}
