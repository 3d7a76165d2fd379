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
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { useHasPermission } from '../../features/access';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import {
  createOptionFilter,
  createPeriodFilter,
  createSiteFilter,
  createToggleFilter,
} from '../../features/filters/filter-definitions';
import { FilterRow } from '../../features/filters/FilterControls';
import { useListFilters, type ListFilters } from '../../features/filters/use-list-filters';
import { createEnumOptions, createRecordOptions } from '../../features/options';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { useFormatters } from '../../features/use-formatters';
import { useUserOptions } from '../../features/users/use-user-options';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import { spacing } from '../../theme/theme';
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

function InspectionFilters(filters: ListFilters<ListInspectionsParams>) {
  const { t } = useTranslation();
  const canReview = useHasPermission('inspections.review');
  const userOptions = useUserOptions();
  const checklists = useChecklistsQuery().data?.items ?? [];
  const checklistOptions = createRecordOptions(checklists);
  const statusOptions = createEnumOptions(InspectionStatus, (value) =>
    t(`inspections.status.${value}`),
  );
  return (
    <FilterRow
      pills={[
        ...(canReview
          ? [createToggleFilter(filters, 'reviewable', t('inspections.toReview'))]
          : []),
        createToggleFilter(filters, 'hasFails', t('inspections.withFails')),
        createOptionFilter(filters, 'status', t('common.status'), statusOptions),
        createPeriodFilter(filters),
        createSiteFilter(filters),
        createOptionFilter(filters, 'templateId', t('inspections.checklist'), checklistOptions),
        createOptionFilter(filters, 'inspectorId', t('inspections.inspector'), userOptions),
      ]}
    />
  );
}

/** Apart from the list, which would otherwise render on each autosave of the inspection above it. */
function UnsentInspections() {
  const openRecord = useOpenRecord();
  const items = useOperationItems(['submitInspection', 'resubmitInspection']);
  const drafts = useDrafts('inspection.');
  return (
    <UnsentRows
      items={items}
      drafts={drafts}
      onOpenItem={({ recordId }) => openRecord('inspection', recordId)}
    />
  );
}

export function InspectionListScreen({ route, navigation }: ScreenProps<'InspectionList'>) {
  const { t } = useTranslation();
  const canRun = useHasPermission('inspections.run');
  const filters = useListFilters<ListInspectionsParams>(route.params?.filters);
  const { params, searchFieldProps, onClearFilters } = filters;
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
      <InspectionFilters {...filters} />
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

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, paddingHorizontal: spacing.sm } });
