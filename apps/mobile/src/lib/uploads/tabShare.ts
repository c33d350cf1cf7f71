// Two tabs over one stored queue would each send every video, and delete files under each other.
// So each open tab holds a numbered share of the storage. A phone always holds the first.
import { storeUnder, type KeyValueStore } from '../keyValueStore';
import { TRAY } from './tray';

/** Takes a share unless another tab holds it. Call the result to give it up. */
export type Claim = (share: number) => Promise<(() => void) | null>;

const LATER_SHARES = 'uploads-of-tab/';

function shareOf(storage: KeyValueStore, share: number): KeyValueStore {
  return storeUnder(storage, share === 0 ? '' : `${LATER_SHARES}${share}/`);
}

/** Safe to repeat, should the tab close half way. */
async function takeOver(own: KeyValueStore, left: KeyValueStore): Promise<void> {
  const entries = await left.entries('');
  const trays = [await own.get(TRAY), await left.get(TRAY)];
  const videos = trays.flatMap((tray) => JSON.parse(tray ?? '[]') as { fileId: string }[]);
  const tray = [...new Map(videos.map((video) => [video.fileId, video])).values()];
  await own.setMany([...new Map(entries).set(TRAY, JSON.stringify(tray))]);
  await left.removeMany(entries.map(([key]) => key));
}

async function claimShare(storage: KeyValueStore, claim: Claim, share = 0): Promise<TabShare> {
  const release = await claim(share);
  if (!release) return claimShare(storage, claim, share + 1);
  const own = shareOf(storage, share);
  const keys = await storeUnder(storage, LATER_SHARES).entries('');
  for (const other of new Set(keys.map(([key]) => parseInt(key)))) {
    const letGo = other > share && (await claim(other));
    if (letGo) await takeOver(own, shareOf(storage, other)).finally(letGo);
  }
  return { ...own, release };
}

export interface TabShare extends KeyValueStore {
  release: () => void;
}

/** The first free share, together with whatever closed tabs have left in theirs. */
export function tabShare(storage: KeyValueStore, claim: Claim): TabShare {
  const claimed = claimShare(storage, claim);
  return {
    get: async (key) => (await claimed).get(key),
    set: async (key, value) => (await claimed).set(key, value),
    remove: async (key) => (await claimed).remove(key),
    entries: async (prefix) => (await claimed).entries(prefix),
    setMany: async (entries) => (await claimed).setMany(entries),
    removeMany: async (keys) => (await claimed).removeMany(keys),
    release: () => void claimed.then(({ release }) => release()),
  };
}
