import { randomUUID } from 'node:crypto';
import { hasSitePermission, requireSitePermission, requireVisibleRow } from '../../access/actor.ts';
import { requireEnabledSite } from '../../access/enabled-site.ts';
import { selectPermissionHolderIds } from '../../access/permission-holders.ts';
import type { RequestContext } from '../../context.ts';
import { mapConstraintErrors } from '../../database/database.ts';
import {
  ConflictError,
  NotFoundError,
  requireCurrentVersion,
  ValidationError,
} from '../../errors/api-error.ts';
import { resolveCaptureTime } from '../../time/capture-time.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { insertAuditEvents, type NewAuditEvent } from '../audit/queries.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { attachPhotos } from '../uploads/record-photos.ts';
import { createRedTagText } from './messages.ts';
import {
  insertScaffold,
  insertScaffoldInspection,
  lockScaffold,
  selectScaffold,
  updateScaffold,
  updateScaffoldDismantled,
  updateScaffoldTagStatus,
  type CapturedInspection,
} from './queries.ts';
import type {
  NewScaffold,
  NewScaffoldInspection,
  Scaffold,
  ScaffoldDetail,
  ScaffoldEdit,
} from './schemas.ts';

export async function getScaffold(context: RequestContext, id: string): Promise<ScaffoldDetail> {
  const scaffold = requireVisibleRow(await selectScaffold(context, id), 'scaffold', id);
  const canChange =
    scaffold.tagStatus !== 'dismantled' &&
    hasSitePermission(context.actor, 'scaffolds.inspect', scaffold.siteId);
  return { ...scaffold, allowedActions: canChange ? ['inspect', 'edit', 'dismantle'] : [] };
}

/** Locks a scaffold that the actor may change. Throws 409 for a dismantled one. */
export async function lockStandingScaffold(context: RequestContext, id: string): Promise<Scaffold> {
  const scaffold = await lockScaffold(context, id);
  if (!scaffold) throw new NotFoundError('scaffold', id);
  requireSitePermission(context.actor, 'scaffolds.inspect', scaffold.siteId);
  if (scaffold.tagStatus === 'dismantled') {
    throw new ConflictError('SCAFFOLD_DISMANTLED', `scaffold (${id}) is dismantled`, {
      tag: scaffold.tag,
    });
  }
  return scaffold;
}

function mapTagConflict<Result>(write: Promise<Result>, tag: string): Promise<Result> {
  return mapConstraintErrors(write, {
    scaffolds_tag_key: () =>
      new ConflictError('SCAFFOLD_TAG_TAKEN', `tag (${tag}) is already used at the site`, {
        field: 'tag',
        tag,
      }),
  });
}

function recordScaffoldEvent(
  context: RequestContext,
  id: string,
  event: Omit<NewAuditEvent, 'recordType' | 'recordId'>,
) {
  return insertAuditEvents(context, [{ recordType: 'scaffold', recordId: id, ...event }]);
}

function getInspectionAction({ result }: CapturedInspection, setsTag: boolean): string {
  if (!setsTag) return 'inspectionSuperseded';
  return result === 'green' ? 'taggedGreen' : 'taggedRed';
}

async function notifyRedTag(context: RequestContext, scaffold: Scaffold) {
  const inspectorIds = await selectPermissionHolderIds(
    context,
    'scaffolds.inspect',
    scaffold.siteId,
  );
  const supervisorIds = await selectPermissionHolderIds(context, 'permits.run', scaffold.siteId);
  await notifyUsers(context, {
    userIds: [...inspectorIds, ...supervisorIds],
    kind: 'safety',
    isUrgent: true,
    text: createRedTagText(scaffold, context.actor.displayName),
    recordType: 'scaffold',
    recordId: scaffold.id,
  });
}

/**
 * Adds an inspection to the history of a locked `scaffold`. `setsTag` is false when a later
 * inspection arrived first. For a scaffold that permits may use, call the `inspectScaffold` workflow.
 */
export async function recordScaffoldInspection(
  context: RequestContext,
  scaffold: Scaffold,
  { id = randomUUID(), result, reason, photos = [], capturedAt }: NewScaffoldInspection,
): Promise<{ setsTag: boolean }> {
  if (result === 'red' && !reason) {
    throw new ValidationError('SCAFFOLD_REASON_REQUIRED', 'reason is required for result (red)', {
      field: 'reason',
    });
  }
  const inspection: CapturedInspection = {
    ...resolveCaptureTime(context, capturedAt),
    id,
    scaffoldId: scaffold.id,
    result,
    reason: reason || null,
    photoIds: [...new Set(photos)],
  };
  // The photo limit applies to each inspection, not to the life of the scaffold.
  await attachPhotos(
    context,
    { recordType: 'scaffold', recordId: scaffold.id, uploadIds: inspection.photoIds },
    Number.POSITIVE_INFINITY,
  );
  await insertScaffoldInspection(context, inspection);
  const setsTag = await updateScaffoldTagStatus(context, inspection);

  await recordScaffoldEvent(context, scaffold.id, {
    action: getInspectionAction(inspection, setsTag),
    changes: listFieldChanges(
      {},
      {
        result: setsTag ? undefined : result,
        capturedAt: inspection.recordedOffline ? inspection.time.toISOString() : undefined,
      },
    ),
    comment: inspection.reason,
  });
  if (setsTag && result === 'red' && scaffold.state !== 'unsafe') {
    await notifyRedTag(context, scaffold);
  }
  return { setsTag };
}

export async function registerScaffold(context: RequestContext, input: NewScaffold) {
  const { id = randomUUID(), siteId, tag, inspection } = input;
  requireSitePermission(context.actor, 'scaffolds.inspect', siteId);
  await requireEnabledSite(context, siteId);
  const scaffold = await mapTagConflict(insertScaffold(context, { ...input, id }), tag);
  await recordScaffoldEvent(context, id, { action: 'registered' });
  if (inspection) await recordScaffoldInspection(context, scaffold, inspection);
  return getScaffold(context, id);
}

export async function editScaffold(context: RequestContext, id: string, edit: ScaffoldEdit) {
  const scaffold = await lockStandingScaffold(context, id);
  requireCurrentVersion(edit.version, scaffold.version);
  const { tag = scaffold.tag, location = scaffold.location } = edit;
  const changes = listFieldChanges(
    { tag: scaffold.tag, location: scaffold.location },
    { tag, location },
  );
  if (changes.length > 0) {
    await mapTagConflict(updateScaffold(context, { id, tag, location }), tag);
    await recordScaffoldEvent(context, id, { action: 'edited', changes });
  }
  return getScaffold(context, id);
}

/** Dismantles a locked `scaffold`. Only the `dismantleScaffold` workflow calls it. */
export async function recordDismantling(
  context: RequestContext,
  scaffold: Scaffold,
  comment: string | undefined,
) {
  await updateScaffoldDismantled(context, scaffold.id);
  await recordScaffoldEvent(context, scaffold.id, {
    action: 'dismantled',
    comment: comment || null,
  });
}
