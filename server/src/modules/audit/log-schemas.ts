import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { DateSchema, IdSchema, RecordTypeSchema } from '../../http/schemas.ts';
import { AuditEventSchema } from './schemas.ts';

const AuditLogEntrySchema = z
  .object({
    ...AuditEventSchema.shape,
    recordType: RecordTypeSchema,
    recordId: IdSchema,
    recordLabel: z.string().nullable().openapi({
      description: "The record's number, name or person. Null when the record was deleted.",
    }),
  })
  .openapi('AuditLogEntry');
export type AuditLogEntry = z.infer<typeof AuditLogEntrySchema>;

export const AuditLogPageSchema = createPageSchema(AuditLogEntrySchema).openapi('AuditLogPage');

export const AuditLogQuerySchema = PageQuerySchema.extend({
  actorId: IdSchema.optional(),
  recordType: RecordTypeSchema.optional(),
  recordId: IdSchema.optional(),
  from: DateSchema.optional(),
  to: DateSchema.optional(),
});
export type AuditLogQuery = z.infer<typeof AuditLogQuerySchema>;
