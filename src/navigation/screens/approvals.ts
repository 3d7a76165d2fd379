import { ApprovalsScreen } from '../../screens/approvals/ApprovalsScreen';
import type { ApprovalRoutes } from '../../types/routes/approvals';
import type { ScreenMap } from '../screen-map';

export const approvalScreens: ScreenMap<ApprovalRoutes> = {
  Approvals: { component: ApprovalsScreen, titleKey: 'modules.approvals' },
};
