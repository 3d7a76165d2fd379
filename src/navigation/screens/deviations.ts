import { deviationApproversQueryOptions } from '../../api/deviations';
import { queryClient } from '../../api/query-client';
import type { AccessRule } from '../../modules';
import { DeviationDetailScreen } from '../../screens/deviations/DeviationDetailScreen';
import {
  DeviationFormScreen,
  DeviationRenewalScreen,
} from '../../screens/deviations/DeviationFormScreen';
import { DeviationListScreen } from '../../screens/deviations/DeviationListScreen';
import type { DeviationRoutes } from '../../types/routes/deviations';
import type { ScreenMap } from '../screen-map';

const requestAccess: AccessRule = { moduleId: 'deviations', permissions: ['deviations.request'] };

export const deviationScreens: ScreenMap<DeviationRoutes> = {
  DeviationList: { component: DeviationListScreen, titleKey: 'modules.deviations' },
  DeviationDetail: {
    component: DeviationDetailScreen,
    titleKey: 'deviations.deviation',
    access: { moduleId: 'deviations' },
  },
  DeviationForm: {
    component: DeviationFormScreen,
    titleKey: 'deviations.request',
    access: requestAccess,
    prefetch: () => queryClient.prefetchQuery(deviationApproversQueryOptions),
  },
  DeviationRenewal: {
    component: DeviationRenewalScreen,
    titleKey: 'deviations.renew',
    access: requestAccess,
  },
};
