import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { DraftFiles } from '../lib/narration/ports';

type Key = [userId: string, critiqueId: string, name: string];

const store = createStore('railside-drafts', 'files');

async function keysOf(userId: string): Promise<Key[]> {
  return (await keys<Key>(store)).filter(([owner]) => owner === userId);
}

export function draftFiles(userId: string, critiqueId: string): DraftFiles {
  const key = (name: string): Key => [userId, critiqueId, name];
  let playing = '';

  async function voice(segmentId: string): Promise<Blob> {
    const blob = await get<Blob>(key(segmentId), store);
    if (!blob) throw new Error(`The draft has no segment ${segmentId}.`);
    return blob;
  }

  return {
    readText: async (name) => (await get<string>(key(name), store)) ?? null,
    writeText: (name, text) => set(key(name), text, store),
    async keepVoice(segmentId, recordedUri) {
      await set(key(segmentId), await (await fetch(recordedUri)).blob(), store);
      URL.revokeObjectURL(recordedUri);
    },
    async voiceUri(segmentId) {
      const blob = await voice(segmentId);
      URL.revokeObjectURL(playing);
      playing = URL.createObjectURL(blob);
      return playing;
    },
    voiceBytes: async (segmentId) => (await voice(segmentId)).arrayBuffer(),
    async removeAll() {
      const own = (await keysOf(userId)).filter(([, id]) => id === critiqueId);
      await delMany(own, store);
    },
  };
}

export async function draftedCritiques(userId: string): Promise<string[]> {
  return [...new Set((await keysOf(userId)).map(([, critiqueId]) => critiqueId))];
}
