import type { IconName } from '../types/icon-name';
import { createPersistedStore } from './persisted-store';

/** The screen that edits a draft, and the values of its form. */
export interface SavedForm {
  route: { name: string; params?: object };
  values: object;
}

export interface Draft extends SavedForm {
  userId: string;
  key: string;
  title: string;
  icon: IconName;
  savedAt: string;
}

export const draftStore = createPersistedStore<{ drafts: Draft[] }>('drafts', { drafts: [] });

function omitDraft(drafts: Draft[], userId: string, key: string): Draft[] {
  return drafts.filter((draft) => draft.userId !== userId || draft.key !== key);
}

export function findDraft(userId: string, key: string): Draft | undefined {
  const { drafts } = draftStore.useStore.getState();
  return drafts.find((draft) => draft.userId === userId && draft.key === key);
}

export function saveDraft(draft: Draft): Promise<void> {
  return draftStore.update(({ drafts }) => ({
    drafts: [...omitDraft(drafts, draft.userId, draft.key), draft],
  }));
}

export function deleteDraft(userId: string, key: string): Promise<void> {
  return draftStore.update(({ drafts }) => ({ drafts: omitDraft(drafts, userId, key) }));
}
