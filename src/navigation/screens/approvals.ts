import type { ApprovalRoutes } from '../../types/routes/approvals';
import type { ScreenMap } from '../screen-map';

export const approvalScreens: Partial<ScreenMap<ApprovalRoutes>> = {};
