import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportManpower } from '../../api/generated';
import type { ListManpowerParams } from '../../api/generated/lanyard.schemas';
import { useManpowerListQuery, useManpowerTotalsQuery } from '../../api/manpower';
import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SearchField } from '../../components/TextField';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import { useListFilters } from '../../features/filters/use-list-filters';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { RecordList } from '../../features/queries/RecordList';
import { useFormatters } from '../../features/use-formatters';
import { spacing } from '../../theme/theme';
import type { ScreenProps } from '../../types/routes';
import { ManpowerCard } from './ManpowerCard';
import { ManpowerFilters } from './ManpowerFilters';
import { ManpowerGroups } from './ManpowerGroups';

const VIEWS = ['people', 'companies', 'trades'] as const;

export function ManpowerScreen({ route }: ScreenProps<'Manpower'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const filters = useListFilters<ListManpowerParams>(route.params?.filters);
  const { params, searchFieldProps, changeFilters, onClearFilters } = filters;
  const [view, setView] = useState<(typeof VIEWS)[number]>('people');
  const listQuery = useManpowerListQuery(params);
  const totalsQuery = useManpowerTotalsQuery(params);
  const totals = totalsQuery.data;

  const formatTotal = (total: number | undefined) =>
    total === undefined ? '–' : formatNumber(total);

  function showGroup(name: string) {
    changeFilters(view === 'companies' ? { contractorCompany: name } : { trade: name });
    setView('people');
  }

  const header = (
    <>
      <Card style={{ paddingHorizontal: spacing.xs }}>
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
      <ManpowerFilters filters={filters} />
    </>
  );

  return (
    <>
      <CsvExportHeader
        baseName="manpower"
        download={(options) => exportManpower(params, options)}
      />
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
          onClearFilters={onClearFilters}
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
