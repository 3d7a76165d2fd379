import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { getObservation, getObservationMap, listObservations } from './generated';
import type { GetObservationMapParams, ListObservationsParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';

/** A map holds hundreds of records, so it leaves the cache soon after its screen closes. */
const MAP_CACHE_MS = 60_000;

export function getObservationQueryKey(id: string) {
  return ['observations', 'detail', id] as const;
}

export function useObservationListQuery(params: ListObservationsParams) {
  return useInfiniteQuery(createListQueryOptions('observations', listObservations, params));
}

export function useObservationMapQuery(params: GetObservationMapParams) {
  return useQuery({
    queryKey: ['observations', 'map', params],
    queryFn: () => getObservationMap(params),
    placeholderData: keepPreviousData,
    gcTime: MAP_CACHE_MS,
  });
}

export function useObservationQuery(id: string, { enabled = true } = {}) {
  return useQuery({
    queryKey: getObservationQueryKey(id),
    queryFn: () => getObservation(id),
    enabled,
  });
}
