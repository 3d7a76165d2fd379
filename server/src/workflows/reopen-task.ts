import type { RequestContext } from '../context.ts';
import { reopenInvestigation } from '../modules/incidents/reopen-service.ts';
import { lockIncident } from '../modules/incidents/write-queries.ts';
import { returnTaskToAssignee } from '../modules/tasks/progress-service.ts';
import { getTask } from '../modules/tasks/queries.ts';
import type { Task } from '../modules/tasks/schemas.ts';

/** Returns a done task to its assignee. A closed incident cannot have an unfinished task, so it reopens. */
export async function reopenTask(
  context: RequestContext,
  id: string,
  comment: string,
): Promise<Task> {
  const { source, sourceId } = await getTask(context, id);
  const incidentId = source === 'incident' ? sourceId : null;
  if (incidentId) await lockIncident(context, incidentId);
  await returnTaskToAssignee(context, id, comment);
  if (incidentId) await reopenInvestigation(context, incidentId);
  return getTask(context, id);
}
