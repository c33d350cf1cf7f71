import type { JournalPeers } from './types';

export const NO_PEERS: JournalPeers = {
  exclusive: (work) => work(),
  tell: () => undefined,
  listen: () => () => undefined,
};
