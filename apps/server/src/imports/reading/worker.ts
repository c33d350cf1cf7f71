import { readFileSync } from 'node:fs';
import { Refusal } from '@railside/domain/core';
import { readRideLog, type ReadOptions } from './log.ts';
import { packLog, type PackedLog } from './packing.ts';

export interface Task {
  path: string;
  options: ReadOptions;
}

/** A refusal crosses threads as its arguments: a cloned error loses its class and fields. */
export type Outcome = { log: PackedLog } | { refusal: ConstructorParameters<typeof Refusal> };

export default function readTask({ path, options }: Task): Outcome {
  try {
    return { log: packLog(readRideLog(readFileSync(path), options)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
}
