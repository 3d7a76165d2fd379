import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ChecklistTemplate } from '../../api/generated/lanyard.schemas';
import { useChecklistsQuery } from '../../api/inspections';
import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { OptionalNameSchema } from '../../features/forms/field-schemas';
import { FormSiteField, FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { QueryGate } from '../../features/queries/QueryScreen';
import { SiteGate } from '../../features/sites/SiteGate';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';

const StartSchema = z.object({
  templateId: z.string(),
  siteId: z.string(),
  location: OptionalNameSchema,
});

interface StartFormProps {
  templates: ChecklistTemplate[];
  siteId: string;
  templateId: string | undefined;
}

function StartForm({ templates, siteId, templateId = '' }: StartFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useDrafts(`inspection.new.${templateId}`);
  // Its schedule stays due until the inspection is sent, which would invite a second one.
  const unsentItems = useOperationItems(['submitInspection']).filter(
    ({ args: [inspection] }) => inspection.templateId === templateId,
  );
  const form = useForm({
    resolver: zodResolver(StartSchema),
    defaultValues: { templateId, siteId, location: '' },
  });
  const { control } = form;
  const selectedId = useWatch({ control, name: 'templateId' });
  const requestedTemplate = templates.find(({ id }) => id === templateId);

  function selectTemplate(id: string) {
    form.setValue('templateId', id);
    form.clearErrors('root');
  }

  function startInspection(values: z.infer<typeof StartSchema>) {
    const template = templates.find(({ id }) => id === values.templateId);
    if (!template) return form.setError('root', { message: t('inspections.checklistRequired') });
    navigation.dispatch(
      StackActions.replace('InspectionForm', {
        id: randomUUID(),
        siteId: values.siteId,
        location: values.location,
        template,
      }),
    );
  }

  return (
    <FormScreen
      controller={{ form, submit: form.handleSubmit(startInspection) }}
      submitLabel={t('inspections.start')}
      submitIcon="play"
    >
      <UnsentRows
        items={unsentItems}
        onOpenItem={({ recordId }) => navigation.navigate('InspectionDetail', { id: recordId })}
      />
      {drafts.length > 0 && (
        <Section title={t('inspections.inProgress')}>
          <UnsentRows items={[]} drafts={drafts} />
        </Section>
      )}
      <Section
        title={t(requestedTemplate ? 'inspections.checklist' : 'inspections.chooseChecklist')}
      >
        {templates.length === 0 && (
          <StateMessage
            icon="list"
            title={t('inspections.checklists.emptyTitle')}
            message={t('inspections.checklists.emptyMessage')}
          />
        )}
        <RowGroup>
          {(requestedTemplate ? [requestedTemplate] : templates).map(({ id, name, items }) => (
            <CheckRow
              key={id}
              role="radio"
              icon="clipboard"
              title={name}
              subtitle={t('inspections.itemCount', { count: items.length })}
              isChecked={id === selectedId}
              onPress={() => selectTemplate(id)}
            />
          ))}
        </RowGroup>
      </Section>
      <FormSiteField control={control} name="siteId" />
      <FormTextField
        control={control}
        name="location"
        icon="location-outline"
        label={t('inspections.location')}
        placeholder={t('inspections.locationPlaceholder')}
      />
    </FormScreen>
  );
}

export function InspectionStartScreen({ route: { params } }: ScreenProps<'InspectionStart'>) {
  const query = useChecklistsQuery();
  return (
    <SiteGate>
      {(site) => (
        <QueryGate query={query}>
          {({ items }) => (
            <StartForm
              templates={items}
              siteId={params?.siteId ?? site.id}
              templateId={params?.templateId}
            />
          )}
        </QueryGate>
      )}
    </SiteGate>
  );
}
