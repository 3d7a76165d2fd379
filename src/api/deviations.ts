import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import {
  changeDeviationApprover,
  getDeviation,
  listDeviationApprovers,
  listDeviations,
} from './generated';
import type { ListDeviationsParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';

export function useDeviationListQuery(params: ListDeviationsParams) {
  return useInfiniteQuery(createListQueryOptions('deviations', listDeviations, params));
}

export function getDeviationQueryKey(id: string) {
  return ['deviations', 'detail', id];
}

export function useDeviationQuery(id: string, { enabled = true } = {}) {
  return useQuery({ queryKey: getDeviationQueryKey(id), queryFn: () => getDeviation(id), enabled });
}

export const deviationApproversQueryOptions = queryOptions({
  queryKey: ['deviations', 'approvers'],
  queryFn: () => listDeviationApprovers(),
});

export function useDeviationApproversQuery() {
  return useQuery(deviationApproversQueryOptions);
}

export function useChangeApproverMutation(id: string) {
  return useMutation({
    mutationFn: (approverId: string) => changeDeviationApprover(id, { approverId }),
  });
}
