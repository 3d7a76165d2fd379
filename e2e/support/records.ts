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
