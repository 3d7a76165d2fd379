import type { ListInspectionsParams } from '../../api/generated/lanyard.schemas';

export type InspectionRoutes = {
  InspectionList: { filters?: ListInspectionsParams } | undefined;
  InspectionDetail: { id: string };
  InspectionStart: { templateId?: string; siteId?: string } | undefined;
};
