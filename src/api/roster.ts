import { keepPreviousData, queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { addDaysToDate } from '../utils/dates';
import {
  copyPreviousRosterWeek,
  fillRosterPattern,
  getOwnRoster,
  getRoster,
  setRosterCells,
} from './generated';
import type {
  GetOwnRosterParams,
  GetRosterParams,
  RosterCellsInput,
  RosterCopyInput,
  RosterPatternInput,
} from './generated/lanyard.schemas';
import { queryClient } from './query-client';

const GRID_QUERY_KEY = ['roster', 'grid'];

export function useRosterQuery(params: GetRosterParams) {
  return useQuery({
    queryKey: [...GRID_QUERY_KEY, params],
    queryFn: () => getRoster(params),
    // Each week of a large site is a large entry in the persisted cache.
    gcTime: millisecondsInDay,
  });
}

/** Settles after the grid has reloaded, so that clearing the edits never shows the old shifts. */
export function useSetRosterCellsMutation() {
  return useMutation({
    mutationFn: (input: RosterCellsInput) => setRosterCells(input),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: GRID_QUERY_KEY }, { cancelRefetch: false }),
  });
}

export function useCopyRosterWeekMutation() {
  return useMutation({ mutationFn: (input: RosterCopyInput) => copyPreviousRosterWeek(input) });
}

export function useFillRosterPatternMutation() {
  return useMutation({ mutationFn: (input: RosterPatternInput) => fillRosterPattern(input) });
}

/** The month, with a day before it for a running night shift and two weeks after it. */
function createOwnRosterQueryOptions(month: string) {
  const range: GetOwnRosterParams = {
    from: addDaysToDate(`${month}-01`, -1),
    to: addDaysToDate(`${month}-28`, 17),
  };
  return queryOptions({ queryKey: ['roster', 'own', month], queryFn: () => getOwnRoster(range) });
}

export function useOwnRosterQuery(month: string) {
  return useQuery({ ...createOwnRosterQueryOptions(month), placeholderData: keepPreviousData });
}

export function prefetchOwnRoster(month: string): Promise<void> {
  return queryClient.prefetchQuery(createOwnRosterQueryOptions(month));
}
