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
