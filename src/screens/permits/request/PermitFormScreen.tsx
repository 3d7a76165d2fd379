import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import type { OperationArguments } from '../../../api/operations';
import { getCreatedPermitQueryKey, usePermitQuery } from '../../../api/permits';
import { Notice } from '../../../components/Notice';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useDraftForm } from '../../../features/forms/use-draft-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { useCurrentScaffolds } from '../../../features/scaffolds/use-scaffold-options';
import { SiteGate } from '../../../features/sites/SiteGate';
import { useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import { CopyPermitRow } from './CopyPermitRow';
import {
  buildNewPermit,
  copyPermitValues,
  createPermitSchema,
  createPermitValues,
  type PermitFormValues,
} from './permit-form';
import {
  CrewFields,
  HazardFields,
  LinkFields,
  LocationAndTimeFields,
  WorkFields,
} from './PermitFields';

interface PermitFormProps {
  defaultValues: PermitFormValues;
  /** The permit being copied. */
  source?: Permit;
}

function PermitForm({ defaultValues, source }: PermitFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId } = useUser();
  const unusableScaffoldIds = useCurrentScaffolds()
    .scaffolds.filter(({ state }) => state !== 'in_date')
    .map(({ id }) => id);
  const controller = useDraftForm({
    draftKey: source ? `permit.copy.${source.id}` : 'permit.new',
    title: t('permits.request.draftTitle'),
    icon: 'document-text',
    schema: createPermitSchema(unusableScaffoldIds),
    defaultValues,
    buildRequest: (values) => ({
      operation: 'createPermit',
      args: [buildNewPermit(values)] satisfies OperationArguments<'createPermit'>,
      recordId: values.id,
      title: values.title,
      resultQueryKey: getCreatedPermitQueryKey(values.id),
    }),
    successMessage: t('permits.request.success'),
    inlineRefusalFields: ['end', 'crewIds', 'attendantId', 'fireWatchId', 'jhaId', 'scaffoldIds'],
    onSubmitted: ({ id }) => navigation.dispatch(StackActions.replace('PermitDetail', { id })),
  });
  const { form } = controller;
  const { control } = form;
  const siteId = useWatch({ control, name: 'siteId' });

  // People and links belong to one site, so they are cleared when the user picks another.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name !== 'siteId' || values.siteId === siteId) return;
          form.setValue('crewIds', [userId]);
          form.setValue('scaffoldIds', []);
          for (const field of ['attendantId', 'fireWatchId', 'jhaId'] as const)
            form.setValue(field, '');
        },
      }),
    [form, siteId, userId],
  );

  return (
    <FormScreen controller={controller} submitLabel={t('permits.request.submit')}>
      {source ? (
        <Notice
          tone="info"
          icon="copy"
          message={t('permits.request.copiedFrom', { number: source.number })}
        />
      ) : (
        <CopyPermitRow />
      )}
      <WorkFields control={control} />
      <LocationAndTimeFields control={control} siteId={siteId} />
      <HazardFields control={control} />
      <CrewFields control={control} siteId={siteId} />
      <LinkFields control={control} siteId={siteId} source={source} />
    </FormScreen>
  );
}

function PermitCopyForm({ sourcePermitId }: { sourcePermitId: string }) {
  return (
    <QueryGate query={usePermitQuery(sourcePermitId)}>
      {(source) => <PermitForm defaultValues={copyPermitValues(source)} source={source} />}
    </QueryGate>
  );
}

export function PermitFormScreen({ route: { params } }: ScreenProps<'PermitForm'>) {
  const { id: userId } = useUser();
  if (params?.sourcePermitId) return <PermitCopyForm sourcePermitId={params.sourcePermitId} />;
  return (
    <SiteGate>
      {(site) => <PermitForm defaultValues={createPermitValues(site, userId, params?.type)} />}
    </SiteGate>
  );
}
