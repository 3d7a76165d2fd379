import { useTranslation } from 'react-i18next';
import { DateRangePill, type DateRange } from '../../features/filters/DateRangePill';
import { useFormatters } from '../../features/use-formatters';
import { addDaysToDate } from '../../utils/dates';

const PRESET_DAY_COUNTS = [7, 30];

interface DueDatePillProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DueDatePill({ range, onChange }: DueDatePillProps) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const presets = [
    { label: t('tasks.due.today'), from: today, to: today },
    ...PRESET_DAY_COUNTS.map((days) => ({
      label: t('tasks.filters.nextDays', { days }),
      from: today,
      to: addDaysToDate(today, days - 1),
    })),
  ];
  return (
    <DateRangePill
      label={t('tasks.fields.dueDate')}
      range={range}
      presets={presets}
      onChange={onChange}
    />
  );
}
