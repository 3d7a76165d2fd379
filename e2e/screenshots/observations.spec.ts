import { test } from '../support/screenshot-test';

test('observation list and map', async ({ page, t, openAs, capture }) => {
  await openAs('supervisor', 'observations');
  await capture('observation-list', { maxHeight: 932 });
  await page.getByRole('radio', { name: t('observations.views.map') }).click();
  await page
    .getByRole('button', { name: `${t('observations.kinds.unsafe')} · ` })
    .last()
    .dispatchEvent('click');
  await capture('observation-map');
});

test('observation form', async ({ page, t, openAs, capture }) => {
  await openAs('worker', 'observations');
  await page.getByRole('button', { name: t('observations.report') }).click();
  await page.getByRole('radio', { name: t('observations.kinds.unsafe') }).click();
  await page.getByRole('radio', { name: t('observations.categories.housekeeping') }).click();
  await page.getByRole('switch', { name: t('observations.form.anonymous') }).click();
  await capture('observation-form');
});

test('observation detail', async ({ openAs, capture }) => {
  const findPath = (predicate) => async (account) => {
    const { items } = await account.get('/observations?kind=unsafe&limit=100');
    return `observations/${items.find(predicate).id}`;
  };
  await openAs(
    'supervisor',
    findPath(({ anonymous, taskCount }) => !anonymous && taskCount > 0),
  );
  await capture('observation-detail');
  await openAs(
    'supervisor',
    findPath(({ anonymous }) => anonymous),
  );
  await capture('observation-anonymous');
});
