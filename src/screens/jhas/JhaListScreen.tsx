import { useTranslation } from 'react-i18next';
import { exportJhas } from '../../api/generated';
import {
  JhaStatus,
  type JhaSummary,
  type ListJhasParams,
} from '../../api/generated/lanyard.schemas';
import { useJhaListQuery } from '../../api/jhas';
import { Button } from '../../components/Button';
import { RecordCard } from '../../components/RecordCard';
import { useHasPermission } from '../../features/access';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import { createOptionFilter, createToggleFilter } from '../../features/filters/filter-definitions';
import { FilterBar } from '../../features/filters/FilterBar';
import { useListFilters, type ListFilters } from '../../features/filters/use-list-filters';
import { createEnumOptions } from '../../features/options';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { useFormatters } from '../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { JhaStatusBadge } from './JhaSections';
import { RiskChange } from './StepSummary';

function JhaCard({ jha }: { jha: JhaSummary }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { signedCount, crewCount } = jha;
  return (
    <RecordCard
      overline={`${jha.number} · ${t('jhas.stepCount', { count: jha.stepCount })}`}
      title={jha.job}
      badge={<JhaStatusBadge jha={jha} />}
      personName={jha.creator.displayName}
      time={
        crewCount > 0
          ? { icon: 'people-outline', label: t('jhas.signedCount', { signedCount, crewCount }) }
          : undefined
      }
      highlight={jha.awaitingMySignature ? 'accent' : undefined}
      onPress={() => openRecord('jha', jha.id)}
    >
      <RiskChange scoreBefore={jha.highestRiskBefore} scoreAfter={jha.highestRiskAfter} />
    </RecordCard>
  );
}

function JhaFilters(filters: ListFilters<ListJhasParams>) {
  const { t } = useTranslation();
  const statusOptions = createEnumOptions(JhaStatus, (value) => t(`jhas.statuses.${value}`));
  const pills = [
    createToggleFilter(filters, 'awaitingMySignature', t('jhas.list.toSign')),
    createOptionFilter(filters, 'status', t('common.status'), statusOptions),
  ];
  return (
    <FilterBar
      filters={filters}
      pills={pills}
      searchPlaceholder={t('common.searchByTextOrNumber')}
      mineLabel={t('jhas.list.mine')}
    />
  );
}

export function JhaListScreen({ navigation }: ScreenProps<'JhaList'>) {
  const { t } = useTranslation();
  const { getLocalDate, formatRelativeDate } = useFormatters();
  const openRecord = useOpenRecord();
  const canWrite = useHasPermission('jhas.write');
  const filters = useListFilters<ListJhasParams>();
  const query = useJhaListQuery(filters.params);
  const unsentItems = useOperationItems(['createJha', 'editJha', 'signJha']);
  const drafts = useDrafts('jha.');
  return (
    <>
      <CsvExportHeader
        baseName="jhas"
        download={(options) => exportJhas(filters.params, options)}
      />
      <RecordList
        query={query}
        renderItem={(jha) => <JhaCard jha={jha} />}
        getGroupTitle={({ createdAt }) => formatRelativeDate(getLocalDate(createdAt))}
        header={
          <>
            <JhaFilters {...filters} />
            <UnsentRows
              items={unsentItems}
              drafts={drafts}
              onOpenItem={({ recordId }) => openRecord('jha', recordId)}
            />
          </>
        }
        footer={
          canWrite && (
            <Button
              icon="add"
              label={t('jhas.create')}
              onPress={() => navigation.navigate('JhaForm')}
            />
          )
        }
        emptyState={{
          icon: 'list',
          tone: 'accent',
          title: t('jhas.list.emptyTitle'),
          message: t('jhas.list.emptyMessage'),
        }}
        onClearFilters={filters.onClearFilters}
      />
    </>
  );
}
