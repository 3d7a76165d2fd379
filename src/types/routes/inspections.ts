import type {
  ChecklistTemplate,
  InspectionSchedule,
  ListInspectionsParams,
} from '../../api/generated/lanyard.schemas';

export type InspectionRoutes = {
  InspectionList: { filters?: ListInspectionsParams } | undefined;
  InspectionDetail: { id: string };
  InspectionStart: { templateId?: string; siteId?: string } | undefined;
  /** A draft stores these parameters, so it keeps `template` as it was at the start. */
  InspectionForm: { id: string; siteId: string; location: string; template: ChecklistTemplate };
  InspectionResubmit: { id: string };
  ChecklistList: undefined;
  ChecklistDetail: { id: string };
  /** Edits the checklist `id`, or starts a new one from it when `isCopy` is set. */
  ChecklistForm: { id: string; isCopy?: boolean } | undefined;
  InspectionScheduleList: undefined;
  InspectionScheduleForm:
    { templateId?: string; siteId?: string; schedule?: InspectionSchedule } | undefined;
};
