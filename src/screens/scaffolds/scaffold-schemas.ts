import { t } from 'i18next';
import { z } from 'zod';
import {
  ScaffoldInspectionResult,
  type NewScaffoldInspection,
} from '../../api/generated/lanyard.schemas';
import { NameSchema, OptionalTextSchema } from '../../features/forms/field-schemas';

export const ScaffoldIdentitySchema = z.object({ tag: NameSchema, location: NameSchema });

const InspectionValuesSchema = z.object({
  result: z.enum(ScaffoldInspectionResult).nullable(),
  reason: OptionalTextSchema,
  photos: z.array(z.string()),
  /** Empty until a result is chosen. */
  capturedAt: z.string(),
});
export type InspectionValues = z.infer<typeof InspectionValuesSchema>;

export const EMPTY_INSPECTION: InspectionValues = {
  result: null,
  reason: '',
  photos: [],
  capturedAt: '',
};

/** Validates the inspection's fields, and converts them to the request body. */
function convertInspection(
  { result, reason, photos, capturedAt }: InspectionValues,
  context: z.RefinementCtx,
): NewScaffoldInspection {
  if (result === null) {
    context.addIssue({ code: 'custom', path: ['result'], message: t('scaffolds.resultRequired') });
    return z.NEVER;
  }
  if (result === 'red' && reason === '') {
    context.addIssue({
      code: 'custom',
      path: ['reason'],
      message: t('scaffolds.errors.SCAFFOLD_REASON_REQUIRED'),
    });
  }
  return { result, reason, photos, capturedAt };
}

export const ScaffoldInspectionSchema = InspectionValuesSchema.transform(convertInspection);

export const ScaffoldRegistrationSchema = z
  .object({
    ...ScaffoldIdentitySchema.shape,
    ...InspectionValuesSchema.shape,
    id: z.string(),
    siteId: z.string(),
    isInspected: z.boolean(),
  })
  .transform(({ id, siteId, tag, location, isInspected, ...inspection }, context) => ({
    id,
    siteId,
    tag,
    location,
    inspection: isInspected ? convertInspection(inspection, context) : undefined,
  }));
