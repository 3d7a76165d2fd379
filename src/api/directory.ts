import { queryOptions, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { getDirectory } from './generated';
import type { GetDirectoryParams } from './generated/lanyard.schemas';
import { DOWNLOAD_PAGE_SIZE, listAllItems } from './list-all-items';

async function listDirectoryUsers(params: GetDirectoryParams) {
  const { users, nextCursor } = await getDirectory(params);
  return { items: users, nextCursor };
}

export const directoryQueryOptions = queryOptions({
  queryKey: ['directory'],
  queryFn: async () => ({
    users: await listAllItems(listDirectoryUsers, { limit: DOWNLOAD_PAGE_SIZE }),
  }),
  staleTime: 10 * millisecondsInMinute,
});

export function useDirectoryQuery() {
  return useQuery(directoryQueryOptions);
}
