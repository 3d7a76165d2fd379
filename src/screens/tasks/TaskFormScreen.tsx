import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { OperationArguments } from '../../api/operations';
import { RowGroup } from '../../components/Card';
import { HeaderActions } from '../../components/HeaderActions';
import { useHasPermission } from '../../features/access';
import {
  FormChipField,
  FormSelectField,
  FormSiteField,
  FormSwitchField,
  FormTextField,
} from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { FormPhotoField } from '../../features/photos/PhotoGrid';
import { SiteGate } from '../../features/sites/SiteGate';
import { DueDateField } from '../../features/tasks/DueDateField';
import { getDefaultDueDate, listPriorityOptions } from '../../features/tasks/priority';
import { useFormatters } from '../../features/use-formatters';
import { useUserOptions } from '../../features/users/use-user-options';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';
import { TaskFieldsSchema } from './task-fields';
import { getTaskRequestOptions } from './use-task';

/** `dueDate` is empty while it follows the priority. */
const NewTaskSchema = TaskFieldsSchema.extend({
  id: z.string(),
  siteId: z.string(),
  corrective: z.boolean(),
  photos: z.array(z.string()),
});

function useNewTaskForm(siteId: string, isCorrective: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId } = useUser();
  const { getToday } = useFormatters();
  const controller = useDraftForm({
    draftKey: isCorrective ? 'task.new.corrective' : 'task.new',
    title: t(isCorrective ? 'tasks.newAction' : 'tasks.newTask'),
    icon: isCorrective ? 'flag' : 'checkbox',
    schema: NewTaskSchema,
    defaultValues: {
      id: randomUUID(),
      siteId,
      title: '',
      description: '',
      assigneeId: userId,
      priority: 'medium',
      dueDate: '',
      corrective: isCorrective,
      photos: [],
    },
    buildRequest: (values) => ({
      ...getTaskRequestOptions(values.id),
      operation: 'createTask',
      args: [
        {
          ...values,
          dueDate: values.dueDate || getDefaultDueDate(getToday(), values.priority),
          capturedAt: new Date().toISOString(),
        },
      ] satisfies OperationArguments<'createTask'>,
      title: values.title,
      text: values.description,
      photoIds: values.photos,
    }),
    successMessage: t('tasks.toast.created'),
    inlineRefusalFields: ['title', 'description', 'assigneeId'],
    onSubmitted: ({ id }) => navigation.dispatch(StackActions.replace('TaskDetail', { id })),
  });

  // The chosen assignee may not work at the new site.
  const { form } = controller;
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => name === 'siteId' && form.setValue('assigneeId', userId),
      }),
    [form, userId],
  );
  return controller;
}

function NewTaskForm({
  defaultSiteId,
  isCorrective,
}: {
  defaultSiteId: string;
  isCorrective: boolean;
}) {
  const { t } = useTranslation();
  const canAssignActions = useHasPermission('actions.assign');
  const controller = useNewTaskForm(defaultSiteId, isCorrective);
  const { control, setValue } = controller.form;
  const [siteId, priority, dueDate, corrective] = useWatch({
    control,
    name: ['siteId', 'priority', 'dueDate', 'corrective'],
  });
  const userOptions = useUserOptions(siteId);
  const priorityOptions = listPriorityOptions();
  return (
    <FormScreen
      controller={controller}
      submitLabel={t(corrective ? 'tasks.form.createAction' : 'tasks.form.create')}
    >
      <HeaderActions title={t(corrective ? 'tasks.newAction' : 'tasks.newTask')} />
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.fields.title')}
        hint={t('tasks.form.titleHint')}
        autoFocus={controller.form.getValues('title') === ''}
      />
      <FormSiteField control={control} name="siteId" />
      <FormSelectField
        control={control}
        name="assigneeId"
        label={t('tasks.fields.assignee')}
        icon="person-outline"
        options={userOptions}
      />
      <FormChipField
        control={control}
        name="priority"
        label={t('tasks.fields.priority')}
        options={priorityOptions}
      />
      <DueDateField
        priority={priority}
        value={dueDate}
        onChange={(date) => setValue('dueDate', date)}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('tasks.fields.description')}
        multiline
      />
      <FormPhotoField control={control} name="photos" label={t('photos.title')} />
      {canAssignActions && (
        <RowGroup>
          <FormSwitchField
            control={control}
            name="corrective"
            icon="flag"
            label={t('tasks.correctiveAction')}
            hint={t('tasks.form.correctiveHint')}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const isCorrective = route.params?.corrective ?? false;
  return (
    <SiteGate>
      {(site) => <NewTaskForm defaultSiteId={site.id} isCorrective={isCorrective} />}
    </SiteGate>
  );
}
