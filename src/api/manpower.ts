import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { getManpowerTotals, listManpower } from './generated';
import type { GetManpowerTotalsParams, ListManpowerParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';

export function useManpowerListQuery(params: ListManpowerParams) {
  return useInfiniteQuery(createListQueryOptions('manpower', listManpower, params));
}

export function useManpowerTotalsQuery(params: GetManpowerTotalsParams) {
  return useQuery({
    queryKey: ['manpower', 'totals', params],
    queryFn: () => getManpowerTotals(params),
    placeholderData: keepPreviousData,
  });
}
