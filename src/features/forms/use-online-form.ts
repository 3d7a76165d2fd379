import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiError } from '../../api/errors';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/services';
import { getErrorMessage, useReportError } from '../error-messages';
import { showRefusal, type FormController } from './form-controller';

interface OnlineFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** Usually the `mutateAsync` of a mutation hook. */
  save: (values: Output) => Promise<Result>;
  successMessage: string;
  /** Fields that show a refusal whose `details.field` names them. */
  inlineRefusalFields?: Path<Input>[];
  /** The default goes back. */
  onSaved?: (result: Result) => void;
}

/** A form that needs a connection. It keeps no draft, so it asks before unsaved changes are lost. */
export function useOnlineForm<Input extends FieldValues, Output, Result>(
  options: OnlineFormOptions<Input, Output, Result>,
): FormController<Input, Output> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const reportError = useReportError();
  const isSavedRef = useRef(false);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues,
  });

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await dialogs.confirm({
        title: t('forms.discardChangesTitle'),
        message: t('forms.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  async function saveValues(values: Output) {
    try {
      const result = await options.save(values);
      isSavedRef.current = true;
      showToast(options.successMessage);
      if (options.onSaved) options.onSaved(result);
      else navigation.goBack();
    } catch (error) {
      reportError(error);
      if (error instanceof ApiError) showRefusal(form, error.body, options.inlineRefusalFields);
      else form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return { form, submit: () => void form.handleSubmit(saveValues)() };
}
