import type { ScaffoldOption, ScaffoldState } from '../../api/generated/lanyard.schemas';
import type { OperationItem } from '../../outbox/use-outbox-items';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';

export const SCAFFOLD_STATE_STYLES: Record<ScaffoldState, { tone: Tone; icon: IconName }> = {
  in_date: { tone: 'success', icon: 'checkmark-circle' },
  inspection_due: { tone: 'warning', icon: 'time' },
  not_inspected: { tone: 'danger', icon: 'hand-left' },
  unsafe: { tone: 'danger', icon: 'close-circle' },
  dismantled: { tone: 'neutral', icon: 'remove-circle' },
};

/**
 * Brings a cached `scaffold` up to `currentTime`. An unsent red tag or dismantling applies at once.
 * An unsent green tag does not, because the server may hold a later red one.
 */
export function resolveScaffoldState(
  scaffold: ScaffoldOption,
  unsentItems: OperationItem<'inspectScaffold' | 'dismantleScaffold'>[],
  currentTime: number,
): ScaffoldOption {
  const ownItems = unsentItems.filter(({ args: [id] }) => id === scaffold.id);
  const isBeingDismantled = ownItems.some(
    (item) => item.operation === 'dismantleScaffold' && item.status !== 'failed',
  );
  if (scaffold.state === 'dismantled' || isBeingDismantled)
    return { ...scaffold, state: 'dismantled' };

  for (const item of ownItems) {
    if (item.operation === 'inspectScaffold' && item.args[1].result === 'red') {
      return { ...scaffold, state: 'unsafe', redReason: item.args[1].reason ?? null };
    }
  }
  const hasLapsed = scaffold.dueAt !== null && Date.parse(scaffold.dueAt) <= currentTime;
  return hasLapsed ? { ...scaffold, state: 'inspection_due' } : scaffold;
}
