import type { PermitType } from '../../api/generated/lanyard.schemas';
import type { IconName } from '../../types/icon-name';

export const PERMIT_TYPE_ICONS: Record<PermitType, IconName> = {
  general: 'construct',
  hot_work: 'flame',
  work_at_height: 'arrow-up-circle',
  confined_space: 'contract',
};
