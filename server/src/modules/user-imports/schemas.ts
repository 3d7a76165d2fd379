import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

export const UserImportUploadSchema = z
  .object({
    file: z.file().max(MAX_FILE_BYTES).openapi({ type: 'string', format: 'binary' }),
  })
  .openapi('UserImportUpload');

const OutcomeSchema = z
  .enum(['create', 'update', 'unchanged', 'refused'])
  .openapi('UserImportOutcome');
export type Outcome = z.infer<typeof OutcomeSchema>;

const FieldSchema = z
  .enum([
    'username',
    'displayName',
    'roles',
    'sites',
    'type',
    'contractorCompany',
    'trade',
    'phone',
    'supervisor',
    'language',
    'disabled',
    'openingBalance',
  ])
  .openapi('UserImportField');
export type ImportField = z.infer<typeof FieldSchema>;

const RowErrorSchema = z
  .object({
    code: z
      .enum([
        'VALUE_REQUIRED',
        'INVALID_VALUE',
        'VALUE_TOO_LONG',
        'TOO_MANY_CELLS',
        'DUPLICATE_USERNAME',
        'USERNAME_TAKEN',
        'UNKNOWN_ROLE',
        'UNKNOWN_SITE',
        'SITE_DISABLED',
        'UNKNOWN_SUPERVISOR',
        'AMBIGUOUS_SUPERVISOR',
        'SUPERVISOR_DISABLED',
        'OWN_SUPERVISOR',
        'OWN_ADMIN_ACCESS',
      ])
      .openapi('UserImportRowErrorCode'),
    field: z.union([FieldSchema, z.null()]),
    value: z.string().nullable(),
  })
  .openapi('UserImportRowError');
export type RowError = z.infer<typeof RowErrorSchema>;

const OpeningBalanceSchema = z
  .object({
    leaveTypeName: z.string(),
    days: z.number(),
    keptDays: z.number().nullable().openapi({
      description: 'Set when the user already has this balance, which stays in place of `days`',
    }),
  })
  .openapi('UserImportOpeningBalance');

const PreviewRowSchema = z
  .object({
    rowNumber: z.int().openapi({ description: 'As a spreadsheet numbers it, from 1' }),
    outcome: OutcomeSchema,
    username: z.string().nullable(),
    displayName: z.string().nullable(),
    changes: AuditEventSchema.shape.changes,
    openingBalances: z.array(OpeningBalanceSchema),
    errors: z.array(RowErrorSchema),
  })
  .openapi('UserImportRow');
export type PreviewRow = z.infer<typeof PreviewRowSchema>;

export const UserImportRowPageSchema =
  createPageSchema(PreviewRowSchema).openapi('UserImportRowPage');

export const UserImportRowQuerySchema = PageQuerySchema.extend({
  outcome: OutcomeSchema.optional(),
});
export type UserImportRowQuery = z.infer<typeof UserImportRowQuerySchema>;

export const UserImportSchema = z
  .object({
    id: IdSchema,
    fileName: z.string(),
    matchedHeadings: z.array(z.string()),
    ignoredHeadings: z.array(z.string()),
    rowCount: z.int(),
    counts: z
      .object({
        create: z.int(),
        update: z.int(),
        unchanged: z.int(),
        refused: z.int(),
        keptBalances: z.int(),
      })
      .openapi('UserImportCounts'),
    processedRowCount: z.int().openapi({
      description: 'Rises to rowCount while an apply request runs. Poll it to show progress.',
    }),
    appliedAt: TimestampSchema.nullable(),
    allowedActions: z.array(z.enum(['apply']).openapi('UserImportAction')),
  })
  .openapi('UserImport');
export type UserImport = z.infer<typeof UserImportSchema>;
