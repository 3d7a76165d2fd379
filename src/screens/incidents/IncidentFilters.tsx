import { useTranslation } from 'react-i18next';
import {
  IncidentStatus,
  InjuryClass,
  type ListIncidentsParams,
} from '../../api/generated/lanyard.schemas';
import { FilterPill } from '../../components/FilterPill';
import { Pill } from '../../components/Pill';
import { SearchField } from '../../components/TextField';
import {
  FilterRow,
  PeriodFilterPill,
  TogglePill,
} from '../../features/safety-records/FilterControls';
import {
  getSeverityLabel,
  getSeverityName,
  SCALE_LEVELS,
} from '../../features/safety-records/severity';
import type { ListFilters } from '../../features/safety-records/use-list-filters';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { listTierOptions, listTypeOptions } from './incident-labels';

export function IncidentFilters({
  params,
  searchFieldProps,
  changeFilters,
}: ListFilters<ListIncidentsParams>) {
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
      key: 'mine',
      value: params.mine,
      pill: (
        <TogglePill
          label={t('incidents.list.mine')}
          value={params.mine}
          onChange={(mine) => changeFilters({ mine })}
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
    {
      key: 'period',
      value: params.from ?? params.to,
      pill: <PeriodFilterPill period={params} onChange={changeFilters} />,
    },
    {
      key: 'site',
      value: params.siteId,
      pill: (
        <SiteFilterPill siteId={params.siteId} onChange={(siteId) => changeFilters({ siteId })} />
      ),
    },
  ];
  return (
    <>
      <SearchField {...searchFieldProps} placeholder={t('common.searchByTextOrNumber')} />
      <FilterRow pills={pills} />
    </>
  );
}
