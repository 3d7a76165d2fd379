import { useEffect } from 'react';
import type { Path, PathValue, UseFormReturn } from 'react-hook-form';

/**
 * Sets `capturedAt` whenever one of `resultFields` changes. A restored draft then keeps the time of
 * its results, so that an old pass neither extends a validity period nor overrides a later failure.
 */
export function useCaptureTime<Input extends { capturedAt: string }, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  resultFields: readonly (keyof Input)[],
): void {
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name }) {
          const rootField = name?.split('.')[0];
          if (!resultFields.some((field) => field === rootField)) return;
          const capturedAt = new Date().toISOString() as PathValue<Input, Path<Input>>;
          form.setValue('capturedAt' as Path<Input>, capturedAt);
        },
      }),
    [form, resultFields],
  );
}
