import { addHours, addMinutes, min, roundToNearestMinutes, subHours, subMinutes } from 'date-fns';
import sql from 'sql-template-tag';
import { buildCurrentRecordCondition } from '../../src/modules/attendance/visibility.ts';
import { recordGasTest, recordHeightCheck } from '../../src/modules/permits/check-service.ts';
import { hasPermitType, isGasTestRequired } from '../../src/modules/permits/readiness.ts';
import { createPermit, decidePermit } from '../../src/modules/permits/request-service.ts';
import type { Permit } from '../../src/modules/permits/schemas.ts';
import { activatePermit, suspendPermit } from '../../src/modules/permits/transition-service.ts';
import { seedPermitHistory } from './permit-history.ts';
import {
  getJobFields,
  PASSING_HEIGHT_CHECKS,
  PERMIT_JOBS,
  SAFE_GAS_READINGS,
  type PermitJob,
} from './permit-jobs.ts';
import {
  createActorContext,
  listSiteUsers,
  type SeedContext,
  type SeedUser,
} from './seed-context.ts';

interface PermitCase {
  job: PermitJob;
  stage: 'requested' | 'approved' | 'active';
  /** The start and the end, in hours from now. */
  hours: [start: number, end: number];
  /** Defaults to a worker who is on site. */
  requester?: SeedUser;
  extraCrew?: SeedUser[];
  /** Links the requester's latest signed JHA. */
  hasJha?: boolean;
  scaffoldTag?: string;
  failedHarnessComment?: string;
  suspensionReason?: string;
}

function listPermitCases({ logins: { worker, contractor } }: SeedContext): PermitCase[] {
  return [
    { job: PERMIT_JOBS.insulation, stage: 'active', hours: [-8, -1], extraCrew: [worker] },
    { job: PERMIT_JOBS.tankPaint, stage: 'active', hours: [-3, 30], scaffoldTag: 'SC-005' },
    { job: PERMIT_JOBS.columnGauge, stage: 'active', hours: [-3, 6], scaffoldTag: 'SC-004' },
    { job: PERMIT_JOBS.lighting, stage: 'active', hours: [-2, 54], extraCrew: [worker] },
    { job: PERMIT_JOBS.desalter, stage: 'active', hours: [-2, 28] },
    { job: PERMIT_JOBS.loadingHose, stage: 'active', hours: [-2, 1] },
    {
      job: PERMIT_JOBS.pipeWeld,
      stage: 'active',
      hours: [-1, 26],
      requester: contractor,
      hasJha: true,
    },
    {
      job: PERMIT_JOBS.sump,
      stage: 'active',
      hours: [-1, 9],
      suspensionReason: 'The air blower has tripped. Everyone is out of the sump.',
    },
    {
      job: PERMIT_JOBS.flareSupports,
      stage: 'approved',
      hours: [-1, 32],
      requester: worker,
      extraCrew: [contractor],
      hasJha: true,
      scaffoldTag: 'SC-009',
      failedHarnessComment: 'Harness stitching is damaged',
    },
    { job: PERMIT_JOBS.manifold, stage: 'approved', hours: [20, 28] },
    { job: PERMIT_JOBS.handrail, stage: 'requested', hours: [3, 27], requester: contractor },
    { job: PERMIT_JOBS.pumpSeal, stage: 'requested', hours: [22, 30], requester: worker },
    { job: PERMIT_JOBS.drumWeld, stage: 'requested', hours: [46, 54] },
  ];
}

/** The workers of each site other than the test logins, with those who are clocked in first. */
async function listAvailableWorkers(seed: SeedContext): Promise<SeedUser[]> {
  const records = await seed.database.queryRows<{ userId: string }>(sql`
    SELECT a.user_id FROM attendance_records a
    WHERE a.org_id = ${seed.organization.id}
      AND ${buildCurrentRecordCondition(seed.organization, seed.now)}
  `);
  const clockedInIds = new Set(records.map((record) => record.userId));
  return seed.sites
    .flatMap((site) => listSiteUsers(seed, site.id, 'worker'))
    .filter((user) => !Object.values(seed.logins).includes(user))
    .sort(
      (first, second) => Number(clockedInIds.has(second.id)) - Number(clockedInIds.has(first.id)),
    );
}

