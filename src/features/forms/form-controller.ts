import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { ErrorResponse } from '../../api/generated/lanyard.schemas';
import { getRefusalMessage } from '../error-messages';

/** What `useDraftForm` and `useOnlineForm` return, and what `FormScreen` takes. */
export interface FormController<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submit: () => void;
  /** Present while the form shows values from an earlier visit. */
  discardDraft?: () => void;
}

/** Shows `refusal` under the one of `inlineFields` that it names, or else above the submit button. */
export function showRefusal<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  refusal: ErrorResponse,
  inlineFields: Path<Input>[] = [],
): void {
  const field = inlineFields.find((name) => name === refusal.details.field);
  form.setError(field ?? 'root', { message: getRefusalMessage(refusal) }, { shouldFocus: true });
}
