import type { ListObservationsParams } from '../../api/generated/lanyard.schemas';

export type ObservationRoutes = {
  ObservationList: { filters?: ListObservationsParams } | undefined;
  ObservationDetail: { id: string };
  ObservationForm: undefined;
  ObservationActionForm: { id: string };
};
