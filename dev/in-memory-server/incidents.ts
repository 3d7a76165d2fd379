import type { Incident } from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, SITE } from './account';
import type { Handlers } from './server';

export function createIncident(fields: Partial<Incident> = {}): Incident {
  const now = new Date().toISOString();
  return {
    id: 'incident-1',
    number: 'INC-0001',
    type: 'injury',
    severity: 3,
    status: 'investigating',
    psmTier: null,
    occurredAt: now,
    description: 'Hand caught in a coupling',
    rootCause: null,
    site: SITE,
    lat: SITE.lat,
    lng: SITE.lng,
    reporter: COLLEAGUE,
    investigator: null,
    investigatorCandidates: [],
    injured: [],
    injuredCount: 0,
    tasks: [],
    taskCount: 0,
    openTaskCount: 0,
    photos: [],
    deletedTaskEvents: [],
    closureBlockers: { isRootCauseMissing: true, openTaskIds: [] },
    createdAt: now,
    capturedAt: null,
    closedAt: null,
    version: 1,
    auditEvents: [],
    allowedActions: ['assignInvestigator', 'edit', 'addCorrectiveAction', 'addPhotos', 'comment'],
    ...fields,
  };
}

/** Every read and write answers with `incident`. */
export function createIncidentHandlers(incident = createIncident()): Handlers {
  return {
    listIncidents: () => ({ items: [incident], nextCursor: null }),
    getIncident: () => incident,
    reportIncident: () => incident,
    editIncident: () => incident,
    commentOnIncident: () => incident,
  };
}
