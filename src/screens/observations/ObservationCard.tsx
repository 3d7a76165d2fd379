import { useTranslation } from 'react-i18next';
import type { ObservationKind, ObservationSummary } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { useOpenRecord } from '../../features/record-links';
import { useFormatters } from '../../features/use-formatters';
import { KIND_STYLES } from './observation-labels';

export function KindBadge({ kind }: { kind: ObservationKind }) {
  const { t } = useTranslation();
  return <Badge {...KIND_STYLES[kind]} label={t(`observations.kinds.${kind}`)} />;
}

function ActionBadge({
  observation: { taskCount, openTaskCount },
}: {
  observation: ObservationSummary;
}) {
  const { t } = useTranslation();
  if (taskCount === 0) return <Badge tone="warning" label={t('observations.list.withoutAction')} />;
  if (openTaskCount === 0)
    return <Badge tone="success" icon="checkmark" label={t('observations.list.actionsDone')} />;
  return (
    <Badge
      tone="neutral"
      icon="flag"
      label={t('safetyRecords.openActions', { count: openTaskCount })}
    />
  );
}

export function ObservationCard({ observation }: { observation: ObservationSummary }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { formatDateTime, formatRelativeDate } = useFormatters();
  const { kind, note, photos, observedAt, observedOn } = observation;
  const category = t(`observations.categories.${observation.category}`);
  return (
    <RecordCard
      overline={note ? category : observation.site.name}
      title={note || category}
      badge={<KindBadge kind={kind} />}
      personName={observation.reporter?.displayName ?? t('observations.anonymous')}
      time={
        observedAt
          ? { label: formatDateTime(observedAt) }
          : { label: formatRelativeDate(observedOn), icon: 'calendar-outline' }
      }
      onPress={() => openRecord('observation', observation.id)}
    >
      {(kind === 'unsafe' || photos.length > 0) && (
        <Row gap="xs" wrap>
          {kind === 'unsafe' && <ActionBadge observation={observation} />}
          {photos.length > 0 && (
            <Badge
              tone="neutral"
              icon="camera"
              label={t('photos.count', { count: photos.length })}
            />
          )}
        </Row>
      )}
    </RecordCard>
  );
}
