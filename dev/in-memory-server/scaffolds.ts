import type { ScaffoldDetail } from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, SITE } from './account';
import type { Handlers } from './server';

export function createScaffold(fields: Partial<ScaffoldDetail> = {}): ScaffoldDetail {
  return {
    id: '0b9f6a52-3c1d-4e7a-9b58-2f6d8c4a1e07',
    siteId: SITE.id,
    site: SITE,
    tag: 'SC-009',
    location: 'Pipe rack 4',
    tagStatus: 'green',
    state: 'in_date',
    redReason: null,
    lastInspectedAt: '2027-02-28T03:00:00.000Z',
    lastInspector: COLLEAGUE,
    dueAt: '2027-03-07T03:00:00.000Z',
    dismantledAt: null,
    createdAt: '2027-02-01T03:00:00.000Z',
    version: 1,
    inspections: [],
    permits: [],
    activePermitCount: 0,
    auditEvents: [],
    allowedActions: ['inspect', 'edit', 'dismantle'],
    ...fields,
  };
}

export function createScaffoldHandlers(scaffold: ScaffoldDetail): Handlers {
  return {
    listScaffoldOptions: () => ({ items: [scaffold], nextCursor: null }),
    listScaffolds: () => ({ items: [scaffold], nextCursor: null }),
    getScaffold: () => scaffold,
    inspectScaffold: (_id, { result }) => ({ ...scaffold, tagStatus: result }),
  };
}
