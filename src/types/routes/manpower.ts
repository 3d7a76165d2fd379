import type { ListManpowerParams } from '../../api/generated/lanyard.schemas';

export type ManpowerRoutes = {
  Manpower: { filters?: ListManpowerParams } | undefined;
};
