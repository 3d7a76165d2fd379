import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { exportInspections } from '../../api/generated';
import {
  InspectionStatus,
  type Inspection,
  type ListInspectionsParams,
} from '../../api/generated/lanyard.schemas';
import { useChecklistsQuery, useInspectionListQuery } from '../../api/inspections';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { FilterPill } from '../../components/FilterPill';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { useHasPermission } from '../../features/access';
import { CsvExportHeader } from '../../features/csv-export/CsvExportHeader';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import {
  FilterRow,
  PeriodFilterPill,
  TogglePill,
} from '../../features/safety-records/FilterControls';
import { useListFilters } from '../../features/safety-records/use-list-filters';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { useFormatters } from '../../features/use-formatters';
import { useUserOptions } from '../../features/users/use-user-options';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { describeCompliance, listResultSegments, STATUS_TONES } from './inspection-results';

function InspectionCard({ inspection, onPress }: { inspection: Inspection; onPress: () => void }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { status, failCount } = inspection;
  const compliance = describeCompliance(inspection, formatters);
  return (
    <RecordCard
      overline={`${inspection.number} · ${inspection.location || inspection.site.name}`}
      title={inspection.templateName}
      badge={<Badge tone={STATUS_TONES[status]} label={t(`inspections.status.${status}`)} />}
      personName={inspection.inspector.displayName}
      time={{ label: formatters.formatDateTime(inspection.submittedAt) }}
      highlight={status === 'returned' ? 'warning' : undefined}
      onPress={onPress}
    >
      <Row justify="space-between">
        <Text variant="captionStrong">{compliance}</Text>
        {failCount > 0 && (
          <Text variant="captionStrong" color="danger">
            {t('inspections.failCount', { count: failCount })}
          </Text>
        )}
      </Row>
      <ProgressBar label={compliance} segments={listResultSegments(inspection)} />
    </RecordCard>
  );
}

interface InspectionFiltersProps {
  filters: ListInspectionsParams;
  onChange: (changes: ListInspectionsParams) => void;
}

function InspectionFilters({ filters, onChange }: InspectionFiltersProps) {
  const { t } = useTranslation();
  const canReview = useHasPermission('inspections.review');
  const userOptions = useUserOptions();
  const checklists = useChecklistsQuery().data?.items ?? [];
  const checklistOptions = checklists.map(({ id, name }) => ({ value: id, label: name }));
  const statusOptions = Object.values(InspectionStatus).map((value) => ({
    value,
    label: t(`inspections.status.${value}`),
  }));
  return (
    <FilterRow
      pills={[
        {
          key: 'reviewable',
          value: filters.reviewable,
          pill: canReview && (
            <TogglePill
              label={t('inspections.toReview')}
              value={filters.reviewable}
              onChange={(reviewable) => onChange({ reviewable })}
            />
          ),
        },
        {
          key: 'hasFails',
          value: filters.hasFails,
          pill: (
            <TogglePill
              label={t('inspections.withFails')}
              value={filters.hasFails}
              onChange={(hasFails) => onChange({ hasFails })}
            />
          ),
        },
        {
          key: 'status',
          value: filters.status,
          pill: (
            <FilterPill
              label={t('common.status')}
              options={statusOptions}
              value={filters.status}
              onChange={(status) => onChange({ status })}
            />
          ),
        },
        {
          key: 'period',
          value: filters.from ?? filters.to,
          pill: <PeriodFilterPill period={filters} onChange={onChange} />,
        },
        {
          key: 'siteId',
          value: filters.siteId,
          pill: (
            <SiteFilterPill siteId={filters.siteId} onChange={(siteId) => onChange({ siteId })} />
          ),
        },
        {
          key: 'templateId',
          value: filters.templateId,
          pill: (
            <FilterPill
              label={t('inspections.checklist')}
              options={checklistOptions}
              value={filters.templateId}
              onChange={(templateId) => onChange({ templateId })}
            />
          ),
        },
        {
          key: 'inspectorId',
          value: filters.inspectorId,
          pill: (
            <FilterPill
              label={t('inspections.inspector')}
              options={userOptions}
              value={filters.inspectorId}
              onChange={(inspectorId) => onChange({ inspectorId })}
            />
          ),
        },
      ]}
    />
  );
}

/** Apart from the list, which would otherwise render on each autosave of the inspection above it. */
function UnsentInspections() {
  const items = useOperationItems(['submitInspection', 'resubmitInspection']);
  const drafts = useDrafts('inspection.');
  return <UnsentRows items={items} drafts={drafts} />;
}

export function InspectionListScreen({ route, navigation }: ScreenProps<'InspectionList'>) {
  const { t } = useTranslation();
  const canRun = useHasPermission('inspections.run');
  const { params, searchFieldProps, changeFilters, onClearFilters } =
    useListFilters<ListInspectionsParams>(route.params?.filters);
  const query = useInspectionListQuery(params);

  const header = (
    <>
      <Row wrap>
        <Button
          variant="secondary"
          isCompact
          style={styles.shortcut}
          icon="list-outline"
          label={t('inspections.checklists.title')}
          onPress={() => navigation.navigate('ChecklistList')}
        />
        <Button
          variant="secondary"
          isCompact
          style={styles.shortcut}
          icon="repeat"
          label={t('inspections.schedules.title')}
          onPress={() => navigation.navigate('InspectionScheduleList')}
        />
      </Row>
      <SearchField {...searchFieldProps} placeholder={t('common.searchByTextOrNumber')} />
      <InspectionFilters filters={params} onChange={changeFilters} />
      <UnsentInspections />
    </>
  );

  return (
    <>
      <CsvExportHeader
        baseName="inspections"
        download={(options) => exportInspections(params, options)}
      />
      <RecordList
        query={query}
        header={header}
        renderItem={(inspection) => (
          <InspectionCard
            inspection={inspection}
            onPress={() => navigation.push('InspectionDetail', { id: inspection.id })}
          />
        )}
        emptyState={{
          icon: 'clipboard',
          title: t('inspections.emptyTitle'),
          message: t('inspections.emptyMessage'),
        }}
        onClearFilters={onClearFilters}
        footer={
          canRun && (
            <Button
              icon="add"
              label={t('inspections.new')}
              onPress={() => navigation.navigate('InspectionStart')}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
