import i18next from 'i18next';
import { z } from 'zod';
import {
  LeaveAdjustmentMode,
  UserType,
  type LeaveAdjustment,
} from '../../../api/generated/lanyard.schemas';
import { createDecimalSchema } from '../../../features/forms/field-schemas';

const MAX_BALANCE_DAYS = 9999;
export const MAX_REASON_LENGTH = 500;

/** A blank `siteId` or `type` matches every user. */
export const AdjustmentFormSchema = z
  .object({
    scope: z.enum(['all', 'selected']),
    userIds: z.array(z.string()),
    siteId: z.string(),
    type: z.enum(UserType).or(z.literal('')),
    leaveTypeId: z.string().min(1),
    mode: z.enum(LeaveAdjustmentMode),
    days: createDecimalSchema(0, MAX_BALANCE_DAYS).refine((days) => Number.isInteger(days * 2), {
      error: () => i18next.t('admin.balances.halfDaysOnly'),
    }),
    reason: z.string().trim().min(1).max(MAX_REASON_LENGTH),
  })
  .refine(({ scope, userIds }) => scope === 'all' || userIds.length > 0, {
    path: ['userIds'],
    error: () => i18next.t('validation.required'),
  })
  .transform(({ scope, userIds, siteId, type, ...adjustment }): LeaveAdjustment => ({
    ...adjustment,
    target:
      scope === 'all'
        ? { scope, siteId: siteId || undefined, type: type || undefined }
        : { scope, userIds },
  }));

export type AdjustmentFormValues = z.input<typeof AdjustmentFormSchema>;
