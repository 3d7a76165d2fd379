import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TaskPriority } from '../../api/generated/lanyard.schemas';
import type { OperationArguments } from '../../api/operations';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createChoiceSchema } from '../forms/choice-schema';
import { NameSchema, OptionalTextSchema } from '../forms/field-schemas';
import { FormChipField, FormSelectField, FormTextField } from '../forms/FormFields';
import { FormScreen } from '../forms/FormScreen';
import { useDraftForm } from '../forms/use-draft-form';
import { DueDateField } from '../tasks/DueDateField';
import { getDefaultDueDate, listPriorityOptions } from '../tasks/priority';
import { useFormatters } from '../use-formatters';
import { useUserOptions } from '../users/use-user-options';

const CorrectiveActionSchema = z.object({
  id: z.string(),
  title: NameSchema,
  description: OptionalTextSchema,
  assigneeId: createChoiceSchema(z.string()),
  priority: z.enum(TaskPriority),
  dueDate: z.string(),
});

interface CorrectiveActionFormProps {
  operation: 'addIncidentAction' | 'addObservationAction';
  source: { id: string; siteId: string; name: string; text: string; queryKey: readonly unknown[] };
}

export function CorrectiveActionForm({ operation, source }: CorrectiveActionFormProps) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const userOptions = useUserOptions(source.siteId);
  const defaultValues: z.input<typeof CorrectiveActionSchema> = {
    id: randomUUID(),
    title: '',
    description: '',
    assigneeId: null,
    priority: 'medium',
    dueDate: '',
  };
  const controller = useDraftForm({
    draftKey: `correctiveAction.${source.id}`,
    title: `${t('safetyRecords.correctiveActions.formTitle')} · ${source.name}`,
    icon: 'flag',
    schema: CorrectiveActionSchema,
    defaultValues,
    buildRequest: ({ description, dueDate, ...action }) => ({
      operation,
      args: [
        source.id,
        {
          ...action,
          description: description || undefined,
          dueDate: dueDate || getDefaultDueDate(getToday(), action.priority),
        },
      ] satisfies OperationArguments<typeof operation>,
      recordId: source.id,
      text: action.title,
      resultQueryKey: source.queryKey,
    }),
    successMessage: t('safetyRecords.correctiveActions.added'),
    inlineRefusalFields: ['assigneeId'],
  });
  const { control, setValue } = controller.form;
  const [priority, dueDate] = useWatch({ control, name: ['priority', 'dueDate'] });

  return (
    <FormScreen
      controller={controller}
      submitLabel={t('safetyRecords.correctiveActions.add')}
      submitIcon="flag"
    >
      <Card>
        <Text variant="cardTitle">{source.name}</Text>
        {source.text !== '' && (
          <Text color="secondary" numberOfLines={4}>
            {source.text}
          </Text>
        )}
      </Card>
      <FormTextField
        control={control}
        name="title"
        label={t('safetyRecords.correctiveActions.what')}
      />
      <FormSelectField
        control={control}
        name="assigneeId"
        label={t('safetyRecords.correctiveActions.assignee')}
        icon="person-outline"
        options={userOptions}
      />
      <FormChipField
        control={control}
        name="priority"
        label={t('tasks.fields.priority')}
        options={listPriorityOptions()}
      />
      <DueDateField
        priority={priority}
        value={dueDate}
        onChange={(date) => setValue('dueDate', date)}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('safetyRecords.correctiveActions.details')}
        multiline
      />
    </FormScreen>
  );
}
