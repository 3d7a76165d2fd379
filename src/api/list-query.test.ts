import { fetchAllItems } from './list-query';

describe('fetchAllItems', () => {
  it('follows nextCursor to the last page', async () => {
    const listPage = jest
      .fn()
      .mockResolvedValueOnce({ items: ['a', 'b'], nextCursor: 'after-b' })
      .mockResolvedValueOnce({ items: ['c'], nextCursor: null });

    expect(await fetchAllItems(listPage)).toEqual(['a', 'b', 'c']);
    expect(listPage).toHaveBeenLastCalledWith({ limit: 500, cursor: 'after-b' });
  });

  it('rejects when a later page fails, so that no partial list replaces the cached one', async () => {
    const listPage = jest
      .fn()
      .mockResolvedValueOnce({ items: ['a'], nextCursor: 'after-a' })
      .mockRejectedValueOnce(new Error('timeout'));

    await expect(fetchAllItems(listPage)).rejects.toThrow('timeout');
  });
});
