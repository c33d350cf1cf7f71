import { Refusal } from '@railside/domain/core';
import type { DateOrder } from '@railside/domain/imports';
import { readRideLog, type RideLog } from './log.ts';

export interface Task {
  bytes: Uint8Array;
  dateOrder: DateOrder | undefined;
}

/** A refusal crosses threads as its arguments: a cloned error loses its class and fields. */
export type Outcome = { log: RideLog } | { refusal: ConstructorParameters<typeof Refusal> };

export default function readTask({ bytes, dateOrder }: Task): Outcome {
  try {
    return {
      log: readRideLog(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), dateOrder),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
}
