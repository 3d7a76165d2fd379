import { z } from '@hono/zod-openapi';
import { mapConstraintErrors } from '../../database/database.ts';
import { ConflictError } from '../../errors/api-error.ts';

export function normalizeUsername(username: string): string {
  return username.trim().toLowerCase().normalize('NFC');
}

export const UsernameSchema = z
  .string()
  .overwrite(normalizeUsername)
  .min(1)
  .max(100)
  .refine((username) => /^[\p{L}\p{M}\p{N}._@+'-]*$/u.test(username), {
    error: "may hold only letters, digits and . _ @ + ' -",
  });

/** Awaits `write`, and answers 409 when any organization already has `username`. */
export function mapUsernameConflict<Result>(write: Promise<Result>, username: string) {
  return mapConstraintErrors(write, {
    users_username_key: () =>
      new ConflictError('USERNAME_TAKEN', `username (${username}) is already in use`, {
        field: 'username',
      }),
  });
}