/** Removes the first worker of the site from `workers`, so that nobody is on two permits. */
function takeWorker(workers: SeedUser[], siteId: string): SeedUser {
  const index = workers.findIndex((user) => user.siteIds.includes(siteId));
  const worker = index >= 0 && workers.splice(index, 1)[0];
  if (!worker) throw new Error(`siteId (${siteId}) has no worker left`);
  return worker;
}

function selectLinkIds(seed: SeedContext, permitCase: PermitCase, requester: SeedUser) {
  return seed.database.queryRow<{ jhaId: string | null; scaffoldIds: string[] }>(sql`
    SELECT
      (
        SELECT id FROM jhas
        WHERE ${permitCase.hasJha ?? false} AND creator_id = ${requester.id} AND status = 'signed'
        ORDER BY created_at DESC LIMIT 1
      ) AS jha_id,
      ARRAY(
        SELECT id::text FROM scaffolds
        WHERE org_id = ${seed.organization.id} AND tag = ${permitCase.scaffoldTag ?? null}
      ) AS scaffold_ids
  `);
}

async function recordChecks(seed: SeedContext, permit: Permit, time: Date, failure?: string) {
  const context = createActorContext(seed, seed.logins.safetyOfficer, time);
  if (isGasTestRequired(permit)) await recordGasTest(context, permit.id, SAFE_GAS_READINGS);
  if (!hasPermitType(permit, 'work_at_height')) return;
  await recordHeightCheck(context, permit.id, {
    checks: PASSING_HEIGHT_CHECKS.map((check) =>
      failure && check.label === 'harness' ? { ...check, ok: false, comment: failure } : check,
    ),
    declarations: permit.crewIds.map((userId) => ({ userId, fitness: 'fit' })),
  });
}

async function seedPermit(seed: SeedContext, permitCase: PermitCase, workers: SeedUser[]) {
  const { now, logins } = seed;
  const { stage, hours, extraCrew = [], suspensionReason } = permitCase;
  const job = getJobFields(seed.sites, permitCase.job);
  const takeWorkerId = () => takeWorker(workers, job.siteId).id;
  const requester = permitCase.requester ?? takeWorker(workers, job.siteId);
  const baseTime = roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: 'floor' });
  const start = addHours(baseTime, hours[0]);
  const requestedAt = stage === 'requested' ? subMinutes(now, 45) : subHours(min([start, now]), 2);
  const { jhaId, scaffoldIds } = await selectLinkIds(seed, permitCase, requester);

  const permit = await createPermit(createActorContext(seed, requester, requestedAt), {
    ...job,
    start: start.toISOString(),
    end: addHours(baseTime, hours[1]).toISOString(),
    crewIds: [requester.id, takeWorkerId(), ...extraCrew.map((user) => user.id)],
    attendantId: hasPermitType(job, 'confined_space') ? takeWorkerId() : undefined,
    fireWatchId: hasPermitType(job, 'hot_work') ? takeWorkerId() : undefined,
    jhaId: jhaId ?? undefined,
    scaffoldIds,
  });
  if (stage === 'requested') return;
  const approverContext = createActorContext(seed, logins.supervisor, addMinutes(requestedAt, 25));
  await decidePermit(approverContext, permit.id, { decision: 'approve' });
  if (start > now) return;
  await recordChecks(seed, permit, addMinutes(start, 5), permitCase.failedHarnessComment);
  if (stage === 'approved') return;
  await activatePermit(createActorContext(seed, requester, addMinutes(start, 12)), permit.id);

  if (isGasTestRequired(permit)) await recordChecks(seed, permit, subMinutes(now, 20));
  if (suspensionReason) {
    const context = createActorContext(seed, requester, subMinutes(now, 12));
    await suspendPermit(context, permit.id, { reason: suspensionReason });
  }
}

export async function seedPermits(seed: SeedContext): Promise<void> {
  await seedPermitHistory(seed);
  const workers = await listAvailableWorkers(seed);
  for (const permitCase of listPermitCases(seed)) await seedPermit(seed, permitCase, workers);
}
