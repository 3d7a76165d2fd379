import { ObservationActionScreen } from '../../screens/observations/ObservationActionScreen';
import { ObservationDetailScreen } from '../../screens/observations/ObservationDetailScreen';
import { ObservationFormScreen } from '../../screens/observations/ObservationFormScreen';
import { ObservationListScreen } from '../../screens/observations/ObservationListScreen';
import type { ObservationRoutes } from '../../types/routes/observations';
import type { ScreenMap } from '../screen-map';

export const observationScreens: ScreenMap<ObservationRoutes> = {
  ObservationList: { component: ObservationListScreen, titleKey: 'modules.observations' },
  ObservationDetail: {
    component: ObservationDetailScreen,
    titleKey: 'observations.title',
    access: { moduleId: 'observations' },
  },
  ObservationForm: {
    component: ObservationFormScreen,
    titleKey: 'observations.report',
    access: { moduleId: 'observations', permissions: ['observations.report'] },
  },
  ObservationActionForm: {
    component: ObservationActionScreen,
    titleKey: 'safetyRecords.correctiveActions.formTitle',
    access: { moduleId: 'observations', permissions: ['actions.assign'] },
  },
};
