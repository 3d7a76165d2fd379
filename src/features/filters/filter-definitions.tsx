import { FilterPill } from '../../components/FilterPill';
import type { Option } from '../../components/OptionPicker';
import { SiteFilterPill } from '../sites/SiteFilterPill';
import type { DateRange } from './DateRangePill';
import { PeriodFilterPill, TogglePill, type FilterDefinition } from './FilterControls';

/** The part of the result of `useListFilters` that a pill reads and changes. */
interface FilterState<Filters> {
  params: Partial<Filters>;
  changeFilters: (changes: Partial<Filters>) => void;
}

export function createOptionFilter<Filters, Name extends keyof Filters & string>(
  { params, changeFilters }: FilterState<Filters>,
  name: Name,
  label: string,
  options: Option<Filters[Name]>[],
): FilterDefinition {
  function changeValue(newValue: Filters[Name] | undefined) {
    const changes: Partial<Filters> = {};
    changes[name] = newValue;
    changeFilters(changes);
  }

  const value = params[name];
  const pill = (
    <FilterPill<Filters[Name]>
      label={label}
      options={options}
      value={value}
      onChange={changeValue}
    />
  );
  return { key: name, value, pill };
}

export function createToggleFilter<Name extends string>(
  { params, changeFilters }: NoInfer<FilterState<Record<Name, boolean>>>,
  name: Name,
  label: string,
): FilterDefinition {
  function changeValue(newValue: true | undefined) {
    const changes: Partial<Record<Name, boolean>> = {};
    changes[name] = newValue;
    changeFilters(changes);
  }

  const value = params[name];
  return {
    key: name,
    value,
    pill: <TogglePill label={label} value={value} onChange={changeValue} />,
  };
}

export function createPeriodFilter({
  params,
  changeFilters,
}: FilterState<DateRange>): FilterDefinition {
  const pill = <PeriodFilterPill period={params} onChange={changeFilters} />;
  return { key: 'period', value: params.from ?? params.to, pill };
}

export function createSiteFilter({
  params,
  changeFilters,
}: FilterState<{ siteId: string }>): FilterDefinition {
  const pill = (
    <SiteFilterPill siteId={params.siteId} onChange={(siteId) => changeFilters({ siteId })} />
  );
  return { key: 'siteId', value: params.siteId, pill };
}
