import { z } from '@hono/zod-openapi';

export const TaskStatusSchema = z
  .enum(['open', 'in_progress', 'done', 'verified'])
  .openapi('TaskStatus');
export type TaskStatus = z.infer<typeof TaskStatusSchema>;

export const TaskPrioritySchema = z.enum(['low', 'medium', 'high']).openapi('TaskPriority');
export type TaskPriority = z.infer<typeof TaskPrioritySchema>;

export const TaskSourceSchema = z
  .enum(['manual', 'incident', 'inspection', 'observation'])
  .openapi('TaskSource');
export type TaskSource = z.infer<typeof TaskSourceSchema>;
