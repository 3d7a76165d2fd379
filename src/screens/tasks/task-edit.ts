import i18next from 'i18next';
import { z } from 'zod';
import type { TaskEdit } from '../../api/generated/lanyard.schemas';
import { OptionalTextSchema } from '../../features/forms/field-schemas';
import type { LocalTask } from './local-task';
import { TaskFieldsSchema, type TaskFields } from './task-fields';

export type TaskFieldName = keyof TaskFields;

/** Whose value a field keeps when two users changed it. Only text can keep both. */
export type Resolution = 'mine' | 'theirs' | 'both';
export type Resolutions = Partial<Record<TaskFieldName, Resolution>>;

const FIELD_NAMES = TaskFieldsSchema.keyof().options;

/** `base` is the task as the user saw it. The draft keeps it, so a later edit by another is noticed. */
const TaskEditValuesSchema = TaskFieldsSchema.extend({
  reason: OptionalTextSchema,
  base: TaskFieldsSchema.extend({ version: z.number() }),
});

export type TaskEditValues = z.infer<typeof TaskEditValuesSchema>;

export function createTaskEditSchema({ corrective }: Pick<LocalTask, 'corrective'>) {
  return TaskEditValuesSchema.refine(
    ({ dueDate, base, reason }) => !corrective || dueDate === base.dueDate || reason !== '',
    { path: ['reason'], error: () => i18next.t('tasks.errors.TASK_REASON_REQUIRED') },
  );
}

export function createEditValues(task: LocalTask): TaskEditValues {
  const { title, description, priority, dueDate, version } = task;
  const fields = { title, description, priority, dueDate, assigneeId: task.assignee.id };
  return { ...fields, reason: '', base: { ...fields, version } };
}

function listChangedFields(base: TaskFields, fields: TaskFields): TaskFieldName[] {
  return FIELD_NAMES.filter((name) => fields[name] !== base[name]);
}

/** The request holds only the changed fields, so it leaves the others as the server has them. */
export function buildTaskEdit(values: TaskEditValues): TaskEdit {
  const changedFields = listChangedFields(values.base, values);
  return {
    ...Object.fromEntries(changedFields.map((name) => [name, values[name]])),
    ...(changedFields.includes('dueDate') && values.reason && { reason: values.reason }),
    version: values.base.version,
  };
}

/** The fields that the user and `latest` both changed, to different values. */
export function listConflictingFields(values: TaskEditValues, latest: TaskFields): TaskFieldName[] {
  const theirFields = listChangedFields(values.base, latest);
  return listChangedFields(values.base, values).filter(
    (name) => theirFields.includes(name) && values[name] !== latest[name],
  );
}

/** Applies the user's changes to `latest`, and settles each conflict by `resolutions`. */
export function mergeEditValues(
  values: TaskEditValues,
  latest: TaskEditValues,
  resolutions: Resolutions,
): TaskEditValues {
  const keptEntries = listChangedFields(values.base, values)
    .filter((name) => resolutions[name] !== 'theirs')
    .map((name) => [
      name,
      resolutions[name] === 'both' ? `${latest[name]}\n\n${values[name]}` : values[name],
    ]);
  return { ...latest, ...Object.fromEntries(keptEntries), reason: values.reason };
}
