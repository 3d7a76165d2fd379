import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  hasPermission,
  hasSitePermission,
  requireSitePermission,
  requireVisibleRow,
  type Actor,
} from '../../access/actor.ts';
import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { allocateRecordNumber } from '../../database/record-numbers.ts';
import {
  ConflictError,
  ForbiddenError,
  requireCurrentVersion,
  ValidationError,
} from '../../errors/api-error.ts';
import { resolveCaptureTime } from '../../time/capture-time.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { insertAuditEvents, type NewAuditEvent } from '../audit/queries.ts';
import type { FieldChange } from '../audit/schemas.ts';
import { notifyUsers, type NotificationText } from '../notifications/notify.ts';
import {
  createCommentText,
  createSignatureRequestText,
  createSignedText,
  createStepsChangedText,
} from './messages.ts';
import {
  insertJha,
  lockJha,
  replaceJhaCrew,
  selectJha,
  updateJhaJob,
  updateJhaSignature,
  updateJhaStatus,
  updateJhaSteps,
  type JhaRow,
} from './queries.ts';
import type { Jha, JhaAction, JhaEdit, JhaSignature, NewJha } from './schemas.ts';

function listAllowedActions(actor: Actor, jha: JhaRow): JhaAction[] {
  const actions: JhaAction[] = [];
  if (hasPermission(actor, 'jhas.write')) {
    const isCreator = jha.creator.id === actor.id;
    if (isCreator || hasSitePermission(actor, 'permits.run', jha.site.id)) actions.push('edit');
    if (jha.awaitingMySignature) actions.push('sign');
  }
  return [...actions, 'comment'];
}

export async function getJha(context: RequestContext, id: string): Promise<Jha> {
  const jha = requireVisibleRow(await selectJha(context, id), 'jha', id);
  return { ...jha, allowedActions: listAllowedActions(context.actor, jha) };
}

function recordEvent(
  context: RequestContext,
  id: string,
  event: Omit<NewAuditEvent, 'recordType' | 'recordId'>,
) {
  return insertAuditEvents(context, [{ recordType: 'jha', recordId: id, ...event }]);
}

function notifyOfJha(
  context: RequestContext,
  id: string,
  userIds: string[],
  text: NotificationText,
) {
  return notifyUsers(context, { userIds, kind: 'safety', text, recordType: 'jha', recordId: id });
}

/** Recomputes the status of `jha`, and reports it when the last signature is no longer missing. */
async function refreshStatus(context: RequestContext, jha: Jha): Promise<void> {
  const status = await updateJhaStatus(context, jha.id);
  if (status === jha.status) return;
  await recordEvent(context, jha.id, {
    action: status === 'signed' ? 'fullySigned' : 'returnedToDraft',
    changes: [{ field: 'status', from: jha.status, to: status }],
  });
  if (status === 'signed') {
    await notifyOfJha(context, jha.id, [jha.creator.id], createSignedText(jha));
  }
}

export async function createJha(context: RequestContext, input: NewJha): Promise<Jha> {
  const { id = randomUUID(), siteId, job, steps, crewIds } = input;
  requireSitePermission(context.actor, 'jhas.write', siteId);
  await requireSiteMembers(context, { siteId, userIds: crewIds, field: 'crewIds' });
  const number = await allocateRecordNumber(context, 'JHA');
  await insertJha(context, { ...input, id, number });
  await replaceJhaCrew(context, id, crewIds);
  await recordEvent(context, id, { action: 'created' });
  if (steps.length > 0) {
    await notifyOfJha(context, id, crewIds, createSignatureRequestText({ number, job }));
  }
  return getJha(context, id);
}

function formatCrew({ crew }: Jha): string | null {
  return crew.map((member) => member.displayName).join(', ') || null;
}

