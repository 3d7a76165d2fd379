import { keepPreviousData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { addDaysToDate } from '../utils/dates';
import {
  getAttendanceDay,
  getAttendanceHistory,
  getAttendanceRecord,
  getRegularization,
  getTeamDay,
  listRegularizations,
} from './generated';
import type { GetTeamDayParams, ListRegularizationsParams } from './generated/lanyard.schemas';
import { listAllItems } from './list-all-items';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

/** Without `userId`, the history is the caller's. */
function createHistoryQueryOptions(month: string, userId?: string) {
  return queryOptions({
    queryKey: ['attendance', 'history', { month, userId }],
    queryFn: () => getAttendanceHistory({ month, userId }),
  });
}

export function useAttendanceHistoryQuery(month: string, userId?: string) {
  return useQuery({
    ...createHistoryQueryOptions(month, userId),
    placeholderData: keepPreviousData,
  });
}

export function prefetchAttendanceHistory(month: string): Promise<void> {
  return queryClient.prefetchQuery(createHistoryQueryOptions(month));
}

/** Starts from the cached month, so that a day opens at once and offline. */
export function useAttendanceDayQuery(date: string, userId?: string) {
  const historyKey = createHistoryQueryOptions(date.slice(0, 7), userId).queryKey;
  return useQuery({
    queryKey: ['attendance', 'day', { date, userId }],
    queryFn: () => getAttendanceDay(date, { userId }),
    initialData() {
      const history = queryClient.getQueryData(historyKey);
      const day = history?.days.find((candidate) => candidate.date === date);
      return history && day && { ...day, user: history.user, auditEvents: [] };
    },
    initialDataUpdatedAt: () => queryClient.getQueryState(historyKey)?.dataUpdatedAt,
    // The month has no audit events, so the day is always fetched.
    staleTime: 0,
  });
}

export function useAttendanceRecordQuery(id: string) {
  return useQuery({
    queryKey: ['attendance', 'record', id],
    queryFn: () => getAttendanceRecord(id),
  });
}

async function listTeamDayPage(params: GetTeamDayParams) {
  const page = await getTeamDay(params);
  return { ...page, items: page.items.map((day) => ({ ...day, id: day.userId })) };
}

export function useTeamDayQuery(params: GetTeamDayParams) {
  return useInfiniteQuery(createListQueryOptions('teamDay', listTeamDayPage, params));
}

/** The team, each with their present clock state. It is not kept: an old answer would mislead. */
export function useCrewQuery(params: Pick<GetTeamDayParams, 'siteId' | 'scope'>, today: string) {
  return useQuery({
    queryKey: ['attendance', 'crew', params, today],
    async queryFn() {
      // A night shift's open record is dated yesterday.
      const [memberDays, overnightDays] = await Promise.all([
        listAllItems(getTeamDay, { ...params, date: today }),
        listAllItems(getTeamDay, {
          ...params,
          date: addDaysToDate(today, -1),
          filter: 'clockedIn' as const,
        }),
      ]);
      const overnightUserIds = new Set(overnightDays.map((day) => day.userId));
      return memberDays.map(({ user, isClockedIn }) => ({
        ...user,
        isClockedIn: isClockedIn || overnightUserIds.has(user.id),
      }));
    },
    gcTime: 0,
  });
}

export function useRegularizationListQuery(params: ListRegularizationsParams) {
  return useInfiniteQuery(createListQueryOptions('regularizations', listRegularizations, params));
}

export function useRegularizationQuery(id: string) {
  return useQuery({
    queryKey: ['regularizations', 'detail', id],
    queryFn: () => getRegularization(id),
  });
}
