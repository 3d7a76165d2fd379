import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OperationArguments } from '../../api/operations';
import { FormDateField } from '../../features/forms/DateFields';
import { FormChipField, FormSelectField, FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { QueryGate } from '../../features/queries/QueryScreen';
import { listPriorityOptions } from '../../features/tasks/priority';
import { useFormatters } from '../../features/use-formatters';
import { useUserOptions } from '../../features/users/use-user-options';
import type { ScreenProps } from '../../types/routes';
import { EditConflictReview } from './EditConflictReview';
import type { LocalTask } from './local-task';
import {
  buildTaskEdit,
  createEditValues,
  createTaskEditSchema,
  type TaskEditValues,
} from './task-edit';
import { getTaskRequestOptions, useTask } from './use-task';

function EditForm({ task, isFailedItem }: { task: LocalTask; isFailedItem: boolean }) {
  const { t } = useTranslation();
  const { getToday, formatDate } = useFormatters();
  const userOptions = useUserOptions(task.site.id);
  const priorityOptions = listPriorityOptions();
  const controller = useDraftForm({
    draftKey: `task.${task.id}.edit`,
    title: t('tasks.unsent.edit', { title: task.title }),
    icon: 'create',
    schema: createTaskEditSchema(task),
    defaultValues: createEditValues(task),
    buildRequest(values) {
      const edit = buildTaskEdit(values);
      return {
        ...getTaskRequestOptions(task.id),
        operation: 'editTask',
        args: [task.id, edit] satisfies OperationArguments<'editTask'>,
        text: [edit.title, edit.description, edit.reason].filter(Boolean).join('\n'),
      };
    },
    successMessage: t('common.saved'),
    inlineRefusalFields: ['title', 'description', 'assigneeId', 'reason'],
  });
  const { control, getValues, reset } = controller.form;
  const { errors, isSubmitting } = useFormState({ control });
  const [base, dueDate] = useWatch({ control, name: ['base', 'dueDate'] });

  // A refusal refetches the task, whose newer version then shows the review.
  const isRefused = isFailedItem || errors.root !== undefined;

  function saveMergedValues(values: TaskEditValues) {
    reset(values);
    controller.submit();
  }

  if (isRefused && !isSubmitting && task.version > base.version) {
    return (
      <EditConflictReview values={getValues()} latestTask={task} onResolve={saveMergedValues} />
    );
  }
  return (
    <FormScreen controller={controller} submitLabel={t('tasks.edit.save')}>
      <FormTextField control={control} name="title" label={t('tasks.fields.title')} />
      <FormTextField
        control={control}
        name="description"
        label={t('tasks.fields.description')}
        multiline
      />
      {task.allowedActions.includes('reassign') && (
        <FormSelectField
          control={control}
          name="assigneeId"
          label={t('tasks.fields.assignee')}
          icon="person-outline"
          options={userOptions}
        />
      )}
      <FormChipField
        control={control}
        name="priority"
        label={t('tasks.fields.priority')}
        options={priorityOptions}
      />
      <FormDateField
        control={control}
        name="dueDate"
        label={t('tasks.fields.dueDate')}
        minimumDate={base.dueDate < getToday() ? base.dueDate : getToday()}
      />
      {task.corrective && dueDate !== base.dueDate && (
        <FormTextField
          control={control}
          name="reason"
          label={t('tasks.edit.reason')}
          hint={t('tasks.edit.reasonHint', { date: formatDate(task.originalDueDate) })}
          multiline
        />
      )}
    </FormScreen>
  );
}

export function TaskEditScreen({ route }: ScreenProps<'TaskEdit'>) {
  const { id, outboxItemId } = route.params;
  const { query } = useTask(id);
  return (
    <QueryGate query={query}>
      {(task) => <EditForm task={task} isFailedItem={outboxItemId !== undefined} />}
    </QueryGate>
  );
}
