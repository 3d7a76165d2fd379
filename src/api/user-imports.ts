import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { FormDataFile } from '../services/photo-files';
import { applyUserImport, getUserImport, listUserImportRows, previewUserImport } from './generated';
import type { ListUserImportRowsParams, UserImportOutcome } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';
import { invalidateDirectory } from './users';

const PROGRESS_POLL_INTERVAL_MS = 700;
/** A preview is of no use after its screen closes, so it stays out of the persisted cache. */
const PREVIEW_CACHE_MS = 0;

const getImportQueryKey = (id: string) => ['userImports', 'detail', id];

export function usePreviewImportMutation(onUploadProgress: (fraction: number) => void) {
  return useMutation({
    // The generated type knows only the browser's form of a file.
    mutationFn: (file: FormDataFile) =>
      previewUserImport({ file: file as Blob }, { onUploadProgress }),
  });
}

export function useUserImportQuery(id: string, isPolling: boolean) {
  return useQuery({
    queryKey: getImportQueryKey(id),
    async queryFn() {
      const userImport = await getUserImport(id);
      // An import can finish after its apply request timed out, when no `onSuccess` runs.
      if (userImport.appliedAt) invalidateDirectory();
      return userImport;
    },
    refetchInterval: ({ state }) =>
      isPolling && !state.data?.appliedAt && PROGRESS_POLL_INTERVAL_MS,
    gcTime: PREVIEW_CACHE_MS,
  });
}

export function useImportRowListQuery(id: string, outcome: UserImportOutcome | undefined) {
  async function listRows(params: ListUserImportRowsParams) {
    const page = await listUserImportRows(id, params);
    return { ...page, items: page.items.map((row) => ({ ...row, id: row.rowNumber })) };
  }
  return useInfiniteQuery({
    ...createListQueryOptions(`userImportRows.${id}`, listRows, { outcome }),
    gcTime: PREVIEW_CACHE_MS,
  });
}

export function useApplyImportMutation(id: string) {
  return useMutation({
    mutationFn: () => applyUserImport(id),
    onSuccess(userImport) {
      queryClient.setQueryData(getImportQueryKey(id), userImport);
      invalidateDirectory();
    },
  });
}
