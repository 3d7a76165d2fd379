import { randomUUID } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import type { RequestContext } from '../../context.ts';
import { NotFoundError } from '../../errors/api-error.ts';
import { createCsvResponse } from '../../http/csv.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import { TEMPLATE_HEADINGS } from './columns.ts';
import { truncateValue } from './parse-cells.ts';
import { planImport } from './plan.ts';
import {
  insertImport,
  insertImportRows,
  selectEnabledLeaveTypes,
  selectImport,
  selectPreviewRows,
} from './queries.ts';
import { readTable } from './read-table.ts';
import type { UserImport, UserImportRowQuery } from './schemas.ts';
import { extractSourceRows } from './source-rows.ts';

/** Has no example row, because one left in the file would become a user. */
export async function createTemplateResponse(context: RequestContext): Promise<Response> {
  const leaveTypes = await selectEnabledLeaveTypes(context);
  const headings = [
    ...Object.values(TEMPLATE_HEADINGS),
    ...leaveTypes.map(({ name }) => ({ en: name, es: name })),
  ];
  const columns = headings.map((heading) => ({ heading, getValue: () => null }));
  return createCsvResponse(context, columns, async () => ({ items: [], nextCursor: null }));
}

export async function getStoredImport(context: RequestContext, id: string) {
  const storedImport = await selectImport(context, id);
  if (!storedImport) throw new NotFoundError('userImport', id);
  return storedImport;
}

export async function getUserImport(context: RequestContext, id: string): Promise<UserImport> {
  const { planHash, ...userImport } = await getStoredImport(context, id);
  const { appliedAt, counts } = userImport;
  const canApply = appliedAt === null && counts.refused === 0 && counts.create + counts.update > 0;
  return { ...userImport, allowedActions: canApply ? ['apply'] : [] };
}

export async function listPreviewRows(
  context: RequestContext,
  id: string,
  query: UserImportRowQuery,
) {
  await getStoredImport(context, id);
  const afterRowNumber = decodeCursor(query.cursor, z.tuple([z.int32()]))?.[0];
  const rows = await selectPreviewRows(context, id, { ...query, afterRowNumber });
  return createPage(rows, query.limit, (row) => [row.rowNumber]);
}

export async function previewUserImport(context: RequestContext, file: File) {
  const leaveTypes = await selectEnabledLeaveTypes(context);
  const { sourceRows, ...headings } = extractSourceRows(await readTable(file), leaveTypes);
  const fileName = truncateValue(file.name.replaceAll('\0', '')) ?? '';

  return context.dependencies.pool.runTransaction(async (database) => {
    const transaction = { ...context, database };
    const id = randomUUID();
    const plan = await planImport(transaction, sourceRows, (rows) =>
      insertImportRows(transaction, id, rows),
    );
    const rowCount = sourceRows.length;
    await insertImport(transaction, { id, fileName, rowCount, ...headings, ...plan });
    return getUserImport(transaction, id);
  });
}
