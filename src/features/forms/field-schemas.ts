import i18next from 'i18next';
import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../utils/limits';
import { parseDecimal } from '../../utils/numbers';

export const NameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const OptionalNameSchema = z.string().trim().max(MAX_NAME_LENGTH);
export const TextSchema = z.string().trim().min(1).max(MAX_TEXT_LENGTH);
export const OptionalTextSchema = z.string().trim().max(MAX_TEXT_LENGTH);
export const CoordinatesSchema = z.object({ lat: z.number(), lng: z.number() });

/** Typed text, with a decimal point or comma, that becomes a number from `minimum` to `maximum`. */
export function createDecimalSchema(minimum: number, maximum: number) {
  return z
    .string()
    .transform(parseDecimal)
    .refine((value) => value >= minimum && value <= maximum, {
      error: () => i18next.t('validation.outOfRange', { minimum, maximum }),
    });
}
