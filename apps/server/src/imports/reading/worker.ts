import { Refusal } from '@railside/domain/core';
import type { DateOrder } from '@railside/domain/imports';
import { readRideLog, type RideLog } from './log.ts';

export interface Task {
  bytes: Uint8Array;
  dateOrder: DateOrder | undefined;
}

/** A refusal crosses threads as its arguments: a cloned error loses its class and fields. */
export type Outcome = { log: RideLog } | { refusal: ConstructorParameters<typeof Refusal> };

export default async function readTask({ bytes, dateOrder }: Task): Promise<Outcome> {
  try {
    return { log: await readRideLog(Buffer.from(bytes), dateOrder) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
}
