import * as ink from './ink';

export type Ink = typeof ink;

/** A phone has Skia built in. */
export function loadInk(): Promise<Ink> {
  return Promise.resolve({ ...ink });
}
