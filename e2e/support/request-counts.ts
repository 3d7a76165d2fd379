import { appModules, recordLinks } from '../../src/modules';

export const VISITS_ATTACHMENT_NAME = 'screen-visits';

const TAB_ROUTES = { '': 'Home', modules: 'Modules', assistant: 'Assistant' };

const ROUTES_BY_PATH = Object.fromEntries([
  ...Object.entries(TAB_ROUTES),
  ...Object.values(appModules).map(({ path, route }) => [path, route]),
  ...Object.values(recordLinks)
    .filter(({ route }) => route)
    .map(({ module, segment, route }) => [
      [appModules[module].path, segment, ':id'].filter(Boolean).join('/'),
      route,
    ]),
]);

/** A route without a deep link has its name as the last segment of its path. */
function getRouteName(pathname) {
  const path = pathname.slice(1);
  return (
    ROUTES_BY_PATH[path] ?? ROUTES_BY_PATH[path.replace(/[^/]+$/, ':id')] ?? path.split('/').at(-1)
  );
}

/** Runs in the page. Reports each page load, input, navigation and subscription to a query. */
function reportPageEvents() {
  const report = (type, queryHash) =>
    globalThis.recordPageEvent({ type, queryHash, pathname: location.pathname });
  addEventListener('DOMContentLoaded', () => {
    if (!globalThis.queryClient) return;
    report('load');
    const reportedHashes = new WeakMap();
    globalThis.queryClient.getQueryCache().subscribe(({ type, query, observer }) => {
      if (type !== 'observerAdded' && type !== 'observerOptionsUpdated') return;
      if (observer.options.enabled === false) return;
      if (reportedHashes.get(observer) === query.queryHash) return;
      reportedHashes.set(observer, query.queryHash);
      report('subscription', query.queryHash);
    });
    addEventListener('pointerdown', () => report('input'), true);
    addEventListener('input', () => report('input'), true);
    globalThis.navigation.addEventListener('currententrychange', () => report('navigation'));
  });
}

/** A visit starts with a page load or an input that changes the route, and ends at the next input. */
function listVisits(events) {
  const intervals = [];
  for (const { type, queryHash, pathname } of events) {
    if (type === 'load' || type === 'input') {
      const previousRoute = type === 'input' ? getRouteName(pathname) : undefined;
      intervals.push({ previousRoute, queryHashes: new Set() });
    }
    intervals.at(-1).route = getRouteName(pathname);
    if (type === 'subscription') intervals.at(-1).queryHashes.add(queryHash);
  }
  return intervals
    .filter(({ route, previousRoute }) => route !== previousRoute)
    .map(({ route, queryHashes }) => ({
      route,
      queryNames: [...queryHashes]
        .map((queryHash) => JSON.parse(queryHash))
        .map((queryKey) => queryKey.filter((part) => /^[a-z]+$/i.test(part)).join('.'))
        // The app requests both at start. Only Home waits for the first, and pickers use the second.
        .filter((name) => (name !== 'home' || route === 'Home') && name !== 'directory'),
    }));
}

/**
 * Records the queries that each screen subscribes to before the next input. With an empty cache,
 * each is one request. Returns a function that lists the visits so far.
 */
export async function recordScreenVisits(page) {
  const events = [];
  await page.exposeFunction('recordPageEvent', (event) => void events.push(event));
  await page.addInitScript(reportPageEvents);
  return () => listVisits(events);
}
