import { createListeners } from '@railside/client/state';

export const NetworkStateType = { NONE: 'NONE', WIFI: 'WIFI', CELLULAR: 'CELLULAR' } as const;

const changes = createListeners<object>();
let state = { type: 'WIFI', isConnected: true };

export const addNetworkStateListener = (
  listener: (next: object) => void,
): { remove: () => void } => ({
  remove: changes.add(listener),
});
export const getNetworkStateAsync = async (): Promise<object> => state;

/** Moves the phone to another network. With 'NONE' the fake server is out of reach too. */
export function setNetwork(type: keyof typeof NetworkStateType, { appHears = true } = {}): void {
  state = { type, isConnected: type !== 'NONE' };
  if (appHears) changes.emit(state);
}

export const onMobileData = (): boolean => state.type === 'CELLULAR';
export const hasNetwork = (): boolean => state.isConnected;
