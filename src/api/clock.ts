import { skipToken, useQuery } from '@tanstack/react-query';
import type { AttendanceRecord } from './generated/lanyard.schemas';

/** The outbox stores the response to each clock event under this key. */
export const CLOCK_RESULT_QUERY_KEY = ['clockResult'];

export function useClockResultQuery() {
  return useQuery<AttendanceRecord>({ queryKey: CLOCK_RESULT_QUERY_KEY, queryFn: skipToken });
}
