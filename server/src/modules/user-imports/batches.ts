import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 200;

/** Yields `items` in slices, and lets other requests run between slices. */
export async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
    await setImmediate();
  }
}
