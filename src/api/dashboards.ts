import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  getAdminDashboard,
  getProcessSafetyDashboard,
  getSafetyDashboard,
  listDashboardAttendanceEntries,
  listDashboardOpenActions,
  listDashboardPendingApprovals,
} from './generated';
import type {
  GetSafetyDashboardParams,
  ListDashboardAttendanceEntriesParams,
  ListDashboardOpenActionsParams,
  ListDashboardPendingApprovalsParams,
} from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';

/** The three dashboards take the same parameters. */
export type DashboardFilters = GetSafetyDashboardParams &
  Required<Pick<GetSafetyDashboardParams, 'period'>>;

export function useSafetyDashboardQuery(filters: DashboardFilters) {
  return useQuery({
    queryKey: ['dashboards', 'safety', filters],
    queryFn: () => getSafetyDashboard(filters),
  });
}

export function useProcessSafetyDashboardQuery(filters: DashboardFilters) {
  return useQuery({
    queryKey: ['dashboards', 'processSafety', filters],
    queryFn: () => getProcessSafetyDashboard(filters),
  });
}

export function useAdminDashboardQuery(filters: DashboardFilters) {
  return useQuery({
    queryKey: ['dashboards', 'admin', filters],
    queryFn: () => getAdminDashboard(filters),
  });
}

export function useOpenActionListQuery(params: ListDashboardOpenActionsParams) {
  return useInfiniteQuery(
    createListQueryOptions('dashboardActions', listDashboardOpenActions, params),
  );
}

/** Each user has one entry, so the user's id serves as the row's id. */
async function listAttendanceEntries(params: ListDashboardAttendanceEntriesParams) {
  const page = await listDashboardAttendanceEntries(params);
  return { ...page, items: page.items.map((entry) => ({ ...entry, id: entry.user.id })) };
}

export function useAttendanceEntryListQuery(params: ListDashboardAttendanceEntriesParams) {
  return useInfiniteQuery(
    createListQueryOptions('dashboardAttendance', listAttendanceEntries, params),
  );
}

export function usePendingApprovalListQuery(params: ListDashboardPendingApprovalsParams) {
  return useInfiniteQuery(
    createListQueryOptions('dashboardApprovals', listDashboardPendingApprovals, params),
  );
}
