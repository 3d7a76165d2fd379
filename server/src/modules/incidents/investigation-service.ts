import { isDeepStrictEqual } from 'node:util';
import { requireSitePermission } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { ConflictError, requireCurrentVersion, ValidationError } from '../../errors/api-error.ts';
import type { UserReference } from '../../http/schemas.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { createCorrectiveAction } from '../tasks/corrective-action-service.ts';
import { getIncident, requireUnclosedIncident } from './detail-service.ts';
import { notifyOfIncident, recordIncidentEvent } from './events.ts';
import {
  createAssignedText,
  createClosedText,
  createEscalatedText,
  createInvestigationStartedText,
} from './messages.ts';
import { isSeriousSeverity, selectIncidentRecipientIds } from './recipients.ts';
import { reopenInvestigation } from './reopen-service.ts';
import { resolveOccurrenceTime, storeInjuredPersons } from './report-service.ts';
import type {
  Incident,
  IncidentEdit,
  InjuredPersonEdit,
  CorrectiveActionInput,
} from './schemas.ts';
import {
  lockIncident,
  updateIncidentFindings,
  updateIncidentInvestigator,
  updateIncidentToClosed,
  type IncidentFindings,
} from './write-queries.ts';

async function lockIncidentAsInvestigator(context: RequestContext, id: string): Promise<Incident> {
  await lockIncident(context, id);
  const incident = await getIncident(context, id);
  requireSitePermission(context.actor, 'incidents.investigate', incident.site.id);
  return incident;
}

async function setInvestigator(
  context: RequestContext,
  incident: Incident,
  investigator: UserReference,
): Promise<void> {
  const { id, status, reporter } = incident;
  await updateIncidentInvestigator(context, id, investigator.id);
  await recordIncidentEvent(context, id, {
    action: status === 'submitted' ? 'investigationStarted' : 'investigatorChanged',
    changes: listFieldChanges(
      { status, investigator: incident.investigator?.displayName },
      { status: 'investigating', investigator: investigator.displayName },
    ),
  });
  await notifyOfIncident(context, id, {
    userIds: [investigator.id],
    text: createAssignedText(incident),
  });
  if (status === 'submitted' && reporter.id !== investigator.id) {
    await notifyOfIncident(context, id, {
      userIds: [reporter.id],
      text: createInvestigationStartedText(incident),
    });
  }
}

/** The first investigator who works on a submitted incident takes its investigation. */
async function startInvestigationOnce(context: RequestContext, incident: Incident): Promise<void> {
  if (incident.status === 'submitted') await setInvestigator(context, incident, context.actor);
}

export async function assignInvestigator(
  context: RequestContext,
  id: string,
  investigatorId = context.actor.id,
): Promise<Incident> {
  const incident = await lockIncidentAsInvestigator(context, id);
  requireUnclosedIncident(incident);
  if (incident.investigator?.id === investigatorId) return incident;
  const candidates = [context.actor, ...incident.investigatorCandidates];
  const investigator = candidates.find((candidate) => candidate.id === investigatorId);
  if (!investigator) {
    throw new ValidationError(
      'INVESTIGATOR_NOT_PERMITTED',
      `investigatorId (${investigatorId}) lacks incidents.investigate at siteId (${incident.site.id})`,
      { field: 'investigatorId' },
    );
  }
  await setInvestigator(context, incident, investigator);
  return getIncident(context, id);
}

function pickFindings(incident: Incident): IncidentFindings {
  const { type, severity, occurredAt, psmTier, rootCause } = incident;
  return { type, severity, occurredAt, psmTier, rootCause };
}

function mergeFindings(
  context: RequestContext,
  current: IncidentFindings,
  edit: IncidentEdit,
): IncidentFindings {
  const { type = current.type, severity = current.severity, psmTier = current.psmTier } = edit;
  const { occurredAt, rootCause = current.rootCause } = edit;
  return {
    type,
    severity,
    occurredAt: occurredAt ? resolveOccurrenceTime(context, occurredAt) : current.occurredAt,
    psmTier,
    rootCause: rootCause || null,
  };
}

