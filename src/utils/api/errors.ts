import { errors } from '../i18n/en/errors';

/** `code` is the server's error code, or `offline`, `timeout` or `server_error`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly fields: Record<string, string[]> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout');
}

/** The resource is deleted, or the user may no longer see it. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'permission_denied');
}

/** Returns the user-facing wording for `error`. */
export function describeError(error: unknown): string {
  const wordingByCode: Partial<Record<string, string>> = errors;
  return (error instanceof ApiError && wordingByCode[error.code]) || errors.unknown;
}
