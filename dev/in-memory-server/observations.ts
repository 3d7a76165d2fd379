import type { Observation } from '../../src/api/generated/lanyard.schemas';
import { SITE } from './account';
import type { Handlers } from './server';

const ANONYMOUS_OBSERVATION: Observation = {
  id: 'observation-1',
  kind: 'unsafe',
  category: 'housekeeping',
  note: 'Oil on the walkway',
  site: SITE,
  lat: SITE.lat,
  lng: SITE.lng,
  anonymous: true,
  reporter: null,
  observedOn: '2027-02-10',
  observedAt: null,
  receivedAt: null,
  photos: [],
  tasks: [],
  taskCount: 0,
  openTaskCount: 0,
  auditEvents: [
    {
      id: -1,
      action: 'reportedAnonymously',
      actor: null,
      changes: [],
      comment: null,
      at: '2027-02-10T00:00:00+05:30',
    },
  ],
  allowedActions: ['comment'],
};

/** Every read answers with `observation`. */
export function createObservationHandlers(observation = ANONYMOUS_OBSERVATION): Handlers {
  return {
    listObservations: () => ({ items: [observation], nextCursor: null }),
    getObservationMap: () => ({ items: [observation], isTruncated: false }),
    getObservation: () => observation,
    reportAnonymousObservation: () => ({ id: observation.id, observedOn: observation.observedOn }),
  };
}
