import { useTranslation } from 'react-i18next';
import {
  IncidentStatus,
  InjuryClass,
  type ListIncidentsParams,
} from '../../api/generated/lanyard.schemas';
import { useHasPermission } from '../../features/access';
import { createOptionFilter } from '../../features/filters/filter-definitions';
import { FilterBar } from '../../features/filters/FilterBar';
import { RemovablePill } from '../../features/filters/FilterControls';
import type { ListFilters } from '../../features/filters/use-list-filters';
import { createEnumOptions } from '../../features/options';
import {
  getSeverityLabel,
  getSeverityName,
  SCALE_LEVELS,
} from '../../features/safety-records/severity';
import { listTierOptions, listTypeOptions } from './incident-labels';

export function IncidentFilters(filters: ListFilters<ListIncidentsParams>) {
  const { params, changeFilters } = filters;
  const { t } = useTranslation();
  const canInvestigate = useHasPermission('incidents.investigate');
  const canReadRates = useHasPermission('dashboards.read');
  const statusOptions = createEnumOptions(IncidentStatus, (value) =>
    t(`incidents.statuses.${value}`),
  );
  const severityOptions = SCALE_LEVELS.map((value) => ({
    value,
    label: getSeverityLabel(value),
    description: t(`incidents.severityDescriptions.${value}`),
  }));
  const injuryOptions = createEnumOptions(InjuryClass, (value) =>
    t(`incidents.injuryClasses.${value}`),
  );
  const pills = [
    createOptionFilter(filters, 'status', t('common.status'), statusOptions),
    createOptionFilter(filters, 'type', t('safetyRecords.type'), listTypeOptions()),
    createOptionFilter(filters, 'severity', t('incidents.fields.severity'), severityOptions),
    {
      key: 'minSeverity',
      value: params.minSeverity,
      pill: params.minSeverity !== undefined && (
        <RemovablePill
          label={t('incidents.severityFrom', { name: getSeverityName(params.minSeverity) })}
          onRemove={() => changeFilters({ minSeverity: undefined })}
        />
      ),
    },
    createOptionFilter(filters, 'psmTier', t('incidents.fields.tier'), listTierOptions()),
    createOptionFilter(filters, 'injuryClass', t('incidents.fields.injuries'), injuryOptions),
  ];
  return (
    <FilterBar
      filters={filters}
      pills={pills.filter(({ key }) => key !== 'injuryClass' || canInvestigate || canReadRates)}
      searchPlaceholder={t('common.searchByTextOrNumber')}
      mineLabel={t('incidents.list.mine')}
    />
  );
}
