import { useTranslation } from 'react-i18next';
import type { ListObservationsParams } from '../../api/generated/lanyard.schemas';
import { FilterPill } from '../../components/FilterPill';
import { SearchField } from '../../components/TextField';
import {
  FilterRow,
  PeriodFilterPill,
  TogglePill,
} from '../../features/safety-records/FilterControls';
import type { ListFilters } from '../../features/safety-records/use-list-filters';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { listCategoryOptions, listKindOptions } from './observation-labels';

export function ObservationFilters({
  params,
  searchFieldProps,
  changeFilters,
}: ListFilters<ListObservationsParams>) {
  const { t } = useTranslation();
  const actionOptions = [
    { value: false, label: t('observations.list.withoutAction') },
    { value: true, label: t('observations.list.withAction') },
  ];
  const pills = [
    {
      key: 'kind',
      value: params.kind,
      pill: (
        <FilterPill
          label={t('incidents.fields.type')}
          options={listKindOptions()}
          value={params.kind}
          onChange={(kind) => changeFilters({ kind })}
        />
      ),
    },
    {
      key: 'category',
      value: params.category,
      pill: (
        <FilterPill
          label={t('observations.fields.category')}
          options={listCategoryOptions()}
          value={params.category}
          onChange={(category) => changeFilters({ category })}
        />
      ),
    },
    {
      key: 'hasAction',
      value: params.hasAction,
      pill: (
        <FilterPill
          label={t('observations.list.action')}
          options={actionOptions}
          value={params.hasAction}
          onChange={(hasAction) => changeFilters({ hasAction })}
        />
      ),
    },
    {
      key: 'mine',
      value: params.mine,
      pill: (
        <TogglePill
          label={t('observations.list.mine')}
          value={params.mine}
          onChange={(mine) => changeFilters({ mine })}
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
      <SearchField {...searchFieldProps} placeholder={t('observations.list.search')} />
      <FilterRow pills={pills} />
    </>
  );
}
