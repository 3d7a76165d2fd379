import type { ListIncidentsParams } from '../../api/generated/lanyard.schemas';

export type IncidentRoutes = {
  IncidentList: { filters?: ListIncidentsParams } | undefined;
  IncidentDetail: { id: string };
  IncidentForm: { description?: string } | undefined;
  IncidentFindings: { id: string };
  IncidentActionForm: { id: string };
  IncidentClosure: { id: string };
};
