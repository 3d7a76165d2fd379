import type { ErrorResponse } from '../api/generated/lanyard.schemas';
import type { IconName } from '../types/icon-name';
import type { SavedForm } from './draft-store';
import { createPersistedStore } from './persisted-store';

/** How an item is ordered, sent and shown. */
export interface OutboxItemOptions {
  /** The id of the record. A failed item holds back only the later items with the same id. */
  recordId: string;
  /** Items with the same key are sent in order. The default is `recordId`. */
  orderKey?: string;
  title: string;
  /** What the user wrote. It stays readable on a failed item. */
  text?: string;
  icon: IconName;
  /** Photos in `PhotoFiles` that are uploaded before the request. */
  photoIds?: string[];
  /** Uploads the photos with no link to the user. */
  isAnonymous?: boolean;
  /** While unsent, the item says that nobody has been told yet. */
  isUrgent?: boolean;
  /** The query that the response replaces, so that it shows even if the refetch fails. */
  resultQueryKey?: readonly unknown[];
}

export interface OutboxItem extends OutboxItemOptions {
  /** Also the Idempotency-Key. */
  id: string;
  userId: string;
  /** An operationId, and the arguments of its generated function. */
  operation: string;
  args: unknown[];
  status: 'pending' | 'sending' | 'failed';
  refusal?: ErrorResponse;
  uploadedPhotoIds: string[];
  attemptCount: number;
  lastAttemptAt?: number;
  createdAt: string;
  /** Present when a form can reopen the item. */
  form?: SavedForm;
}

export const outboxStore = createPersistedStore<{ items: OutboxItem[] }>('outbox', { items: [] });

export function findOutboxItem(itemId: string): OutboxItem | undefined {
  return outboxStore.useStore.getState().items.find((item) => item.id === itemId);
}

/** Appends `newItem`, or replaces the item with its id in the same position. */
export function saveOutboxItem(newItem: OutboxItem): Promise<void> {
  return outboxStore.update(({ items }) => ({
    items: items.some((item) => item.id === newItem.id)
      ? items.map((item) => (item.id === newItem.id ? newItem : item))
      : [...items, newItem],
  }));
}

export function updateOutboxItem(itemId: string, changes: Partial<OutboxItem>): Promise<void> {
  return outboxStore.update(({ items }) => ({
    items: items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  }));
}

export function deleteOutboxItem(itemId: string): Promise<void> {
  return outboxStore.update(({ items }) => ({ items: items.filter((item) => item.id !== itemId) }));
}
