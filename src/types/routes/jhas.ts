import type { JhaStep } from '../../api/generated/lanyard.schemas';

export type JhaRoutes = {
  JhaList: undefined;
  JhaDetail: { id: string };
  JhaForm: { job?: string; steps?: JhaStep[] } | undefined;
  JhaEdit: { id: string };
};
