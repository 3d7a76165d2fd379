import type { Jha, JhaStep } from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, createProfile, SITE } from './account';
import type { Handlers } from './server';

export const STEP: JhaStep = {
  text: 'Isolate the pump',
  hazard: 'Unexpected start',
  control: 'Lock out the breaker',
  controlLevel: 'engineering',
  riskBefore: { severity: 4, likelihood: 3 },
  riskAfter: null,
};

/** A JHA that the colleague has signed and the signed-in user has not. */
export function createJha(fields: Partial<Jha> = {}): Jha {
  const now = new Date().toISOString();
  const { id, displayName } = createProfile();
  return {
    id: 'jha-1',
    number: 'JHA-0001',
    job: 'Replace a pump seal',
    status: 'draft',
    site: SITE,
    creator: { id, displayName },
    steps: [STEP],
    stepCount: 1,
    stepsVersion: 1,
    crew: [
      { id, displayName, trade: null, signedAt: null, receivedAt: null },
      { ...COLLEAGUE, trade: 'Fitter', signedAt: now, receivedAt: null },
    ],
    crewCount: 2,
    signedCount: 1,
    awaitingMySignature: true,
    highestRiskBefore: 12,
    highestRiskAfter: null,
    permits: [],
    runningPermitCount: 0,
    createdAt: now,
    version: 1,
    auditEvents: [],
    allowedActions: ['edit', 'sign', 'comment'],
    ...fields,
  };
}

/** Every read and write answers with `jha`. */
export function createJhaHandlers(jha = createJha()): Handlers {
  return {
    listJhas: () => ({ items: [jha], nextCursor: null }),
    getJha: () => jha,
    createJha: () => jha,
    editJha: () => jha,
    signJha: () => jha,
  };
}
