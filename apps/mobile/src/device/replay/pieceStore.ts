import type { PieceStore } from '../../lib/replay/ports';

/** A phone records nothing, so it never has a piece. */
export function pieceStore(_userId: string): PieceStore {
  return {
    list: () => Promise.resolve([]),
    put: () => Promise.reject(new Error('A phone cannot keep a piece of a replay.')),
    read: () => Promise.resolve(undefined),
    remove: () => Promise.resolve(),
  };
}
