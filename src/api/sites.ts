import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { createSite, disableSite, editSite, enableSite, getSite, listSites } from './generated';
import type { ListSitesParams, NewSite, SiteChanges } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { invalidateDirectory } from './users';

export function useSiteListQuery(params: ListSitesParams) {
  return useInfiniteQuery(createListQueryOptions('sites', listSites, params));
}

export function useSiteQuery(id: string) {
  return useQuery({ queryKey: ['sites', 'detail', id], queryFn: () => getSite(id) });
}

export function useCreateSiteMutation() {
  return useMutation({ mutationFn: (site: NewSite) => createSite(site) });
}

export function useEditSiteMutation(id: string) {
  return useMutation({ mutationFn: (changes: SiteChanges) => editSite(id, changes) });
}

export function useSetSiteDisabledMutation(id: string) {
  return useMutation({
    mutationFn: (disabled: boolean) => (disabled ? disableSite(id) : enableSite(id)),
    onSuccess: invalidateDirectory,
  });
}
