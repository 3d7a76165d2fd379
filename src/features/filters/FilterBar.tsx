import { SearchField } from '../../components/TextField';
import { createPeriodFilter, createSiteFilter, createToggleFilter } from './filter-definitions';
import { FilterRow, type FilterDefinition } from './FilterControls';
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
  pills: FilterDefinition[];
  searchPlaceholder: string;
  mineLabel: string;
}

/** The search field and filter pills of a list. */
export function FilterBar({ filters, pills, searchPlaceholder, mineLabel }: FilterBarProps) {
  const commonPills = [
    createToggleFilter(filters, 'mine', mineLabel),
    createPeriodFilter(filters),
    createSiteFilter(filters),
  ];
  return (
    <>
      <SearchField {...filters.searchFieldProps} placeholder={searchPlaceholder} />
      <FilterRow pills={[...pills, ...commonPills]} />
    </>
  );
}
