import { listAllItems } from './list-all-items';

describe('listAllItems', () => {
  it('follows nextCursor to the last page', async () => {
    const listPage = jest
      .fn()
      .mockResolvedValueOnce({ items: ['a', 'b'], nextCursor: 'after-b' })
      .mockResolvedValueOnce({ items: ['c'], nextCursor: null });

    expect(await listAllItems(listPage, { limit: 500 })).toEqual(['a', 'b', 'c']);
    expect(listPage).toHaveBeenLastCalledWith({ limit: 500, cursor: 'after-b' });
  });

  it('rejects when a later page fails, so that no partial list replaces the cached one', async () => {
    const listPage = jest
      .fn()
      .mockResolvedValueOnce({ items: ['a'], nextCursor: 'after-a' })
      .mockRejectedValueOnce(new Error('timeout'));

    await expect(listAllItems(listPage, { limit: 500 })).rejects.toThrow('timeout');
  });
});
