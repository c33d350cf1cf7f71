import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { DraftFiles } from '../../lib/narration/ports';

/**
 * A segment is kept in pieces, each under its number and the time at which it ends. In a
 * draft from release 0.1.0 it is one piece, with neither.
 */
type Key = [userId: string, critiqueId: string, name: string, ...piece: number[]];

export interface VoicePiece {
  sound: Blob;
  index: number;
  endSec: number;
}

const store = createStore('railside-drafts', 'files');

async function keysFrom(...start: string[]): Promise<Key[]> {
  return (await keys<Key>(store)).filter((key) => start.every((part, at) => key[at] === part));
}

export function saveVoicePiece(
  segment: [userId: string, critiqueId: string, segmentId: string],
  { sound, index, endSec }: VoicePiece,
): Promise<void> {
  return set([...segment, index, endSec], sound, store);
}

export function draftFiles(userId: string, critiqueId: string): DraftFiles {
  const piecesOf = (segmentId: string): Promise<Key[]> => keysFrom(userId, critiqueId, segmentId);
  let playing = '';

  async function voice(segmentId: string): Promise<Blob> {
    const found = await getMany<Blob>(await piecesOf(segmentId), store);
    const pieces = found.filter((piece) => !!piece);
    if (!pieces[0]) throw new Error(`The draft has no segment ${segmentId}.`);
    return new Blob(pieces, { type: pieces[0].type });
  }

  return {
    readText: async (name) => (await get<string>([userId, critiqueId, name], store)) ?? null,
    writeText: (name, text) => set([userId, critiqueId, name], text, store),
    voiceSec: async (segmentId) => (await piecesOf(segmentId)).at(-1)?.[4] ?? 0,
    async voiceUri(segmentId) {
      const blob = await voice(segmentId);
      URL.revokeObjectURL(playing);
      playing = URL.createObjectURL(blob);
      return playing;
    },
    voiceBytes: async (segmentId) => (await voice(segmentId)).arrayBuffer(),
    removeVoice: async (segmentId) => delMany(await piecesOf(segmentId), store),
    removeAll: async () => delMany(await keysFrom(userId, critiqueId), store),
  };
}

export async function draftedCritiques(userId: string): Promise<string[]> {
  return [...new Set((await keysFrom(userId)).map(([, critiqueId]) => critiqueId))];
}
