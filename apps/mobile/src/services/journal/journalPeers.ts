import { otherTabs } from '../../device/system/tabs';
import type { JournalPeers } from '../../lib/journal/types';

let lastTurn: Promise<unknown> = Promise.resolve();

/** Whoever else writes an account's journal: other tabs, a background task, and its sign-out. */
export function journalPeers(userId: string): JournalPeers {
  const tabs = otherTabs(`journal/${userId}`);
  return {
    ...tabs,
    exclusive(work) {
      const turn = lastTurn.then(() => tabs.exclusive(work));
      lastTurn = Promise.allSettled([turn]);
      return turn;
    },
  };
}
