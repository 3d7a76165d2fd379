import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  getDeviationQueryKey,
  useDeviationApproversQuery,
  useDeviationQuery,
} from '../../api/deviations';
import type { DeviationApprover, DeviationDetail } from '../../api/generated/lanyard.schemas';
import type { OperationArguments } from '../../api/operations';
import { Notice } from '../../components/Notice';
import { FormDateField } from '../../features/forms/DateFields';
import { NameSchema, TextSchema } from '../../features/forms/field-schemas';
import { FormSelectField, FormSiteField, FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { QueryGate } from '../../features/queries/QueryScreen';
import { SiteGate } from '../../features/sites/SiteGate';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';
import { addDaysToDate } from '../../utils/dates';
import { listApproverOptions } from './approver-options';

const DEFAULT_VALIDITY_DAYS = 30;

/** An approver is required unless the site has none. One chosen for another site does not count. */
function createDeviationSchema(approvers: DeviationApprover[], today: string) {
  return z
    .object({
      id: z.string(),
      siteId: z.string(),
      standard: NameSchema,
      justification: TextSchema,
      compensatingControls: TextSchema,
      expiresAt: z.string().refine((date) => date > today, {
        error: () => i18next.t('deviations.errors.DEVIATION_EXPIRY_NOT_IN_FUTURE'),
      }),
      approverId: z.string(),
    })
    .refine(
      ({ siteId, approverId }) => {
        const options = listApproverOptions(approvers, siteId);
        return options.length === 0 || options.some(({ value }) => value === approverId);
      },
      {
        path: ['approverId'],
        error: () => i18next.t('deviations.errors.DEVIATION_APPROVER_REQUIRED'),
      },
    )
    .transform((values) => ({
      ...values,
      approverId:
        listApproverOptions(approvers, values.siteId).length > 0 ? values.approverId : undefined,
    }));
}

interface DeviationFormProps {
  siteId: string;
  approvers: DeviationApprover[];
  /** The deviation that this request renews. */
  previous?: DeviationDetail;
}

function DeviationForm({ siteId, approvers, previous }: DeviationFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useFormatters().getToday();
  const startDate = previous && previous.expiresAt > today ? previous.expiresAt : today;
  const [firstApprover, ...otherApprovers] = listApproverOptions(approvers, siteId);
  const soleApproverId = otherApprovers.length === 0 ? firstApprover?.value : undefined;
  const controller = useDraftForm({
    draftKey: previous ? `deviation.renew.${previous.id}` : 'deviation.new',
    title: previous
      ? t('deviations.renewalOf', { number: previous.number })
      : t('deviations.deviation'),
    icon: 'git-branch',
    schema: createDeviationSchema(approvers, today),
    defaultValues: {
      id: randomUUID(),
      siteId,
      standard: previous?.standard ?? '',
      justification: previous?.justification ?? '',
      compensatingControls: previous?.compensatingControls ?? '',
      expiresAt: addDaysToDate(startDate, DEFAULT_VALIDITY_DAYS),
      approverId: soleApproverId ?? previous?.approver?.id ?? '',
    },
    buildRequest: (deviation) => ({
      operation: 'createDeviation',
      args: [
        { ...deviation, previousId: previous?.id },
      ] satisfies OperationArguments<'createDeviation'>,
      recordId: deviation.id,
      title: deviation.standard,
      text: deviation.justification,
      resultQueryKey: getDeviationQueryKey(deviation.id),
    }),
    successMessage: t('deviations.sent'),
    inlineRefusalFields: ['expiresAt'],
    onSubmitted: ({ id }) => navigation.dispatch(StackActions.replace('DeviationDetail', { id })),
  });
  const { control } = controller.form;
  const approverOptions = listApproverOptions(approvers, useWatch({ control, name: 'siteId' }));

  return (
    <FormScreen controller={controller} submitLabel={t('deviations.submit')}>
      {previous ? (
        <Notice
          tone="info"
          icon="refresh"
          message={t('deviations.renewalHint', { number: previous.number })}
        />
      ) : (
        <FormSiteField control={control} name="siteId" />
      )}
      <FormTextField
        control={control}
        name="standard"
        label={t('deviations.standard')}
        placeholder={t('deviations.standardPlaceholder')}
      />
      <FormTextField
        control={control}
        name="justification"
        label={t('deviations.justification')}
        hint={t('deviations.justificationHint')}
        multiline
      />
      <FormTextField
        control={control}
        name="compensatingControls"
        label={t('deviations.controls')}
        hint={t('deviations.controlsHint')}
        multiline
      />
      <FormDateField
        control={control}
        name="expiresAt"
        label={t('deviations.expiresAt')}
        hint={t('deviations.expiresAtHint')}
        minimumDate={addDaysToDate(today, 1)}
      />
      {approverOptions.length > 0 ? (
        <FormSelectField
          control={control}
          name="approverId"
          icon="person-outline"
          label={t('deviations.approver')}
          hint={t('deviations.approverHint')}
          options={approverOptions}
        />
      ) : (
        <Notice tone="warning" message={t('deviations.noEligibleApprover')} />
      )}
    </FormScreen>
  );
}

function DeviationFormLoader(props: Omit<DeviationFormProps, 'approvers'>) {
  const query = useDeviationApproversQuery();
  return (
    <QueryGate query={query}>
      {({ items }) => <DeviationForm {...props} approvers={items} />}
    </QueryGate>
  );
}

export function DeviationFormScreen() {
  return <SiteGate>{(site) => <DeviationFormLoader siteId={site.id} />}</SiteGate>;
}

export function DeviationRenewalScreen({ route }: ScreenProps<'DeviationRenewal'>) {
  const query = useDeviationQuery(route.params.previousId);
  return (
    <QueryGate query={query}>
      {(previous) => <DeviationFormLoader siteId={previous.site.id} previous={previous} />}
    </QueryGate>
  );
}
