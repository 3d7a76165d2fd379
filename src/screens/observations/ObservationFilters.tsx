import { useTranslation } from 'react-i18next';
import type { ListObservationsParams } from '../../api/generated/lanyard.schemas';
import { createOptionFilter } from '../../features/filters/filter-definitions';
import { FilterBar } from '../../features/filters/FilterBar';
import type { ListFilters } from '../../features/filters/use-list-filters';
import { listCategoryOptions, listKindOptions } from './observation-labels';

export function ObservationFilters(filters: ListFilters<ListObservationsParams>) {
  const { t } = useTranslation();
  const actionOptions = [
    { value: false, label: t('observations.list.withoutAction') },
    { value: true, label: t('observations.list.withAction') },
  ];
  const pills = [
    createOptionFilter(filters, 'kind', t('safetyRecords.type'), listKindOptions()),
    createOptionFilter(
      filters,
      'category',
      t('observations.fields.category'),
      listCategoryOptions(),
    ),
    createOptionFilter(filters, 'hasAction', t('observations.list.action'), actionOptions),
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
