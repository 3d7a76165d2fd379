import type { RosterRow } from '../../src/api/generated/lanyard.schemas';
import { listWeekDates } from '../../src/features/calendar/calendar-dates';
import type { Handlers } from './server';

/** A team of `userCount` users named "Worker 1" and so on, with nothing set. */
export function createRosterHandlers(userCount: number): Handlers {
  const rows: RosterRow[] = Array.from({ length: userCount }, (_, index) => ({
    userId: `worker-${index + 1}`,
    displayName: `Worker ${index + 1}`,
    trade: null,
    contractorCompany: null,
    shifts: Array.from({ length: 7 }, () => null),
    leaveDates: [],
    halfDayLeaveDates: [],
    otherSiteDates: [],
  }));
  const update = { changedCellCount: 1, changedUserCount: 1, skippedCellCount: 0 };
  return {
    getRoster({ from }) {
      const dates = listWeekDates(from);
      const totals = dates.map((date) => ({ date, A: 0, B: 0, C: 0, off: 0, leave: 0 }));
      return { scope: 'team', dates, rows, totals };
    },
    setRosterCells: () => update,
    copyPreviousRosterWeek: () => update,
  };
}
