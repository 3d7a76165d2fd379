import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { searchRecords } from './generated';
import type { SearchRecordsParams } from './generated/lanyard.schemas';

/** A short cache time also keeps the results out of the persisted cache. */
const RESULT_CACHE_MS = 60_000;

export function useSearchQuery(params: SearchRecordsParams) {
  return useQuery({
    queryKey: ['search', params],
    queryFn: () => searchRecords(params),
    placeholderData: keepPreviousData,
    gcTime: RESULT_CACHE_MS,
  });
}
