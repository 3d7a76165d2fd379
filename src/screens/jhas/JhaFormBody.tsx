import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { JhaCrewMember } from '../../api/generated/lanyard.schemas';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FormMultiSelectField, FormTextField } from '../../features/forms/FormFields';
import { useUserOptions } from '../../features/users/use-user-options';
import { MAX_CREW_SIZE } from '../../utils/limits';
import type { JhaContentValues } from './jha-values';
import { StepListField } from './StepListField';

/** A collapsed step has no field to scroll to, so the footer names the first unfinished one. */
function UnfinishedStepNotice() {
  const { t } = useTranslation();
  const { control } = useFormContext<JhaContentValues>();
  const { errors } = useFormState({ control, name: 'steps' });
  const index = Array.isArray(errors.steps) ? errors.steps.findIndex(Boolean) : -1;
  if (index < 0) return null;
  return <Notice tone="danger" message={t('jhas.form.unfinishedNumber', { number: index + 1 })} />;
}

interface JhaFormBodyProps {
  siteId: string;
  /** The saved crew, who stay in the choices even after leaving the site. */
  savedCrew?: JhaCrewMember[];
  /** Notices and fields above the job. */
  header: ReactNode;
  submitButton: ReactNode;
}

/** The fields that a new and an edited JHA share. It needs an enclosing `FormProvider`. */
export function JhaFormBody({ siteId, savedCrew = [], header, submitButton }: JhaFormBodyProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<JhaContentValues>();
  const siteOptions = useUserOptions(siteId);
  const formerMemberOptions = savedCrew
    .filter(({ id }) => !siteOptions.some(({ value }) => value === id))
    .map(({ id, displayName }) => ({ value: id, label: displayName, hasAvatar: true }));
  return (
    <Screen
      footer={
        <>
          <UnfinishedStepNotice />
          {submitButton}
        </>
      }
    >
      <Column gap="lg">
        {header}
        <FormTextField
          control={control}
          name="job"
          label={t('jhas.form.job')}
          placeholder={t('jhas.form.jobPlaceholder')}
        />
        <StepListField />
        <Section title={t('jhas.fields.crew')}>
          <FormMultiSelectField
            control={control}
            name="crewIds"
            label={t('jhas.form.crew')}
            hint={t('jhas.form.crewHint')}
            icon="people-outline"
            options={[...siteOptions, ...formerMemberOptions]}
            maxCount={MAX_CREW_SIZE}
          />
        </Section>
      </Column>
    </Screen>
  );
}
