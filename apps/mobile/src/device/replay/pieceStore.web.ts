import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { KeptPiece, PieceStore } from '../../lib/replay/ports';

/** All that is known of a piece is in its key, so a list reads none of the video. */
type Key = [userId: string, from: number, to: number, lessonId: string, id: string, last: number];

const store = createStore('railside-replays', 'pieces');

export function pieceStore(userId: string): PieceStore {
  const keyOf = ({ from, to, lessonId, id, last }: KeptPiece): Key => {
    return [userId, from, to, lessonId, id, Number(last)];
  };
  return {
    async list() {
      const theirs = IDBKeyRange.bound([userId], [userId, Infinity]);
      const keys = await store('readonly', (table) => promisifyRequest(table.getAllKeys(theirs)));
      return (keys as Key[]).map(([, from, to, lessonId, id, last]) => {
        return { from, to, lessonId, id, last: last === 1 };
      });
    },
    put: (piece, bytes) => set(keyOf(piece), bytes, store),
    read: (piece) => get<ArrayBuffer>(keyOf(piece), store),
    remove: (piece) => del(keyOf(piece), store),
  };
}
