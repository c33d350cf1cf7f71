import { hasCode } from '@railside/client/api';
import {
  changeFromCopy,
  JOURNAL_RESTORED,
  sameValue,
  serverLacks,
  stamped,
  type StampedRecord,
  type SyncedRecord,
} from '@railside/domain/records';
import { sameProgress, type JournalState, type Update } from './state';
import type { JournalDevices, OutboxItem } from './types';

/** Small enough to get through on one bar, and under the 1 MB body limit in any alphabet. */
const BATCH_CHARACTERS = 50_000;

/** Ahead of all that the rider saved, which may be edits to what the server lost. */
const SEND_FIRST = 0;

export interface Exchange extends Pick<JournalDevices, 'server' | 'newId' | 'now'> {
  state: JournalState;
  commit(update: Update): Promise<void>;
}

type Intake = Required<Pick<Update, 'records' | 'outbox'>>;

function nextBatch(waiting: readonly OutboxItem[]): OutboxItem[] {
  let characters = 0;
  const overflow = waiting.findIndex(
    ({ change }) => (characters += JSON.stringify(change).length) > BATCH_CHARACTERS,
  );
  return waiting.slice(0, overflow < 0 ? undefined : Math.max(1, overflow));
}

/** Puts this phone's copy of a record in the outbox, if it holds anything that the server lacks. */
function giveBack(
  { newId }: Exchange,
  { outbox }: Intake,
  copy: StampedRecord,
  onServer?: StampedRecord,
): void {
  if (!serverLacks(copy, onServer)) return;
  const change = changeFromCopy(copy, newId(), onServer?.version);
  outbox.set(change.id, { order: SEND_FIRST, change, before: null });
}

/** What to store of the records in an answer. */
function takeIn(exchange: Exchange, records: SyncedRecord[]): Intake {
  const { state } = exchange;
  const intake: Intake = { records: new Map(), outbox: new Map() };
  for (const record of records.map(stamped)) {
    const [id, stored] = [record.recordId, { ...record, epoch: state.progress.epoch }];
    const copy = state.record(id);
    if (copy && state.isUnchecked(id)) giveBack(exchange, intake, copy, record);
    if (!sameValue(copy, stored)) intake.records.set(id, stored);
  }
  return intake;
}

/** Comes before the records that it vouches for, or a crash could hide their loss. */
async function keepMark({ state, commit }: Exchange, mark: string | undefined): Promise<void> {
  if (mark !== state.progress.mark) await commit({ progress: { ...state.progress, mark } });
}

async function send(exchange: Exchange, batch: OutboxItem[]): Promise<void> {
  const answer = await exchange.server.push({
    changes: batch.map((item) => item.change),
    sentAt: exchange.now().toISOString(),
    mark: exchange.state.progress.mark,
  });

  if ('refused' in answer && batch.length > 1) {
    // The refusal does not say which change earned it.
    for (const item of batch) await send(exchange, [item]);
    return;
  }
  if (!('refused' in answer)) await keepMark(exchange, answer.mark);
  const intake = takeIn(exchange, 'refused' in answer ? [] : answer.records);
  batch.forEach((item, index) => {
    const rejection = 'refused' in answer ? answer.refused : answer.results[index]?.error;
    intake.outbox.set(item.change.id, rejection ? { ...item, rejection } : null);
  });
  await exchange.commit(intake);
}

/** A change to an unchecked record waits, since the server may have lost what it builds on. */
async function sendOutbox(exchange: Exchange): Promise<void> {
  const { state } = exchange;
  for (;;) {
    const ready = state.waiting.filter(({ change }) => !state.isUnchecked(change.recordId));
    if (ready.length === 0) return;
    await send(exchange, nextBatch(ready));
  }
}

/** Returns whether there are more pages. */
async function pullPage(exchange: Exchange): Promise<boolean> {
  const { state, server } = exchange;
  const { cursor, mark } = state.progress;
  const page = await server.pull({ cursor, mark });
  await keepMark(exchange, page.mark);

  const intake = takeIn(exchange, page.items);
  const progress = { ...state.progress, cursor: page.nextCursor ?? cursor };
  if (!page.more) {
    // The whole journal has come, so the server has never heard of what is still unchecked.
    for (const copy of state.unchecked().filter(({ recordId }) => !intake.records.has(recordId))) {
      giveBack(exchange, intake, copy);
      intake.records.set(copy.recordId, null);
    }
    Object.assign(progress, { caughtUp: true, restoring: undefined });
  }
  if (intake.records.size > 0 || !sameProgress(progress, state.progress)) {
    await exchange.commit({ ...intake, progress });
  }
  return page.more;
}

async function sendAndPull(exchange: Exchange): Promise<void> {
  // The outbox goes before every page, so a long download never holds up a ride just logged.
  do await sendOutbox(exchange);
  while (await pullPage(exchange));
  await sendOutbox(exchange);
}

/**
 * Sends the outbox in order, and fetches whatever changed since the cursor. If the server turns out
 * to have been restored, a new epoch begins: every record is pulled and checked against its copy.
 */
export async function exchangeChanges(exchange: Exchange): Promise<void> {
  try {
    await sendAndPull(exchange);
  } catch (error) {
    if (!hasCode(error, JOURNAL_RESTORED)) throw error;
    const { caughtUp } = exchange.state.progress;
    await exchange.commit({
      progress: { epoch: exchange.newId(), cursor: '', caughtUp, restoring: true },
    });
    await sendAndPull(exchange);
  }
}
