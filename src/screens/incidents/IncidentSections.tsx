import { useTranslation } from 'react-i18next';
import { IncidentStatus, type Incident } from '../../api/generated/lanyard.schemas';
import { getIncidentQueryKey } from '../../api/incidents';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card, RowGroup } from '../../components/Card';
import { Row } from '../../components/Layout';
import { FactRow, ListRow } from '../../components/ListRow';
import { StatusStepper } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useShowError } from '../../features/error-messages';
import { useOutboxAction } from '../../features/outbox/use-outbox-action';
import { PhotoGrid } from '../../features/photos/PhotoGrid';
import { PersonRow } from '../../features/safety-records/PersonRow';
import { getSeverityLabel, getSeverityTone } from '../../features/safety-records/severity';
import { useFormatters } from '../../features/use-formatters';
import { useOperationItems } from '../../outbox/use-outbox-items';
import {
  describeOutcome,
  findTierOption,
  getIncidentName,
  getInjuredName,
  TYPE_ICONS,
} from './incident-labels';

/** A longer description, or one of several lines, is set as body text. */
const MAX_HEADLINE_LENGTH = 140;

interface IncidentProps {
  incident: Incident;
}

export function IncidentSummaryCard({ incident, isStored }: IncidentProps & { isStored: boolean }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { type, severity, description, capturedAt } = incident;
  const isHeadline = description.length <= MAX_HEADLINE_LENGTH && !description.includes('\n');
  const statuses = Object.values(IncidentStatus);
  return (
    <Card>
      <Row gap="xs" wrap>
        <Badge tone="accent" icon={TYPE_ICONS[type]} label={t(`incidents.types.${type}`)} />
        <Badge tone={getSeverityTone(severity)} label={getSeverityLabel(severity)} />
      </Row>
      <Text variant={isHeadline ? 'cardTitle' : 'body'} selectable>
        {description}
      </Text>
      <Text variant="caption" color="secondary">
        {`${incident.site.name} · ${formatDateTime(incident.occurredAt)}`}
      </Text>
      {capturedAt && (
        <Text variant="caption" color="secondary">
          {t('incidents.detail.delayed', {
            capturedAt: formatDateTime(capturedAt),
            receivedAt: formatDateTime(incident.createdAt),
          })}
        </Text>
      )}
      {isStored && (
        <StatusStepper
          steps={statuses.map((status) => t(`incidents.statuses.${status}`))}
          currentIndex={statuses.indexOf(incident.status)}
        />
      )}
    </Card>
  );
}

export function IncidentPeople({
  incident: { reporter, investigator },
  onAssign,
}: IncidentProps & { onAssign: (() => void) | undefined }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <PersonRow user={reporter} part={t('safetyRecords.reporter')} />
      <ListRow
        leading={investigator && <Avatar name={investigator.displayName} />}
        icon="search"
        tone="neutral"
        title={investigator?.displayName ?? t('incidents.detail.unassigned')}
        subtitle={t('incidents.fields.investigator')}
        onPress={onAssign}
      />
    </RowGroup>
  );
}

export function InjuredSection({ incident: { injured, injuredCount } }: IncidentProps) {
  const { t } = useTranslation();
  const hiddenCount = injuredCount - injured.length;
  if (injuredCount === 0) return null;
  return (
    <Section title={t('incidents.injured.title')}>
      <RowGroup>
        {injured.map((person, index) => (
          <ListRow
            key={index}
            icon="medkit"
            tone="danger"
            title={getInjuredName(person)}
            subtitle={describeOutcome(person)}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            icon="lock-closed"
            tone="neutral"
            title={t('incidents.injured.hidden', { count: hiddenCount })}
            subtitle={t('incidents.injured.privacy')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function FindingsSection({
  incident: { rootCause, psmTier },
  onEdit,
}: IncidentProps & { onEdit: (() => void) | undefined }) {
  const { t } = useTranslation();
  const tier = findTierOption(psmTier);
  if (!rootCause && !tier && !onEdit) return null;
  return (
    <Section
      title={t('incidents.detail.findings')}
      action={onEdit && { label: t('common.edit'), onPress: onEdit }}
    >
      <RowGroup>
        <FactRow
          label={t('incidents.fields.rootCause')}
          value={rootCause ?? t('incidents.detail.noRootCause')}
          valueColor={rootCause ? undefined : 'secondary'}
        />
        {tier && <ListRow title={tier.label} subtitle={tier.description} />}
      </RowGroup>
    </Section>
  );
}

export function IncidentPhotos({ incident }: IncidentProps) {
  const { id, photos, allowedActions } = incident;
  const { t } = useTranslation();
  const showError = useShowError();
  const { submitAction } = useOutboxAction();
  const unsentPhotoIds = useOperationItems(['addIncidentPhotos'], id).flatMap(
    (item) => item.photoIds ?? [],
  );
  const photoIds = [...new Set([...photos, ...unsentPhotoIds])];
  const canAddPhotos = allowedActions.includes('addPhotos');

  const addPhotos = (newPhotoIds: string[]) =>
    submitAction(
      {
        operation: 'addIncidentPhotos',
        args: [id, { photos: newPhotoIds }],
        recordId: id,
        title: `${t('photos.title')} · ${getIncidentName(incident)}`,
        icon: 'camera',
        photoIds: newPhotoIds,
        resultQueryKey: getIncidentQueryKey(id),
      },
      t('incidents.detail.photosAdded'),
    ).catch(showError);

  if (photoIds.length === 0 && !canAddPhotos) return null;
  return (
    <Section title={t('photos.title')}>
      <PhotoGrid photoIds={photoIds} onAdd={canAddPhotos ? addPhotos : undefined} />
    </Section>
  );
}
