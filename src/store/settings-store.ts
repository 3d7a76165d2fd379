import type { Language, NotificationKind } from '../api/generated/lanyard.schemas';
import { createPersistedStore } from './persisted-store';

export type ThemePreference = 'system' | 'light' | 'dark';

interface SettingsState {
  themePreference: ThemePreference;
  /** Null follows the phone's language. */
  language: Language | null;
  /** Notification kinds that show no device alert. They still appear in the list. */
  mutedNotificationKinds: NotificationKind[];
}

export const settingsStore = createPersistedStore<SettingsState>('settings', {
  themePreference: 'system',
  language: null,
  mutedNotificationKinds: [],
});
