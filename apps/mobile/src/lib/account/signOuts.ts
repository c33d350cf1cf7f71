import type { Vault } from '@railside/client/api';
import pLimit from 'p-limit';

export interface SignOut {
  /** The server that issued the token. The app may be pointed at another before it is sent. */
  origin: string;
  refreshToken: string;
}

export interface SignOuts {
  keep: (signOut: SignOut) => Promise<void>;
  /** Tells the servers of those that are kept. One that cannot be told stays for the next time. */
  deliver: () => Promise<void>;
}

/** A session that is signed out with no signal stays open on its server until that is told. */
export function createSignOuts(
  vault: Vault,
  tell: (signOut: SignOut) => Promise<unknown>,
): SignOuts {
  const read = async (): Promise<SignOut[]> =>
    JSON.parse((await vault.read()) ?? '[]') as SignOut[];
  const inTurn = pLimit(1);

  /** One at a time, so that none writes over another. */
  function change(edit: (kept: SignOut[]) => SignOut[]): Promise<void> {
    return inTurn(async () => {
      const kept = edit(await read());
      await (kept.length > 0 ? vault.write(JSON.stringify(kept)) : vault.clear());
    });
  }

  return {
    keep: (signOut) => change((kept) => [...kept, signOut]),
    async deliver() {
      const attempts = (await read()).map(async (told) => {
        await tell(told);
        await change((kept) =>
          kept.filter(({ refreshToken }) => refreshToken !== told.refreshToken),
        );
      });
      await Promise.allSettled(attempts);
    },
  };
}
