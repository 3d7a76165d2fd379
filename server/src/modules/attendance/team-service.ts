import { resolveSiteIds } from '../../access/site-scope.ts';
import type { RequestContext } from '../../context.ts';
import { selectDefaultScope } from '../roster/scope.ts';
import { resolveShift } from '../roster/shifts.ts';
import type { TeamDay, TeamDayQuery } from './day-schemas.ts';
import { attachDayRecords } from './history-service.ts';
import { selectTeamDayCounts, selectTeamDayPage } from './team-queries.ts';

/** The sites and scope of a supervisor's view, with the defaults applied. */
export async function resolveTeam(
  context: RequestContext,
  query: Pick<TeamDayQuery, 'siteId' | 'scope' | 'search'>,
) {
  const siteIds = await resolveSiteIds(context, 'attendance.supervise', query.siteId);
  const scope = query.scope ?? (await selectDefaultScope(context, siteIds));
  return { siteIds, scope, search: query.search };
}

export async function getTeamDay(context: RequestContext, query: TeamDayQuery): Promise<TeamDay> {
  const team = await resolveTeam(context, query);
  const date = query.date ?? resolveShift(context.organization, [], context.now).date;
  const selection = { ...team, from: date, to: date, shift: query.shift };
  const [counts, page] = await Promise.all([
    selectTeamDayCounts(context, selection),
    selectTeamDayPage(context, selection, query),
  ]);
  const userIds = page.items.map((day) => day.userId);
  const items = await attachDayRecords(context, page.items, { userIds, from: date, to: date });
  return { date, scope: team.scope, counts, items, nextCursor: page.nextCursor };
}
