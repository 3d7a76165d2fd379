import type { DeviationApprover } from '../../api/generated/lanyard.schemas';
import type { Option } from '../../components/OptionPicker';

export function listApproverOptions(
  approvers: DeviationApprover[],
  siteId: string,
): Option<string>[] {
  return approvers
    .filter(({ siteIds }) => siteIds.includes(siteId))
    .map(({ id, displayName, trade }) => ({
      value: id,
      label: displayName,
      description: trade ?? undefined,
      hasAvatar: true,
    }));
}
