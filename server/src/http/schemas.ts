import { z } from '@hono/zod-openapi';
import { MODULE_IDS, PERMISSIONS } from '../access/permissions.ts';
import { isSupportedTime } from '../time/dates.ts';

export const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 10_000;
export const MAX_PHOTO_COUNT = 20;
export const MAX_CREW_SIZE = 200;

/** Trimmed text that PostgreSQL can store. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0') && text.isWellFormed(), {
      error: 'must not contain NUL characters or unpaired surrogates',
    });
}

/** PostgreSQL rejects a larger UTC offset or a very long fraction, which ISO 8601 allows. */
function isStorableTimestamp(text: string): boolean {
  return /:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):\d\d)$/.test(text);
}

const YEAR_RANGE_ERROR = { error: 'year must be between 1970 and 2199' };

export const NameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const TextSchema = createTextSchema(MAX_TEXT_LENGTH);
export const RequiredTextSchema = TextSchema.min(1);
export const SearchSchema = createTextSchema(MAX_NAME_LENGTH);
export const IdSchema = z.uuid().toLowerCase();
export const IdParamsSchema = z.object({ id: IdSchema });
export const VersionSchema = z.int32().min(1);
export const DateSchema = z.iso
  .date()
  .refine((text) => isSupportedTime(Date.parse(text)), YEAR_RANGE_ERROR);
export const TimestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isStorableTimestamp, {
    error: 'must have an offset under 16 hours and at most 9 decimals',
  })
  .refine((text) => isSupportedTime(Date.parse(text)), YEAR_RANGE_ERROR);
export const LatitudeSchema = z.number().min(-90).max(90);
export const LongitudeSchema = z.number().min(-180).max(180);
export const PhotoIdsSchema = z.array(IdSchema).max(MAX_PHOTO_COUNT);
export const QueryBooleanSchema = z.stringbool().openapi({ type: 'boolean' });
export const NewCommentSchema = z.object({ comment: RequiredTextSchema });
export const EmptySchema = z.object({}).openapi('Empty');

export const LanguageSchema = z.enum(['en', 'es']).openapi('Language');
export type Language = z.infer<typeof LanguageSchema>;

export const PermissionSchema = z.enum(PERMISSIONS).openapi('Permission');
export const ModuleIdSchema = z.enum(MODULE_IDS).openapi('ModuleId');

export const RecordTypeSchema = z
  .enum([
    'organization',
    'site',
    'role',
    'user',
    'roster',
    'leaveType',
    'leaveRequest',
    'attendanceRecord',
    'regularizationRequest',
    'task',
    'incident',
    'observation',
    'checklistTemplate',
    'inspection',
    'jha',
    'scaffold',
    'deviation',
    'permit',
    'muster',
  ])
  .openapi('RecordType');
export type RecordType = z.infer<typeof RecordTypeSchema>;

export const UserReferenceSchema = z
  .object({ id: IdSchema, displayName: z.string() })
  .openapi('UserReference');
export type UserReference = z.infer<typeof UserReferenceSchema>;

export const SiteReferenceSchema = z
  .object({ id: IdSchema, name: z.string() })
  .openapi('SiteReference');
export type SiteReference = z.infer<typeof SiteReferenceSchema>;

/** Use for a named schema: its own `.nullable()` would make the shared component nullable. */
export function createNullableSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}
