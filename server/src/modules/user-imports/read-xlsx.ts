import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Sheet } from 'read-excel-file/node';

const TIMEOUT_MS = 15_000;
const MAX_HEAP_MB = 96;
const MAX_UNPACKED_BYTES = 128 * 1024 * 1024;

// Unpacked entries are buffers outside the heap, which resourceLimits does not cover.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage().arrayBuffers > workerData.maxUnpackedBytes) {
      throw new RangeError('The workbook exceeds maxUnpackedBytes');
    }
  }, 20).unref();
  const readXlsxFile = require(workerData.libraryPath);
  readXlsxFile(Buffer.from(workerData.bytes)).then((sheets) => parentPort.postMessage(sheets));
`;

const libraryPath = createRequire(import.meta.url).resolve('read-excel-file/node');

/**
 * Parses a workbook in a worker thread with a memory limit, because a small file can expand to
 * gigabytes: one stray cell in the last column pads every row to 16,384 cells.
 */
export async function readXlsxSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { bytes, libraryPath, maxUnpackedBytes: MAX_UNPACKED_BYTES },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB, maxYoungGenerationSizeMb: 8 },
  });
  try {
    const [sheets] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return sheets;
  } finally {
    await worker.terminate();
  }
}
