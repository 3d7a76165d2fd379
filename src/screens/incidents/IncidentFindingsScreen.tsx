import { FormProvider, useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Incident } from '../../api/generated/lanyard.schemas';
import { getIncidentQueryKey, useIncidentQuery } from '../../api/incidents';
import type { OperationArguments } from '../../api/operations';
import { RowGroup } from '../../components/Card';
import { Field } from '../../components/Field';
import { CheckRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/Section';
import { FormDateTimeField } from '../../features/forms/DateFields';
import { EditConflictNotice } from '../../features/forms/EditConflictNotice';
import { FormSelectField, FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { QueryGate } from '../../features/queries/QueryScreen';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';
import {
  buildIncidentEdit,
  createFindingsValues,
  FindingsFormSchema,
  type FindingsValues,
} from './incident-findings';
import { listTierOptions, listTypeOptions } from './incident-labels';
import { InjuredPersonsField } from './InjuredPersonsField';
import { SeverityField } from './SeverityField';

function TierField({ control }: { control: Control<FindingsValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'psmTier' });
  const options = [
    {
      value: null,
      label: t('incidents.findings.noTier'),
      description: t('incidents.findings.noTierDescription'),
    },
    ...listTierOptions(),
  ];
  return (
    <Field label={t('incidents.fields.tier')} hint={t('incidents.findings.tierHint')}>
      <RowGroup>
        {options.map(({ value, label, description }) => (
          <CheckRow
            key={label}
            role="radio"
            title={label}
            subtitle={description}
            isChecked={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

function FindingsForm({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const controller = useDraftForm({
    draftKey: `incident.findings.${incident.id}`,
    title: `${t('incidents.detail.findings')} · ${incident.number}`,
    icon: 'warning',
    schema: FindingsFormSchema,
    defaultValues: createFindingsValues(incident),
    buildRequest: (values) => ({
      operation: 'editIncident',
      args: [
        incident.id,
        buildIncidentEdit(values, incident.version),
      ] satisfies OperationArguments<'editIncident'>,
      recordId: incident.id,
      text: values.rootCause,
      resultQueryKey: getIncidentQueryKey(incident.id),
    }),
    successMessage: t('incidents.findings.saved'),
    inlineRefusalFields: ['occurredAt'],
  });
  const { control } = controller.form;
  const draftVersion = useWatch({ control, name: 'version' });

  return (
    <FormProvider {...controller.form}>
      <FormScreen controller={controller} submitLabel={t('incidents.findings.submit')}>
        <EditConflictNotice draftVersion={draftVersion} currentVersion={incident.version} />
        <FormTextField
          control={control}
          name="rootCause"
          label={t('incidents.fields.rootCause')}
          hint={t('incidents.findings.rootCauseHint')}
          multiline
        />
        <InjuredPersonsField hasOutcomes />
        <SectionHeader title={t('incidents.findings.classification')} />
        <FormSelectField
          control={control}
          name="type"
          label={t('safetyRecords.type')}
          options={listTypeOptions()}
        />
        <SeverityField control={control} name="severity" label={t('incidents.fields.severity')} />
        <FormDateTimeField
          control={control}
          name="occurredAt"
          label={t('incidents.fields.occurredAt')}
          maximumDate={getToday()}
        />
        <TierField control={control} />
      </FormScreen>
    </FormProvider>
  );
}

export function IncidentFindingsScreen({ route }: ScreenProps<'IncidentFindings'>) {
  return (
    <QueryGate query={useIncidentQuery(route.params.id)}>
      {(incident) => <FindingsForm incident={incident} />}
    </QueryGate>
  );
}
