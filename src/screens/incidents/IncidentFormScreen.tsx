import { StackActions, useNavigation } from '@react-navigation/native';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AssistantDraft, Site } from '../../api/generated/lanyard.schemas';
import { getIncidentQueryKey } from '../../api/incidents';
import type { OperationArguments } from '../../api/operations';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/Section';
import { AssistantDraftButton } from '../../features/assistant-drafts/AssistantDraftButton';
import { FormDateTimeField } from '../../features/forms/DateFields';
import { FormSiteField, FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { FormTileField } from '../../features/forms/FormTileField';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { FormLocationField } from '../../features/location/FormLocationField';
import { FormPhotoField } from '../../features/photos/PhotoGrid';
import { MIN_SERIOUS_SEVERITY } from '../../features/safety-records/severity';
import { SiteGate } from '../../features/sites/SiteGate';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';
import { getIncidentName, listTypeOptions } from './incident-labels';
import { buildNewIncident, createReportValues, IncidentReportSchema } from './incident-report';
import { InjuredPersonsField } from './InjuredPersonsField';
import { SeverityField } from './SeverityField';

function IncidentForm({ site, initialDescription }: { site: Site; initialDescription: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormatters();
  const controller = useDraftForm({
    // A prefilled form has its own draft, so that it neither replaces nor restores another.
    draftKey: `incident.new.${initialDescription}`,
    title: t('incidents.title'),
    icon: 'warning',
    schema: IncidentReportSchema,
    defaultValues: createReportValues(site, initialDescription),
    buildRequest: (values) => ({
      operation: 'reportIncident',
      args: [buildNewIncident(values)] satisfies OperationArguments<'reportIncident'>,
      recordId: values.id,
      title: getIncidentName({ number: '', type: values.type }),
      text: values.description,
      photoIds: values.photos,
      isUrgent: values.severity >= MIN_SERIOUS_SEVERITY,
      resultQueryKey: getIncidentQueryKey(values.id),
    }),
    successMessage: t('incidents.form.sent'),
    inlineRefusalFields: ['occurredAt', 'photos'],
    onSubmitted: ({ id }) => navigation.dispatch(StackActions.replace('IncidentDetail', { id })),
  });
  const { form } = controller;
  const { control } = form;
  const [siteId, type, severity] = useWatch({ control, name: ['siteId', 'type', 'severity'] });

  function applyDraft(draft: AssistantDraft) {
    if (draft.type === 'incidentDescription')
      form.setValue('description', draft.description, { shouldValidate: true });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        controller={controller}
        submitLabel={t('incidents.form.submit')}
        submitIcon="send"
      >
        <FormTileField
          control={control}
          name="type"
          label={t('incidents.form.type')}
          options={listTypeOptions()}
        />
        <SeverityField
          control={control}
          name="severity"
          label={t(
            type === 'near_miss' ? 'incidents.form.potentialSeverity' : 'incidents.form.severity',
          )}
        />
        {severity !== null && severity >= MIN_SERIOUS_SEVERITY && (
          <Notice tone="warning" icon="megaphone" message={t('incidents.form.raiseAlarm')} />
        )}
        <Column gap="sm">
          <FormTextField
            control={control}
            name="description"
            label={t('incidents.form.description')}
            placeholder={t('incidents.form.descriptionPlaceholder')}
            multiline
          />
          <AssistantDraftButton
            type="incidentDescription"
            getNotes={() => form.getValues('description')}
            onConfirm={applyDraft}
          />
        </Column>
        <InjuredPersonsField />
        <FormPhotoField control={control} name="photos" label={t('photos.title')} />
        <SectionHeader title={t('incidents.form.whenAndWhere')} />
        <FormDateTimeField
          control={control}
          name="occurredAt"
          label={t('incidents.fields.occurredAt')}
          maximumDate={getToday()}
        />
        <FormSiteField control={control} name="siteId" />
        <FormLocationField
          control={control}
          name="location"
          label={t('location.title')}
          siteId={siteId}
        />
      </FormScreen>
    </FormProvider>
  );
}

export function IncidentFormScreen({ route }: ScreenProps<'IncidentForm'>) {
  const description = route.params?.description ?? '';
  return (
    <SiteGate>
      {(site) => <IncidentForm key={description} site={site} initialDescription={description} />}
    </SiteGate>
  );
}
