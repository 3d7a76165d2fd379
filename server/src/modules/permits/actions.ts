import { hasSitePermission, isModuleEnabled } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { ConflictError, ForbiddenError } from '../../errors/api-error.ts';
import { hasPermitType } from './readiness.ts';
import { PermitActionSchema, type PermitAction, type StoredPermit } from './schemas.ts';

/** A status, split by the extra fields that change what can be done. */
type PermitPhase = StoredPermit['status'] | 'suspended' | 'awaiting_closure_confirmation';

const PHASES_BY_ACTION: Record<PermitAction, PermitPhase[]> = {
  decide: ['requested'],
  amend: ['requested', 'approved', 'active', 'suspended'],
  assignStandby: ['requested', 'approved', 'active', 'suspended'],
  withdraw: ['requested', 'approved'],
  activate: ['approved'],
  suspend: ['active'],
  resume: ['suspended'],
  close: ['active', 'suspended'],
  confirmClosure: ['awaiting_closure_confirmation'],
  recordGasTest: ['approved', 'active', 'suspended'],
  recordHeightCheck: ['approved', 'active', 'suspended'],
};

function getPhase(permit: StoredPermit): PermitPhase {
  if (permit.suspendedAt) return 'suspended';
  return permit.awaitingClosureConfirmation ? 'awaiting_closure_confirmation' : permit.status;
}

/** The requester, crew, attendant and fire watch. */
export function listParticipantIds(permit: StoredPermit): string[] {
  const { requester, crew, attendant, fireWatch } = permit;
  return [requester, ...crew, attendant, fireWatch].flatMap((user) => (user ? [user.id] : []));
}

function isActorPermitted({ actor }: RequestContext, permit: StoredPermit, action: PermitAction) {
  const isRequester = permit.requester.id === actor.id;
  const isParticipant = listParticipantIds(permit).includes(actor.id);
  const canDecide = !isRequester && hasSitePermission(actor, 'permits.decide', permit.siteId);
  const canRun = hasSitePermission(actor, 'permits.run', permit.siteId);
  const canRunOwn = isParticipant && hasSitePermission(actor, 'permits.request', permit.siteId);
  const permissionByAction: Record<PermitAction, boolean> = {
    decide: canDecide,
    amend: permit.status === 'requested' ? isRequester : canDecide,
    assignStandby: canRun || (isRequester && permit.status !== 'active'),
    withdraw: isRequester || (canRun && permit.status !== 'requested'),
    activate: canRun || canRunOwn,
    suspend: canRun || canDecide || isParticipant,
    resume: canRun,
    close: canRun || canRunOwn,
    confirmClosure: canRun || canRunOwn,
    recordGasTest: canRun,
    recordHeightCheck: canRun || canRunOwn,
  };
  return permissionByAction[action];
}

export function listAllowedActions(context: RequestContext, permit: StoredPermit): PermitAction[] {
  const takesHeightChecks =
    hasPermitType(permit, 'work_at_height') &&
    isModuleEnabled(context.organization, 'workAtHeight');
  return PermitActionSchema.options.filter(
    (action) =>
      PHASES_BY_ACTION[action].includes(getPhase(permit)) &&
      isActorPermitted(context, permit, action) &&
      (action !== 'recordHeightCheck' || takesHeightChecks),
  );
}

function requirePermission(context: RequestContext, permit: StoredPermit, action: PermitAction) {
  if (isActorPermitted(context, permit, action)) return;
  const isOwnDecision = action === 'decide' && permit.requester.id === context.actor.id;
  throw new ForbiddenError(
    isOwnDecision ? 'OWN_RECORD' : 'NOT_PERMITTED',
    `action (${action}) is not permitted on permit (${permit.id})`,
  );
}

function createPhaseError(permit: StoredPermit, action: PermitAction): ConflictError {
  return new ConflictError(
    'WRONG_STATUS',
    `action (${action}) does not apply in phase (${getPhase(permit)})`,
    { status: permit.status },
  );
}

/** Throws 403 unless the actor may take `action`, and 409 unless the permit's phase allows it. */
export function requireAction(context: RequestContext, permit: StoredPermit, action: PermitAction) {
  requirePermission(context, permit, action);
  if (!PHASES_BY_ACTION[action].includes(getPhase(permit))) throw createPhaseError(permit, action);
}

/**
 * Like `requireAction`, for a report captured at `time` by a phone that may have been offline. It is
 * also accepted when the permit has since been suspended or closed, so that history is complete.
 */
export function requireCapturedAction(
  context: RequestContext,
  permit: StoredPermit,
  action: 'suspend' | 'recordGasTest' | 'recordHeightCheck',
  time: Date,
): void {
  requirePermission(context, permit, action);
  const phases = PHASES_BY_ACTION[action];
  const hasReachedPhase = phases.includes('approved') ? permit.approver : permit.activatedAt;
  const wasOpen = permit.closedAt === null || time < new Date(permit.closedAt);
  if (permit.status === 'rejected' || !hasReachedPhase || !wasOpen) {
    throw createPhaseError(permit, action);
  }
}
