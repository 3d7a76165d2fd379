import { z } from '@hono/zod-openapi';
import pg from 'pg';
import { ApiError, ConflictError } from '../errors/api-error.ts';
import { ERROR_CODES } from '../errors/catalogue.ts';
import type { HonoContext } from './hono-environment.ts';

const UNIQUE_VIOLATION = '23505';

export const ErrorResponseSchema = z
  .object({
    code: z.enum(ERROR_CODES).openapi('ErrorCode'),
    message: z.string(),
    details: z.record(z.string(), z.unknown()),
  })
  .openapi('ErrorResponse');

function isPrimaryKeyViolation(error: Error): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === `${error.table}_pkey`
  );
}

function convertToApiError(error: Error, c: HonoContext): ApiError {
  if (error instanceof ApiError) return error;
  if (isPrimaryKeyViolation(error)) {
    return new ConflictError('DUPLICATE_ID', 'id is already used by another record');
  }
  c.var.logger.error({ err: error }, 'request failed');
  return new ApiError(500, 'INTERNAL_ERROR', 'Unexpected error; see the log for this X-Request-Id');
}

export function handleError(error: Error, c: HonoContext): Response {
  const { status, code, message, details } = convertToApiError(error, c);
  if (status === 429) c.header('Retry-After', String(details.retryAfterSeconds));
  return c.json({ code, message, details }, status);
}
