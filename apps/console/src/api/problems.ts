import { ApiError, isOffline, isRefused } from '@railside/client/api';
import { Refusal } from '@railside/domain/core';

/** What failed: loading a page, sending a form, or an action that changes something. */
export type Attempt = 'load' | 'form' | 'action';

const MAY_HAVE_WORKED =
  'It may have gone through. Sending it again unchanged is safe: it takes effect once.';

/** A failure in plain words. The server words its own refusals, except of malformed input. */
export function describeProblem(error: Error, attempt: Attempt): string {
  if (error instanceof Refusal) return error.message;
  if (!(error instanceof ApiError)) return 'Something went wrong. Reload the page.';
  if (!isRefused(error)) {
    const cause = isOffline(error)
      ? "You're offline, or the server can't be reached."
      : 'The server has a problem just now.';
    return `${cause} ${attempt === 'action' ? MAY_HAVE_WORKED : 'Try again in a moment.'}`;
  }
  if (error.code === 'invalid') {
    return attempt === 'load'
      ? 'There is nothing at this address.'
      : "Something you entered can't be used. Check each field, and try again.";
  }
  return error.code === 'unexpected' ? 'The server turned that down.' : error.message;
}
