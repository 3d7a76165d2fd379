import { MusterDetailScreen } from '../../screens/muster/MusterDetailScreen';
import { MusterEndScreen } from '../../screens/muster/MusterEndScreen';
import { MusterHeadcountScreen } from '../../screens/muster/MusterHeadcountScreen';
import { MusterListScreen } from '../../screens/muster/MusterListScreen';
import { MusterStartScreen } from '../../screens/muster/MusterStartScreen';
import { MusterTimelineScreen } from '../../screens/muster/MusterTimelineScreen';
import { MusterVisitorFormScreen } from '../../screens/muster/MusterVisitorFormScreen';
import type { AccessRule } from '../../modules';
import type { MusterRoutes } from '../../types/routes/muster';
import type { ScreenMap } from '../screen-map';

const readerAccess: AccessRule = { moduleId: 'muster' };
const runnerAccess: AccessRule = { moduleId: 'muster', permissions: ['muster.run'] };

export const musterScreens: ScreenMap<MusterRoutes> = {
  MusterList: { component: MusterListScreen, titleKey: 'modules.muster' },
  MusterDetail: { component: MusterDetailScreen, titleKey: 'modules.muster', access: readerAccess },
  MusterTimeline: {
    component: MusterTimelineScreen,
    titleKey: 'modules.muster',
    access: readerAccess,
  },
  MusterStart: {
    component: MusterStartScreen,
    titleKey: 'muster.start.title',
    access: runnerAccess,
  },
  MusterEnd: { component: MusterEndScreen, titleKey: 'muster.end.title', access: runnerAccess },
  MusterVisitorForm: {
    component: MusterVisitorFormScreen,
    titleKey: 'muster.visitor.title',
    access: runnerAccess,
  },
  MusterHeadcount: {
    component: MusterHeadcountScreen,
    titleKey: 'muster.headcount.title',
    access: { moduleId: 'headcount', permissions: ['headcount.read'] },
  },
};
