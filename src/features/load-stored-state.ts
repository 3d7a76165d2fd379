import { restoreSession } from '../api/session';
import { i18next } from '../i18n';
import type { Services } from '../services/services';
import { chatStore } from '../store/chat-store';
import { crewResultStore } from '../store/crew-result-store';
import { draftStore } from '../store/draft-store';
import { outboxStore } from '../store/outbox-store';
import { getCurrentUser } from '../store/session-store';
import { settingsStore } from '../store/settings-store';
import { resolveLanguage } from './language';

/** Reads everything that the app keeps on the phone. The app and its background task start with it. */
export async function loadStoredState(services: Services): Promise<void> {
  await Promise.all([
    restoreSession(services),
    settingsStore.load(),
    draftStore.load(),
    outboxStore.load(),
    chatStore.load(),
    crewResultStore.load(),
  ]);
  const { language } = settingsStore.useStore.getState();
  await i18next.changeLanguage(resolveLanguage(language, getCurrentUser()?.language));
}
