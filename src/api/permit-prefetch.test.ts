import { createPermit } from '../../dev/in-memory-server/permits';
import { createTestSession } from '../../test/test-session';
import { prefetchCurrentPermits } from './permit-prefetch';
import { getPermitQueryKey } from './permits';
import { queryClient } from './query-client';

const PAGE_SIZE = 100;

/** A supervisor whose site has `permitCount` live permits, already prefetched. */
async function createPrefetchedSession(permitCount) {
  const permits = Array.from({ length: permitCount }, (_, index) =>
    createPermit({ id: `permit-${index}`, status: 'active' }),
  );
  function listPermits({ state, cursor = '0' } = {}) {
    const matches = state === 'live' ? permits : [];
    const endIndex = Number(cursor) + PAGE_SIZE;
    const nextCursor = endIndex < matches.length ? String(endIndex) : null;
    return { items: matches.slice(Number(cursor), endIndex), nextCursor };
  }
  const session = await createTestSession({
    permissions: ['permits.run'],
    handlers: { listPermits, getPermit: (id) => permits.find((permit) => permit.id === id) },
  });
  await prefetchCurrentPermits(session.user);
  return { ...session, permits };
}

const getCachedPermit = (id) => queryClient.getQueryData(getPermitQueryKey(id));

describe('prefetchCurrentPermits', () => {
  it('caches the live permits of every page', async () => {
    const { permits } = await createPrefetchedSession(PAGE_SIZE + 1);

    expect(permits.filter(({ id }) => !getCachedPermit(id))).toEqual([]);
  });

  it('fetches again only the permit that has changed', async () => {
    const { user, server, permits } = await createPrefetchedSession(2);
    permits[1].suspendedAt = new Date().toISOString();

    await prefetchCurrentPermits(user);

    const requestedIds = server.listRequests('getPermit').map(({ args: [id] }) => id);
    expect(requestedIds).toEqual(['permit-0', 'permit-1', 'permit-1']);
  });

  it('removes the active copy of a permit that has been handed back', async () => {
    const { user, permits } = await createPrefetchedSession(1);
    permits.pop();

    await prefetchCurrentPermits(user);

    expect(getCachedPermit('permit-0')).toBeUndefined();
  });

  it('keeps the cache when the server is unreachable', async () => {
    const { user, server } = await createPrefetchedSession(1);
    server.isReachable = false;

    await prefetchCurrentPermits(user);

    expect(getCachedPermit('permit-0')).toBeDefined();
  });
});
