import { writeFile } from 'node:fs/promises';
import { createRouter } from '../http/router.ts';
import { operationsByTag } from '../operations.ts';

const document = createRouter(operationsByTag).getOpenAPI31Document({
  openapi: '3.1.0',
  info: {
    title: 'Lanyard API',
    version: '1.1.0',
    description:
      'Writes accept the Idempotency-Key and Sent-At headers. An operation needs one of its ' +
      'x-permissions, and its x-module switched on. See docs/api.md.',
  },
});

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
