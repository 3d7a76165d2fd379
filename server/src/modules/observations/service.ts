import { randomUUID } from 'node:crypto';
import { hasSitePermission, requireSitePermission, requireVisibleRow } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { ValidationError } from '../../errors/api-error.ts';
import { resolveCaptureTime } from '../../time/capture-time.ts';
import { getLocalDate } from '../../time/dates.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { selectSafetyReaderIds } from '../incidents/recipients.ts';
import type { CorrectiveActionInput } from '../incidents/schemas.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { createCorrectiveAction } from '../tasks/corrective-action-service.ts';
import { attachPhotos } from '../uploads/record-photos.ts';
import { createActionAddedText, createCommentText, createUnsafeText } from './messages.ts';
import { insertObservation, selectObservation } from './queries.ts';
import type { NewObservation, Observation } from './schemas.ts';

export function createRecordReference(id: string) {
  return { recordType: 'observation', recordId: id } as const;
}

export async function getObservation(context: RequestContext, id: string): Promise<Observation> {
  const observation = requireVisibleRow(await selectObservation(context, id), 'observation', id);
  const canAddAction =
    observation.kind === 'unsafe' &&
    hasSitePermission(context.actor, 'actions.assign', observation.site.id);
  return {
    ...observation,
    allowedActions: canAddAction ? ['addCorrectiveAction', 'comment'] : ['comment'],
  };
}

/** An unsafe observation is announced to those who can turn it into an action. */
export async function prepareUnsafeNotification(
  context: RequestContext,
  { siteId, category }: NewObservation,
  siteName: string,
) {
  const userIds = await selectSafetyReaderIds(context, 'actions.assign', siteId);
  return { userIds, text: createUnsafeText(category, siteName) };
}

export async function reportObservation(
  context: RequestContext,
  report: NewObservation,
): Promise<Observation> {
  const { id = randomUUID() } = report;
  requireSitePermission(context.actor, 'observations.report', report.siteId);
  const { time, recordedOffline } = resolveCaptureTime(context, report.capturedAt);
  const { siteName } = await insertObservation(context, {
    ...report,
    id,
    reporterId: context.actor.id,
    observedOn: getLocalDate(time, context.organization.timezone),
    observedAt: time,
    receivedAt: recordedOffline ? context.now : null,
  });
  const record = createRecordReference(id);
  await attachPhotos(context, { ...record, uploadIds: report.photos });
  await insertAuditEvents(context, [{ ...record, action: 'reported' }]);
  if (report.kind === 'unsafe') {
    const notification = await prepareUnsafeNotification(context, report, siteName);
    await notifyUsers(context, { ...record, ...notification, kind: 'safety' });
  }
  return getObservation(context, id);
}

export async function addObservationAction(
  context: RequestContext,
  id: string,
  action: CorrectiveActionInput,
): Promise<Observation> {
  const { site, kind, note, photos, reporter } = await getObservation(context, id);
  requireSitePermission(context.actor, 'actions.assign', site.id);
  if (kind !== 'unsafe') {
    throw new ValidationError('OBSERVATION_NOT_UNSAFE', `kind (${kind}) must be unsafe`);
  }
  const task = await createCorrectiveAction(context, {
    ...action,
    description: action.description ?? note,
    siteId: site.id,
    source: 'observation',
    sourceId: id,
    photoIds: photos,
  });
  const record = createRecordReference(id);
  const changes = [{ field: 'task', to: `${task.number} · ${action.title}` }];
  await insertAuditEvents(context, [{ ...record, action: 'actionAdded', changes }]);
  // A reporter who is also the assignee is told by the task.
  if (reporter && reporter.id !== action.assigneeId) {
    const text = createActionAddedText(task.number, action.title);
    await notifyUsers(context, { ...record, userIds: [reporter.id], kind: 'safety', text });
  }
  return getObservation(context, id);
}

export async function commentOnObservation(
  context: RequestContext,
  id: string,
  comment: string,
): Promise<Observation> {
  const { category, auditEvents } = await getObservation(context, id);
  const record = createRecordReference(id);
  await insertAuditEvents(context, [{ ...record, action: 'commented', comment }]);
  await notifyUsers(context, {
    ...record,
    userIds: auditEvents.flatMap((event) => event.actor?.id ?? []),
    kind: 'safety',
    text: createCommentText(category, context.actor.displayName),
  });
  return getObservation(context, id);
}
