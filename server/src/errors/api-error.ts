import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { ErrorCode } from './catalogue.ts';

/** Values that the app interpolates into its own wording. `field` names the input at fault. */
type ErrorDetails = Record<string, unknown>;

export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(403, code, message, details);
  }
}

export class NotFoundError extends ApiError {
  constructor(recordType: string, id: string) {
    super(404, 'NOT_FOUND', `${recordType} (${id}) does not exist`, { recordType });
  }
}

/** The record is in the wrong state for the operation, or the caller's version is stale. */
export class ConflictError extends ApiError {
  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}

/** The request is well-formed but breaks a business rule. */
export class ValidationError extends ApiError {
  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(422, code, message, details);
  }
}

export function requireCurrentVersion(version: number, currentVersion: number): void {
  if (version !== currentVersion) {
    throw new ConflictError(
      'STALE_VERSION',
      `version (${version}) differs from currentVersion (${currentVersion})`,
      { currentVersion },
    );
  }
}
