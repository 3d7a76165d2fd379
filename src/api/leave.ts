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

export const leaveOverviewQueryOptions = queryOptions({
  queryKey: ['leave', 'overview'],
  queryFn: () => getLeaveOverview(),
});

export function useLeaveOverviewQuery() {
  return useQuery(leaveOverviewQueryOptions);
}

export function useLeaveRequestListQuery(params: ListLeaveRequestsParams) {
  return useInfiniteQuery(createListQueryOptions('leave', listLeaveRequests, params));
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
