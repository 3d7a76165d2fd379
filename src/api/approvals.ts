import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { decideApproval, listApprovals } from './generated';
import type { ApprovalDecision, ListApprovalsParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { refreshQueries } from './query-client';

export function useApprovalListQuery(params: ListApprovalsParams) {
  return useInfiniteQuery(createListQueryOptions('approvals', listApprovals, params));
}

export function useDecideApprovalMutation(id: string) {
  return useMutation({
    mutationFn: (decision: ApprovalDecision) => decideApproval(id, decision),
    // A refusal usually means that someone else decided first.
    onError: () => void refreshQueries(),
  });
}
