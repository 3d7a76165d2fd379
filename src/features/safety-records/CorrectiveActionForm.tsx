import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TaskPriority } from '../../api/generated/lanyard.schemas';
import type { OperationArguments } from '../../api/operations';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { FormDateField } from '../forms/DateFields';
import { NameSchema, OptionalTextSchema } from '../forms/field-schemas';
import { FormChipField, FormSelectField, FormTextField } from '../forms/FormFields';
import { FormScreen } from '../forms/FormScreen';
import { useDraftForm } from '../forms/use-draft-form';
import { useFormatters } from '../use-formatters';
import { useUserOptions } from '../users/use-user-options';
import { createChoiceSchema } from './choice-schema';

/** The server's due dates for a task that has none. */
const DEFAULT_DUE_DAY_COUNTS: Record<TaskPriority, number> = { high: 1, medium: 7, low: 30 };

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
    title: `${t('incidents.correctiveActions.formTitle')} · ${source.name}`,
    icon: 'flag',
    schema: CorrectiveActionSchema,
    defaultValues,
    buildRequest: ({ description, dueDate, ...action }) => ({
      operation,
      args: [
        source.id,
        { ...action, description: description || undefined, dueDate: dueDate || undefined },
      ] satisfies OperationArguments<typeof operation>,
      recordId: source.id,
      text: action.title,
      resultQueryKey: source.queryKey,
    }),
    successMessage: t('incidents.correctiveActions.added'),
    inlineRefusalFields: ['assigneeId', 'dueDate'],
  });
  const { control } = controller.form;
  const [priority, dueDate] = useWatch({ control, name: ['priority', 'dueDate'] });
  const dueDateHint = t('incidents.correctiveActions.dueDateDefault', {
    count: DEFAULT_DUE_DAY_COUNTS[priority],
  });

  return (
    <FormScreen
      controller={controller}
      submitLabel={t('incidents.correctiveActions.add')}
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
      <FormTextField control={control} name="title" label={t('incidents.correctiveActions.what')} />
      <FormSelectField
        control={control}
        name="assigneeId"
        label={t('incidents.correctiveActions.assignee')}
        icon="person-outline"
        options={userOptions}
      />
      <FormChipField
        control={control}
        name="priority"
        label={t('incidents.correctiveActions.priority')}
        options={Object.values(TaskPriority).map((value) => ({
          value,
          label: t(`tasks.priority.${value}`),
        }))}
      />
      <FormDateField
        control={control}
        name="dueDate"
        label={t('incidents.correctiveActions.dueDate')}
        hint={dueDate ? undefined : dueDateHint}
        minimumDate={getToday()}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('incidents.correctiveActions.details')}
        multiline
      />
    </FormScreen>
  );
}
