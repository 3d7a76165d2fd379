import i18next from 'i18next';
import { TaskPriority } from '../../api/generated/lanyard.schemas';
import type { Option } from '../../components/OptionPicker';
import { addDaysToDate } from '../../utils/dates';
import { createEnumOptions } from '../options';

/** The days that the server allows a task that is created without a due date. */
const DEFAULT_DUE_DAY_COUNTS: Record<TaskPriority, number> = { high: 1, medium: 7, low: 30 };

export function getDefaultDueDate(today: string, priority: TaskPriority): string {
  return addDaysToDate(today, DEFAULT_DUE_DAY_COUNTS[priority]);
}

export function listPriorityOptions(): Option<TaskPriority>[] {
  return createEnumOptions(TaskPriority, (priority) => i18next.t(`tasks.priority.${priority}`));
}
