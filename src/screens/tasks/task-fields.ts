import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TaskPriority } from '../../api/generated/lanyard.schemas';
import type { Option } from '../../components/OptionPicker';
import { NameSchema, OptionalTextSchema } from '../../features/forms/field-schemas';

/** The fields that both the create form and the edit form have. */
export const TaskFieldsSchema = z.object({
  title: NameSchema,
  description: OptionalTextSchema,
  assigneeId: z.string(),
  priority: z.enum(TaskPriority),
  dueDate: z.string(),
});

export type TaskFields = z.infer<typeof TaskFieldsSchema>;

export function usePriorityOptions(): Option<TaskPriority>[] {
  const { t } = useTranslation();
  return Object.values(TaskPriority).map((value) => ({
    value,
    label: t(`tasks.priority.${value}`),
  }));
}
