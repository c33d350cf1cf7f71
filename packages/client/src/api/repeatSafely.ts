import type { ApiClient } from './apiClient.ts';

/**
 * A `call` for one form or button. Sending the same request again after a lost answer repeats its
 * `Idempotency-Key`, so it takes effect once. A different request gets a key of its own.
 */
export function repeatSafely(call: ApiClient['call'], newKey: () => string): ApiClient['call'] {
  const unanswered = new Map<string, string>();
  return async (route, input, options) => {
    const attempt = JSON.stringify([route.method, route.path, input]);
    const idempotencyKey = route.idempotent && (unanswered.get(attempt) ?? newKey());
    if (idempotencyKey) unanswered.set(attempt, idempotencyKey);
    const answer = await call(route, input, { ...options, idempotencyKey });
    // Only success retires a key. A refusal leaves it unused, and says nothing of an earlier try.
    unanswered.delete(attempt);
    return answer;
  };
}
