import { randomUUID } from 'node:crypto';
import { requireSitePermission } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { ValidationError } from '../../errors/api-error.ts';
import { resolveCaptureTime } from '../../time/capture-time.ts';
import { getLocalDate } from '../../time/dates.ts';
import { attachPhotos } from '../uploads/record-photos.ts';
import {
  insertAnonymousAuditEvent,
  insertAnonymousNotifications,
  selectNamedUpload,
} from './anonymous-queries.ts';
import { insertObservation } from './queries.ts';
import type { AnonymousObservationReceipt, NewObservation } from './schemas.ts';
import { createRecordReference, prepareUnsafeNotification } from './service.ts';

const COORDINATE_DECIMAL_COUNT = 4;

/** Rounds to about 11 m, since an exact fix could equal that of the reporter's clock-in. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/**
 * Returns a receipt in place of the detail. The idempotency record stores the response, and the
 * detail's `allowedActions` would reveal the reporter's role.
 */
export async function reportAnonymousObservation(
  context: RequestContext,
  report: NewObservation,
): Promise<AnonymousObservationReceipt> {
  const { id = randomUUID() } = report;
  requireSitePermission(context.actor, 'observations.report', report.siteId);
  const namedUpload = await selectNamedUpload(context, report.photos);
  if (namedUpload) {
    throw new ValidationError(
      'PHOTO_NOT_ANONYMOUS',
      `photos (${namedUpload.id}) must come from POST /uploads/anonymous`,
      { field: 'photos' },
    );
  }
  const { time } = resolveCaptureTime(context, report.capturedAt);
  const observedOn = getLocalDate(time, context.organization.timezone);

  const { siteName } = await insertObservation(context, {
    ...report,
    id,
    lat: roundCoordinate(report.lat),
    lng: roundCoordinate(report.lng),
    reporterId: null,
    observedOn,
    observedAt: null,
    receivedAt: null,
  });
  await attachPhotos(context, { ...createRecordReference(id), uploadIds: report.photos });
  await insertAnonymousAuditEvent(context, id);
  if (report.kind === 'unsafe') {
    const notification = await prepareUnsafeNotification(context, report, siteName);
    await insertAnonymousNotifications(context, id, notification);
  }
  return { id, observedOn };
}
