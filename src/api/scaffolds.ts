import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { matchesSearch } from '../utils/search';
import { editScaffold, getScaffold, listScaffoldOptions, listScaffolds } from './generated';
import type {
  ListScaffoldsParams,
  ScaffoldEdit,
  ScaffoldOption,
} from './generated/lanyard.schemas';
import { DOWNLOAD_PAGE_SIZE, listAllItems } from './list-all-items';
import { createListQueryOptions, type Page } from './list-query';

export const scaffoldOptionsQueryOptions = queryOptions({
  queryKey: ['scaffolds', 'options'],
  queryFn: async () => ({
    items: await listAllItems(listScaffoldOptions, { limit: DOWNLOAD_PAGE_SIZE }),
  }),
});

export function useScaffoldOptionsQuery() {
  return useQuery(scaffoldOptionsQueryOptions);
}

/** Starts from the prefetched options, so that the register can be searched offline. */
export function useScaffoldListQuery(params: ListScaffoldsParams) {
  const { data: options, dataUpdatedAt } = useScaffoldOptionsQuery();
  const { siteId, state, search = '' } = params;
  const items = options?.items.filter(
    (option) =>
      (!siteId || option.siteId === siteId) &&
      (!state || option.state === state) &&
      matchesSearch(`${option.tag} ${option.location}`, search),
  );
  return useInfiniteQuery({
    ...createListQueryOptions<ListScaffoldsParams, Page<ScaffoldOption>>(
      'scaffolds',
      listScaffolds,
      params,
    ),
    initialData: items && { pages: [{ items, nextCursor: null }], pageParams: [undefined] },
    initialDataUpdatedAt: dataUpdatedAt,
    staleTime: 0,
  });
}

export function getScaffoldQueryKey(id: string) {
  return ['scaffolds', 'detail', id];
}

export function useScaffoldQuery(id: string, { enabled = true } = {}) {
  return useQuery({
    queryKey: getScaffoldQueryKey(id),
    queryFn: () => getScaffold(id),
    enabled,
    // However recent the cached copy is, the scaffold may have been tagged red since.
    refetchOnMount: 'always',
  });
}

export function useEditScaffoldMutation(id: string) {
  return useMutation({ mutationFn: (edit: ScaffoldEdit) => editScaffold(id, edit) });
}
