import { compress } from 'hono/compress';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { HonoContext } from './hono-environment.ts';

/** A smaller body arrives in the first round trip anyway, so gzip would only cost CPU time. */
const COMPRESSION_THRESHOLD_BYTES = 4096;

export const compressResponse = compress({
  encoding: 'gzip',
  threshold: COMPRESSION_THRESHOLD_BYTES,
});

/** Like `c.json`, with the Content-Length that `compressResponse` compares with its threshold. */
export function createJsonResponse(
  c: HonoContext,
  body: unknown,
  status: ContentfulStatusCode = 200,
): Response {
  const text = JSON.stringify(body);
  return c.body(text, status, {
    'Content-Type': 'application/json',
    'Content-Length': String(Buffer.byteLength(text)),
  });
}
