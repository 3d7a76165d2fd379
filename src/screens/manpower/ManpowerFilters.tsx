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

interface ManpowerFiltersProps {
  filters: ListManpowerParams;
  onChange: (changes: ListManpowerParams) => void;
}

export function ManpowerFilters({ filters, onChange }: ManpowerFiltersProps) {
  const { t } = useTranslation();
  const { scope, onSite, contractorCompany, trade } = filters;
  const typeOptions = createEnumOptions(UserType, (value) => t(`common.${value}`));
  const shiftOptions = Object.values(ManpowerShift).map((shift) => ({
    value: shift,
    label: shift === 'off' ? t('manpower.off') : t('common.shift', { shift }),
  }));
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
        label={t('manpower.myTeam')}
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
        label={t('manpower.shift')}
        options={shiftOptions}
        value={filters.shift}
        onChange={(shift) => onChange({ shift })}
      />
      <FilterPill
        label={t('manpower.type')}
        options={typeOptions}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      <SiteFilterPill siteId={filters.siteId} onChange={(siteId) => onChange({ siteId })} />
    </PillRow>
  );
}
