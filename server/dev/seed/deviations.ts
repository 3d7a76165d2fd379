import { addHours } from 'date-fns';
import { deviationExpiryWarningJob } from '../../src/modules/deviations/jobs.ts';
import { createDeviation, decideDeviation } from '../../src/modules/deviations/service.ts';
import { addDaysToDate, getInstant } from '../../src/time/dates.ts';
import { createActorContext, type SeedContext } from './seed-context.ts';

interface SeedRequest {
  daysAgo: number;
  validDays: number;
  /** Absent while the request is pending. */
  decision?: 'approve' | 'reject';
  comment?: string;
}

interface SeedDeviation {
  standard: string;
  justification: string;
  compensatingControls: string;
  requester: 'supervisor' | 'safetyOfficer';
  approver: 'safetyOfficer' | 'manager';
  isAtTerminal?: boolean;
  /** Each request after the first renews the one before it. */
  requests: SeedRequest[];
}

const DEVIATIONS: SeedDeviation[] = [
  {
    standard: 'MI-04: test relief valves every 24 months',
    justification: 'PSV-2104 cannot be isolated until the crude unit shuts down.',
    compensatingControls: 'Operating pressure lowered by 10%. Weekly leak check of the valve.',
    requester: 'supervisor',
    approver: 'manager',
    requests: [
      { daysAgo: 170, validDays: 90, decision: 'approve' },
      {
        daysAgo: 84,
        validDays: 120,
        decision: 'approve',
        comment: 'No further renewal after the shutdown.',
      },
    ],
  },
  {
    standard: 'FP-02: two fire water pumps available at all times',
    justification: 'The diesel pump is out for a gearbox overhaul.',
    compensatingControls: 'A hired pump is connected and run daily. No hot work in the tank farm.',
    requester: 'safetyOfficer',
    approver: 'manager',
    isAtTerminal: true,
    requests: [{ daysAgo: 131, validDays: 21, decision: 'approve' }],
  },
  {
    standard: 'OP-11: high level trips stay in service during transfers',
    justification: 'The level switch of tank T-204 trips falsely and delays unloading.',
    compensatingControls: 'An operator reads the gauge every 30 minutes.',
    requester: 'supervisor',
    approver: 'manager',
    isAtTerminal: true,
    requests: [
      {
        daysAgo: 62,
        validDays: 30,
        decision: 'reject',
        comment: 'Manual readings do not replace the trip. Use T-207 until the switch is changed.',
      },
    ],
  },
  {
    standard: 'PI-07: no temporary clamps on hydrocarbon lines',
    justification: 'A pinhole on the 4-inch naphtha rundown line. The new spool is on order.',
    compensatingControls:
      'Engineered clamp fitted. Gas check every shift, thickness survey every two weeks.',
    requester: 'supervisor',
    approver: 'safetyOfficer',
    requests: [{ daysAgo: 40, validDays: 45, decision: 'approve' }],
  },
  {
    standard: 'GD-01: fixed gas detection in every pump bay',
    justification:
      'Detector AT-3312 failed calibration, and its sensor takes eight weeks to arrive.',
    compensatingControls: 'A portable area monitor stands in the bay and is checked every shift.',
    requester: 'safetyOfficer',
    approver: 'manager',
    requests: [{ daysAgo: 18, validDays: 60, decision: 'approve' }],
  },
  {
    standard: 'EL-09: thermal survey of switchgear every 12 months',
    justification: 'The survey contractor has moved the visit to next month.',
    compensatingControls: 'Electricians take spot temperatures of each incomer every week.',
    requester: 'safetyOfficer',
    approver: 'manager',
    requests: [{ daysAgo: 2, validDays: 42 }],
  },
  {
    standard: 'ER-03: a safety shower within 15 m of chemical handling',
    justification: 'The water line to shower SS-12 is isolated while the road crossing is relaid.',
    compensatingControls:
      'A portable shower stands at the caustic skid. Unloading in daylight only.',
    requester: 'supervisor',
    approver: 'safetyOfficer',
    requests: [{ daysAgo: 1, validDays: 14 }],
  },
];

export async function seedDeviations(seed: SeedContext): Promise<void> {
  const requests = DEVIATIONS.flatMap((deviation) =>
    deviation.requests.map((request) => ({ ...request, deviation })),
  ).sort((first, second) => second.daysAgo - first.daysAgo);

  const latestIds = new Map<SeedDeviation, string>();
  for (const { deviation, daysAgo, validDays, decision, comment } of requests) {
    const date = addDaysToDate(seed.today, -daysAgo);
    const requestedAt = getInstant(date, '10:20', seed.organization.timezone);
    const approver = seed.logins[deviation.approver];
    const { id } = await createDeviation(
      createActorContext(seed, seed.logins[deviation.requester], requestedAt),
      {
        siteId: seed.sites[deviation.isAtTerminal ? 1 : 0].id,
        standard: deviation.standard,
        justification: deviation.justification,
        compensatingControls: deviation.compensatingControls,
        expiresAt: addDaysToDate(date, validDays),
        approverId: approver.id,
        previousId: latestIds.get(deviation),
      },
    );
    latestIds.set(deviation, id);
    if (decision) {
      const context = createActorContext(seed, approver, addHours(requestedAt, 5));
      await decideDeviation(context, id, { decision, comment });
    }
  }
  await deviationExpiryWarningJob.run(seed);
}
