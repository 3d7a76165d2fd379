import type { z } from '@hono/zod-openapi';
import { NameSchema } from '../../http/schemas.ts';
import { MAX_BALANCE_DAYS } from '../leave/balance-schemas.ts';
import { PhoneSchema, type UserFields } from '../users/schemas.ts';
import { UsernameSchema } from '../users/username.ts';
import { normalizeKeyword } from './columns.ts';
import type { ImportField, RowError } from './schemas.ts';
import type { SourceRow } from './source-rows.ts';

const MAX_REPORTED_VALUE_LENGTH = 200;

function createKeywordMap<Value>(entries: [Value, string[]][]): Map<string, Value> {
  return new Map(entries.flatMap(([value, words]) => words.map((word) => [word, value] as const)));
}

const USER_TYPES = createKeywordMap<UserFields['type']>([
  ['employee', ['employee', 'staff', 'empleado', 'empleada']],
  ['contractor', ['contractor', 'contratista']],
]);
const LANGUAGES = createKeywordMap<UserFields['language']>([
  ['en', ['en', 'english', 'ingles']],
  ['es', ['es', 'spanish', 'espanol']],
]);
const BOOLEANS = createKeywordMap([
  [true, ['yes', 'y', 'true', '1', 'x', 'si', 'verdadero']],
  [false, ['no', 'n', 'false', '0', 'falso']],
]);

/** Spreadsheets mark an absent value in these ways. */
const PLACEHOLDER_PATTERN = /^([-–—]+|#?n\/a|null)$/i;

/** The result of a broken formula, such as #REF! or #¿NOMBRE?. */
const FORMULA_ERROR_PATTERN = /(^| )#[¡¿]?[A-Z/0]+[!?]/;

export function truncateValue(value: string | undefined): string | null {
  return value?.slice(0, MAX_REPORTED_VALUE_LENGTH).toWellFormed() ?? null;
}

export function createRowError(code: RowError['code'], field: ImportField | null, value?: string) {
  return { code, field, value: truncateValue(value) };
}

export function omitPlaceholder(text: string | undefined): string | undefined {
  return text === undefined || PLACEHOLDER_PATTERN.test(text) ? undefined : text;
}

/** Joins separate first and last names. A full name that already holds the last name is kept. */
export function getDisplayName(cells: SourceRow['cells']) {
  const [displayName, firstName, lastName] = [
    cells.displayName,
    cells.firstName,
    cells.lastName,
  ].map(omitPlaceholder);
  const parts = displayName?.includes(lastName ?? '')
    ? [displayName]
    : [displayName ?? firstName, lastName];
  return parts.filter(Boolean).join(' ').replaceAll('\n', ' ') || undefined;
}

/** Parses the fields that need no lookup, and appends to `errors`. A blank cell gives no key. */
export function parseScalarFields({ cells }: SourceRow, errors: RowError[]): Partial<UserFields> {
  function parseText(field: ImportField, cell: string | undefined, schema: z.ZodType<string>) {
    const text = omitPlaceholder(cell)?.replaceAll('\n', ' ');
    if (text === undefined) return undefined;
    if (FORMULA_ERROR_PATTERN.test(text)) {
      errors.push(createRowError('INVALID_VALUE', field, text));
      return undefined;
    }
    const { data, error } = schema.safeParse(text);
    const isTooLong = error?.issues[0]?.code === 'too_big';
    if (error)
      errors.push(createRowError(isTooLong ? 'VALUE_TOO_LONG' : 'INVALID_VALUE', field, text));
    return data;
  }

  function parseKeyword<Value>(
    field: 'type' | 'language' | 'disabled',
    values: Map<string, Value>,
  ) {
    const text = omitPlaceholder(cells[field]);
    if (text === undefined) return undefined;
    const value = values.get(normalizeKeyword(text));
    if (value === undefined) errors.push(createRowError('INVALID_VALUE', field, text));
    return value;
  }

  const fields: Partial<UserFields> = {
    username: parseText('username', cells.username, UsernameSchema),
    displayName: parseText('displayName', getDisplayName(cells), NameSchema),
    type: parseKeyword('type', USER_TYPES),
    contractorCompany: parseText('contractorCompany', cells.contractorCompany, NameSchema),
    trade: parseText('trade', cells.trade, NameSchema),
    phone: parseText('phone', cells.phone, PhoneSchema),
    language: parseKeyword('language', LANGUAGES),
    disabled: parseKeyword('disabled', BOOLEANS),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** Whole or half days, with a decimal point or comma, and optionally an exponent: "1.85E+01". */
export function parseDays(text: string): number | undefined {
  const isNumber = /^(\d+|\d*[.,]\d+)(E[+-]?\d+)?$/i.test(text);
  // The separator in "1,000" or "1.500" can mark thousands as well as decimals.
  const isAmbiguous = /[.,]\d{3}$/.test(text);
  if (!isNumber || isAmbiguous) return undefined;
  const days = Number(text.replace(',', '.'));
  return Number.isInteger(days * 2) && days <= MAX_BALANCE_DAYS ? days : undefined;
}

/** Splits a cell that lists several names. A known name that contains a comma stays whole. */
export function splitNames(text: string, isKnownName: (name: string) => boolean): string[] {
  const splitUnknownName = (name: string, separator: RegExp) =>
    isKnownName(name) ? [name] : name.split(separator).map((part) => part.trim());
  return splitUnknownName(text, /[;|\n]/)
    .flatMap((name) => splitUnknownName(name, /,/))
    .filter((name) => name !== '');
}
