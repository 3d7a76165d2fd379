import { z } from '@hono/zod-openapi';
import type { RequestContext } from '../context.ts';
import { authenticateRequest, type AccessRules } from './authentication.ts';
import { createCompressedJsonResponse } from './compression.ts';
import type { HonoContext } from './hono-environment.ts';
import { runIdempotently } from './idempotency.ts';
import { parseInput, readBody } from './input.ts';
import { TimestampSchema } from './schemas.ts';

/** What the router and the OpenAPI file need to know about an operation. */
export interface Operation {
  operationId: string;
  method: 'get' | 'post' | 'patch' | 'put' | 'delete';
  /** In OpenAPI form: /tasks/{id}. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes `body` multipart/form-data of at most this size, in place of JSON. */
  maxMultipartBytes?: number;
  /** The schema of a JSON response, or the media type of a file. */
  response: z.ZodType | string;
  /**
   * The response holds a token or a password. It is never compressed, because its compressed size
   * would reveal how much of the secret matches other text in it (BREACH).
   */
  hasSecretResponse?: boolean;
  /** Null for an operation that needs no session. */
  access: AccessRules | null;
  handleRequest: (c: HonoContext) => Promise<Response>;
}

interface Definition<Params, Query, Body>
  extends
    AccessRules,
    Pick<Operation, 'operationId' | 'method' | 'path' | 'summary'>,
    Pick<Operation, 'maxMultipartBytes' | 'hasSecretResponse'> {
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
}

type Handler<Params, Query, Body, Result> = (
  context: RequestContext,
  input: { params: Params; query: Query; body: Body },
) => Promise<Result>;

interface JsonDefinition<Params, Query, Body, Result> extends Definition<Params, Query, Body> {
  response: z.ZodType<Result>;
  /**
   * Gives a write the pool and no idempotency record. For a handler that does slow work outside
   * its own transaction, or whose response holds a secret.
   */
  managesTransaction?: boolean;
  handler: Handler<Params, Query, Body, NoInfer<Result>>;
}

interface FileDefinition<Params, Query, Body> extends Definition<Params, Query, Body> {
  mediaType: string;
  handler: Handler<Params, Query, Body, Response>;
}

const WriteHeadersSchema = z.object({
  'idempotency-key': z.string().min(8).max(200).optional(),
  'sent-at': TimestampSchema.optional(),
});

async function readRequest<Params, Query, Body>(
  c: HonoContext,
  definition: Definition<Params, Query, Body>,
) {
  const authenticatedContext = await authenticateRequest(c, definition);
  const headers = parseInput(WriteHeadersSchema, c.req.header());
  const { params, query, body, maxMultipartBytes } = definition;
  // A part without a schema has the type `unknown`, so undefined is a valid value for it.
  const input = {
    params: (params && parseInput(params, c.req.param())) as Params,
    query: (query && parseInput(query, c.req.query())) as Query,
    body: (body && parseInput(body, await readBody(c, maxMultipartBytes !== undefined))) as Body,
  };
  const sentAt = headers['sent-at'] ? new Date(headers['sent-at']) : null;
  return { context: { ...authenticatedContext, sentAt }, input, key: headers['idempotency-key'] };
}

/**
 * Defines an authenticated JSON operation. The handler of a write runs in one transaction, which
 * also holds its idempotency record.
 */
export function defineOperation<Params, Query, Body, Result>(
  definition: JsonDefinition<Params, Query, Body, Result>,
): Operation {
  const { operationId, method, managesTransaction, handler } = definition;

  async function runHandler(c: HonoContext): Promise<unknown> {
    const { context, input, key } = await readRequest(c, definition);
    if (method === 'get' || managesTransaction) return handler(context, input);
    return context.dependencies.pool.runTransaction((database) => {
      const transactionContext = { ...context, database };
      const write = () => handler(transactionContext, input);
      if (key === undefined) return write();
      return runIdempotently(transactionContext, { key, request: [operationId, input] }, write);
    });
  }

  return {
    ...definition,
    access: definition,
    async handleRequest(c) {
      const body = await runHandler(c);
      return definition.hasSecretResponse ? c.json(body) : createCompressedJsonResponse(c, body);
    },
  };
}

/** Defines an authenticated operation that answers with a file. */
export function defineFileOperation<Params, Query, Body>(
  definition: FileDefinition<Params, Query, Body>,
): Operation {
  return {
    ...definition,
    response: definition.mediaType,
    access: definition,
    async handleRequest(c) {
      const { context, input } = await readRequest(c, definition);
      const response = await definition.handler(context, input);
      return c.newResponse(response.body, response);
    },
  };
}
