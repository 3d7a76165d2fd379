import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../src/http/schemas.ts';

export const WRONG_TYPE_VALUES = [undefined, null, true, 1, 'text', [], {}];

const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '%_\\',
  '\'"; -- $1 ${a} {a,b}',
  '(a[*+?',
  '=1+1\r\n,',
  '\u0301',
  '\u202e😀İß％',
  '__proto__',
  'constructor',
  '99999999999999999999',
  'TSK-999999999',
  '0000-00',
  '9999-12',
  '24:00',
  'a '.repeat(MAX_NAME_LENGTH / 2),
  // U+FDFA expands to 18 characters under Unicode normalization.
  '\ufdfa'.repeat(MAX_NAME_LENGTH),
  'a'.repeat(MAX_TEXT_LENGTH + 1),
];

const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308];

const DATES = ['2027-02-30', '0000-01-01', '1970-01-01', '2028-02-29', '2199-12-31', '9999-12-31'];

export const TIMESTAMPS = [
  '2027-02-30T00:00:00Z',
  '2027-03-01T23:59:60Z',
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '1970-01-02T00:00:00Z',
  '2199-12-31T23:59:59-23:59',
  '2027-03-01T12:00:00+23:59',
  '2027-03-01T09:14:59.999999999999+05:30',
  `2027-03-01T09:14:59.${'9'.repeat(200)}+05:30`,
];

const UNKNOWN_ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';
const NIL_ID = '00000000-0000-0000-0000-000000000000';

const FILES = [
  new File([], 'empty.csv'),
  new File([Buffer.alloc(64)], 'zeros.jpg'),
  new File([Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])], 'truncated.jpg'),
  new File(['PK\x03\x04truncated'], 'truncated.xlsx'),
  new File(['Username,Full name\n"a\0b,\ud800'], 'unclosed-quote.csv'),
  new File(['Username,Full name,Roles\nzoe,a\0b,constructor\n'], `\0${'a'.repeat(5000)}.csv`),
];

/** One well-formed sort key for each list's cursor shape. */
const SORT_KEYS = [
  [1],
  [UNKNOWN_ID],
  ['text', UNKNOWN_ID],
  ['2027-03-01', UNKNOWN_ID],
  ['2027-03-01T00:00:00Z', UNKNOWN_ID],
  ['2027-03-01T00:00:00Z', 1],
  ['2027-03-01', '2027-03-01T00:00:00Z', UNKNOWN_ID],
  [true, 'text', UNKNOWN_ID],
  ['active', '2027-03-01', UNKNOWN_ID],
];

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export const WELL_FORMED_CURSORS = SORT_KEYS.map((sortKey) => encodeCursor(sortKey));

/** Cursors that differ from `cursor` in one element of the sort key. */
export function forgeCursors(cursor) {
  const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const values = [null, '', 'a\0b', '\ud800', NIL_ID, ...NUMBERS, ...DATES, ...TIMESTAMPS];
  return sortKey.flatMap((_element, index) =>
    values.map((value) => encodeCursor(sortKey.with(index, value))),
  );
}

function listTextValues({ format, maxLength }, ids, faker) {
  if (format === 'uuid') return [UNKNOWN_ID, NIL_ID, 'a\0b', ...ids];
  if (format === 'date') return DATES;
  if (format === 'date-time') return TIMESTAMPS;
  if (format === 'binary') return FILES;
  // Random characters do not compress, so they can exceed the size limit of an index entry.
  const getCharacter = () => String.fromCodePoint(faker.number.int({ min: 0x4e00, max: 0x9fff }));
  return [...TEXTS, Array.from({ length: maxLength ?? 3000 }, getCharacter).join('')];
}

/** Values of the type of the JSON `schema`, at and beyond its limits. `ids` are of real records. */
export function listUnusualValues(schema, ids, faker) {
  const type = [schema.type].flat()[0];
  if (schema.enum) return [...schema.enum, 'constructor'];
  if (type === 'boolean') return [true, false];
  if (type === 'string') return listTextValues(schema, ids, faker);
  if (type !== 'number' && type !== 'integer') return [];
  return [...NUMBERS, schema.minimum, schema.maximum].filter((value) => value !== undefined);
}
