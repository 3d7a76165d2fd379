import type { z } from '@hono/zod-openapi';
import { ApiError } from '../errors/api-error.ts';
import type { HonoContext } from './hono-environment.ts';

/** Parses `value`, or throws 400 naming the first invalid field and its limit. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.');
  throw new ApiError(400, 'INVALID_INPUT', `${field || 'body'}: ${issue?.message}`, {
    field,
    ...(issue?.code === 'too_big' && { maximum: Number(issue.maximum) }),
    ...(issue?.code === 'too_small' && { minimum: Number(issue.minimum) }),
  });
}

export async function readBody(c: HonoContext, isMultipart: boolean): Promise<unknown> {
  try {
    return isMultipart ? await c.req.parseBody() : await c.req.json();
  } catch (cause) {
    if (!(cause instanceof SyntaxError || cause instanceof TypeError)) throw cause;
    const format = isMultipart ? 'multipart/form-data' : 'JSON';
    throw new ApiError(400, 'MALFORMED_BODY', `The request body is not valid ${format}`);
  }
}
