import { useTranslation } from 'react-i18next';
import type { ScaffoldOption } from '../../api/generated/lanyard.schemas';
import { useScaffoldOptionsQuery } from '../../api/scaffolds';
import type { Option } from '../../components/OptionPicker';
import { useOperationItems } from '../../outbox/use-outbox-items';
import { useCurrentTime } from '../use-formatters';
import { resolveScaffoldState, SCAFFOLD_STATE_STYLES } from './scaffold-state';

/** The prefetched scaffolds of the user's sites, each in its state at this moment. */
export function useCurrentScaffolds() {
  const { data, dataUpdatedAt } = useScaffoldOptionsQuery();
  const unsentItems = useOperationItems(['inspectScaffold', 'dismantleScaffold']);
  const currentTime = useCurrentTime();
  const options = data?.items ?? [];

  /** The state of a `scaffold` that another query fetched at `fetchedAt`. The later copy wins. */
  function resolveScaffold(scaffold: ScaffoldOption, fetchedAt: number): ScaffoldOption {
    const laterCopy =
      dataUpdatedAt > fetchedAt ? options.find(({ id }) => id === scaffold.id) : undefined;
    return resolveScaffoldState(laterCopy ?? scaffold, unsentItems, currentTime);
  }

  const scaffolds = options.map((option) => resolveScaffoldState(option, unsentItems, currentTime));
  return { scaffolds, resolveScaffold };
}

/** The scaffolds of `siteId` for a picker. One that a permit may not use is disabled and says why. */
export function useScaffoldOptions(siteId: string): Option<string>[] {
  const { t } = useTranslation();
  return useCurrentScaffolds()
    .scaffolds.filter((scaffold) => scaffold.siteId === siteId)
    .map(({ id, tag, location, state, redReason }) => {
      const isUsable = state === 'in_date';
      const details = state === 'unsafe' ? redReason : location;
      return {
        ...SCAFFOLD_STATE_STYLES[state],
        value: id,
        label: tag,
        description: [t(`scaffolds.state.${state}`), details].filter(Boolean).join(' · '),
        descriptionColor: isUsable ? 'secondary' : 'danger',
        disabled: !isUsable,
      };
    });
}
