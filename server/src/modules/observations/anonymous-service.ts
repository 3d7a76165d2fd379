import { randomInt, randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { requireSitePermission } from '../../access/actor.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { ValidationError } from '../../errors/api-error.ts';
import { resolveCaptureTime } from '../../time/capture-time.ts';
import { getInstant, getLocalDate } from '../../time/dates.ts';
import { attachPhotos } from '../uploads/record-photos.ts';
import type { AnonymousObservationReceipt, NewObservation } from './schemas.ts';
import { createRecordReference, storeObservation } from './service.ts';

const COORDINATE_DECIMAL_COUNT = 4;
const RANDOM_EVENT_ID_RANGE = 2 ** 47;

/** Rounds to about 11 m, since an exact fix could equal that of the reporter's clock-in. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** A context with no actor and no time of day: everything written through it is dated midnight. */
function createAnonymousContext(context: RequestContext): ServiceContext {
  const now = getInstant(context.today, '00:00', context.organization.timezone);
  return { ...context, actor: null, now };
}

async function requireAnonymousUploads(
  { database, organization }: ServiceContext,
  uploadIds: string[],
): Promise<void> {
  const namedUpload = await database.queryOptionalRow<{ id: string }>(sql`
    SELECT id FROM uploads
    WHERE org_id = ${organization.id} AND id = ANY (${uploadIds}) AND uploader_id IS NOT NULL
  `);
  if (namedUpload) {
    throw new ValidationError(
      'PHOTO_NOT_ANONYMOUS',
      `photos (${namedUpload.id}) must come from POST /uploads/anonymous`,
      { field: 'photos' },
    );
  }
}

/**
 * Gives the event a random negative id. An id from the sequence would place it between two events
 * that have a time and an actor.
 */
async function insertAnonymousAuditEvent(
  { database, organization, now }: ServiceContext,
  observationId: string,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO audit_events (id, org_id, record_type, record_id, action, created_at)
    OVERRIDING SYSTEM VALUE
    VALUES (${-randomInt(1, RANDOM_EVENT_ID_RANGE)}, ${organization.id}, 'observation',
      ${observationId}, 'reportedAnonymously', ${now})
  `);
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
  await requireAnonymousUploads(context, report.photos);
  const { time } = resolveCaptureTime(context, report.capturedAt);
  const observedOn = getLocalDate(time, context.organization.timezone);

  const anonymousContext = createAnonymousContext(context);
  await storeObservation(anonymousContext, {
    ...report,
    id,
    lat: roundCoordinate(report.lat),
    lng: roundCoordinate(report.lng),
    observedOn,
    observedAt: null,
    receivedAt: null,
  });
  await attachPhotos(context, { ...createRecordReference(id), uploadIds: report.photos });
  await insertAnonymousAuditEvent(anonymousContext, id);
  return { id, observedOn };
}
