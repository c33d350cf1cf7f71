import { createListeners } from '@railside/client/state';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkState } from 'expo-network';

export interface Network {
  /** Whether the device has a network at all. The server may still be out of reach. */
  isOnline: () => boolean;
  isCellular: () => boolean;
  /** Asks the system now, for an app that it has only just woken. */
  refresh: () => Promise<void>;
  /** Fires on any change, a move from Wi-Fi to cellular included. */
  subscribe: (listener: () => void) => () => void;
}

const changes = createListeners();
let state: NetworkState = {};

function update(next: NetworkState): void {
  state = next;
  changes.emit();
}

const refresh = (): Promise<void> => getNetworkStateAsync().then(update);

addNetworkStateListener(update);
void refresh();

export const network: Network = {
  isOnline: () => state.isConnected !== false,
  isCellular: () => state.type === NetworkStateType.CELLULAR,
  refresh,
  subscribe: changes.add,
};
