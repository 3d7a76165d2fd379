import { useTranslation } from 'react-i18next';
import {
  HeightCheckState,
  PermitType,
  type ListPermitsParams,
} from '../../../api/generated/lanyard.schemas';
import { FilterPill } from '../../../components/FilterPill';
import { useHasPermission } from '../../../features/access';
import {
  createPeriodFilter,
  createSiteFilter,
  createToggleFilter,
} from '../../../features/filters/filter-definitions';
import { FilterRow, TogglePill } from '../../../features/filters/FilterControls';
import { createEnumOptions } from '../../../features/options';
import { PERMIT_TYPE_ICONS } from '../../../features/permits/permit-type-icons';

const FILTERS_BY_PHASE = {
  requested: { status: 'requested', state: undefined },
  approved: { status: 'approved', state: undefined },
  suspended: { status: undefined, state: 'suspended' },
  awaitingClosureConfirmation: { status: undefined, state: 'awaiting_closure_confirmation' },
  closed: { status: 'closed', state: undefined },
  rejected: { status: 'rejected', state: undefined },
} as const;

const PHASES = Object.keys(FILTERS_BY_PHASE) as (keyof typeof FILTERS_BY_PHASE)[];
const NO_PHASE = { status: undefined, state: undefined };

/** The state `live` and the status `active` match the same permits. */
export function isLiveFilter({ state, status }: ListPermitsParams): boolean {
  return state === 'live' || status === 'active';
}

interface PermitFilterRowProps {
  filters: ListPermitsParams;
  /** Receives only the filters that change. */
  onChange: (changes: ListPermitsParams) => void;
  /** Offers the state of the height check in place of the type. */
  isHeightList?: boolean;
}

export function PermitFilterRow({ filters, onChange, isHeightList }: PermitFilterRowProps) {
  const { t } = useTranslation();
  const canReadSite = useHasPermission('safetyRecords.read');
  const { type, heightCheckState } = filters;
  const filterState = { params: filters, changeFilters: onChange };
  const isLive = isLiveFilter(filters) || undefined;
  const phase = PHASES.find(
    (name) =>
      FILTERS_BY_PHASE[name].status === filters.status &&
      FILTERS_BY_PHASE[name].state === filters.state,
  );
  const phaseOptions = PHASES.map((value) => ({ value, label: t(`permits.phases.${value}`) }));
  const typeOptions = Object.values(PermitType).map((value) => ({
    value,
    label: t(`permits.types.${value}`),
    icon: PERMIT_TYPE_ICONS[value],
  }));
  const checkOptions = createEnumOptions(HeightCheckState, (value) =>
    t(`permits.height.states.${value}`),
  );

  const pills = [
    {
      key: 'live',
      value: isLive,
      pill: (
        <TogglePill
          label={t('permits.board.live')}
          value={isLive}
          onChange={(isOn) => onChange({ ...NO_PHASE, state: isOn && 'live' })}
        />
      ),
    },
    {
      key: 'check',
      value: heightCheckState,
      pill: (isHeightList || heightCheckState) && (
        <FilterPill
          label={t('permits.height.title')}
          options={checkOptions}
          value={heightCheckState}
          onChange={(value) => onChange({ heightCheckState: value })}
        />
      ),
    },
    {
      key: 'phase',
      value: phase,
      pill: (
        <FilterPill
          label={t('common.status')}
          options={phaseOptions}
          value={phase}
          onChange={(value) => onChange(value ? FILTERS_BY_PHASE[value] : NO_PHASE)}
        />
      ),
    },
    {
      key: 'type',
      value: type,
      pill: !isHeightList && (
        <FilterPill
          label={t('permits.board.type')}
          options={typeOptions}
          value={type}
          onChange={(value) => onChange({ type: value })}
        />
      ),
    },
    ...(canReadSite ? [createToggleFilter(filterState, 'mine', t('permits.board.mine'))] : []),
    createSiteFilter(filterState),
    createPeriodFilter(filterState),
  ];
  return <FilterRow pills={pills} />;
}
