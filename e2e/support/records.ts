import { pressButton, pressFirstMatchingButton } from './app';

/** Returns a `getPath` for `openAs`: the first record of `listPath` that `isMatch` accepts. */
export function findRecordPath(modulePath, listPath, isMatch = (record) => Boolean(record)) {
  return async (account) => {
    const { items } = await account.get(`${listPath}&limit=100`);
    return `${modulePath}/${items.find(isMatch).id}`;
  };
}

export async function chooseMenuAction(page, t, name) {
  await pressButton(page, t('common.moreActions'));
  await pressFirstMatchingButton(page, name);
}

/** Overrides `fields` in the API's responses under `path`, for a state that no seeded record is in. */
export function overrideRecordFields(page, path, fields) {
  return page.route(`${process.env.E2E_API_URL}/${path}/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...fields } });
  });
}
