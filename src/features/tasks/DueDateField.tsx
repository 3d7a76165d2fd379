import { useTranslation } from 'react-i18next';
import type { TaskPriority } from '../../api/generated/lanyard.schemas';
import { DateField } from '../forms/DateFields';
import { useFormatters } from '../use-formatters';
import { getDefaultDueDate } from './priority';

interface DueDateFieldProps {
  priority: TaskPriority;
  /** Empty or null while the date follows `priority`. */
  value: string | null;
  onChange: (dueDate: string) => void;
}

/** The due date of a task that is about to be created. */
export function DueDateField({ priority, value, onChange }: DueDateFieldProps) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  return (
    <DateField
      label={t('tasks.fields.dueDate')}
      hint={value ? undefined : t('tasks.form.dueDateHint')}
      value={value || getDefaultDueDate(today, priority)}
      minimumDate={today}
      onChange={onChange}
    />
  );
}
