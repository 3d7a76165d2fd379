import { useTranslation } from 'react-i18next';
import { exportIncidents } from '../../api/generated';
import type { IncidentSummary, ListIncidentsParams } from '../../api/generated/lanyard.schemas';
import { useIncidentListQuery } from '../../api/incidents';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { useHasPermission } from '../../features/access';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import { useListFilters } from '../../features/filters/use-list-filters';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import {
  getSeverityLabel,
  getSeverityTone,
  MIN_SERIOUS_SEVERITY,
} from '../../features/safety-records/severity';
import { useFormatters } from '../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { STATUS_TONES, TYPE_ICONS } from './incident-labels';
import { IncidentFilters } from './IncidentFilters';

function IncidentCard({ incident }: { incident: IncidentSummary }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { formatDateTime } = useFormatters();
  const { type, severity, status, injuredCount, openTaskCount } = incident;
  return (
    <RecordCard
      overline={incident.number}
      title={incident.description}
      badge={<Badge tone={STATUS_TONES[status]} label={t(`incidents.statuses.${status}`)} />}
      personName={incident.reporter.displayName}
      time={{ label: formatDateTime(incident.occurredAt) }}
      highlight={severity >= MIN_SERIOUS_SEVERITY && status !== 'closed' ? 'danger' : undefined}
      onPress={() => openRecord('incident', incident.id)}
    >
      <Row gap="xs" wrap>
        <Badge tone="accent" icon={TYPE_ICONS[type]} label={t(`incidents.types.${type}`)} />
        <Badge tone={getSeverityTone(severity)} label={getSeverityLabel(severity)} />
        {injuredCount > 0 && (
          <Badge tone="neutral" label={t('incidents.injured.count', { count: injuredCount })} />
        )}
        {openTaskCount > 0 && (
          <Badge
            tone="neutral"
            icon="flag"
            label={t('safetyRecords.openActions', { count: openTaskCount })}
          />
        )}
      </Row>
    </RecordCard>
  );
}

export function IncidentListScreen({ route, navigation }: ScreenProps<'IncidentList'>) {
  const { t } = useTranslation();
  const { getLocalDate, formatDateWithPattern } = useFormatters();
  const openRecord = useOpenRecord();
  const canReport = useHasPermission('incidents.report');
  const filters = useListFilters<ListIncidentsParams>(route.params?.filters);
  const query = useIncidentListQuery(filters.params);
  const unsentItems = useOperationItems(['reportIncident', 'editIncident']);
  const drafts = useDrafts('incident.');

  return (
    <>
      <CsvExportHeader
        baseName="incidents"
        download={(options) => exportIncidents(filters.params, options)}
      />
      <RecordList
        query={query}
        renderItem={(incident) => <IncidentCard incident={incident} />}
        getGroupTitle={({ occurredAt }) =>
          formatDateWithPattern(getLocalDate(occurredAt), 'LLLL yyyy')
        }
        header={
          <>
            <IncidentFilters {...filters} />
            <UnsentRows
              items={unsentItems}
              drafts={drafts}
              onOpenItem={({ recordId }) => openRecord('incident', recordId)}
            />
          </>
        }
        footer={
          canReport && (
            <Button
              icon="add"
              label={t('incidents.report')}
              onPress={() => navigation.navigate('IncidentForm')}
            />
          )
        }
        emptyState={{
          icon: 'shield-checkmark',
          tone: 'success',
          title: t('incidents.list.emptyTitle'),
          message: t('incidents.list.emptyMessage'),
        }}
        onClearFilters={filters.onClearFilters}
      />
    </>
  );
}
