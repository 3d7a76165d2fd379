import i18next from 'i18next';
import { z } from 'zod';

/** A value that is null in the form until the user picks one, and is required to submit. */
export function createChoiceSchema<Value>(schema: z.ZodType<Value, Value>) {
  return schema.nullable().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: i18next.t('validation.chooseOne') });
    return z.NEVER;
  });
}
