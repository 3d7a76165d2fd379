import type { ErrorCode, ErrorResponse } from './generated/lanyard.schemas';

/** The server answered with one of its own errors. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(`${body.code} (${status})`);
  }
}

/** No answer came from the server: no connection, a timeout, or a page from a proxy or portal. */
export class UnreachableError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}

/** True for the ordinary ways in which a request fails, which are not crashes. */
export function isRequestError(error: unknown): boolean {
  return error instanceof ApiError || error instanceof UnreachableError;
}
