import { constants, gzipSync } from 'node:zlib';
import { accepts } from 'hono/accepts';
import { compress } from 'hono/compress';
import type { HonoContext } from './hono-environment.ts';

/** A shorter body arrives in the first round trip anyway, so gzip would only cost CPU time. */
const MIN_COMPRESSED_LENGTH = 4096;

export const compressCsvResponse = compress({ encoding: 'gzip', contentTypeFilter: /^text\/csv/ });

/**
 * Like `c.json`, with gzip for a large body. Hono's middleware compresses through a stream, which
 * takes several times as long for a page.
 */
export function createCompressedJsonResponse(c: HonoContext, body: unknown): Response {
  const text = JSON.stringify(body);
  c.header('Content-Type', 'application/json');
  if (text.length < MIN_COMPRESSED_LENGTH) return c.body(text);

  c.header('Vary', 'Accept-Encoding');
  const encoding = accepts(c, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  if (encoding !== 'gzip') return c.body(text);

  c.header('Content-Encoding', 'gzip');
  return c.body(gzipSync(text, { level: constants.Z_BEST_SPEED }));
}
