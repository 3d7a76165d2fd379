import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { IconName } from '../../types/icon-name';
import type { FormController } from './form-controller';

interface SubmitProps<Input extends FieldValues, Output> {
  controller: FormController<Input, Output>;
  submitLabel: string;
  submitIcon?: IconName;
}

/** The submit button, under the server's refusal if there is one. */
export function SubmitButton<Input extends FieldValues, Output>({
  controller,
  submitLabel,
  submitIcon,
}: SubmitProps<Input, Output>) {
  const { errors, isSubmitting } = useFormState({ control: controller.form.control });
  return (
    <>
      {errors.root?.message !== undefined && <Notice tone="danger" message={errors.root.message} />}
      <Button
        label={submitLabel}
        icon={submitIcon}
        isLoading={isSubmitting}
        onPress={controller.submit}
      />
    </>
  );
}

export function RestoredDraftNotice({ onDiscard }: { onDiscard: (() => void) | undefined }) {
  const { t } = useTranslation();
  return (
    onDiscard && (
      <Notice
        tone="info"
        icon="document-text"
        message={t('forms.draftRestored')}
        onPress={onDiscard}
      />
    )
  );
}

export function FormScreen<Input extends FieldValues, Output>({
  children,
  ...submitProps
}: SubmitProps<Input, Output> & { children: ReactNode }) {
  return (
    <Screen footer={<SubmitButton {...submitProps} />}>
      <Column gap="lg">
        <RestoredDraftNotice onDiscard={submitProps.controller.discardDraft} />
        {children}
      </Column>
    </Screen>
  );
}
