import type { Page } from './list-query';

const MAX_PAGE_SIZE = 100;

/** The largest `limit` of the lists that exist to be downloaded whole for offline use. */
export const DOWNLOAD_PAGE_SIZE = 500;

/** Follows the cursors of a generated list function to its last page. */
export async function listAllItems<Params extends object, Item>(
  listPage: (params: Params & { cursor?: string; limit?: number }) => Promise<Page<Item>>,
  params: Params,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await listPage({ limit: MAX_PAGE_SIZE, ...params, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
