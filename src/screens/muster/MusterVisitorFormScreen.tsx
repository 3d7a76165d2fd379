import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { OperationArguments } from '../../api/operations';
import { RowGroup } from '../../components/Card';
import { NameSchema, OptionalNameSchema } from '../../features/forms/field-schemas';
import { FormSwitchField, FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import type { ScreenProps } from '../../types/routes';
import { createEntryFields, createEntryOptions } from './muster-outbox';

const VisitorSchema = z.object({
  id: z.string(),
  name: NameSchema,
  company: OptionalNameSchema,
  phone: OptionalNameSchema,
  safe: z.boolean(),
});

export function MusterVisitorFormScreen({ route }: ScreenProps<'MusterVisitorForm'>) {
  const musterId = route.params.id;
  const { t } = useTranslation();
  const controller = useDraftForm({
    draftKey: `muster.visitor.${musterId}`,
    title: t('muster.visitor.title'),
    icon: 'person-add',
    schema: VisitorSchema,
    defaultValues: { id: randomUUID(), name: '', company: '', phone: '', safe: false },
    buildRequest: (visitor) => ({
      ...createEntryOptions(musterId, visitor.id),
      operation: 'addMusterVisitor',
      args: [
        musterId,
        { ...visitor, ...createEntryFields() },
      ] satisfies OperationArguments<'addMusterVisitor'>,
      title: t('muster.visitor.summary', { name: visitor.name }),
      isUrgent: !visitor.safe,
    }),
    successMessage: t('muster.visitor.success'),
  });
  const { control } = controller.form;
  return (
    <FormScreen
      controller={controller}
      submitLabel={t('muster.visitor.submit')}
      submitIcon="person-add"
    >
      <FormTextField
        control={control}
        name="name"
        label={t('muster.visitor.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoFocus
      />
      <RowGroup>
        <FormSwitchField
          control={control}
          name="safe"
          icon="shield-checkmark"
          label={t('muster.visitor.safe')}
          hint={t('muster.visitor.safeHint')}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="company"
        label={t('muster.visitor.company')}
        icon="business-outline"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('muster.visitor.phone')}
        icon="call-outline"
        keyboardType="phone-pad"
      />
    </FormScreen>
  );
}
