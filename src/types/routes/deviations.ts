import type { ListDeviationsParams } from '../../api/generated/lanyard.schemas';

export type DeviationRoutes = {
  DeviationList: { filters?: ListDeviationsParams } | undefined;
  DeviationDetail: { id: string };
  DeviationForm: undefined;
  DeviationRenewal: { previousId: string };
};
