import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { exportMusters } from '../../api/generated';
import {
  MusterKind,
  MusterStatus,
  type ListMustersParams,
  type MusterSummary,
} from '../../api/generated/lanyard.schemas';
import { useMusterListQuery } from '../../api/muster';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import {
  createOptionFilter,
  createPeriodFilter,
  createSiteFilter,
} from '../../features/filters/filter-definitions';
import { FilterRow } from '../../features/filters/FilterControls';
import { useListFilters } from '../../features/filters/use-list-filters';
import { createEnumOptions } from '../../features/options';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { useFormatters } from '../../features/use-formatters';
import { useIsOnline } from '../../store/connection-store';
import type { ScreenProps } from '../../types/routes';
import { CachedHeadcountNotice, MusterKindBadge } from './MusterParts';

/** A list can be old, so a card shows who is unaccounted for and never an all-clear. */
function MusterCard({ muster }: { muster: MusterSummary }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const openRecord = useOpenRecord();
  const { endedAt, startedAt, unaccountedCount } = muster;
  const facts = [
    t('muster.listedCount', { count: muster.totalCount }),
    endedAt &&
      t('muster.duration', {
        duration: formatDuration(Date.parse(endedAt) - Date.parse(startedAt)),
      }),
  ];
  return (
    <RecordCard
      overline={muster.number}
      title={muster.site.name}
      badge={
        <Badge tone={endedAt ? 'neutral' : 'danger'} label={t(`muster.states.${muster.status}`)} />
      }
      personName={muster.starter.displayName}
      time={{ label: formatDateTime(startedAt) }}
      highlight={!endedAt || unaccountedCount > 0 ? 'danger' : undefined}
      onPress={() => openRecord('muster', muster.id)}
    >
      <Row wrap>
        <MusterKindBadge kind={muster.kind} />
        <Text variant="caption" color="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {unaccountedCount > 0 && (
        <Text variant="bodyStrong" color="danger">
          {t('muster.outcomes.unaccounted.title', { count: unaccountedCount })}
        </Text>
      )}
    </RecordCard>
  );
}

export function MusterListScreen({ navigation }: ScreenProps<'MusterList'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listFilters = useListFilters<ListMustersParams>();
  const { params: filters, searchFieldProps, onClearFilters } = listFilters;
  const kindOptions = createEnumOptions(MusterKind, (value) => t(`muster.kinds.${value}`));
  const statusOptions = createEnumOptions(MusterStatus, (value) => t(`muster.states.${value}`));
  const query = useMusterListQuery(filters, { isPolling: useIsFocused() });

  return (
    <>
      <CsvExportHeader baseName="musters" download={(options) => exportMusters(filters, options)} />
      <RecordList
        query={query}
        renderItem={(muster) => <MusterCard muster={muster} />}
        header={
          <>
            {(!isOnline || query.isError) && <CachedHeadcountNotice siteId={filters.siteId} />}
            <SearchField {...searchFieldProps} placeholder={t('common.searchByTextOrNumber')} />
            <FilterRow
              pills={[
                createOptionFilter(listFilters, 'kind', t('muster.kind'), kindOptions),
                createOptionFilter(listFilters, 'status', t('common.status'), statusOptions),
                createSiteFilter(listFilters),
                createPeriodFilter(listFilters),
              ]}
            />
          </>
        }
        footer={
          <Button
            icon="megaphone"
            label={t('muster.start.title')}
            onPress={() => navigation.navigate('MusterStart')}
          />
        }
        emptyState={{
          icon: 'megaphone',
          title: t('muster.empty.title'),
          message: t('muster.empty.message'),
        }}
        onClearFilters={onClearFilters}
      />
    </>
  );
}
