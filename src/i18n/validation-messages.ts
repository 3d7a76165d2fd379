import i18next from 'i18next';
import type { z } from 'zod';

/** Words a zod issue that has no message of its own. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooMany';
    return i18next.t(key, { maximum: Number(issue.maximum) });
  }
  if (issue.code === 'too_small' && issue.origin === 'string' && issue.minimum > 1) {
    return i18next.t('validation.tooShort', { minimum: Number(issue.minimum) });
  }
  return i18next.t('validation.required');
}
