import type { DeviationApprover, DeviationDetail } from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, SITE } from './account';
import type { Handlers } from './server';

export const APPROVER: DeviationApprover = { ...COLLEAGUE, trade: null, siteIds: [SITE.id] };

export function createDeviationRecord(fields: Partial<DeviationDetail> = {}): DeviationDetail {
  return {
    id: 'deviation-1',
    number: 'DEV-0001',
    site: SITE,
    standard: 'Relief valve test every 12 months',
    justification: 'The unit cannot stop before April.',
    compensatingControls: 'The pressure is read every shift.',
    status: 'approved',
    expiresAt: '2027-03-05',
    expiringSoon: true,
    requester: { id: 'user-1', displayName: 'Sam Reed' },
    approver: COLLEAGUE,
    createdAt: '2027-02-01T03:00:00.000Z',
    decidedAt: '2027-02-02T03:00:00.000Z',
    comment: null,
    hasApprover: true,
    previous: null,
    renewal: null,
    auditEvents: [],
    allowedActions: ['renew'],
    ...fields,
  };
}

export function createDeviationHandlers(
  deviation: DeviationDetail,
  approvers: DeviationApprover[],
): Handlers {
  return {
    listDeviations: () => ({ items: [deviation], nextCursor: null }),
    listDeviationApprovers: () => ({ items: approvers }),
    getDeviation: () => deviation,
    createDeviation: () => deviation,
  };
}
