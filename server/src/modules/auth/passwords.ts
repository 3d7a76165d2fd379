import { randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { addDays } from 'date-fns';
import { ValidationError } from '../../errors/api-error.ts';

const MIN_PASSWORD_LENGTH = 10;
const MIN_DISTINCT_CHARACTERS = 5;
const ONE_TIME_PASSWORD_DAYS = 14;
/** Lower case only, and without the characters that are confused in print: i, l, o, 0 and 1. */
const ONE_TIME_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

const commonPasswords = new Set(dictionary['passwords-common']);

/** Uses the library's defaults: Argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

const decoyHash = await hashPassword(randomBytes(32).toString('hex'));

/** Without `passwordHash` it verifies a decoy, so that an unknown username takes the same time. */
export function verifyPassword(passwordHash: string | null | undefined, password: string) {
  return verify(passwordHash ?? decoyHash, password.normalize('NFKC'));
}

function isGuessable(password: string, username: string): boolean {
  const lowerCasePassword = password.toLowerCase();
  const stem = lowerCasePassword.replace(/[\d!?.@#$*]{1,5}$/, '');
  return (
    new Set(lowerCasePassword).size < MIN_DISTINCT_CHARACTERS ||
    [lowerCasePassword, stem].some((text) => text === username || commonPasswords.has(text))
  );
}

export function validateNewPassword(newPassword: string, username: string): void {
  const field = 'newPassword';
  if ([...newPassword].length < MIN_PASSWORD_LENGTH) {
    throw new ValidationError(
      'PASSWORD_TOO_SHORT',
      `newPassword is shorter than minimum (${MIN_PASSWORD_LENGTH}) characters`,
      { field, minimum: MIN_PASSWORD_LENGTH },
    );
  }
  if (isGuessable(newPassword, username)) {
    throw new ValidationError('PASSWORD_TOO_COMMON', 'newPassword is a common password', { field });
  }
}

export interface OneTimePassword {
  password: string;
  passwordHash: string;
  expiresAt: Date;
}

/** Four groups of four random characters: 79 bits. */
export async function createOneTimePassword(now: Date): Promise<OneTimePassword> {
  const pickCharacter = () =>
    ONE_TIME_PASSWORD_ALPHABET.charAt(randomInt(ONE_TIME_PASSWORD_ALPHABET.length));
  const createGroup = () => Array.from({ length: 4 }, pickCharacter).join('');
  const password = Array.from({ length: 4 }, createGroup).join('-');
  const passwordHash = await hashPassword(password);
  return { password, passwordHash, expiresAt: addDays(now, ONE_TIME_PASSWORD_DAYS) };
}
