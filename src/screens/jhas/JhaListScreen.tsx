import { useTranslation } from 'react-i18next';
import { exportJhas } from '../../api/generated';
import {
  JhaStatus,
  type JhaSummary,
  type ListJhasParams,
} from '../../api/generated/lanyard.schemas';
import { useJhaListQuery } from '../../api/jhas';
import { Button, IconButton } from '../../components/Button';
import { FilterPill } from '../../components/FilterPill';
import { HeaderActions } from '../../components/HeaderActions';
import { RecordCard } from '../../components/RecordCard';
import { useHasPermission } from '../../features/access';
import { useExport } from '../../features/export/use-export';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { FilterBar } from '../../features/safety-records/FilterBar';
import { TogglePill } from '../../features/safety-records/FilterControls';
import { useListFilters, type ListFilters } from '../../features/safety-records/use-list-filters';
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
  const { params, changeFilters } = filters;
  const { t } = useTranslation();
  const statusOptions = Object.values(JhaStatus).map((value) => ({
    value,
    label: t(`jhas.statuses.${value}`),
  }));
  const pills = [
    {
      key: 'toSign',
      value: params.awaitingMySignature,
      pill: (
        <TogglePill
          label={t('jhas.list.toSign')}
          value={params.awaitingMySignature}
          onChange={(awaitingMySignature) => changeFilters({ awaitingMySignature })}
        />
      ),
    },
    {
      key: 'status',
      value: params.status,
      pill: (
        <FilterPill
          label={t('common.status')}
          options={statusOptions}
          value={params.status}
          onChange={(status) => changeFilters({ status })}
        />
      ),
    },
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
  const { exportCsv, isExporting } = useExport();
  const canWrite = useHasPermission('jhas.write');
  const filters = useListFilters<ListJhasParams>();
  const query = useJhaListQuery(filters.params);
  const unsentItems = useOperationItems(['createJha', 'editJha', 'signJha']);
  const drafts = useDrafts('jha.');
  return (
    <>
      <HeaderActions>
        <IconButton
          icon="share-outline"
          label={t('common.exportCsv')}
          isLoading={isExporting}
          onPress={() => exportCsv('jhas', (options) => exportJhas(filters.params, options))}
        />
      </HeaderActions>
      <RecordList
        query={query}
        renderItem={(jha) => <JhaCard jha={jha} />}
        getGroupTitle={({ createdAt }) => formatRelativeDate(getLocalDate(createdAt))}
        header={
          <>
            <JhaFilters {...filters} />
            <UnsentRows items={unsentItems} drafts={drafts} />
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
