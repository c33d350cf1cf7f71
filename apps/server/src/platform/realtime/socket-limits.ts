import {
  MAX_SOCKETS_AN_ACCOUNT,
  MAX_UNSIGNED_SOCKETS_AN_ADDRESS,
  Refusal,
} from '@railside/domain/core';

export interface CountedSocket {
  /** Says why, and closes. */
  refuse(refusal: Refusal): void;
  /** Closes it unless it soon answers a ping. */
  probe(): void;
}

/** Counts one process's sockets. Each method returns the function that stops counting the socket. */
export interface SocketLimits {
  /**
   * Past the limit, the address's oldest socket goes. A phone signs in at once, so sockets that stay
   * silent can't keep it out, even on the same Wi-Fi.
   */
  opened(address: string, socket: CountedSocket): () => void;
  /**
   * Past the limit, this one is refused and the account's others are probed. Those that a change of
   * network left dead then make room for the phone's next try.
   */
  signedIn(accountId: string, socket: CountedSocket): () => void;
}

type Groups = Map<string, Set<CountedSocket>>;

function join(groups: Groups, key: string, socket: CountedSocket): () => void {
  const group = groups.get(key) ?? new Set();
  groups.set(key, group.add(socket));
  return () => {
    if (group.delete(socket) && group.size === 0) groups.delete(key);
  };
}

function tooMany(limit: number, which: string): Refusal {
  return new Refusal(429, 'too_many_sockets', `The limit is ${limit} ${which}.`, { limit });
}

export function socketLimits(): SocketLimits {
  const byAddress: Groups = new Map();
  const byAccount: Groups = new Map();
  return {
    opened(address, socket) {
      const others = byAddress.get(address) ?? new Set();
      const [oldest] = others;
      if (oldest && others.size >= MAX_UNSIGNED_SOCKETS_AN_ADDRESS) {
        others.delete(oldest);
        oldest.refuse(
          tooMany(
            MAX_UNSIGNED_SOCKETS_AN_ADDRESS,
            'sockets from one address that have not signed in',
          ),
        );
      }
      return join(byAddress, address, socket);
    },

    signedIn(accountId, socket) {
      const others = byAccount.get(accountId) ?? new Set();
      if (others.size < MAX_SOCKETS_AN_ACCOUNT) return join(byAccount, accountId, socket);
      for (const other of others) other.probe();
      throw tooMany(MAX_SOCKETS_AN_ACCOUNT, 'open sockets for one account');
    },
  };
}
