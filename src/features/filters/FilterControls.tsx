import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, PillRow } from '../../components/Pill';
import { addDaysToDate } from '../../utils/dates';
import { useFormatters } from '../use-formatters';
import { DateRangePill, type DateRange } from './DateRangePill';

const PERIOD_DAY_COUNTS = [7, 30, 90, 365];

interface PeriodFilterPillProps {
  period: DateRange;
  onChange: (period: DateRange) => void;
}

export function PeriodFilterPill({ period, onChange }: PeriodFilterPillProps) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const presets = [
    { label: t('time.today'), from: today, to: today },
    ...PERIOD_DAY_COUNTS.map((days) => ({
      label: t('period.lastDays', { days }),
      from: addDaysToDate(today, 1 - days),
    })),
  ];
  return (
    <DateRangePill label={t('period.label')} range={period} presets={presets} onChange={onChange} />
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

/** An applied filter that has no picker, such as one that came with a link. A tap removes it. */
export function RemovablePill({ label, onRemove }: { label: string; onRemove: () => void }) {
  return <Pill role="checkbox" icon="close" label={label} isSelected onPress={onRemove} />;
}

export interface FilterDefinition {
  key: string;
  /** Undefined while the filter is off. */
  value: unknown;
  pill: ReactNode;
}

/** Puts the applied filters first, so that none narrows the list from beyond the screen's edge. */
export function FilterRow({ pills }: { pills: FilterDefinition[] }) {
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
