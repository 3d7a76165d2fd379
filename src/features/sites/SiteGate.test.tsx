import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/render-app';

describe('a user without a site', () => {
  const options = { path: 'attendance', profile: { sites: [], siteIds: [] } };

  it('is sent to an administrator', async () => {
    await renderApp(options);

    expect(await screen.findByText(/An administrator must add you/)).toBeOnTheScreen();
  });

  it('can add one as an administrator', async () => {
    await renderApp({ ...options, permissions: ['admin.manage'] });

    await pressButton('Add site');

    expect(await screen.findByLabelText('Site name')).toBeOnTheScreen();
  });
});
