import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPill } from '../../components/FilterPill';
import { Pill, PillRow } from '../../components/Pill';
import { addDaysToDate } from '../../utils/dates';
import { useFormatters } from '../use-formatters';

const PERIOD_DAY_COUNTS = [7, 30, 90, 365];
/** The option value of a range that is none of PERIOD_DAY_COUNTS, such as a dashboard's month. */
const CUSTOM_PERIOD = 0;

interface Period {
  from?: string;
  to?: string;
}

export function PeriodFilterPill({
  period: { from, to },
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}) {
  const { t } = useTranslation();
  const { getToday, formatDate } = useFormatters();
  const getStartDate = (dayCount: number) => addDaysToDate(getToday(), 1 - dayCount);
  const options = PERIOD_DAY_COUNTS.map((days) => ({
    value: days,
    label: t('incidents.period.lastDays', { days }),
  }));

  function describeRange(): string | undefined {
    if (from && to) return `${formatDate(from)} – ${formatDate(to)}`;
    if (from) return t('incidents.period.from', { date: formatDate(from) });
    return to && t('incidents.period.to', { date: formatDate(to) });
  }

  function changePeriod(dayCount: number | undefined) {
    if (dayCount === CUSTOM_PERIOD) return;
    onChange({ from: dayCount === undefined ? undefined : getStartDate(dayCount), to: undefined });
  }

  const presetDayCount = PERIOD_DAY_COUNTS.find(
    (dayCount) => !to && from === getStartDate(dayCount),
  );
  const customLabel = presetDayCount === undefined && describeRange();
  return (
    <FilterPill
      icon="calendar-outline"
      label={t('incidents.period.label')}
      options={customLabel ? [{ value: CUSTOM_PERIOD, label: customLabel }, ...options] : options}
      value={customLabel ? CUSTOM_PERIOD : presetDayCount}
      onChange={changePeriod}
    />
  );
}

interface TogglePillProps {
  label: string;
  value: boolean | undefined;
  onChange: (value: true | undefined) => void;
}

export function TogglePill({ label, value, onChange }: TogglePillProps) {
  return (
    <Pill
      role="checkbox"
      label={label}
      isSelected={value === true}
      onPress={() => onChange(value ? undefined : true)}
    />
  );
}

interface FilterRowProps {
  /** Each pill with the value of its filter, which is undefined while it is off. */
  pills: { key: string; value: unknown; pill: ReactNode }[];
}

/** Puts the applied filters first, so that none narrows the list from beyond the screen's edge. */
export function FilterRow({ pills }: FilterRowProps) {
  const appliedPills = pills.filter(({ value }) => value !== undefined);
  const otherPills = pills.filter(({ value }) => value === undefined);
  return (
    // A new key scrolls the row back to its start.
    <PillRow key={appliedPills.length}>
      {[...appliedPills, ...otherPills].map(({ key, pill }) => (
        <Fragment key={key}>{pill}</Fragment>
      ))}
    </PillRow>
  );
}
