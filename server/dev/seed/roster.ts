import { subHours } from 'date-fns';
import { listCurrentShifts } from '../../src/modules/headcount/service.ts';
import { setRosterCells } from '../../src/modules/roster/edit-service.ts';
import type { RosterShift } from '../../src/modules/roster/schemas.ts';
import { listDates } from '../../src/modules/roster/shifts.ts';
import { addDaysToDate, countDaysBetween } from '../../src/time/dates.ts';
import { insertRows } from '../insert-rows.ts';
import {
  createActorContext,
  HISTORY_DAYS,
  type SeedContext,
  type SeedUser,
} from './seed-context.ts';

const PLANNED_DAYS = 42;
const CREW_COUNT = 4;

/** Four crews, two days apart in this rotation, cover every shift. */
const ROTATION: RosterShift[] = ['A', 'A', 'B', 'B', 'C', 'C', 'off', 'off'];
/** Indexed by day of the week, from Sunday. */
const OFFICE_WEEK: RosterShift[] = ['off', 'A', 'A', 'A', 'A', 'A', 'off'];

/** The test supervisor and her team are crew 0, which is on duty when the seed runs. */
function getCrewIndex({ logins, sites }: SeedContext, user: SeedUser, userIndex: number): number {
  if ([user.id, user.supervisorId].includes(logins.supervisor.id)) return 0;
  const isAtRefinery = user.siteIds[0] === sites[0].id;
  // Every third user is a contractor, so users join in threes to keep each crew mixed.
  const groupIndex = Math.floor(userIndex / 3);
  return isAtRefinery ? 1 + (groupIndex % (CREW_COUNT - 1)) : groupIndex % CREW_COUNT;
}

/** Plans one more day for the test workers, so that each has an attendance notification. */
async function seedRosterChange(seed: SeedContext): Promise<void> {
  const { worker, contractor, supervisor } = seed.logins;
  const date = addDaysToDate(seed.today, PLANNED_DAYS + 1);
  await setRosterCells(createActorContext(seed, supervisor, subHours(seed.now, 2)), {
    siteId: seed.sites[0].id,
    cells: [worker, contractor].map((user) => ({ userId: user.id, date, shift: 'B' })),
  });
}

export async function seedRoster(seed: SeedContext): Promise<void> {
  const { database, organization, today } = seed;
  const currentShift = listCurrentShifts(seed).find((period) => period.isRunning);
  if (!currentShift) throw new Error('The shiftTimes of the seed must cover the whole day');
  const { shift: runningShift, date: runningDate } = currentShift;
  const dates = listDates(addDaysToDate(today, -HISTORY_DAYS), addDaysToDate(today, PLANNED_DAYS));

  function getShift(user: SeedUser, userIndex: number, date: string) {
    if (!user.roles.includes('worker') && !user.roles.includes('supervisor')) {
      return OFFICE_WEEK[new Date(date).getUTCDay()];
    }
    const rotationIndex =
      ROTATION.lastIndexOf(runningShift) +
      2 * getCrewIndex(seed, user, userIndex) +
      countDaysBetween(runningDate, date);
    return ROTATION.at(rotationIndex % ROTATION.length);
  }

  const entries = seed.users
    .filter((user) => !user.disabled)
    .flatMap((user, userIndex) =>
      dates.map((date) => ({
        org_id: organization.id,
        user_id: user.id,
        site_id: user.siteIds[0],
        work_date: date,
        shift: getShift(user, userIndex, date),
      })),
    );
  await insertRows(database, 'roster_entries', entries);
  await seedRosterChange(seed);
}
