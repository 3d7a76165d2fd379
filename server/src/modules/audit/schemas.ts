import { z } from '@hono/zod-openapi';
import { createNullableSchema, TimestampSchema, UserReferenceSchema } from '../../http/schemas.ts';

const AuditValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);

const FieldChangeSchema = z
  .object({
    field: z.string(),
    from: AuditValueSchema.optional(),
    to: AuditValueSchema.optional(),
  })
  .openapi('FieldChange', {
    description: 'Values are displayable: a name, not an id. A private field has neither value.',
  });
export type FieldChange = z.infer<typeof FieldChangeSchema>;

export const AuditEventSchema = z
  .object({
    id: z.int(),
    action: z.string(),
    actor: createNullableSchema(UserReferenceSchema),
    changes: z.array(FieldChangeSchema),
    comment: z.string().nullable(),
    at: TimestampSchema,
  })
  .openapi('AuditEvent');
export type AuditEvent = z.infer<typeof AuditEventSchema>;
