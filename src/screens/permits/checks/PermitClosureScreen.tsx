import i18next from 'i18next';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import type { OperationArguments } from '../../../api/operations';
import { usePermitQuery } from '../../../api/permits';
import { RowGroup } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { Column } from '../../../components/Layout';
import { CheckRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { OptionalTextSchema } from '../../../features/forms/field-schemas';
import { FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useDraftForm } from '../../../features/forms/use-draft-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { useCurrentTime } from '../../../features/use-formatters';
import type { ScreenProps } from '../../../types/routes';
import { createReportOptions } from '../permit-outbox';
import { getPermitPhase } from '../permit-state';
import { formatUserNames } from '../permit-wording';
import { PermitReferenceCard } from '../PermitReferenceCard';

const ConfirmationSchema = z.boolean().refine((isConfirmed) => isConfirmed, {
  error: () => i18next.t('permits.closure.confirmationRequired'),
});

const ClosureSchema = z.object({
  crewOut: ConfirmationSchema,
  areaSafe: ConfirmationSchema,
  comment: OptionalTextSchema,
});

function PermitClosureForm({ permit }: { permit: Permit }) {
  const { t } = useTranslation();
  const hasExpired = getPermitPhase(permit, useCurrentTime()) === 'awaitingClosureConfirmation';
  const controller = useDraftForm({
    draftKey: `permit.closure.${permit.id}`,
    title: `${t('permits.closure.title')} · ${permit.number}`,
    icon: 'return-down-back',
    schema: ClosureSchema,
    defaultValues: { crewOut: false, areaSafe: false, comment: '' },
    buildRequest: ({ comment }) => ({
      ...createReportOptions(permit.id),
      operation: hasExpired ? 'confirmPermitClosure' : 'closePermit',
      args: [
        permit.id,
        { crewOut: true, areaSafe: true, comment },
      ] satisfies OperationArguments<'closePermit'>,
      text: comment,
    }),
    successMessage: t('permits.closure.success'),
  });
  const { control } = controller.form;
  const confirmations = [
    { name: 'crewOut', icon: 'people', subtitle: formatUserNames(permit.crew) },
    { name: 'areaSafe', icon: 'shield-checkmark', subtitle: t('permits.closure.areaSafeHint') },
  ] as const;

  return (
    <FormScreen
      controller={controller}
      submitLabel={t('permits.closure.submit')}
      submitIcon="checkmark"
    >
      <PermitReferenceCard permit={permit} />
      <Text color="secondary">
        {t(hasExpired ? 'permits.closure.expiredMessage' : 'permits.closure.earlyMessage')}
      </Text>
      {confirmations.map(({ name, icon, subtitle }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <Column gap="xs">
              <RowGroup>
                <CheckRow
                  role="checkbox"
                  icon={icon}
                  title={t(`permits.closure.${name}`)}
                  subtitle={subtitle}
                  isChecked={value}
                  onPress={() => onChange(!value)}
                />
              </RowGroup>
              {error?.message !== undefined && <FieldError message={error.message} />}
            </Column>
          )}
        />
      ))}
      <FormTextField
        control={control}
        name="comment"
        label={t('permits.optionalComment')}
        multiline
      />
    </FormScreen>
  );
}

export function PermitClosureScreen({ route }: ScreenProps<'PermitClosure'>) {
  return (
    <QueryGate query={usePermitQuery(route.params.id)}>
      {(permit) => <PermitClosureForm permit={permit} />}
    </QueryGate>
  );
}
