import { z } from '@hono/zod-openapi';
import { IdSchema, NameSchema, PermissionSchema, VersionSchema } from '../../http/schemas.ts';
import { AuditEventSchema } from '../audit/schemas.ts';

const RoleSchema = z
  .object({
    id: z.string().openapi({ description: 'A built-in role id, or the UUID of a custom role' }),
    name: z.string(),
    isBuiltIn: z.boolean(),
    permissions: z.array(PermissionSchema),
    userCount: z.int().openapi({ description: 'Holders of the role, disabled users included' }),
  })
  .openapi('Role');
export type Role = z.infer<typeof RoleSchema>;

export const RoleListSchema = z
  .object({ items: z.array(RoleSchema), assignablePermissions: z.array(PermissionSchema) })
  .openapi('RoleList');

export const RoleDetailSchema = z
  .object({
    ...RoleSchema.shape,
    id: IdSchema,
    version: z.int(),
    allowedActions: z.array(z.enum(['edit', 'delete']).openapi('RoleAction')),
    auditEvents: z.array(AuditEventSchema),
  })
  .openapi('RoleDetail');
export type RoleDetail = z.infer<typeof RoleDetailSchema>;

export const NewRoleSchema = z
  .object({ name: NameSchema, permissions: z.array(PermissionSchema).min(1).max(100) })
  .openapi('NewRole');
export type NewRole = z.infer<typeof NewRoleSchema>;

export const RoleChangesSchema = NewRoleSchema.partial()
  .extend({ version: VersionSchema })
  .openapi('RoleChanges');
export type RoleChanges = z.infer<typeof RoleChangesSchema>;
