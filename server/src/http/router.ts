import { OpenAPIHono, z, type RouteConfig } from '@hono/zod-openapi';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors/api-error.ts';
import { compressCsvResponse } from './compression.ts';
import { ErrorResponseSchema } from './error-handler.ts';
import type { HonoEnvironment } from './hono-environment.ts';
import type { Operation } from './operation.ts';

const MAX_JSON_BYTES = 1024 * 1024;

const FileSchema = z.string().openapi({ format: 'binary' });

function describeOperation(tag: string, operation: Operation): RouteConfig {
  const { operationId, method, path, summary, params, query, body, response, access } = operation;
  const bodyType = operation.maxMultipartBytes ? 'multipart/form-data' : 'application/json';
  return {
    operationId,
    method,
    path,
    summary,
    tags: [tag],
    security: access ? [{ bearerToken: [] }] : [],
    'x-module': access?.module,
    'x-permissions': access?.permissions,
    request: {
      params,
      query,
      body: body && { required: true, content: { [bodyType]: { schema: body } } },
    },
    responses: {
      200: {
        description: 'Success',
        content:
          typeof response === 'string'
            ? { [response]: { schema: FileSchema } }
            : { 'application/json': { schema: response } },
      },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: ErrorResponseSchema } },
      },
    },
  };
}

function limitBodySize(maxBytes: number) {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError(413, 'BODY_TOO_LARGE', `The request body exceeds maxBytes (${maxBytes})`, {
        maxBytes,
      });
    },
  });
}

/** Routes and documents `operationsByTag`. A fixed path must precede an `{id}` path that matches it. */
export function createRouter(operationsByTag: Record<string, Operation[]>) {
  const router = new OpenAPIHono<HonoEnvironment>();
  router.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const [tag, operations] of Object.entries(operationsByTag)) {
    for (const operation of operations) {
      const honoPath = operation.path.replaceAll(/{(\w+)}/g, ':$1');
      router.openAPIRegistry.registerPath(describeOperation(tag, operation));
      if (operation.body) {
        const maxBytes = operation.maxMultipartBytes ?? MAX_JSON_BYTES;
        router.on(operation.method, honoPath, limitBodySize(maxBytes));
      }
      if (operation.response === 'text/csv')
        router.on(operation.method, honoPath, compressCsvResponse);
      router.on(operation.method, honoPath, operation.handleRequest);
    }
  }
  return router;
}