/** Records and announces the edit that turned `before` into `after`. */
async function reportEdit(context: RequestContext, before: Jha, after: Jha): Promise<void> {
  const haveStepsChanged = after.stepsVersion !== before.stepsVersion;
  const changes: FieldChange[] = listFieldChanges(
    { job: before.job, crew: formatCrew(before) },
    { job: after.job, crew: formatCrew(after) },
  );
  if (haveStepsChanged) changes.push({ field: 'steps' });
  await recordEvent(context, after.id, { action: 'edited', changes });
  if (haveStepsChanged && before.signedCount > 0) {
    await recordEvent(context, after.id, { action: 'signaturesCleared' });
  }
  if (after.stepCount === 0) return;

  // Members are asked to sign only once there are steps, so nobody was asked before that.
  const askedIds = before.stepCount > 0 ? before.crew.map((member) => member.id) : [];
  const crewIds = after.crew.map((member) => member.id);
  const unaskedIds = crewIds.filter((id) => !askedIds.includes(id));
  await notifyOfJha(context, after.id, unaskedIds, createSignatureRequestText(after));
  if (haveStepsChanged) {
    const remainingIds = crewIds.filter((id) => askedIds.includes(id));
    await notifyOfJha(context, after.id, remainingIds, createStepsChangedText(after));
  }
}

/** Applies `edit`. The caller must suspend the JHA's permits when `haveStepsChanged`. */
export async function applyJhaEdit(
  context: RequestContext,
  id: string,
  edit: JhaEdit,
): Promise<{ haveStepsChanged: boolean }> {
  await lockJha(context, id);
  const jha = await getJha(context, id);
  if (!jha.allowedActions.includes('edit')) {
    throw new ForbiddenError('NOT_PERMITTED', `jha (${id}) requires its creator or permits.run`);
  }
  requireCurrentVersion(edit.version, jha.version);

  const currentCrewIds = jha.crew.map((member) => member.id);
  const { job = jha.job, steps = jha.steps, crewIds = currentCrewIds } = edit;
  const haveStepsChanged = !isDeepStrictEqual(steps, jha.steps);
  const hasCrewChanged = !isDeepStrictEqual(new Set(crewIds), new Set(currentCrewIds));
  if (job === jha.job && !haveStepsChanged && !hasCrewChanged) return { haveStepsChanged };

  // A current member may since have been disabled or moved, which must not block other edits.
  const addedIds = crewIds.filter((userId) => !currentCrewIds.includes(userId));
  await requireSiteMembers(context, { siteId: jha.site.id, userIds: addedIds, field: 'crewIds' });
  await updateJhaJob(context, id, job);
  if (haveStepsChanged) await updateJhaSteps(context, id, steps);
  if (hasCrewChanged) await replaceJhaCrew(context, id, crewIds);

  const editedJha = await getJha(context, id);
  await reportEdit(context, jha, editedJha);
  await refreshStatus(context, editedJha);
  return { haveStepsChanged };
}

/** Signs as the actor. Signing the same steps again changes nothing. */
export async function signJha(
  context: RequestContext,
  id: string,
  { stepsVersion, capturedAt }: JhaSignature,
): Promise<Jha> {
  await lockJha(context, id);
  const jha = await getJha(context, id);
  const member = jha.crew.find((crewMember) => crewMember.id === context.actor.id);
  if (!member) {
    throw new ForbiddenError('NOT_ON_JHA_CREW', `The caller is not on the crew of jha (${id})`);
  }
  if (stepsVersion !== jha.stepsVersion) {
    throw new ConflictError(
      'JHA_STEPS_CHANGED',
      `stepsVersion (${stepsVersion}) differs from currentStepsVersion (${jha.stepsVersion})`,
      { number: jha.number, currentStepsVersion: jha.stepsVersion },
    );
  }
  if (jha.stepCount === 0) {
    throw new ValidationError('JHA_HAS_NO_STEPS', `jha (${id}) has no steps to sign`);
  }
  if (member.signedAt !== null) return jha;

  await updateJhaSignature(context, id, resolveCaptureTime(context, capturedAt));
  await recordEvent(context, id, { action: 'signed' });
  await refreshStatus(context, jha);
  return getJha(context, id);
}

export async function commentOnJha(
  context: RequestContext,
  id: string,
  comment: string,
): Promise<Jha> {
  const jha = await getJha(context, id);
  await recordEvent(context, id, { action: 'commented', comment });
  const userIds = [jha.creator.id, ...jha.crew.map((member) => member.id)];
  await notifyOfJha(context, id, userIds, createCommentText(jha, context.actor.displayName));
  return getJha(context, id);
}
