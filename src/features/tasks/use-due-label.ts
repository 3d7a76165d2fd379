import { useTranslation } from 'react-i18next';
import type { SourceTask } from '../../api/generated/lanyard.schemas';
import type { ColorName } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';
import { countDaysBetween } from '../../utils/dates';
import { useFormatters } from '../use-formatters';

/** Beyond this, the name of a weekday is ambiguous. */
const MAX_WEEKDAY_OFFSET = 6;

interface DueLabel {
  label: string;
  icon: IconName;
  color: ColorName;
  isOverdue: boolean;
}

export function isTaskUnfinished({ status }: Pick<SourceTask, 'status'>): boolean {
  return status === 'open' || status === 'in_progress';
}

/** Words the due date from today's date, because a cached task's `overdue` can be days old. */
export function useDueLabel(task: Pick<SourceTask, 'status' | 'dueDate'>): DueLabel {
  const { t } = useTranslation();
  const { getToday, formatDate, formatDateWithPattern } = useFormatters();
  const dayOffset = countDaysBetween(getToday(), task.dueDate);
  const plainLabel = { icon: 'calendar-outline', color: 'secondary', isOverdue: false } as const;

  if (!isTaskUnfinished(task) || dayOffset > MAX_WEEKDAY_OFFSET) {
    return { ...plainLabel, label: t('tasks.due.onDate', { date: formatDate(task.dueDate) }) };
  }
  if (dayOffset < 0) {
    const label = t('tasks.due.overdue', { count: -dayOffset });
    return { label, icon: 'alert-circle', color: 'danger', isOverdue: true };
  }
  if (dayOffset === 0) {
    return { label: t('tasks.due.today'), icon: 'time', color: 'accent', isOverdue: false };
  }
  if (dayOffset === 1) return { ...plainLabel, label: t('tasks.due.tomorrow') };
  return {
    ...plainLabel,
    label: formatDateWithPattern(task.dueDate, t('tasks.due.weekdayPattern')),
  };
}
