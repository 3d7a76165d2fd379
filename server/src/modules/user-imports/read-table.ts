import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { CsvError, parse, type Info } from 'csv-parse';
import { ValidationError } from '../../errors/api-error.ts';
import { iterateBatches } from './batches.ts';
import { isHeader } from './columns.ts';
import { readXlsxSheets } from './read-xlsx.ts';
import { MAX_ROW_COUNT } from './schemas.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_CELL_COUNT = 500;
const CHUNK_BYTES = 16 * 1024;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  /** The rows below the header that are not blank. */
  rows: TableRow[];
}

/** Removes invisible characters, stray spaces and the apostrophe that escapes a formula. */
function cleanCell(cell: string): string {
  return cell
    .replace(/(?!\s)\p{Cc}|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu, '')
    .replace(/[\uff01-\uff5e]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim()
    .replace(/^'(?=[=+@-])/, '')
    .toWellFormed()
    .normalize('NFC');
}

/** True for a row that holds only the word "Total" and numbers. */
function isTotalRow(row: TableRow | undefined): boolean {
  const textCells = row?.cells.filter((cell) => /\p{L}/u.test(cell)) ?? [];
  return /^(grand )?total(s|es)?:?$/i.test(textCells.join(' '));
}

/** Returns undefined when none of the first rows of `records` is a header. */
async function collectTable(records: AsyncIterable<TableRow>): Promise<Table | undefined> {
  let table: Table | undefined;
  for await (const record of records) {
    const { rowNumber } = record;
    const cells = record.cells.slice(0, MAX_CELL_COUNT).map(cleanCell);
    if (!table) {
      if (rowNumber > MAX_HEADER_ROW_NUMBER) return undefined;
      if (isHeader(cells)) table = { headings: cells, rows: [] };
      continue;
    }
    const { headings, rows } = table;
    // A lookup formula that was filled down past the last user gives #N/A.
    const isBlank = cells.every((cell) => cell === '' || cell === '#N/A');
    const isRepeatedHeader = headings.every((heading, index) => heading === cells[index]);
    if (!isBlank && !isRepeatedHeader) rows.push({ rowNumber, cells });
    if (rows.length > MAX_ROW_COUNT) {
      throw new ValidationError(
        'IMPORT_TOO_MANY_ROWS',
        `file has more than maximum (${MAX_ROW_COUNT}) rows`,
        { field: 'file', maximum: MAX_ROW_COUNT },
      );
    }
  }
  if (table && isTotalRow(table.rows.at(-1))) table.rows.pop();
  return table;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new ValidationError('IMPORT_FILE_NOT_UTF8', 'file is not encoded as UTF-8', {
      field: 'file',
      encoding: 'UTF-8',
    });
  }
}

async function* generateChunks(bytes: Buffer) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

async function* generateCsvRows(records: AsyncIterable<{ record: string[]; info: Info }>) {
  for await (const { record, info } of records) {
    yield { rowNumber: info.records + info.empty_lines, cells: record };
  }
}

/** The delimiter that makes one of the first lines of `text` a header. */
function findDelimiter(text: string): string | undefined {
  const lines = text.slice(0, CHUNK_BYTES * 4).split(/\r\n|\n|\r/, MAX_HEADER_ROW_NUMBER);
  return DELIMITERS.find((delimiter) => lines.some((line) => isHeader(line.split(delimiter))));
}

async function readCsvTable(bytes: Uint8Array): Promise<Table | undefined> {
  // Before splitting, because a terminal colour code can hold a semicolon.
  const text = stripVTControlCharacters(decodeUtf8(bytes));
  const delimiter = findDelimiter(text);
  if (!delimiter) return undefined;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
  });
  try {
    return await collectTable(
      generateCsvRows(Readable.from(generateChunks(Buffer.from(text))).pipe(parser)),
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = parser.info.records + parser.info.empty_lines + 1;
    throw new ValidationError('IMPORT_CSV_MALFORMED', `row (${rowNumber}): ${error.message}`, {
      field: 'file',
      rowNumber,
    });
  }
}

function createUnreadableFileError(reason: string): ValidationError {
  return new ValidationError(
    'IMPORT_FILE_UNREADABLE',
    `file is not a readable CSV or XLSX file: ${reason}`,
    { field: 'file' },
  );
}

function formatSheetCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

async function* generateSheetRows(sheetRows: unknown[][]) {
  let rowNumber = 0;
  for await (const batch of iterateBatches(sheetRows)) {
    for (const values of batch)
      yield { rowNumber: ++rowNumber, cells: values.map(formatSheetCell) };
  }
}

/** Reads the first sheet that has a header. */
async function readXlsxTable(bytes: Uint8Array): Promise<Table | undefined> {
  const sheets = await readXlsxSheets(bytes).catch((error: Error) => {
    throw createUnreadableFileError(error.message);
  });
  for (const { data } of sheets) {
    const table = await collectTable(generateSheetRows(data));
    if (table) return table;
  }
  return undefined;
}

export async function readTable(file: File): Promise<Table> {
  if (/\.(xls|ods|numbers)$/i.test(file.name))
    throw createUnreadableFileError('unsupported format');
  const bytes = Buffer.from(await file.arrayBuffer());
  const isXlsx = /\.xlsx$/i.test(file.name) || ZIP_SIGNATURE.equals(bytes.subarray(0, 4));
  const table = await (isXlsx ? readXlsxTable(bytes) : readCsvTable(bytes));
  if (!table) {
    throw new ValidationError(
      'IMPORT_HEADER_MISSING',
      `None of the first ${MAX_HEADER_ROW_NUMBER} rows has the headings Username and Full name`,
      { field: 'file' },
    );
  }
  if (table.rows.length === 0) {
    throw new ValidationError('IMPORT_NO_ROWS', 'file has no row below its header', {
      field: 'file',
    });
  }
  return table;
}
