import type { ComponentProps } from 'react';
import { SearchField } from '../../components/TextField';
import { SiteFilterPill } from '../sites/SiteFilterPill';
import { FilterRow, PeriodFilterPill, TogglePill } from './FilterControls';
import type { ListFilters } from './use-list-filters';

interface FilterBarProps {
  filters: ListFilters<{
    search?: string;
    mine?: boolean;
    from?: string;
    to?: string;
    siteId?: string;
  }>;
  /** The module's own filters. "Mine", the period and the site follow them. */
  pills: ComponentProps<typeof FilterRow>['pills'];
  searchPlaceholder: string;
  mineLabel: string;
}

/** The search field and filter pills of a list. */
export function FilterBar({ filters, pills, searchPlaceholder, mineLabel }: FilterBarProps) {
  const { params, searchFieldProps, changeFilters } = filters;
  const commonPills = [
    {
      key: 'mine',
      value: params.mine,
      pill: (
        <TogglePill
          label={mineLabel}
          value={params.mine}
          onChange={(mine) => changeFilters({ mine })}
        />
      ),
    },
    {
      key: 'period',
      value: params.from ?? params.to,
      pill: <PeriodFilterPill period={params} onChange={changeFilters} />,
    },
    {
      key: 'site',
      value: params.siteId,
      pill: (
        <SiteFilterPill siteId={params.siteId} onChange={(siteId) => changeFilters({ siteId })} />
      ),
    },
  ];
  return (
    <>
      <SearchField {...searchFieldProps} placeholder={searchPlaceholder} />
      <FilterRow pills={[...pills, ...commonPills]} />
    </>
  );
}
