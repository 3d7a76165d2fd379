import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  IdSchema,
  LanguageSchema,
  MAX_NAME_LENGTH,
  NameSchema,
  PermissionSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { OrganizationSchema } from '../organizations/schemas.ts';
import { SiteSchema } from '../sites/schemas.ts';

const PasswordSchema = z.string().min(1).max(200);

export const CredentialsSchema = z
  .object({
    username: NameSchema,
    password: PasswordSchema,
    deviceName: createTextSchema(MAX_NAME_LENGTH).optional(),
  })
  .openapi('Credentials');
export type Credentials = z.infer<typeof CredentialsSchema>;

export const UserTypeSchema = z.enum(['employee', 'contractor']).openapi('UserType');

export const ProfileSchema = z
  .object({
    id: IdSchema,
    orgId: IdSchema,
    username: z.string(),
    displayName: z.string(),
    roles: z.array(z.string()),
    customRoles: z.array(z.object({ id: IdSchema, name: z.string() })),
    permissions: z.array(PermissionSchema),
    siteIds: z.array(IdSchema),
    sites: z.array(SiteSchema).openapi({ description: 'The enabled sites that the user can use' }),
    type: UserTypeSchema,
    contractorCompany: z.string().nullable(),
    trade: z.string().nullable(),
    language: LanguageSchema,
    mustChangePassword: z.boolean(),
    organization: OrganizationSchema,
  })
  .openapi('Profile');
export type Profile = z.infer<typeof ProfileSchema>;

export const ProfileChangesSchema = z
  .object({ language: LanguageSchema })
  .openapi('ProfileChanges');

export const SignInResponseSchema = z
  .object({ token: z.string(), user: ProfileSchema })
  .openapi('SignInResponse');
export type SignInResponse = z.infer<typeof SignInResponseSchema>;

export const PasswordChangeSchema = z
  .object({ currentPassword: PasswordSchema, newPassword: PasswordSchema })
  .openapi('PasswordChange');
export type PasswordChange = z.infer<typeof PasswordChangeSchema>;

export const DeviceSessionSchema = z
  .object({
    id: IdSchema,
    deviceName: z.string().nullable(),
    createdAt: TimestampSchema,
    lastUsedAt: TimestampSchema,
    isCurrent: z.boolean(),
  })
  .openapi('DeviceSession');
export type DeviceSession = z.infer<typeof DeviceSessionSchema>;
