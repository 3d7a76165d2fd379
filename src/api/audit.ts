import { useInfiniteQuery } from '@tanstack/react-query';
import { listAuditEvents } from './generated';
import type { ListAuditEventsParams } from './generated/lanyard.schemas';
import { createListQueryOptions } from './list-query';

export function useAuditLogQuery(params: ListAuditEventsParams) {
  return useInfiniteQuery(createListQueryOptions('auditEvents', listAuditEvents, params));
}
