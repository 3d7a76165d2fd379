import { prefetchOwnRoster } from '../../api/roster';
import { getCurrentMonth } from '../../features/calendar/calendar-dates';
import { MyShiftsScreen } from '../../screens/roster/MyShiftsScreen';
import { RosterPatternScreen } from '../../screens/roster/RosterPatternScreen';
import { RosterScreen } from '../../screens/roster/RosterScreen';
import type { RosterRoutes } from '../../types/routes/roster';
import type { ScreenMap } from '../screen-map';

export const rosterScreens: ScreenMap<RosterRoutes> = {
  Roster: { component: RosterScreen, titleKey: 'modules.roster' },
  RosterPattern: {
    component: RosterPatternScreen,
    titleKey: 'roster.pattern.title',
    access: { moduleId: 'roster', permissions: ['roster.edit'] },
  },
  MyShifts: {
    component: MyShiftsScreen,
    titleKey: 'modules.myShifts',
    prefetch: ({ organization }) => prefetchOwnRoster(getCurrentMonth(organization.timezone)),
  },
};
