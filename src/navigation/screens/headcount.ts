import { prefetchOnSiteUsers } from '../../api/headcount';
import { HeadcountScreen } from '../../screens/headcount/HeadcountScreen';
import { HeadcountUsersScreen } from '../../screens/headcount/HeadcountUsersScreen';
import { sessionStore } from '../../store/session-store';
import type { HeadcountRoutes } from '../../types/routes/headcount';
import type { ScreenMap } from '../screen-map';

export const headcountScreens: ScreenMap<HeadcountRoutes> = {
  Headcount: {
    component: HeadcountScreen,
    titleKey: 'modules.headcount',
    // A muster with no connection reads this list. Only the active site is worth the data.
    async prefetch({ permissions, sites }) {
      const { activeSiteId } = sessionStore.useStore.getState();
      const site = sites.find(({ id }) => id === activeSiteId) ?? sites[0];
      if (site && permissions.includes('muster.run')) await prefetchOnSiteUsers(site.id);
    },
  },
  HeadcountUsers: {
    component: HeadcountUsersScreen,
    titleKey: 'modules.headcount',
    access: { moduleId: 'headcount', permissions: ['headcount.read'] },
  },
};
