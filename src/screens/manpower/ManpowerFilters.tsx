import { useTranslation } from 'react-i18next';
import {
  ManpowerShift,
  UserType,
  type ListManpowerParams,
} from '../../api/generated/lanyard.schemas';
import { FilterPill } from '../../components/FilterPill';
import { Pill, PillRow } from '../../components/Pill';
import { createEnumOptions } from '../../features/options';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { useGetShiftName } from '../../features/team/ShiftTile';

interface ManpowerFiltersProps {
  filters: ListManpowerParams;
  onChange: (changes: ListManpowerParams) => void;
}

export function ManpowerFilters({ filters, onChange }: ManpowerFiltersProps) {
  const { t } = useTranslation();
  const getShiftName = useGetShiftName();
  const { scope, onSite, contractorCompany, trade } = filters;
  const typeOptions = createEnumOptions(UserType, (value) => t(`common.${value}`));
  const shiftOptions = createEnumOptions(ManpowerShift, getShiftName);
  return (
    <PillRow>
      {contractorCompany !== undefined && (
        <Pill
          role="checkbox"
          icon="close"
          isSelected
          label={contractorCompany}
          onPress={() => onChange({ contractorCompany: undefined })}
        />
      )}
      {trade !== undefined && (
        <Pill
          role="checkbox"
          icon="close"
          isSelected
          label={trade}
          onPress={() => onChange({ trade: undefined })}
        />
      )}
      <Pill
        role="checkbox"
        label={t('attendance.scopes.team')}
        isSelected={scope === 'team'}
        onPress={() => onChange({ scope: scope === 'team' ? undefined : 'team' })}
      />
      <Pill
        role="checkbox"
        label={t('manpower.onSite')}
        isSelected={onSite === true}
        onPress={() => onChange({ onSite: onSite ? undefined : true })}
      />
      <FilterPill
        label={t('roster.shift')}
        options={shiftOptions}
        value={filters.shift}
        onChange={(shift) => onChange({ shift })}
      />
      <FilterPill
        label={t('headcount.type')}
        options={typeOptions}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      <SiteFilterPill siteId={filters.siteId} onChange={(siteId) => onChange({ siteId })} />
    </PillRow>
  );
}
