import { useState } from 'react';
import { useSearchText } from '../queries/RecordList';

/** The search text and filters of a list, starting from the `filters` of its route. */
export function useListFilters<Filters extends { search?: string }>(
  initialFilters: Partial<Filters> = {},
) {
  const [filters, setFilters] = useState(initialFilters);
  const { search, searchFieldProps } = useSearchText(initialFilters.search);
  const params: Partial<Filters> = { ...filters, search };
  const isFiltered = Object.values(params).some((value) => value !== undefined);

  function changeFilters(changes: Partial<Filters>) {
    setFilters({ ...filters, ...changes });
  }

  function clearFilters() {
    setFilters({});
    searchFieldProps.onChangeText('');
  }

  return { params, searchFieldProps, changeFilters, onClearFilters: isFiltered && clearFilters };
}

export type ListFilters<Filters extends { search?: string }> = ReturnType<
  typeof useListFilters<Filters>
>;
