import { queryOptions, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { getDirectory } from './generated';

export const directoryQueryOptions = queryOptions({
  queryKey: ['directory'],
  queryFn: () => getDirectory(),
  staleTime: 10 * millisecondsInMinute,
});

export function useDirectoryQuery() {
  return useQuery(directoryQueryOptions);
}
