import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { OperationArguments } from '../../api/operations';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { OptionalTextSchema } from '../../features/forms/field-schemas';
import { FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { FormPhotoField } from '../../features/photos/PhotoGrid';
import { QueryGate } from '../../features/queries/QueryScreen';
import type { ScreenProps } from '../../types/routes';
import { MAX_PHOTO_COUNT } from '../../utils/limits';
import type { LocalTask } from './local-task';
import { getTaskRequestOptions, useTask } from './use-task';

const CompletionSchema = z.object({ comment: OptionalTextSchema, photos: z.array(z.string()) });

function CompletionForm({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const { id, title } = task;
  const controller = useDraftForm({
    draftKey: `task.${id}.completion`,
    title: t('tasks.unsent.complete', { title }),
    icon: 'checkmark',
    schema: CompletionSchema,
    defaultValues: { comment: '', photos: [] },
    buildRequest: (values) => ({
      ...getTaskRequestOptions(id),
      operation: 'completeTask',
      args: [
        id,
        { ...values, capturedAt: new Date().toISOString() },
      ] satisfies OperationArguments<'completeTask'>,
      text: values.comment,
      photoIds: values.photos,
    }),
    successMessage: t('tasks.toast.completed'),
    inlineRefusalFields: ['comment', 'photos'],
  });
  const { control } = controller.form;
  const newPhotoIds = useWatch({ control, name: 'photos' });
  const earlierPhotoCount = task.photos.filter((photoId) => !newPhotoIds.includes(photoId)).length;
  return (
    <FormScreen
      controller={controller}
      submitLabel={t('tasks.completion.submit')}
      submitIcon="checkmark"
    >
      <RowGroup>
        <ListRow icon="flag" title={title} subtitle={task.number} />
      </RowGroup>
      <Text color="secondary">{t('tasks.completion.message')}</Text>
      <FormPhotoField
        control={control}
        name="photos"
        label={t('tasks.completion.photos')}
        maxCount={MAX_PHOTO_COUNT - earlierPhotoCount}
      />
      <FormTextField
        control={control}
        name="comment"
        label={t('tasks.completion.note')}
        multiline
      />
    </FormScreen>
  );
}

export function TaskCompletionScreen({ route }: ScreenProps<'TaskCompletion'>) {
  const { query } = useTask(route.params.id);
  return <QueryGate query={query}>{(task) => <CompletionForm task={task} />}</QueryGate>;
}
