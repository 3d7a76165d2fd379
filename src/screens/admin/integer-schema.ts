import i18next from 'i18next';
import { createDecimalSchema } from '../../features/forms/field-schemas';

/** Typed text that becomes an integer from `minimum` to `maximum`. */
export function createIntegerSchema(minimum: number, maximum: number) {
  return createDecimalSchema(minimum, maximum).refine(Number.isInteger, {
    error: () => i18next.t('admin.wholeNumberRequired'),
  });
}
