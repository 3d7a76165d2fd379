import { useTranslation } from 'react-i18next';
import {
  IncidentStatus,
  InjuryClass,
  type ListIncidentsParams,
} from '../../api/generated/lanyard.schemas';
import { FilterPill } from '../../components/FilterPill';
import { Pill } from '../../components/Pill';
import { FilterBar } from '../../features/safety-records/FilterBar';
import {
  getSeverityLabel,
  getSeverityName,
  SCALE_LEVELS,
} from '../../features/safety-records/severity';
import type { ListFilters } from '../../features/safety-records/use-list-filters';
import { listTierOptions, listTypeOptions } from './incident-labels';

export function IncidentFilters(filters: ListFilters<ListIncidentsParams>) {
  const { params, changeFilters } = filters;
  const { t } = useTranslation();
  const statusOptions = Object.values(IncidentStatus).map((value) => ({
    value,
    label: t(`incidents.statuses.${value}`),
  }));
  const severityOptions = SCALE_LEVELS.map((value) => ({
    value,
    label: getSeverityLabel(value),
    description: t(`incidents.severityDescriptions.${value}`),
  }));
  const injuryOptions = Object.values(InjuryClass).map((value) => ({
    value,
    label: t(`incidents.injuryClasses.${value}`),
  }));
  const pills = [
    {
      key: 'status',
      value: params.status,
      pill: (
        <FilterPill
          label={t('common.status')}
          options={statusOptions}
          value={params.status}
          onChange={(status) => changeFilters({ status })}
        />
      ),
    },
    {
      key: 'type',
      value: params.type,
      pill: (
        <FilterPill
          label={t('incidents.fields.type')}
          options={listTypeOptions()}
          value={params.type}
          onChange={(type) => changeFilters({ type })}
        />
      ),
    },
    {
      key: 'severity',
      value: params.severity,
      pill: (
        <FilterPill<number>
          label={t('incidents.fields.severity')}
          options={severityOptions}
          value={params.severity}
          onChange={(severity) => changeFilters({ severity })}
        />
      ),
    },
    {
      key: 'minSeverity',
      value: params.minSeverity,
      pill: params.minSeverity !== undefined && (
        <Pill
          role="checkbox"
          icon="close"
          isSelected
          label={t('incidents.severityFrom', { name: getSeverityName(params.minSeverity) })}
          onPress={() => changeFilters({ minSeverity: undefined })}
        />
      ),
    },
    {
      key: 'psmTier',
      value: params.psmTier,
      pill: (
        <FilterPill
          label={t('incidents.fields.tier')}
          options={listTierOptions()}
          value={params.psmTier}
          onChange={(psmTier) => changeFilters({ psmTier })}
        />
      ),
    },
    {
      key: 'injuryClass',
      value: params.injuryClass,
      pill: (
        <FilterPill
          label={t('incidents.fields.injuries')}
          options={injuryOptions}
          value={params.injuryClass}
          onChange={(injuryClass) => changeFilters({ injuryClass })}
        />
      ),
    },
  ];
  return (
    <FilterBar
      filters={filters}
      pills={pills}
      searchPlaceholder={t('common.searchByTextOrNumber')}
      mineLabel={t('incidents.list.mine')}
    />
  );
}
