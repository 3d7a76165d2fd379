import { resolveSiteIds } from '../../access/site-scope.ts';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { ShiftSchema } from '../organizations/schemas.ts';
import { getShiftPeriod, type ShiftPeriod } from '../roster/shifts.ts';
import { selectMemberCounts, selectMemberPage, type MemberCount } from './queries.ts';
import type { Headcount, HeadcountGroup, HeadcountUserQuery, SiteHeadcount } from './schemas.ts';

type CurrentShift = ShiftPeriod & { isRunning: boolean };

/** Each shift as it is today, or as it was yesterday if that one is still running. */
export function listCurrentShifts({ organization, now, today }: ServiceContext): CurrentShift[] {
  return ShiftSchema.options.map((shift) => {
    const previousPeriod = getShiftPeriod(organization, { date: addDaysToDate(today, -1), shift });
    const period =
      now < previousPeriod.endsAt
        ? previousPeriod
        : getShiftPeriod(organization, { date: today, shift });
    return { ...period, isRunning: period.startsAt <= now && now < period.endsAt };
  });
}

function sumCounts(counts: MemberCount[], group: HeadcountGroup, type?: MemberCount['type']) {
  return counts
    .filter((row) => row.group === group && (type === undefined || row.type === type))
    .reduce((sum, row) => sum + row.count, 0);
}

function sumOnSiteCounts(counts: MemberCount[]) {
  return {
    total: sumCounts(counts, 'on_site'),
    employees: sumCounts(counts, 'on_site', 'employee'),
    contractors: sumCounts(counts, 'on_site', 'contractor'),
  };
}

function summarizeSite(
  counts: MemberCount[],
  currentShifts: CurrentShift[],
): Omit<SiteHeadcount, 'site'> {
  const shifts = currentShifts.map((period) => {
    const shiftCounts = counts.filter((row) => row.shift === period.shift);
    return {
      ...period,
      startsAt: period.startsAt.toISOString(),
      endsAt: period.endsAt.toISOString(),
      ...sumOnSiteCounts(shiftCounts),
      rostered: sumCounts(shiftCounts, 'rostered'),
    };
  });
  return {
    ...sumOnSiteCounts(counts),
    rostered: shifts
      .filter((shift) => shift.isRunning)
      .reduce((sum, shift) => sum + shift.rostered, 0),
    missedClockOuts: sumCounts(counts, 'missed_clock_out'),
    shifts,
  };
}

export async function getHeadcount(
  context: RequestContext,
  siteId: string | undefined,
): Promise<Headcount> {
  const siteIds = await resolveSiteIds(context, 'headcount.read', siteId);
  const shifts = listCurrentShifts(context);
  const sites = await selectMemberCounts(context, { siteIds, shifts });
  return {
    asOf: context.now.toISOString(),
    sites: sites.map(({ counts, ...site }) => ({ site, ...summarizeSite(counts, shifts) })),
  };
}

export async function listHeadcountUsers(context: RequestContext, query: HeadcountUserQuery) {
  const siteIds = await resolveSiteIds(context, 'headcount.read', query.siteId);
  const shifts = listCurrentShifts(context).filter((period) =>
    query.shift ? period.shift === query.shift : period.isRunning,
  );
  return selectMemberPage(context, { siteIds, shifts }, query);
}
