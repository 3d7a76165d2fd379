import { useTranslation } from 'react-i18next';
import type { ListObservationsParams } from '../../api/generated/lanyard.schemas';
import { FilterPill } from '../../components/FilterPill';
import { FilterBar } from '../../features/safety-records/FilterBar';
import type { ListFilters } from '../../features/safety-records/use-list-filters';
import { listCategoryOptions, listKindOptions } from './observation-labels';

export function ObservationFilters(filters: ListFilters<ListObservationsParams>) {
  const { params, changeFilters } = filters;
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
  ];
  return (
    <FilterBar
      filters={filters}
      pills={pills}
      searchPlaceholder={t('observations.list.search')}
      mineLabel={t('observations.list.mine')}
    />
  );
}
