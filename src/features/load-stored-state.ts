import { restoreSession } from '../api/session';
import { getDeviceLanguage, i18next } from '../i18n';
import type { Services } from '../services/services';
import { draftStore } from '../store/draft-store';
import { outboxStore } from '../store/outbox-store';
import { settingsStore } from '../store/settings-store';

/** Reads everything that the app keeps on the phone. The app and its background task start with it. */
export async function loadStoredState(services: Services): Promise<void> {
  await Promise.all([
    restoreSession(services),
    settingsStore.load(),
    draftStore.load(),
    outboxStore.load(),
  ]);
  await i18next.changeLanguage(settingsStore.useStore.getState().language ?? getDeviceLanguage());
}
