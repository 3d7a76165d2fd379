import { prefetchCurrentPermits } from '../../api/permit-prefetch';
import { prefetchLinkableJhas } from '../../api/permits';
import { HeightPermitListScreen } from '../../screens/permits/board/HeightPermitListScreen';
import { PermitListScreen } from '../../screens/permits/board/PermitListScreen';
import { GasTestFormScreen } from '../../screens/permits/checks/GasTestFormScreen';
import { HeightCheckFormScreen } from '../../screens/permits/checks/HeightCheckFormScreen';
import { PermitClosureScreen } from '../../screens/permits/checks/PermitClosureScreen';
import { PermitDetailScreen } from '../../screens/permits/detail/PermitDetailScreen';
import { PermitAmendmentScreen } from '../../screens/permits/request/PermitAmendmentScreen';
import { PermitFormScreen } from '../../screens/permits/request/PermitFormScreen';
import type { PermitRoutes } from '../../types/routes/permits';
import type { ScreenMap } from '../screen-map';

const access = { moduleId: 'permits' } as const;

export const permitScreens: ScreenMap<PermitRoutes> = {
  PermitList: {
    component: PermitListScreen,
    titleKey: 'modules.permits',
    prefetch: prefetchCurrentPermits,
  },
  PermitDetail: { component: PermitDetailScreen, titleKey: 'permits.permit', access },
  PermitForm: {
    component: PermitFormScreen,
    titleKey: 'permits.request.title',
    access: { ...access, permissions: ['permits.request'] },
    prefetch: prefetchLinkableJhas,
  },
  PermitAmendment: {
    component: PermitAmendmentScreen,
    titleKey: 'permits.amendment.title',
    access,
  },
  PermitClosure: { component: PermitClosureScreen, titleKey: 'permits.closure.title', access },
  GasTestForm: { component: GasTestFormScreen, titleKey: 'permits.gas.title', access },
  HeightCheckForm: {
    component: HeightCheckFormScreen,
    titleKey: 'permits.height.title',
    access: { moduleId: 'workAtHeight' },
  },
  HeightPermitList: { component: HeightPermitListScreen, titleKey: 'modules.workAtHeight' },
};
