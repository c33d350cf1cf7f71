import { randomUUID } from 'node:crypto';
import { recordsApi, type RecordKind, type RiderFields } from '@railside/domain/records';
import type { Client } from './client.ts';

/** Creates a record as a phone would, and returns its id. */
export async function createRecord<K extends RecordKind>(
  rider: Client,
  kind: K,
  fields: RiderFields<K>,
): Promise<string> {
  const recordId = randomUUID();
  await rider.call(recordsApi.push, {
    body: { changes: [{ id: randomUUID(), kind, recordId, fields }] },
  });
  return recordId;
}

/** Changes a record as a phone that is up to date would. */
export async function editRecord<K extends RecordKind>(
  rider: Client,
  kind: K,
  recordId: string,
  fields: Partial<RiderFields<K>>,
): Promise<void> {
  const { items } = await rider.call(recordsApi.pull, { query: {} });
  const baseVersion = items.find((item) => item.recordId === recordId)?.version;
  await rider.call(recordsApi.push, {
    body: { changes: [{ id: randomUUID(), kind, recordId, baseVersion, fields }] },
  });
}
