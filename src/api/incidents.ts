import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import {
  assignIncidentInvestigator,
  closeIncident,
  getIncident,
  listIncidents,
  reopenIncident,
} from './generated';
import type { Incident, ListIncidentsParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

export function getIncidentQueryKey(id: string) {
  return ['incidents', 'detail', id] as const;
}

export function useIncidentListQuery(params: ListIncidentsParams) {
  return useInfiniteQuery(createListQueryOptions('incidents', listIncidents, params));
}

export function useIncidentQuery(id: string, { enabled = true } = {}) {
  return useQuery({ queryKey: getIncidentQueryKey(id), queryFn: () => getIncident(id), enabled });
}

function cacheIncident(incident: Incident): void {
  queryClient.setQueryData(getIncidentQueryKey(incident.id), incident);
}

export function useAssignInvestigatorMutation(id: string) {
  return useMutation({
    mutationFn: (investigatorId: string) => assignIncidentInvestigator(id, { investigatorId }),
    onSuccess: cacheIncident,
  });
}

export function useCloseIncidentMutation(id: string) {
  return useMutation({
    mutationFn: (comment: string) => closeIncident(id, { comment }),
    onSuccess: cacheIncident,
    // A refusal means that the closure blockers on screen are out of date.
    onError: () => void queryClient.invalidateQueries({ queryKey: getIncidentQueryKey(id) }),
  });
}

export function useReopenIncidentMutation(id: string) {
  return useMutation({
    mutationFn: (reason: string) => reopenIncident(id, { reason }),
    onSuccess: cacheIncident,
  });
}
