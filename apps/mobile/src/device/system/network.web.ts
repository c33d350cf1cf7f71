import { createListeners } from '@railside/client/state';
import type { Network } from './network';

const changes = createListeners();

addEventListener('online', () => changes.emit());
addEventListener('offline', () => changes.emit());

export const network: Network = {
  isOnline: () => navigator.onLine,
  isCellular: () => false,
  refresh: () => Promise.resolve(),
  subscribe: changes.add,
};
