/**
 * Merges `changes` into each response of the API's `path`, for a state that the seed data lacks.
 * `changes` may be a function of the real body.
 */
export function overrideResponse(page, path, changes) {
  return page.route(
    (url) => url.origin === process.env.E2E_API_URL && url.pathname === path,
    async (route) => {
      const headers = { Authorization: route.request().headers().authorization };
      const body = await (await fetch(route.request().url(), { headers })).json();
      const json = { ...body, ...(typeof changes === 'function' ? changes(body) : changes) };
      await route.fulfill({ json });
    },
  );
}
