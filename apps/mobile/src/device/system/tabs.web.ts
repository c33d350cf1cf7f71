import type { JournalPeers } from '../../lib/journal/types';

export function otherTabs(name: string): JournalPeers {
  let channel: BroadcastChannel | undefined;
  return {
    // Browsers keep locks from plain HTTP on a LAN. Tabs then overlap, which repeats work.
    exclusive: (work) => (isSecureContext ? navigator.locks.request(name, work) : work()),
    tell: (keys) => channel?.postMessage(keys),
    listen(onKeys) {
      channel = new BroadcastChannel(name);
      channel.onmessage = (event: MessageEvent<string[]>) => onKeys(event.data);
      return () => {
        channel?.close();
        channel = undefined;
      };
    },
  };
}

export function claimAmongTabs(name: string): Promise<(() => void) | null> {
  if (!isSecureContext) return Promise.resolve(() => undefined);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { ifAvailable: true }, (lock) =>
        lock ? new Promise<void>((release) => resolve(release)) : resolve(null),
      )
      .catch(reject);
  });
}
