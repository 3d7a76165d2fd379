import type { ListPermitsParams, PermitType } from '../../api/generated/lanyard.schemas';

export type PermitRoutes = {
  PermitList: { filters?: ListPermitsParams } | undefined;
  PermitDetail: { id: string };
  PermitForm: { type?: PermitType; sourcePermitId?: string } | undefined;
  PermitAmendment: { id: string };
  PermitClosure: { id: string };
  GasTestForm: { id: string };
  HeightCheckForm: { id: string };
  HeightPermitList: undefined;
};
