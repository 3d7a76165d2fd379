import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportManpower } from '../../api/generated';
import type { ListManpowerParams } from '../../api/generated/lanyard.schemas';
import { useManpowerListQuery, useManpowerTotalsQuery } from '../../api/manpower';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { HeaderActions } from '../../components/HeaderActions';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SearchField } from '../../components/TextField';
import { useExport } from '../../features/export/use-export';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { RecordList, useSearchText } from '../../features/queries/RecordList';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';
import { ManpowerCard } from './ManpowerCard';
import { ManpowerFilters } from './ManpowerFilters';
import { ManpowerGroups } from './ManpowerGroups';

const VIEWS = ['people', 'companies', 'trades'] as const;

export function ManpowerScreen({ route }: ScreenProps<'Manpower'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { exportCsv, isExporting } = useExport();
  const { search: initialSearch, ...initialFilters } = route.params?.filters ?? {};
  const { search, searchFieldProps } = useSearchText(initialSearch);
  const [filters, setFilters] = useState<ListManpowerParams>(initialFilters);
  const [view, setView] = useState<(typeof VIEWS)[number]>('people');
  const params = { ...filters, search };
  const listQuery = useManpowerListQuery(params);
  const totalsQuery = useManpowerTotalsQuery(params);
  const totals = totalsQuery.data;

  const changeFilters = (changes: ListManpowerParams) => setFilters({ ...filters, ...changes });
  const formatTotal = (total: number | undefined) =>
    total === undefined ? '–' : formatNumber(total);

  function showGroup(name: string) {
    changeFilters(view === 'companies' ? { contractorCompany: name } : { trade: name });
    setView('people');
  }

  function clearFilters() {
    setFilters({});
    searchFieldProps.onChangeText('');
  }

  const header = (
    <>
      <Card>
        <FigureStrip
          figures={[
            { label: t('manpower.people'), value: formatTotal(totals?.userCount) },
            {
              label: t('manpower.onSite'),
              value: formatTotal(totals?.onSiteCount),
              color: 'success',
            },
            { label: t('manpower.contractors'), value: formatTotal(totals?.contractorCount) },
          ]}
        />
      </Card>
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`manpower.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <SearchField {...searchFieldProps} placeholder={t('manpower.search')} />
      <ManpowerFilters filters={filters} onChange={changeFilters} />
    </>
  );

  return (
    <>
      <HeaderActions>
        <IconButton
          icon="share-outline"
          label={t('common.exportCsv')}
          isLoading={isExporting}
          onPress={() => exportCsv('manpower', (options) => exportManpower(params, options))}
        />
      </HeaderActions>
      {view === 'people' ? (
        <RecordList
          query={listQuery}
          header={header}
          renderItem={(user) => <ManpowerCard user={user} />}
          emptyState={{
            icon: 'people',
            tone: 'info',
            title: t('manpower.emptyTitle'),
            message: t('manpower.emptyMessage'),
          }}
          onClearFilters={Object.values(params).some(Boolean) && clearFilters}
        />
      ) : (
        <QueryScreen query={totalsQuery} header={header}>
          {(data) => (
            <ManpowerGroups
              groups={data[view]}
              unnamedLabel={t(view === 'companies' ? 'manpower.ownStaff' : 'manpower.noTrade')}
              onSelect={showGroup}
            />
          )}
        </QueryScreen>
      )}
    </>
  );
}
