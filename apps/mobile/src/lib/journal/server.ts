import { isRefusedForGood, type ApiClient } from '@railside/client/api';
import { JOURNAL_RESTORED, MAX_RECORDS_PER_PULL, recordsApi } from '@railside/domain/records';
import type { JournalServer } from './types';

const FEWEST_PER_PULL = 25;

/** Neither these nor a 403 judge the changes. `unexpected` is an answer from something in between. */
const NO_VERDICT = ['unexpected', JOURNAL_RESTORED];

export function journalServer(call: ApiClient['call']): JournalServer {
  let limit = MAX_RECORDS_PER_PULL / 4;
  return {
    async push(body) {
      try {
        return await call(recordsApi.push, { body });
      } catch (error) {
        if (!isRefusedForGood(error) || error.status === 403 || NO_VERDICT.includes(error.code))
          throw error;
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
