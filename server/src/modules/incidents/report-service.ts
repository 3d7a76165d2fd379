import { randomUUID } from 'node:crypto';
import { addMinutes, max, min } from 'date-fns';
import { requireSitePermission } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { allocateRecordNumber } from '../../database/record-numbers.ts';
import { ValidationError } from '../../errors/api-error.ts';
import { resolveCaptureTime } from '../../time/capture-time.ts';
import { attachPhotos } from '../uploads/record-photos.ts';
import { getIncident, requireUnclosedIncident } from './detail-service.ts';
import { notifyOfIncident, recordIncidentEvent } from './events.ts';
import { createCommentText, createReportedText } from './messages.ts';
import { selectKnownUserIds } from './read-queries.ts';
import { isSeriousSeverity, selectIncidentRecipientIds } from './recipients.ts';
import type { Incident, InjuredPersonEdit, NewIncident } from './schemas.ts';
import { insertIncident, lockIncident, replaceInjuredPersons } from './write-queries.ts';

const FUTURE_TOLERANCE_MINUTES = 5;

/**
 * Refuses a time that is in the future on both the server's and the phone's clock. A time that is
 * ahead only because the phone's clock is fast becomes `now`, so that the report is not lost.
 */
export function resolveOccurrenceTime({ now, sentAt }: RequestContext, occurredAt: string): string {
  const latestTime = addMinutes(max([now, sentAt ?? now]), FUTURE_TOLERANCE_MINUTES);
  if (new Date(occurredAt) > latestTime) {
    throw new ValidationError('INCIDENT_IN_FUTURE', `occurredAt (${occurredAt}) is in the future`, {
      field: 'occurredAt',
    });
  }
  return min([occurredAt, now]).toISOString();
}

/** Accepts any user of the organization: someone from another site can be hurt here too. */
export async function storeInjuredPersons(
  context: RequestContext,
  id: string,
  persons: Partial<InjuredPersonEdit>[],
): Promise<void> {
  const userIds = persons.flatMap((person) => person.userId ?? []);
  const knownIds = await selectKnownUserIds(context, userIds);
  const unknownIds = userIds.filter((userId) => !knownIds.includes(userId));
  if (unknownIds.length > 0) {
    throw new ValidationError(
      'INJURED_USER_UNKNOWN',
      `injured userIds (${unknownIds.join(', ')}) are not users of the organization`,
      { field: 'injured', userIds: unknownIds },
    );
  }
  await replaceInjuredPersons(context, id, persons);
}

export async function reportIncident(
  context: RequestContext,
  report: NewIncident,
): Promise<Incident> {
  const { id = randomUUID(), siteId, severity } = report;
  requireSitePermission(context.actor, 'incidents.report', siteId);
  const { time, recordedOffline } = resolveCaptureTime(context, report.capturedAt);
  const occurredAt = resolveOccurrenceTime(context, report.occurredAt ?? time.toISOString());
  const number = await allocateRecordNumber(context, 'INC');
  const offlineCaptureTime = recordedOffline ? time : null;
  await insertIncident(context, { ...report, id, number, occurredAt }, offlineCaptureTime);
  await storeInjuredPersons(context, id, report.injured);
  await attachPhotos(context, { recordType: 'incident', recordId: id, uploadIds: report.photos });
  await recordIncidentEvent(context, id, { action: 'reported' });

  const incident = await getIncident(context, id);
  await notifyOfIncident(context, id, {
    userIds: await selectIncidentRecipientIds(context, siteId, severity),
    text: createReportedText(incident),
    isUrgent: isSeriousSeverity(severity),
  });
  return incident;
}

export async function addIncidentPhotos(
  context: RequestContext,
  id: string,
  photoIds: string[],
): Promise<Incident> {
  await lockIncident(context, id);
  const incident = await getIncident(context, id);
  if (incident.reporter.id !== context.actor.id) {
    requireSitePermission(context.actor, 'incidents.investigate', incident.site.id);
  }
  requireUnclosedIncident(incident);
  const uploadIds = [...new Set(photoIds)].filter((photoId) => !incident.photos.includes(photoId));
  if (uploadIds.length === 0) return incident;

  await attachPhotos(context, { recordType: 'incident', recordId: id, uploadIds });
  const photoCount = incident.photos.length;
  await recordIncidentEvent(context, id, {
    action: 'photosAdded',
    changes: [{ field: 'photoCount', from: photoCount, to: photoCount + uploadIds.length }],
  });
  return getIncident(context, id);
}

export async function commentOnIncident(
  context: RequestContext,
  id: string,
  comment: string,
): Promise<Incident> {
  const incident = await getIncident(context, id);
  await recordIncidentEvent(context, id, { action: 'commented', comment });
  await notifyOfIncident(context, id, {
    userIds: [incident.reporter, incident.investigator].flatMap((user) => user?.id ?? []),
    text: createCommentText(incident, context.actor.displayName),
  });
  return getIncident(context, id);
}
