import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { requireCurrentVersion, ValidationError } from '../../errors/api-error.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { listParticipantIds, requireAction } from './actions.ts';
import { suspendIfFitnessMissing } from './check-service.ts';
import { lockPermit, selectPermit } from './detail-queries.ts';
import { createAmendedText, createStandbyText } from './messages.ts';
import { getPermit, recordPermitEvent } from './permit-service.ts';
import { requireStandbyAtSite, requireValidPeriod } from './request-service.ts';
import type { PermitAmendment, PermitStandby, StoredPermit } from './schemas.ts';
import { replaceCrew, updatePermit } from './write-queries.ts';

function getAuditValues(permit: StoredPermit) {
  return {
    crew: permit.crew.map((user) => user.displayName).join(', '),
    end: permit.end,
    attendant: permit.attendant?.displayName ?? null,
    fireWatch: permit.fireWatch?.displayName ?? null,
  };
}

export async function amendPermit(context: RequestContext, id: string, input: PermitAmendment) {
  const permit = await lockPermit(context, id);
  requireAction(context, permit, 'amend');
  requireCurrentVersion(input.version, permit.version);
  const { crewIds, end, comment } = input;
  if (!crewIds && !end) return getPermit(context, id);

  if (end) requireValidPeriod(context, permit.start, end);
  if (end && permit.status !== 'requested' && new Date(end) < new Date(permit.end)) {
    const message = `end (${end}) must not be earlier than the approved end (${permit.end})`;
    throw new ValidationError('PERMIT_END_NOT_EXTENDED', message, { field: 'end' });
  }
  if (crewIds) {
    const userIds = crewIds.filter((userId) => !permit.crew.some((user) => user.id === userId));
    await requireSiteMembers(context, { siteId: permit.siteId, userIds, field: 'crewIds' });
    await replaceCrew(context, id, crewIds);
  }
  await updatePermit(context, id, { ends_at: end ? new Date(end) : undefined });

  const amendedPermit = await selectPermit(context, id);
  await recordPermitEvent(context, permit, {
    action: 'amended',
    changes: listFieldChanges(getAuditValues(permit), getAuditValues(amendedPermit)),
    comment,
    notificationText: permit.status === 'requested' ? undefined : createAmendedText(permit),
    recipientIds: [...listParticipantIds(permit), ...listParticipantIds(amendedPermit)],
  });
  if (crewIds) await suspendIfFitnessMissing(context, id);
  return getPermit(context, id);
}

export async function assignStandby(context: RequestContext, id: string, input: PermitStandby) {
  const permit = await lockPermit(context, id);
  requireAction(context, permit, 'assignStandby');
  const assignedIds = [
    input.attendantId === permit.attendant?.id ? undefined : input.attendantId,
    input.fireWatchId === permit.fireWatch?.id ? undefined : input.fireWatchId,
  ].filter((userId) => userId !== undefined);
  if (assignedIds.length === 0) return getPermit(context, id);

  await requireStandbyAtSite(context, permit.siteId, input);
  await updatePermit(context, id, {
    attendant_id: input.attendantId,
    fire_watch_id: input.fireWatchId,
  });
  const amendedPermit = await selectPermit(context, id);
  await recordPermitEvent(context, permit, {
    action: 'amended',
    changes: listFieldChanges(getAuditValues(permit), getAuditValues(amendedPermit)),
    notificationText: createStandbyText(permit),
    recipientIds: assignedIds,
  });
  return getPermit(context, id);
}
