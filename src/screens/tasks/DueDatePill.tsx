import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskFilters } from '../../api/tasks';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { useSheet } from '../../components/Sheet';
import { DateField } from '../../features/forms/DateFields';
import { useFormatters } from '../../features/use-formatters';
import { addDaysToDate } from '../../utils/dates';

type DateRange = Pick<TaskFilters, 'from' | 'to'>;

interface DateRangeProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

function usePresets() {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  return [
    { label: t('tasks.filters.anyDate'), from: undefined, to: undefined },
    { label: t('tasks.due.today'), from: today, to: today },
    { label: t('tasks.filters.nextDays', { days: 7 }), from: today, to: addDaysToDate(today, 6) },
    { label: t('tasks.filters.nextDays', { days: 30 }), from: today, to: addDaysToDate(today, 29) },
  ];
}

function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.from === right.from && left.to === right.to;
}

function DateRangeForm({ range, onChange }: DateRangeProps) {
  const { t } = useTranslation();
  const presets = usePresets();
  const [from, setFrom] = useState(range.from);
  const [to, setTo] = useState(range.to);
  return (
    <>
      <Row role="radiogroup" wrap>
        {presets.map(({ label, ...preset }) => (
          <Pill
            key={label}
            label={label}
            isSelected={isSameRange(preset, { from, to })}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
      <DateField
        label={t('tasks.filters.from')}
        value={from ?? ''}
        maximumDate={to}
        onChange={setFrom}
      />
      <DateField
        label={t('tasks.filters.to')}
        value={to ?? ''}
        minimumDate={from}
        onChange={setTo}
      />
      <Button label={t('tasks.filters.apply')} onPress={() => onChange({ from, to })} />
    </>
  );
}

export function DueDatePill({ range, onChange }: DateRangeProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openSheet = useSheet();
  const presets = usePresets();
  const { from, to } = range;

  function getLabel(): string {
    if (from && to) {
      const preset = presets.find((candidate) => isSameRange(candidate, range));
      return preset?.label ?? `${formatDate(from)} – ${formatDate(to)}`;
    }
    if (from) return t('tasks.filters.dueFrom', { date: formatDate(from) });
    return to ? t('tasks.filters.dueBy', { date: formatDate(to) }) : t('tasks.fields.dueDate');
  }

  async function pickRange() {
    const pickedRange = await openSheet<DateRange>(
      { title: t('tasks.fields.dueDate') },
      (close) => <DateRangeForm range={range} onChange={close} />,
    );
    if (pickedRange) onChange(pickedRange);
  }

  return (
    <Pill role="button" label={getLabel()} isSelected={Boolean(from ?? to)} onPress={pickRange} />
  );
}
