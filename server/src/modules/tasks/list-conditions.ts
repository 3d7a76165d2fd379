import sql, { join, type Sql } from 'sql-template-tag';
import { listPermittedSiteIds, type Actor } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { buildFilter } from '../../database/fragments.ts';
import { buildSearchCondition } from '../../database/search.ts';
import type { TaskFilter, TaskScope, TaskSource, TaskState } from './schemas.ts';
import { buildTaskVisibilityCondition } from './visibility.ts';

/** `tasks` holds what the actor can read; `tracker` holds the corrective actions of their sites. */
export type TaskCollection = 'tasks' | 'tracker';

export function buildAssigneeCondition(actor: Actor, userCondition: Sql): Sql {
  return sql`t.assignee_id IN (SELECT id FROM users WHERE org_id = ${actor.orgId} AND ${userCondition})`;
}

function buildScopeCondition(actor: Actor, scope: TaskScope): Sql {
  return {
    mine: sql`t.assignee_id = ${actor.id}`,
    created: sql`t.creator_id = ${actor.id}`,
    team: buildAssigneeCondition(actor, sql`supervisor_id = ${actor.id}`),
    all: sql`true`,
  }[scope];
}

/** A task with a source record is always corrective. Saying so lets the partial index apply. */
function buildSourceCondition(source: TaskSource): Sql {
  return source === 'manual'
    ? sql`t.source = 'manual'`
    : sql`t.source = ${source} AND t.corrective`;
}

/** The part of `state` that the `stage` column does not express. */
export function buildStateCondition({ actor, today }: RequestContext, state: TaskState): Sql {
  if (state === 'overdue') return sql`t.due_date < ${today}`;
  if (state === 'on_track') return sql`t.due_date >= ${today}`;
  if (state === 'needs_reassignment') {
    // An array is looked up in the assignee index, whereas a join would read every task.
    return sql`t.assignee_id = ANY (ARRAY(SELECT id FROM users WHERE org_id = ${actor.orgId} AND disabled))`;
  }
  return sql`true`;
}

/**
 * A trigram index cannot find one or two letters inside a word, so such a term must start a word.
 * That is also what a user who is still typing means by it.
 */
export function buildTaskSearchCondition(search: string): Sql {
  const prefixConditions = search
    .toLowerCase()
    .split(/\s+/)
    .filter((word) => /^[a-z]{1,2}$/.test(word))
    .map((word) => sql`t.search_text ~ ${`(^|[ \n(/-])${word}`}`);
  return join([buildSearchCondition('t', search, 'TSK'), ...prefixConditions], ' AND ');
}

/** Selects the rows aliased `t` of `collection` by every filter except `state` and `status`. */
export function buildCollectionCondition(
  actor: Actor,
  collection: TaskCollection,
  filter: TaskFilter,
): Sql {
  const accessCondition =
    collection === 'tracker'
      ? sql`t.corrective AND t.site_id = ANY (${listPermittedSiteIds(actor, 'actions.track')})`
      : buildTaskVisibilityCondition(actor);
  return sql`
    t.org_id = ${actor.orgId} AND ${accessCondition}
    ${buildFilter(filter.scope, (scope) => buildScopeCondition(actor, scope))}
    ${buildFilter(filter.source, buildSourceCondition)}
    ${buildFilter(filter.priority, (priority) => sql`t.priority = ${priority}`)}
    ${buildFilter(filter.siteId, (siteId) => sql`t.site_id = ${siteId}`)}
    ${buildFilter(filter.assigneeId, (assigneeId) => sql`t.assignee_id = ${assigneeId}`)}
    ${buildFilter(filter.contractorCompany, (company) => buildAssigneeCondition(actor, sql`contractor_company = ${company}`))}
    ${buildFilter(filter.from, (from) => sql`t.due_date >= ${from}`)}
    ${buildFilter(filter.to, (to) => sql`t.due_date <= ${to}`)}
    ${buildFilter(filter.search || undefined, buildTaskSearchCondition)}
  `;
}
