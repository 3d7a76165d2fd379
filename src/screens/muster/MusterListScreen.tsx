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
import { FilterPill } from '../../components/FilterPill';
import { Row } from '../../components/Layout';
import { PillRow } from '../../components/Pill';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import { PeriodFilterPill } from '../../features/filters/FilterControls';
import { useListFilters } from '../../features/filters/use-list-filters';
import { createEnumOptions } from '../../features/options';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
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
  const {
    params: filters,
    searchFieldProps,
    changeFilters,
    onClearFilters,
  } = useListFilters<ListMustersParams>();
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
            <PillRow>
              <FilterPill
                label={t('muster.kind')}
                options={createEnumOptions(MusterKind, (value) => t(`muster.kinds.${value}`))}
                value={filters.kind}
                onChange={(kind) => changeFilters({ kind })}
              />
              <FilterPill
                label={t('common.status')}
                options={createEnumOptions(MusterStatus, (value) => t(`muster.states.${value}`))}
                value={filters.status}
                onChange={(status) => changeFilters({ status })}
              />
              <SiteFilterPill
                siteId={filters.siteId}
                onChange={(siteId) => changeFilters({ siteId })}
              />
              <PeriodFilterPill period={filters} onChange={changeFilters} />
            </PillRow>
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
