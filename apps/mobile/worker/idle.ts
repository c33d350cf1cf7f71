import { NETWORK_IN_USE } from '../src/device/offline/protocol.ts';

let spell = new AbortController();

new BroadcastChannel(NETWORK_IN_USE).onmessage = () => {
  spell.abort();
  spell = new AbortController();
};

/** Waits until no page needs the network. The signal aborts when one does again. */
export function idleSpell(): Promise<AbortSignal> {
  return navigator.locks.request(NETWORK_IN_USE, () => spell.signal);
}
