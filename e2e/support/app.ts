/** Opens the app at the deep link `path`, signed in as `account` or signed out without one. */
export async function openApp(page, account, path = '') {
  const entries = { 'lanyard.apiUrl': process.env.E2E_API_URL };
  if (account) {
    const state = {
      user: await account.get('/profile'),
      activeSiteId: null,
      expiredUsername: null,
    };
    Object.assign(entries, {
      'lanyard.token': account.token,
      'lanyard.session': JSON.stringify({ state, version: 1 }),
      // The browser's locale then selects the language, whatever the account has.
      'lanyard.settings': JSON.stringify({ state: { language: 'device' }, version: 2 }),
    });
  }
  // Any document of the origin gives access to its localStorage, and this one runs no script.
  await page.goto(`${process.env.E2E_PREVIEW_URL}/metadata.json`);
  await page.evaluate((storageEntries) => {
    localStorage.clear();
    Object.entries(storageEntries).forEach(([key, value]) => localStorage.setItem(key, value));
  }, entries);
  await page.goto(`${process.env.E2E_PREVIEW_URL}/${path}`);
}

export async function signInThroughScreen(page, { username, password }) {
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Airplane mode for the API only, so that the app itself can still be reloaded. */
export function setOffline(page, isOffline) {
  const apiPattern = `${process.env.E2E_API_URL}/**`;
  return isOffline
    ? page.route(apiPattern, (route) => route.abort('internetdisconnected'))
    : page.unroute(apiPattern);
}

export function setPosition(page, { lat, lng, accuracyM = 8 }) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
}

/** Text on the top screen. The screens under it stay in the page, hidden. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true }).first();
}

export function goBack(page) {
  return page
    .getByRole('link', { name: /back/i })
    .or(page.getByRole('button', { name: /(^go|,) back$/i }))
    .click();
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** For a button whose accessible name has more text than `name`, such as a row with a subtitle. */
export function pressFirstMatchingButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}
