import { resolveSiteIds } from '../../access/site-scope.ts';
import type { RequestContext } from '../../context.ts';
import { selectRosterRows } from './queries.ts';
import type { Roster, RosterQuery, RosterRow, RosterTotals } from './schemas.ts';
import { selectDefaultScope } from './scope.ts';
import { listDates } from './shifts.ts';

function calculateTotals(rows: RosterRow[], date: string, dateIndex: number): RosterTotals {
  const totals = { date, A: 0, B: 0, C: 0, off: 0, leave: 0 };
  for (const row of rows) {
    if (row.otherSiteDates.includes(date)) continue;
    const shift = row.shifts[dateIndex];
    if (shift !== 'off' && row.leaveDates.includes(date)) totals.leave++;
    else if (shift) totals[shift]++;
  }
  return totals;
}

export async function getRoster(context: RequestContext, query: RosterQuery): Promise<Roster> {
  const siteIds = await resolveSiteIds(context, 'roster.edit', query.siteId);
  const scope = query.scope ?? (await selectDefaultScope(context, siteIds));
  const dates = listDates(query.from, query.to);
  const storedRows = await selectRosterRows(context, { ...query, scope });
  const rows = storedRows.map((row) => ({
    userId: row.userId,
    displayName: row.displayName,
    trade: row.trade,
    contractorCompany: row.contractorCompany,
    shifts: dates.map((_date, dateIndex) => row.shiftsByDateIndex[dateIndex] ?? null),
    otherSiteDates: row.otherSiteDates,
    leaveDates: row.leaveDates,
    halfDayLeaveDates: row.halfDayLeaveDates,
  }));
  const totals = dates.map((date, dateIndex) => calculateTotals(rows, date, dateIndex));
  return { scope, dates, rows, totals };
}
