import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import {
  acceptInspection,
  createChecklistTemplate,
  createInspectionSchedule,
  deleteInspectionSchedule,
  editChecklistTemplate,
  editInspectionSchedule,
  getChecklistTemplate,
  getInspection,
  listChecklistTemplates,
  listInspections,
  listInspectionSchedules,
  listInspectors,
  returnInspection,
} from './generated';
import type {
  ChecklistTemplateEdit,
  InspectionScheduleEdit,
  ListInspectionsParams,
  NewChecklistTemplate,
  NewInspectionSchedule,
} from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';
import { queryClient } from './query-client';

export function useInspectionListQuery(params: ListInspectionsParams) {
  return useInfiniteQuery(createListQueryOptions('inspections', listInspections, params));
}

export function getInspectionQueryKey(id: string) {
  return ['inspections', 'detail', id];
}

export function useInspectionQuery(id: string, { enabled = true } = {}) {
  return useQuery({
    queryKey: getInspectionQueryKey(id),
    queryFn: () => getInspection(id),
    enabled,
  });
}

export function useReviewInspectionMutation(id: string) {
  return useMutation({
    mutationFn: ({ action, comment }: { action: 'accept' | 'return'; comment: string }) =>
      action === 'accept' ? acceptInspection(id, { comment }) : returnInspection(id, { comment }),
    onSuccess: (inspection) => queryClient.setQueryData(getInspectionQueryKey(id), inspection),
  });
}

export function createChecklistsQueryOptions(archived = false) {
  return queryOptions({
    queryKey: ['checklists', 'list', { archived }],
    queryFn: () => listChecklistTemplates({ archived }),
  });
}

export function useChecklistsQuery(archived = false) {
  return useQuery(createChecklistsQueryOptions(archived));
}

function getChecklistQueryKey(id: string) {
  return ['checklists', 'detail', id];
}

export function useChecklistQuery(id: string) {
  return useQuery({ queryKey: getChecklistQueryKey(id), queryFn: () => getChecklistTemplate(id) });
}

export function useCreateChecklistMutation() {
  return useMutation({
    mutationFn: (checklist: NewChecklistTemplate) => createChecklistTemplate(checklist),
  });
}

export function useEditChecklistMutation() {
  return useMutation({
    mutationFn: ({ id, ...edit }: ChecklistTemplateEdit & { id: string }) =>
      editChecklistTemplate(id, edit),
    onSuccess: (checklist) =>
      queryClient.setQueryData(getChecklistQueryKey(checklist.id), checklist),
  });
}

export function useSchedulesQuery(siteId: string | undefined) {
  return useQuery({
    queryKey: ['inspectionSchedules', { siteId }],
    queryFn: () => listInspectionSchedules({ siteId }),
  });
}

export function useInspectorsQuery(siteId: string) {
  return useQuery({ queryKey: ['inspectors', siteId], queryFn: () => listInspectors({ siteId }) });
}

export function useCreateScheduleMutation() {
  return useMutation({
    mutationFn: (schedule: NewInspectionSchedule) => createInspectionSchedule(schedule),
  });
}

export function useEditScheduleMutation() {
  return useMutation({
    mutationFn: ({ id, ...edit }: InspectionScheduleEdit & { id: string }) =>
      editInspectionSchedule(id, edit),
  });
}

export function useDeleteScheduleMutation() {
  return useMutation({ mutationFn: (id: string) => deleteInspectionSchedule(id) });
}
