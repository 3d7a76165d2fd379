import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../context.ts';
import { ValidationError } from '../../errors/api-error.ts';
import { resolveCaptureTime } from '../../time/capture-time.ts';
import { requireCapturedAction } from './actions.ts';
import { insertGasTest, insertHeightCheck } from './check-queries.ts';
import type { NewGasTest, NewHeightCheck } from './check-schemas.ts';
import { lockPermit, selectPermit } from './detail-queries.ts';
import { createCheckFailedText, createFitnessMissingText } from './messages.ts';
import { notifyPermitRecipients } from './notifications.ts';
import { createNotifiablePermit, getPermit, recordPermitEvent } from './permit-service.ts';
import { getGasLimits, hasPermitType, listFailedReadings } from './readiness.ts';
import { suspendLockedPermits } from './suspension-service.ts';

interface FailedCheck {
  id: string;
  permitId: string;
  comment: string | null;
  time: Date;
}

/** Stops work for a stored failure, unless it arrived late and a later check supersedes it. */
async function applyFailedCheck(
  context: RequestContext,
  cause: 'gas_test' | 'height_check',
  { id, permitId, comment, time }: FailedCheck,
): Promise<void> {
  const permit = await selectPermit(context, permitId);
  const [checkInForce] = cause === 'gas_test' ? permit.gasTests : permit.heightChecks;
  if (checkInForce?.id !== id) return;
  const notifiablePermit = createNotifiablePermit(permit);
  if (permit.status === 'active') {
    await suspendLockedPermits(context, [notifiablePermit], { cause, reason: comment, time });
  } else if (permit.status === 'approved') {
    await notifyPermitRecipients(context, notifiablePermit, createCheckFailedText(permit));
  }
}

/** Stops work at height when the check in force no longer declares fitness for the whole crew. */
export async function suspendIfFitnessMissing(
  context: RequestContext,
  permitId: string,
): Promise<void> {
  const permit = await selectPermit(context, permitId);
  const isRunning = permit.status === 'active' && permit.suspendedAt === null;
  if (!isRunning || permit.heightCheckState !== 'fitness_missing') return;
  await suspendLockedPermits(context, [createNotifiablePermit(permit)], {
    cause: 'height_check',
    reason: null,
    time: context.now,
    notificationText: createFitnessMissingText(permit),
  });
}

function createCheckRow(
  context: RequestContext,
  permitId: string,
  input: NewGasTest | NewHeightCheck,
) {
  return {
    id: input.id ?? randomUUID(),
    permitId,
    comment: input.comment || null,
    ...resolveCaptureTime(context, input.capturedAt),
  };
}

export async function recordGasTest(context: RequestContext, permitId: string, input: NewGasTest) {
  const check = createCheckRow(context, permitId, input);
  const permit = await lockPermit(context, permitId);
  requireCapturedAction(context, permit, 'recordGasTest', check.time);

  const failedReadings = listFailedReadings(input, getGasLimits(context.organization, permit));
  const passed = failedReadings.length === 0;
  await insertGasTest(context, { ...input, ...check, failedReadings });
  await recordPermitEvent(context, permit, {
    action: passed ? 'gasTestPassed' : 'gasTestFailed',
    changes: failedReadings.map((field) => ({ field, to: input[field] })),
    comment: check.comment,
  });
  if (!passed) await applyFailedCheck(context, 'gas_test', check);
  return getPermit(context, permitId);
}

export async function recordHeightCheck(
  context: RequestContext,
  permitId: string,
  input: NewHeightCheck,
) {
  const check = createCheckRow(context, permitId, input);
  const permit = await lockPermit(context, permitId);
  requireCapturedAction(context, permit, 'recordHeightCheck', check.time);
  if (!hasPermitType(permit, 'work_at_height')) {
    const message = `permit (${permitId}) does not have type (work_at_height)`;
    throw new ValidationError('PERMIT_NOT_WORK_AT_HEIGHT', message);
  }

  // The crew can change while a check is queued, and that must not keep a failure from arriving.
  const declarations = permit.crew.flatMap((user) => {
    const declaration = input.declarations.find(({ userId }) => userId === user.id);
    return declaration ? [{ user, fitness: declaration.fitness }] : [];
  });
  const isAnyoneUnfit = declarations.some(({ fitness }) => fitness === 'unfit');
  const fitnessDeclared = !isAnyoneUnfit && declarations.some(({ fitness }) => fitness === 'fit');
  const passed = !isAnyoneUnfit && input.checks.every(({ ok }) => ok);
  await insertHeightCheck(context, {
    ...check,
    checks: input.checks,
    declarations,
    fitnessDeclared,
    passed,
  });
  await recordPermitEvent(context, permit, {
    action: passed ? 'heightCheckPassed' : 'heightCheckFailed',
    comment: check.comment,
  });
  if (passed) await suspendIfFitnessMissing(context, permitId);
  else await applyFailedCheck(context, 'height_check', check);
  return getPermit(context, permitId);
}
