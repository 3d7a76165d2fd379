import { useTranslation } from 'react-i18next';
import {
  ManpowerShift,
  UserType,
  type ListManpowerParams,
} from '../../api/generated/lanyard.schemas';
import {
  createOptionFilter,
  createSiteFilter,
  createToggleFilter,
} from '../../features/filters/filter-definitions';
import {
  FilterRow,
  RemovablePill,
  TogglePill,
  type FilterDefinition,
} from '../../features/filters/FilterControls';
import type { ListFilters } from '../../features/filters/use-list-filters';
import { createEnumOptions } from '../../features/options';
import { useGetShiftName } from '../../features/team/ShiftTile';

export function ManpowerFilters({ filters }: { filters: ListFilters<ListManpowerParams> }) {
  const { t } = useTranslation();
  const getShiftName = useGetShiftName();
  const { params, changeFilters } = filters;
  const isTeamOnly = params.scope === 'team' || undefined;
  const typeOptions = createEnumOptions(UserType, (value) => t(`common.${value}`));
  const shiftOptions = createEnumOptions(ManpowerShift, getShiftName);

  /** A company or trade is chosen from its totals, so its pill only removes it. */
  function createGroupFilter(name: 'contractorCompany' | 'trade'): FilterDefinition {
    const value = params[name];
    const pill = value !== undefined && (
      <RemovablePill label={value} onRemove={() => changeFilters({ [name]: undefined })} />
    );
    return { key: name, value, pill };
  }

  const teamPill = (
    <TogglePill
      label={t('attendance.scopes.team')}
      value={isTeamOnly}
      onChange={(isOn) => changeFilters({ scope: isOn && 'team' })}
    />
  );
  const pills = [
    createGroupFilter('contractorCompany'),
    createGroupFilter('trade'),
    { key: 'scope', value: isTeamOnly, pill: teamPill },
    createToggleFilter(filters, 'onSite', t('manpower.onSite')),
    createOptionFilter(filters, 'shift', t('roster.shift'), shiftOptions),
    createOptionFilter(filters, 'type', t('headcount.type'), typeOptions),
    createSiteFilter(filters),
  ];
  return <FilterRow pills={pills} />;
}
