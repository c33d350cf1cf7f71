import pLimit from 'p-limit';
import { otherTabs } from '../../device/system/tabs';
import type { JournalPeers } from '../../lib/journal/types';

const inTurn = pLimit(1);

/** Whoever else writes an account's journal: other tabs, a background task, and its sign-out. */
export function journalPeers(userId: string): JournalPeers {
  const tabs = otherTabs(`journal/${userId}`);
  return {
    ...tabs,
    exclusive: (work) => inTurn(() => tabs.exclusive(work)),
  };
}
