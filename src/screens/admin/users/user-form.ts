import i18next from 'i18next';
import { z } from 'zod';
import { Language, UserType, type UserDetail } from '../../../api/generated/lanyard.schemas';
import { NameSchema, OptionalNameSchema } from '../../../features/forms/field-schemas';

const MAX_USERNAME_LENGTH = 100;
export const MAX_PHONE_LENGTH = 30;
const USERNAME_PATTERN = /^[\p{L}\p{M}\p{N}._@+'-]*$/u;
const PHONE_PATTERN = /^$|^\(?\+?[ ()./-]*(\d[ ()./-]*){3,}$/;

const convertBlankToNull = (text: string) => text || null;

export const UserFormSchema = z
  .object({
    displayName: NameSchema,
    username: z
      .string()
      .trim()
      .toLowerCase()
      .min(1)
      .max(MAX_USERNAME_LENGTH)
      .regex(USERNAME_PATTERN, { error: () => i18next.t('admin.users.invalidUsername') }),
    roles: z.array(z.string()).min(1),
    siteIds: z.array(z.string()),
    supervisorId: z.string().transform(convertBlankToNull),
    type: z.enum(UserType),
    contractorCompany: OptionalNameSchema.transform(convertBlankToNull),
    trade: OptionalNameSchema.transform(convertBlankToNull),
    phone: z
      .string()
      .trim()
      .max(MAX_PHONE_LENGTH)
      .regex(PHONE_PATTERN, { error: () => i18next.t('admin.users.invalidPhone') })
      .transform(convertBlankToNull),
    language: z.enum(Language),
  })
  .refine(({ roles, siteIds }) => siteIds.length > 0 || roles.includes('admin'), {
    path: ['siteIds'],
    error: () => i18next.t('admin.errors.SITE_REQUIRED'),
  });

export type UserFormValues = z.input<typeof UserFormSchema>;
export type UserFormOutput = z.output<typeof UserFormSchema>;

export function getUserFormValues(user: Partial<UserDetail>): UserFormValues {
  return {
    displayName: user.displayName ?? '',
    username: user.username ?? '',
    roles: user.roles ?? ['worker'],
    siteIds: user.siteIds ?? [],
    supervisorId: user.supervisorId ?? '',
    type: user.type ?? 'employee',
    contractorCompany: user.contractorCompany ?? '',
    trade: user.trade ?? '',
    phone: user.phone ?? '',
    language: user.language ?? 'en',
  };
}

/** "Lucía Ortega" gives "lucia.ortega". */
export function suggestUsername(displayName: string): string {
  return displayName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}\s.-]/gu, '')
    .split(/[\s.]+/)
    .filter(Boolean)
    .join('.')
    .slice(0, MAX_USERNAME_LENGTH);
}
