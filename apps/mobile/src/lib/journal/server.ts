import { isRefused, type ApiClient } from '@railside/client/api';
import { JOURNAL_RESTORED, MAX_RECORDS_PER_PULL, recordsApi } from '@railside/domain/records';
import type { JournalServer } from './types';

const FEWEST_PER_PULL = 25;

/** These pass with time, or with signing in again, and say nothing about the changes themselves. */
const PASSING_STATUSES = [401, 403, 408, 429];

export function journalServer(call: ApiClient['call']): JournalServer {
  let limit = MAX_RECORDS_PER_PULL / 4;
  return {
    async push(body) {
      try {
        return await call(recordsApi.push, { body });
      } catch (error) {
        // An answer that is not in the API's own form came from something in between.
        if (!isRefused(error) || error.code === 'unexpected') throw error;
        if (PASSING_STATUSES.includes(error.status) || error.code === JOURNAL_RESTORED) throw error;
        return { refused: { code: error.code, message: error.message, details: error.details } };
      }
    },
    // Pages shrink after a failure, or one too big for one bar of signal would time out for ever.
    async pull(from) {
      try {
        const page = await call(recordsApi.pull, { query: { ...from, limit } });
        if (page.more) limit = Math.min(limit * 2, MAX_RECORDS_PER_PULL);
        return page;
      } catch (error) {
        limit = Math.max(Math.floor(limit / 4), FEWEST_PER_PULL);
        throw error;
      }
    },
  };
}
