import type { RefusalDetails } from '@railside/domain/core';

/** A request that failed. `status` is 0, and `code` is `offline`, where no answer came. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: RefusalDetails | undefined;

  constructor(status: number, code: string, message: string, details?: RefusalDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isOffline(error: unknown): boolean {
  return hasCode(error, 'offline');
}

/** The server said no. After any other failure the request may or may not have taken effect. */
export function isRefused(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

/** A sign-in that has run out, a request that was too slow, and a rate limit. */
const PASSING_STATUSES = [401, 408, 429];

/** The server said no, and would say it again. Work that waits to be sent outlasts any other failure. */
export function isRefusedForGood(error: unknown): error is ApiError {
  return isRefused(error) && !PASSING_STATUSES.includes(error.status);
}