function haveInjuredChanged(current: Incident['injured'], edited: InjuredPersonEdit[]): boolean {
  return !isDeepStrictEqual(
    current.map(({ user, ...person }) => ({ userId: user?.id ?? null, ...person })),
    edited.map((person) => ({ userId: null, visitorName: null, ...person })),
  );
}

/** Tells those who hear of serious incidents only, and so did not hear of this one. */
async function notifyOfEscalation(context: RequestContext, before: Incident, after: Incident) {
  if (isSeriousSeverity(before.severity) || !isSeriousSeverity(after.severity)) return;
  const notifiedIds = await selectIncidentRecipientIds(context, after.site.id, before.severity);
  const recipientIds = await selectIncidentRecipientIds(context, after.site.id, after.severity);
  await notifyOfIncident(context, after.id, {
    userIds: recipientIds.filter((userId) => !notifiedIds.includes(userId)),
    text: createEscalatedText(after),
    isUrgent: true,
  });
}

export async function editIncident(
  context: RequestContext,
  id: string,
  edit: IncidentEdit,
): Promise<Incident> {
  const incident = await lockIncidentAsInvestigator(context, id);
  requireUnclosedIncident(incident);
  requireCurrentVersion(edit.version, incident.version);

  const currentFindings = pickFindings(incident);
  const findings = mergeFindings(context, currentFindings, edit);
  const changes = listFieldChanges(currentFindings, findings);
  if (edit.injured && haveInjuredChanged(incident.injured, edit.injured)) {
    await storeInjuredPersons(context, id, edit.injured);
    changes.push({ field: 'injured' });
  }
  if (changes.length === 0) return incident;

  await startInvestigationOnce(context, incident);
  await updateIncidentFindings(context, id, findings);
  await recordIncidentEvent(context, id, { action: 'edited', changes });
  const editedIncident = await getIncident(context, id);
  await notifyOfEscalation(context, incident, editedIncident);
  return editedIncident;
}

export async function addIncidentAction(
  context: RequestContext,
  id: string,
  action: CorrectiveActionInput,
): Promise<Incident> {
  const incident = await lockIncidentAsInvestigator(context, id);
  requireUnclosedIncident(incident);
  await startInvestigationOnce(context, incident);
  const source = { siteId: incident.site.id, source: 'incident', sourceId: id } as const;
  const task = await createCorrectiveAction(context, { ...action, ...source });
  await recordIncidentEvent(context, id, {
    action: 'actionAdded',
    changes: [{ field: 'task', to: `${task.number} · ${action.title}` }],
  });
  return getIncident(context, id);
}

export async function closeIncident(
  context: RequestContext,
  id: string,
  comment?: string,
): Promise<Incident> {
  const incident = await lockIncidentAsInvestigator(context, id);
  requireUnclosedIncident(incident);
  if (!incident.allowedActions.includes('close')) {
    const { isRootCauseMissing, openTaskIds } = incident.closureBlockers;
    throw new ConflictError(
      'INCIDENT_CLOSURE_BLOCKED',
      `incident (${id}) has isRootCauseMissing (${isRootCauseMissing}) and openTaskCount (${openTaskIds.length})`,
      { isRootCauseMissing, openTaskIds, openTaskCount: openTaskIds.length },
    );
  }
  await updateIncidentToClosed(context, id);
  await recordIncidentEvent(context, id, {
    action: 'closed',
    changes: [{ field: 'status', from: incident.status, to: 'closed' }],
    comment: comment || null,
  });
  await notifyOfIncident(context, id, {
    userIds: [incident.reporter, incident.investigator].flatMap((user) => user?.id ?? []),
    text: createClosedText(incident),
  });
  return getIncident(context, id);
}

/** For findings that change after closing, such as an absence that lasts longer than recorded. */
export async function reopenIncident(
  context: RequestContext,
  id: string,
  reason: string,
): Promise<Incident> {
  const { status } = await lockIncidentAsInvestigator(context, id);
  if (status !== 'closed') {
    throw new ConflictError('WRONG_STATUS', `status (${status}) must be closed`, { status });
  }
  await reopenInvestigation(context, id, reason);
  return getIncident(context, id);
}
