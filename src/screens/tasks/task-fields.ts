import { z } from 'zod';
import { TaskPriority } from '../../api/generated/lanyard.schemas';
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
