import type { ListPermitsParams } from '../../api/generated/lanyard.schemas';

export type PermitRoutes = {
  PermitList: { filters?: ListPermitsParams } | undefined;
  PermitDetail: { id: string };
  PermitForm: undefined;
  HeightPermitList: undefined;
};
