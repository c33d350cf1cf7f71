import { sameValue, type SyncedRecord } from '@railside/domain/records';
import type { JournalState, Update } from './state';
import type { JournalServer, OutboxItem } from './types';

/** Small enough to get through on one bar, and under the 1 MB body limit in any alphabet. */
const BATCH_CHARACTERS = 50_000;

export interface Exchange {
  state: JournalState;
  server: JournalServer;
  commit(update: Update): Promise<void>;
}

function nextBatch(waiting: readonly OutboxItem[]): OutboxItem[] {
  let characters = 0;
  const overflow = waiting.findIndex(
    ({ change }) => (characters += JSON.stringify(change).length) > BATCH_CHARACTERS,
  );
  return waiting.slice(0, overflow < 0 ? undefined : Math.max(1, overflow));
}

function news(state: JournalState, records: SyncedRecord[]): Update['records'] {
  return new Map(
    records
      .map((record) => [record.recordId, record.deleted ? null : record] as const)
      .filter(([id, record]) => {
        const known = state.record(id);
        return known && record ? !sameValue(known, record) : Boolean(known ?? record);
      }),
  );
}

async function send(exchange: Exchange, batch: OutboxItem[]): Promise<void> {
  const answer = await exchange.server.push(batch.map((item) => item.change));

  if ('refused' in answer && batch.length > 1) {
    // The refusal does not say which change earned it.
    for (const item of batch) await send(exchange, [item]);
    return;
  }
  const outbox: Update['outbox'] = new Map();
  batch.forEach((item, index) => {
    const rejection = 'refused' in answer ? answer.refused : answer.results[index]?.error;
    outbox.set(item.change.id, rejection ? { ...item, rejection } : null);
  });
  const records = 'refused' in answer ? undefined : news(exchange.state, answer.records);
  await exchange.commit({ records, outbox });
}

/** Sends the outbox in order, then fetches whatever changed since the cursor. */
export async function exchangeChanges(exchange: Exchange): Promise<void> {
  const { state, server } = exchange;
  for (let more = true; more;) {
    // Checked before every page, so a long first download never holds up a ride just logged.
    while (state.waiting.length > 0) await send(exchange, nextBatch(state.waiting));

    const page = await server.pull(state.progress.cursor);
    more = page.more;
    const progress = {
      cursor: page.nextCursor ?? state.progress.cursor,
      caughtUp: state.progress.caughtUp || !more,
    };
    if (page.items.length > 0 || !sameValue(progress, state.progress)) {
      await exchange.commit({ records: news(state, page.items), progress });
    }
  }
}
