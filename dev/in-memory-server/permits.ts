import type { Permit } from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, SITE } from './account';
import type { Handlers } from './server';

/** An approved general permit that started an hour ago and ends in seven. */
export function createPermit(fields: Partial<Permit> = {}): Permit {
  const createTimestamp = (hourOffset: number) =>
    new Date(Date.now() + hourOffset * 3_600_000).toISOString();
  return {
    id: 'permit-1',
    number: 'PTW-0001',
    type: 'general',
    additionalTypes: [],
    title: 'Replace pump seal',
    description: '',
    siteId: SITE.id,
    site: SITE,
    location: 'Pump house',
    lat: SITE.lat,
    lng: SITE.lng,
    start: createTimestamp(-1),
    end: createTimestamp(7),
    status: 'approved',
    suspendedAt: null,
    closureReason: null,
    awaitingClosureConfirmation: false,
    heightCheckState: null,
    requester: COLLEAGUE,
    crewCount: 1,
    hazards: ['Stored pressure'],
    crew: [COLLEAGUE],
    crewIds: [COLLEAGUE.id],
    attendant: null,
    fireWatch: null,
    jha: null,
    scaffolds: [],
    approver: null,
    decidedAt: null,
    decisionComment: null,
    gasTestWaived: false,
    activatedAt: null,
    suspensionCause: null,
    suspensionReason: null,
    suspender: null,
    resumedAt: null,
    closedAt: null,
    closureConfirmedAt: null,
    closureConfirmer: null,
    gasTests: [],
    heightChecks: [],
    crewWithoutFitness: [],
    crewNotClockedIn: [],
    nearbyPermits: [],
    auditEvents: [],
    version: 1,
    createdAt: createTimestamp(-2),
    gasLimits: {
      oxygenMinPercent: 19.5,
      oxygenMaxPercent: 23.5,
      flammablesMaxPercentLel: 10,
      hydrogenSulphideMaxPpm: 10,
      carbonMonoxideMaxPpm: 25,
    },
    gasTestDueAt: null,
    readiness: [{ kind: 'time_window', state: 'met', recordId: null }],
    allowedActions: ['activate'],
    ...fields,
  };
}

/** Every route answers with `permit`, unchanged. */
export function createPermitHandlers(permit: Permit): Handlers {
  return {
    listPermits: () => ({ items: [permit], nextCursor: null }),
    getPermit: () => permit,
    createPermit: () => ({ ...permit, hasApprover: true }),
    amendPermit: () => permit,
    activatePermit: () => permit,
    suspendPermit: () => permit,
    closePermit: () => permit,
    recordGasTest: () => permit,
    recordHeightCheck: () => permit,
  };
}
