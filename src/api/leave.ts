import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import {
  cancelLeaveRequest,
  getLeaveOverview,
  getLeaveRequest,
  listLeaveBalanceEntries,
  listLeaveRequests,
} from './generated';
import type { ListLeaveRequestsParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

export const leaveOverviewQueryOptions = queryOptions({
  queryKey: ['leave', 'overview'],
  queryFn: () => getLeaveOverview(),
});

export function useLeaveOverviewQuery() {
  return useQuery(leaveOverviewQueryOptions);
}

function createRequestListQueryOptions(params: ListLeaveRequestsParams) {
  return createListQueryOptions('leave', listLeaveRequests, params);
}

export function useLeaveRequestListQuery(params: ListLeaveRequestsParams) {
  return useInfiniteQuery(createRequestListQueryOptions(params));
}

export function prefetchOwnLeaveRequests(): Promise<void> {
  return queryClient.prefetchInfiniteQuery(createRequestListQueryOptions({ scope: 'mine' }));
}

export function useLeaveRequestQuery(id: string) {
  return useQuery({ queryKey: ['leave', 'detail', id], queryFn: () => getLeaveRequest(id) });
}

export function useOwnLeaveHistoryQuery() {
  return useInfiniteQuery(createListQueryOptions('ownLeaveHistory', listLeaveBalanceEntries, {}));
}

export function useCancelLeaveRequestMutation(id: string) {
  return useMutation({ mutationFn: () => cancelLeaveRequest(id) });
}
