import { describe, expect, it } from 'vitest';
import { createCsvResponse } from './csv.ts';

/** The chunks of an export whose pages hold the names in `pages`. */
async function listExportChunks(pages) {
  const context = { actor: { language: 'en' } };
  const columns = [{ heading: { en: 'Name' }, getValue: (name) => name }];
  const response = await createCsvResponse(context, columns, async ({ cursor = 0 }) => ({
    items: pages[cursor],
    nextCursor: cursor + 1 < pages.length ? cursor + 1 : null,
  }));

  const chunks = [];
  for await (const chunk of response.body) chunks.push(Buffer.from(chunk).toString());
  return chunks;
}

describe('createCsvResponse', () => {
  it('sends one chunk per page, with the byte order mark and headings in the first', async () => {
    expect(
      await listExportChunks([
        ['Ana', 'Ben'],
        ['Cy', 'Dee'],
      ]),
    ).toEqual(['\uFEFFName\r\nAna\r\nBen\r\n', 'Cy\r\nDee\r\n']);
  });

  it('continues after an empty page', async () => {
    const chunks = await listExportChunks([[], [], ['Ana']]);

    expect(chunks.join('')).toBe('\uFEFFName\r\nAna\r\n');
  });
});
