import type { Language, NotificationKind } from '../api/generated/lanyard.schemas';
import { createPersistedStore } from './persisted-store';

export type ThemePreference = 'system' | 'light' | 'dark';

export type LanguagePreference = Language | 'device';

interface SettingsState {
  themePreference: ThemePreference;
  /** Null until the user chooses: the app then follows their account's language. */
  language: LanguagePreference | null;
  /** The user who chose `language`. */
  languageUserId: string | null;
  /** Notification kinds that show no device alert. They still appear in the list. */
  mutedNotificationKinds: NotificationKind[];
}

/** In version 1, a null `language` follows the phone. */
function migrateDeviceLanguage(state: unknown) {
  const settings = state as Pick<SettingsState, 'language'>;
  return { ...settings, language: settings.language ?? 'device' };
}

export const settingsStore = createPersistedStore<SettingsState>(
  'settings',
  {
    themePreference: 'system',
    language: null,
    languageUserId: null,
    mutedNotificationKinds: [],
  },
  [migrateDeviceLanguage],
);
