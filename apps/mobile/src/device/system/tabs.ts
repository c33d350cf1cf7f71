import { NO_PEERS } from '../../lib/journal/peers';
import type { JournalPeers } from '../../lib/journal/types';

/** A phone runs one copy of the app. */
export const otherTabs: (name: string) => JournalPeers = () => NO_PEERS;

/** Takes `name` for this tab, unless another has it. Call the result to give it up. */
export const claimAmongTabs: (name: string) => Promise<(() => void) | null> = async () => () =>
  undefined;
