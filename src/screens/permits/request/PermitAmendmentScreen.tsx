import { addHours } from 'date-fns';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import { useAmendPermitMutation, usePermitQuery } from '../../../api/permits';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { FormDateTimeField } from '../../../features/forms/DateFields';
import { OptionalTextSchema } from '../../../features/forms/field-schemas';
import { FormMultiSelectField, FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useOnlineForm } from '../../../features/forms/use-online-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { useFormatters } from '../../../features/use-formatters';
import { useUserOptions } from '../../../features/users/use-user-options';
import type { ScreenProps } from '../../../types/routes';
import { MAX_CREW_SIZE } from '../../../utils/limits';
import { listPermitTypes } from '../permit-state';
import { PermitReferenceCard } from '../PermitReferenceCard';
import { CrewIdsSchema } from './permit-form';

const EXTENSION_HOURS = [1, 2, 4];

const AmendmentSchema = z.object({
  crewIds: CrewIdsSchema,
  end: z.string(),
  comment: OptionalTextSchema,
});

function PermitAmendmentForm({ permit }: { permit: Permit }) {
  const { t } = useTranslation();
  const { formatDateTime, getToday } = useFormatters();
  const userOptions = useUserOptions(permit.siteId);
  const amendment = useAmendPermitMutation(permit.id);
  // A refetch must not turn a field that the user left alone into a change.
  const [initialValues] = useState({ crewIds: permit.crewIds, end: permit.end, comment: '' });
  const controller = useOnlineForm({
    schema: AmendmentSchema,
    defaultValues: initialValues,
    save: ({ crewIds, end, comment }) =>
      amendment.mutateAsync({
        version: permit.version,
        crewIds: crewIds.join() === initialValues.crewIds.join() ? undefined : crewIds,
        end: end === initialValues.end ? undefined : end,
        comment,
      }),
    successMessage: t('permits.amendment.success'),
    inlineRefusalFields: ['crewIds', 'end'],
  });
  const { control, setValue } = controller.form;
  const selectedEnd = useWatch({ control, name: 'end' });
  const isWorkAtHeight = listPermitTypes(permit).includes('work_at_height');

  return (
    <FormScreen controller={controller} submitLabel={t('common.save')}>
      <PermitReferenceCard permit={permit} />
      <FormMultiSelectField
        control={control}
        name="crewIds"
        label={t('permits.fields.crew')}
        hint={isWorkAtHeight ? t('permits.amendment.fitnessHint') : undefined}
        icon="people-outline"
        options={userOptions}
        maxCount={MAX_CREW_SIZE}
      />
      <FormDateTimeField
        control={control}
        name="end"
        label={t('permits.fields.end')}
        hint={t('permits.amendment.currentEnd', { time: formatDateTime(permit.end) })}
        minimumDate={getToday()}
      />
      <Row wrap>
        {EXTENSION_HOURS.map((hours) => {
          const end = addHours(permit.end, hours).toISOString();
          return (
            <Pill
              key={hours}
              label={t('permits.amendment.extendBy', { hours })}
              isSelected={end === selectedEnd}
              onPress={() => setValue('end', end, { shouldDirty: true, shouldValidate: true })}
            />
          );
        })}
      </Row>
      <FormTextField
        control={control}
        name="comment"
        label={t('permits.optionalComment')}
        multiline
      />
    </FormScreen>
  );
}

export function PermitAmendmentScreen({ route }: ScreenProps<'PermitAmendment'>) {
  return (
    <QueryGate query={usePermitQuery(route.params.id)}>
      {(permit) => <PermitAmendmentForm permit={permit} />}
    </QueryGate>
  );
}
