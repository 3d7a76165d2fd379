import { Readable } from 'node:stream';
import { stringify, type Options } from 'csv-stringify/sync';
import type { RequestContext } from '../context.ts';
import { getLocalDateTime } from '../time/dates.ts';
import type { Language } from './schemas.ts';
import type { Page, PageQuery } from './pagination.ts';

const EXPORT_PAGE_SIZE = 1000;

export const CSV_OPTIONS: Options = {
  bom: true,
  escape_formulas: true,
  record_delimiter: 'windows',
  // Without this, a value with a lone CR or LF is not quoted when the delimiter is CRLF.
  quoted_match: /[\r\n]/,
  cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
};

/** `timestamp` as YYYY-MM-DD HH:mm in the organization's timezone, which spreadsheets parse. */
export function formatCsvTime(
  timestamp: string | null | undefined,
  { organization }: RequestContext,
): string | null {
  if (!timestamp) return null;
  return getLocalDateTime(new Date(timestamp), organization.timezone).replace('T', ' ');
}

export interface CsvColumn<Row> {
  heading: Record<Language, string>;
  getValue: (row: Row, context: RequestContext) => string | number | null;
}

/**
 * Streams every page of `loadPage` as CSV, so an export and its list share one query.
 * The first page loads before the response starts, so a refusal keeps its status code.
 */
export async function createCsvResponse<Row>(
  context: RequestContext,
  columns: CsvColumn<Row>[],
  loadPage: (pageQuery: PageQuery) => Promise<Page<Row>>,
): Promise<Response> {
  let page = await loadPage({ limit: EXPORT_PAGE_SIZE });
  const headings = columns.map((column) => column.heading[context.actor.language]);
  const toRecord = (row: Row) => columns.map((column) => column.getValue(row, context));

  // One chunk per page: gzip makes a thread pool round trip for every chunk.
  async function* generateChunks() {
    yield Buffer.from(stringify([headings, ...page.items.map(toRecord)], CSV_OPTIONS));
    while (page.nextCursor !== null) {
      page = await loadPage({ limit: EXPORT_PAGE_SIZE, cursor: page.nextCursor });
      yield Buffer.from(stringify(page.items.map(toRecord), { ...CSV_OPTIONS, bom: false }));
    }
  }

  const csvStream = Readable.from(generateChunks());
  csvStream.on('error', (error) => context.logger.warn({ err: error }, 'CSV export ended early'));
  return new Response(Readable.toWeb(csvStream), {
    headers: { 'Content-Type': 'text/csv; charset=utf-8' },
  });
}
