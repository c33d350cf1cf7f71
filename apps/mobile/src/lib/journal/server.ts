import { recordsApi } from '@railside/domain/records';
import type { ApiClient } from '../apiClient';
import { isRefused } from '../apiError';
import type { JournalServer } from './types';

/** Small enough to arrive within the request's time limit on one bar of signal. */
const RECORDS_PER_PULL = 500;

/** These pass with time, or with signing in again, and say nothing about the changes themselves. */
const PASSING_STATUSES = [401, 403, 408, 429];

export function journalServer(call: ApiClient['call']): JournalServer {
  return {
    async push(changes) {
      try {
        return await call(recordsApi.push, { body: { changes } });
      } catch (error) {
        // An answer that is not in the API's own form came from something in between.
        if (!isRefused(error) || error.code === 'unexpected') throw error;
        if (PASSING_STATUSES.includes(error.status)) throw error;
        return { refused: { code: error.code, message: error.message, details: error.details } };
      }
    },
    pull: (cursor) => call(recordsApi.pull, { query: { cursor, limit: RECORDS_PER_PULL } }),
  };
}
