import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Sheet } from 'read-excel-file/node';

const TIMEOUT_MS = 15_000;
const MAX_HEAP_MB = 96;
const MAX_XML_BYTES = 64 * 1024 * 1024;
/** The XML is unpacked twice: to convert its error cells, and to read it. */
const MAX_UNPACKED_BYTES = 2 * MAX_XML_BYTES;

// Unpacked entries are buffers outside the heap, which resourceLimits does not cover.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage().arrayBuffers > workerData.maxUnpackedBytes) {
      throw new RangeError('The workbook exceeds maxUnpackedBytes');
    }
  }, 20).unref();
  const readXlsxFile = require(workerData.readerPath);
  const { unzipSync, zipSync } = require(workerData.zipPath);

  // read-excel-file reads an error cell as blank. As a string cell it keeps its text, such as #REF!.
  function convertErrorCells(bytes) {
    let xmlBytes = 0;
    const entries = unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!/[.](xml|rels)$/.test(name)) return false;
        xmlBytes += originalSize;
        if (xmlBytes <= workerData.maxXmlBytes) return true;
        throw new RangeError('The workbook exceeds maxXmlBytes');
      },
    });
    let hasErrorCell = false;
    for (const [name, entry] of Object.entries(entries)) {
      const xml = Buffer.from(entry.buffer, entry.byteOffset, entry.length);
      if (!name.includes('worksheets/') || !xml.includes(' t="e"')) continue;
      entries[name] = Buffer.from(xml.toString().replaceAll(' t="e"', ' t="str"'));
      hasErrorCell = true;
    }
    return Buffer.from(hasErrorCell ? zipSync(entries, { level: 1 }) : bytes);
  }

  readXlsxFile(convertErrorCells(workerData.bytes)).then((sheets) => parentPort.postMessage(sheets));
`;

const { resolve } = createRequire(import.meta.url);
const LIBRARY_PATHS = { readerPath: resolve('read-excel-file/node'), zipPath: resolve('fflate') };

/**
 * Parses a workbook in a worker thread with a memory limit, because a small file can expand to
 * gigabytes: one stray cell in the last column pads every row to 16,384 cells.
 */
export async function readXlsxSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: {
      bytes,
      ...LIBRARY_PATHS,
      maxXmlBytes: MAX_XML_BYTES,
      maxUnpackedBytes: MAX_UNPACKED_BYTES,
    },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB, maxYoungGenerationSizeMb: 8 },
  });
  try {
    const [sheets] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return sheets;
  } finally {
    await worker.terminate();
  }
}
