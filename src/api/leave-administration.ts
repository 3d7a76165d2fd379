import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  adjustLeaveBalances,
  createLeaveType,
  getLeaveOverview,
  listLeaveBalanceEntries,
  listLeaveBalances,
  listLeaveTypes,
  updateLeaveType,
} from './generated';
import type {
  LeaveAdjustment,
  LeaveTypeChanges,
  ListLeaveBalanceEntriesParams,
  ListLeaveBalancesParams,
  NewLeaveType,
} from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';

export function useLeaveTypeListQuery() {
  return useQuery({ queryKey: ['leaveTypes'], queryFn: () => listLeaveTypes() });
}

export function useCreateLeaveTypeMutation() {
  return useMutation({ mutationFn: (leaveType: NewLeaveType) => createLeaveType(leaveType) });
}

export function useEditLeaveTypeMutation(id: string) {
  return useMutation({ mutationFn: (changes: LeaveTypeChanges) => updateLeaveType(id, changes) });
}

async function listBalancesWithIds(params: ListLeaveBalancesParams) {
  const page = await listLeaveBalances(params);
  return { ...page, items: page.items.map((item) => ({ ...item, id: item.user.id })) };
}

export function useLeaveBalanceListQuery(params: ListLeaveBalancesParams) {
  return useInfiniteQuery(createListQueryOptions('leaveBalances', listBalancesWithIds, params));
}

export function useUserLeaveOverviewQuery(userId: string) {
  return useQuery({
    queryKey: ['leaveBalances', 'overview', userId],
    queryFn: () => getLeaveOverview({ userId }),
  });
}

export function useUserBalanceHistoryQuery(params: ListLeaveBalanceEntriesParams) {
  return useInfiniteQuery(
    createListQueryOptions('leaveBalanceEntries', listLeaveBalanceEntries, params),
  );
}

/** Every attempt of one form has the same key, so a retry after a lost response adds no days twice. */
export function useAdjustBalancesMutation() {
  const [idempotencyKey] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (adjustment: LeaveAdjustment) =>
      adjustLeaveBalances(adjustment, { idempotencyKey }),
  });
}
