import { readFileSync } from 'node:fs';
import { Refusal } from '@railside/domain/core';
import type { DateOrder } from '@railside/domain/imports';
import { readRideLog } from './log.ts';
import { packLog, type PackedLog } from './packing.ts';

export interface Task {
  path: string;
  dateOrder: DateOrder | undefined;
}

/** A refusal crosses threads as its arguments: a cloned error loses its class and fields. */
export type Outcome = { log: PackedLog } | { refusal: ConstructorParameters<typeof Refusal> };

export default function readTask({ path, dateOrder }: Task): Outcome {
  try {
    return { log: packLog(readRideLog(readFileSync(path), dateOrder)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
}
