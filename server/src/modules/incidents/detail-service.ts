import { hasSitePermission, requireVisibleRow, type Actor } from '../../access/actor.ts';
import { selectPermissionHolders } from '../../access/permission-holders.ts';
import type { RequestContext } from '../../context.ts';
import { ConflictError } from '../../errors/api-error.ts';
import { selectIncident, type IncidentRow } from './read-queries.ts';
import type { Incident, IncidentAction } from './schemas.ts';
import { redactInjuredPersons } from './visibility.ts';

function getClosureBlockers({ rootCause, tasks }: IncidentRow): Incident['closureBlockers'] {
  const openTasks = tasks.filter(({ status }) => status === 'open' || status === 'in_progress');
  return { isRootCauseMissing: rootCause === null, openTaskIds: openTasks.map((task) => task.id) };
}

function listAllowedActions(actor: Actor, incident: IncidentRow): IncidentAction[] {
  const isInvestigator = hasSitePermission(actor, 'incidents.investigate', incident.site.id);
  if (incident.status === 'closed') return isInvestigator ? ['reopen', 'comment'] : ['comment'];

  const actions: IncidentAction[] = [];
  if (isInvestigator) {
    actions.push('assignInvestigator', 'edit', 'addCorrectiveAction');
    if (incident.rootCause !== null && incident.openTaskCount === 0) actions.push('close');
  }
  if (isInvestigator || incident.reporter.id === actor.id) actions.push('addPhotos');
  return [...actions, 'comment'];
}

export async function getIncident(context: RequestContext, id: string): Promise<Incident> {
  const incident = requireVisibleRow(await selectIncident(context, id), 'incident', id);
  const allowedActions = listAllowedActions(context.actor, incident);
  return {
    ...incident,
    injured: redactInjuredPersons(context.actor, incident),
    deletedTaskEvents: incident.auditEvents.filter((event) => event.action === 'actionDeleted'),
    closureBlockers: getClosureBlockers(incident),
    investigatorCandidates: allowedActions.includes('assignInvestigator')
      ? await selectPermissionHolders(context, 'incidents.investigate', incident.site.id)
      : [],
    allowedActions,
  };
}

export function requireUnclosedIncident({ id, status }: Incident): void {
  if (status === 'closed') {
    throw new ConflictError('WRONG_STATUS', `incident (${id}) is closed`, { status });
  }
}
