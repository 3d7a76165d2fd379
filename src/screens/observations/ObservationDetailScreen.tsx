import { useTranslation } from 'react-i18next';
import type { Observation } from '../../api/generated/lanyard.schemas';
import { getObservationQueryKey } from '../../api/observations';
import { Card, RowGroup } from '../../components/Card';
import { HeaderActions } from '../../components/HeaderActions';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { PdfExportButton } from '../../features/export/PdfExportButton';
import { LocationCard } from '../../features/location/SiteMap';
import { PhotoGrid } from '../../features/photos/PhotoGrid';
import { QueryScreen } from '../../features/queries/QueryScreen';
import {
  CorrectiveActionSection,
  useUnsentActionItems,
} from '../../features/safety-records/CorrectiveActions';
import { PersonRow } from '../../features/safety-records/PersonRow';
import { CommentTimeline, RecordFooter } from '../../features/safety-records/RecordComments';
import { UnsentRecordNotice } from '../../features/unsent-records/UnsentRecordNotice';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';
import { getObservationName, listTimedEvents } from './observation-labels';
import { buildObservationPdf } from './observation-pdf';
import { KindBadge } from './ObservationCard';
import { useObservation } from './use-observation';

function ObservationSummaryCard({ observation }: { observation: Observation }) {
  const { t } = useTranslation();
  const { formatDateTime, formatRelativeDate } = useFormatters();
  const { note, observedAt, observedOn, receivedAt } = observation;
  return (
    <Card>
      <Row>
        <KindBadge kind={observation.kind} />
      </Row>
      <Text variant="screenTitle">{t(`observations.categories.${observation.category}`)}</Text>
      {note !== '' && <Text selectable>{note}</Text>}
      <Text variant="caption" color="secondary">
        {`${observation.site.name} · ${observedAt ? formatDateTime(observedAt) : formatRelativeDate(observedOn)}`}
      </Text>
      {receivedAt && (
        <Text variant="caption" color="secondary">
          {t('observations.detail.delayed', { receivedAt: formatDateTime(receivedAt) })}
        </Text>
      )}
    </Card>
  );
}

function ReporterRow({ reporter }: Pick<Observation, 'reporter'>) {
  const { t } = useTranslation();
  if (!reporter)
    return (
      <ListRow
        icon="eye-off"
        tone="neutral"
        title={t('observations.anonymous')}
        subtitle={t('observations.detail.anonymousNote')}
      />
    );
  return <PersonRow user={reporter} part={t('safetyRecords.reporter')} />;
}

export function ObservationDetailScreen({ route, navigation }: ScreenProps<'ObservationDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { query, creation } = useObservation(id);
  const unsentItems = useUnsentActionItems(id);
  const canAddAction = query.data?.allowedActions.includes('addCorrectiveAction');
  const openActionForm = () => navigation.navigate('ObservationActionForm', { id });

  function renderFooter(observation: Observation) {
    const needsAction = canAddAction && observation.tasks.length === 0 && unsentItems.length === 0;
    return (
      <RecordFooter
        recordType="observation"
        recordId={id}
        recordName={getObservationName(observation)}
        queryKey={getObservationQueryKey(id)}
        nextAction={
          needsAction
            ? {
                icon: 'flag',
                label: t('safetyRecords.correctiveActions.add'),
                onPress: openActionForm,
              }
            : undefined
        }
      />
    );
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {(observation) => (
        <>
          <HeaderActions>
            {!creation && (
              <PdfExportButton buildDocument={() => buildObservationPdf(observation, formatters)} />
            )}
          </HeaderActions>
          <UnsentRecordNotice creation={creation} />
          <ObservationSummaryCard observation={observation} />
          <RowGroup>
            <ReporterRow reporter={observation.reporter} />
          </RowGroup>
          {observation.photos.length > 0 && (
            <Section title={t('photos.title')}>
              <PhotoGrid photoIds={observation.photos} />
            </Section>
          )}
          <CorrectiveActionSection
            source={observation}
            onAdd={canAddAction ? openActionForm : undefined}
          />
          <Section title={t('location.title')}>
            <LocationCard
              siteId={observation.site.id}
              lat={observation.lat}
              lng={observation.lng}
            />
          </Section>
          <CommentTimeline
            recordType="observation"
            recordId={id}
            events={listTimedEvents(observation)}
          />
        </>
      )}
    </QueryScreen>
  );
}
