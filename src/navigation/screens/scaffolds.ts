import { queryClient } from '../../api/query-client';
import { scaffoldOptionsQueryOptions } from '../../api/scaffolds';
import type { AccessRule } from '../../modules';
import { ScaffoldDetailScreen } from '../../screens/scaffolds/ScaffoldDetailScreen';
import { ScaffoldEditScreen } from '../../screens/scaffolds/ScaffoldEditScreen';
import { ScaffoldFormScreen } from '../../screens/scaffolds/ScaffoldFormScreen';
import { ScaffoldInspectionScreen } from '../../screens/scaffolds/ScaffoldInspectionScreen';
import { ScaffoldLabelScreen } from '../../screens/scaffolds/ScaffoldLabelScreen';
import { ScaffoldListScreen } from '../../screens/scaffolds/ScaffoldListScreen';
import type { ScaffoldRoutes } from '../../types/routes/scaffolds';
import type { ScreenMap } from '../screen-map';

const readAccess: AccessRule = { moduleId: 'scaffolds' };
const inspectAccess: AccessRule = { moduleId: 'scaffolds', permissions: ['scaffolds.inspect'] };

export const scaffoldScreens: ScreenMap<ScaffoldRoutes> = {
  ScaffoldList: {
    component: ScaffoldListScreen,
    titleKey: 'modules.scaffolds',
    prefetch: () => queryClient.prefetchQuery(scaffoldOptionsQueryOptions),
  },
  ScaffoldDetail: {
    component: ScaffoldDetailScreen,
    titleKey: 'scaffolds.scaffold',
    access: readAccess,
  },
  ScaffoldForm: {
    component: ScaffoldFormScreen,
    titleKey: 'scaffolds.registerTitle',
    access: inspectAccess,
  },
  ScaffoldEdit: {
    component: ScaffoldEditScreen,
    titleKey: 'scaffolds.editTitle',
    access: inspectAccess,
  },
  ScaffoldInspection: {
    component: ScaffoldInspectionScreen,
    titleKey: 'scaffolds.inspect',
    access: inspectAccess,
  },
  ScaffoldLabel: {
    component: ScaffoldLabelScreen,
    titleKey: 'scaffolds.label',
    access: readAccess,
  },
};
