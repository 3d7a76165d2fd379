import { createChecklistsQueryOptions } from '../../api/inspections';
import { queryClient } from '../../api/query-client';
import type { AccessRule } from '../../modules';
import { InspectionFormScreen } from '../../screens/inspections/answering/InspectionFormScreen';
import { InspectionResubmitScreen } from '../../screens/inspections/answering/InspectionResubmitScreen';
import { ChecklistDetailScreen } from '../../screens/inspections/checklists/ChecklistDetailScreen';
import { ChecklistFormScreen } from '../../screens/inspections/checklists/ChecklistFormScreen';
import { ChecklistListScreen } from '../../screens/inspections/checklists/ChecklistListScreen';
import { InspectionDetailScreen } from '../../screens/inspections/InspectionDetailScreen';
import { InspectionListScreen } from '../../screens/inspections/InspectionListScreen';
import { InspectionStartScreen } from '../../screens/inspections/InspectionStartScreen';
import { ScheduleFormScreen } from '../../screens/inspections/schedules/ScheduleFormScreen';
import { ScheduleListScreen } from '../../screens/inspections/schedules/ScheduleListScreen';
import type { InspectionRoutes } from '../../types/routes/inspections';
import type { ScreenMap } from '../screen-map';

const readAccess: AccessRule = { moduleId: 'inspections' };
const runAccess: AccessRule = { moduleId: 'inspections', permissions: ['inspections.run'] };
const editAccess: AccessRule = { moduleId: 'inspections', permissions: ['checklists.edit'] };

export const inspectionScreens: ScreenMap<InspectionRoutes> = {
  InspectionList: { component: InspectionListScreen, titleKey: 'modules.inspections' },
  InspectionDetail: {
    component: InspectionDetailScreen,
    titleKey: 'inspections.inspection',
    access: readAccess,
  },
  InspectionStart: {
    component: InspectionStartScreen,
    titleKey: 'inspections.new',
    access: runAccess,
    prefetch: () => queryClient.prefetchQuery(createChecklistsQueryOptions()),
  },
  InspectionForm: {
    component: InspectionFormScreen,
    titleKey: 'inspections.inspection',
    access: runAccess,
  },
  InspectionResubmit: {
    component: InspectionResubmitScreen,
    titleKey: 'inspections.inspection',
    access: runAccess,
  },
  ChecklistList: {
    component: ChecklistListScreen,
    titleKey: 'inspections.checklists.title',
    access: readAccess,
  },
  ChecklistDetail: {
    component: ChecklistDetailScreen,
    titleKey: 'inspections.checklist',
    access: readAccess,
  },
  ChecklistForm: {
    component: ChecklistFormScreen,
    titleKey: 'inspections.checklists.new',
    access: editAccess,
  },
  InspectionScheduleList: {
    component: ScheduleListScreen,
    titleKey: 'inspections.schedules.title',
    access: readAccess,
  },
  InspectionScheduleForm: {
    component: ScheduleFormScreen,
    titleKey: 'inspections.schedules.new',
    access: editAccess,
  },
};
