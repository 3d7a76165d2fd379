import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../../test/render-app';
import { settingsStore } from '../store/settings-store';

describe('on an English phone, a Spanish account', () => {
  const options = { path: 'settings', profile: { language: 'es' } };

  it('opens in Spanish and keeps its language', async () => {
    const { server } = await renderApp(options);

    expect(await screen.findByText('Idioma')).toBeOnTheScreen();
    expect(server.listRequests('updateProfile')).toEqual([]);
  });

  it("takes the phone's language once the user chooses it", async () => {
    const { server } = await renderApp(options);

    await pressButton(/teléfono/, 'radio');
    await advanceTime(0);

    expect(screen.getByText('Language')).toBeOnTheScreen();
    expect(server.listRequests('updateProfile')[0].args).toEqual([{ language: 'en' }]);
  });

  it("ignores the choice of the phone's previous user", async () => {
    await settingsStore.update(() => ({ language: 'en', languageUserId: 'another-user' }));

    await renderApp(options);

    expect(await screen.findByText('Idioma')).toBeOnTheScreen();
  });

  it('can change its language on the first-password screen', async () => {
    await renderApp({ profile: { language: 'es', mustChangePassword: true } });

    await pressButton('English', 'radio');

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  });
});

describe('settings of version 1', () => {
  it.each([
    [null, 'device'],
    ['es', 'es'],
  ])('convert language (%s) to %s and keep the rest', async (language, expected) => {
    const state = { themePreference: 'dark', language, mutedNotificationKinds: ['tasks'] };
    await AsyncStorage.setItem('lanyard.settings', JSON.stringify({ state, version: 1 }));

    await settingsStore.useStore.persist.rehydrate();

    expect(settingsStore.useStore.getState()).toMatchObject({ ...state, language: expected });
  });
});
