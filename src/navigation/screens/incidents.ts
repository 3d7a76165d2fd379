import { IncidentActionScreen } from '../../screens/incidents/IncidentActionScreen';
import { IncidentClosureScreen } from '../../screens/incidents/IncidentClosureScreen';
import { IncidentDetailScreen } from '../../screens/incidents/IncidentDetailScreen';
import { IncidentFindingsScreen } from '../../screens/incidents/IncidentFindingsScreen';
import { IncidentFormScreen } from '../../screens/incidents/IncidentFormScreen';
import { IncidentListScreen } from '../../screens/incidents/IncidentListScreen';
import type { IncidentRoutes } from '../../types/routes/incidents';
import type { ScreenMap } from '../screen-map';

const investigatorAccess = {
  moduleId: 'incidents',
  permissions: ['incidents.investigate'],
} as const;

export const incidentScreens: ScreenMap<IncidentRoutes> = {
  IncidentList: { component: IncidentListScreen, titleKey: 'modules.incidents' },
  IncidentDetail: {
    component: IncidentDetailScreen,
    titleKey: 'incidents.title',
    access: { moduleId: 'incidents' },
  },
  IncidentForm: {
    component: IncidentFormScreen,
    titleKey: 'incidents.report',
    access: { moduleId: 'incidents', permissions: ['incidents.report'] },
  },
  IncidentFindings: {
    component: IncidentFindingsScreen,
    titleKey: 'incidents.detail.findings',
    access: investigatorAccess,
  },
  IncidentActionForm: {
    component: IncidentActionScreen,
    titleKey: 'safetyRecords.correctiveActions.formTitle',
    access: investigatorAccess,
  },
  IncidentClosure: {
    component: IncidentClosureScreen,
    titleKey: 'incidents.closure.title',
    access: investigatorAccess,
  },
};
