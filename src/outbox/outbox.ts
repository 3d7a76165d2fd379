import { randomUUID } from 'expo-crypto';
import type { OperationArguments, OperationName, OperationResult } from '../api/operations';
import type { Services } from '../services/services';
import { useConnectionStore } from '../store/connection-store';
import type { SavedForm } from '../store/draft-store';
import {
  outboxStore,
  saveOutboxItem,
  updateOutboxItem,
  type OutboxItem,
  type OutboxItemOptions,
} from '../store/outbox-store';
import { getCurrentUser, useTokenStore } from '../store/session-store';
import { announceOutcome } from './announce-outcome';
import { sendItem, type SendOutcome } from './send-item';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface OutboxRequest<Name extends OperationName> extends OutboxItemOptions {
  operation: Name;
  /** `[]` in the intersection makes TypeScript infer a literal as a tuple before `Name` is known. */
  args: OperationArguments<Name> & ([] | unknown[]);
}

/** The latest run for each order key. A run starts when the previous one has ended. */
const latestRuns = new Map<string, Promise<unknown>>();
/** The forms that wait for the outcome of an item, whichever run sends it. */
const outcomeListeners = new Map<string, (outcome: SendOutcome) => void>();

const getOrderKey = (item: OutboxItem) => item.orderKey ?? item.recordId;

function listCurrentUserItems(): OutboxItem[] {
  return outboxStore.useStore
    .getState()
    .items.filter((item) => item.userId === getCurrentUser()?.id);
}

function findNextItem(orderKey: string): OutboxItem | undefined {
  const heldRecordIds = new Set<string>();
  for (const item of listCurrentUserItems().filter((each) => getOrderKey(each) === orderKey)) {
    if (item.status === 'failed') heldRecordIds.add(item.recordId);
    if (!heldRecordIds.has(item.recordId)) return item;
  }
  return undefined;
}

function isBackingOff({ attemptCount, lastAttemptAt = 0 }: OutboxItem): boolean {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  // The absolute value keeps a phone clock that was set back from delaying the item further.
  return Math.abs(Date.now() - lastAttemptAt) < delayMs;
}

async function sendItemsInOrder(services: Services, orderKey: string, ignoresBackoff: boolean) {
  for (;;) {
    const item = findNextItem(orderKey);
    const { token } = useTokenStore.getState();
    if (!item || !token || (!ignoresBackoff && isBackingOff(item))) return;
    const outcome = await sendItem(services, item, token);
    const listener = outcomeListeners.get(item.id);
    if (listener) listener(outcome);
    else await announceOutcome(services, item, outcome);
    if (outcome.status === 'pending') return;
  }
}

function startRun(services: Services, orderKey: string, ignoresBackoff: boolean): Promise<void> {
  const run = Promise.resolve(latestRuns.get(orderKey))
    .then(() => sendItemsInOrder(services, orderKey, ignoresBackoff))
    .catch((error: unknown) => services.crashReporter.captureError(error))
    .finally(() => latestRuns.get(orderKey) === run && latestRuns.delete(orderKey));
  latestRuns.set(orderKey, run);
  return run;
}

/** Sends the current user's items, oldest first, and stops when the server does not answer. */
export async function sendOutbox(
  services: Services,
  { ignoresBackoff }: { ignoresBackoff: boolean },
) {
  await outboxStore.load();
  for (const orderKey of new Set(listCurrentUserItems().map(getOrderKey))) {
    const item = findNextItem(orderKey);
    if (!item || (!ignoresBackoff && (isBackingOff(item) || latestRuns.has(orderKey)))) continue;
    await startRun(services, orderKey, ignoresBackoff);
    if (!useConnectionStore.getState().isOnline) return;
  }
}

/** Stores `request`. With the `itemId` of a failed item, it takes that item's place and key. */
export async function enqueueRequest<Name extends OperationName>(
  userId: string,
  request: OutboxRequest<Name>,
  { itemId = randomUUID(), form }: { itemId?: string; form?: SavedForm } = {},
): Promise<OutboxItem> {
  const item: OutboxItem = {
    ...request,
    id: itemId,
    userId,
    status: 'pending',
    uploadedPhotoIds: [],
    attemptCount: 0,
    createdAt: new Date().toISOString(),
    form,
  };
  await saveOutboxItem(item);
  return item;
}

/** Sends `item` now. While the server is known to be unreachable, it does not wait for the attempt. */
export function sendEnqueuedItem<Name extends OperationName>(
  services: Services,
  item: OutboxItem,
): Promise<SendOutcome<OperationResult<Name>>> {
  const outcome = new Promise<SendOutcome>((resolve) => {
    outcomeListeners.set(item.id, resolve);
    const run = startRun(services, getOrderKey(item), true);
    if (!useConnectionStore.getState().isOnline) resolve({ status: 'pending' });
    void run.then(() => resolve({ status: 'pending' }));
  }).finally(() => outcomeListeners.delete(item.id));
  return outcome as Promise<SendOutcome<OperationResult<Name>>>;
}

export async function retryItem(services: Services, item: OutboxItem): Promise<void> {
  await updateOutboxItem(item.id, { status: 'pending', refusal: undefined });
  await startRun(services, getOrderKey(item), true);
}
