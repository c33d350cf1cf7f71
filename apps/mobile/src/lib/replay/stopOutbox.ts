import { isRefusedForGood } from '@railside/client/api';
import { Store } from '@railside/client/state';
import type { Side } from '@railside/domain/lessons';
import pLimit from 'p-limit';
import type { KeyValueStore } from '../keyValueStore';

const PREFIX = 'replays/stops/';

export interface Stop {
  lessonId: string;
  side: Side;
  /** When it was pressed, on the server's clock. */
  at: number;
}

const keyOf = ({ lessonId, side, at }: Stop): string => `${PREFIX}${lessonId}/${side}/${at}`;

interface Ports {
  storage: KeyValueStore;
  send: (stop: Stop) => Promise<void>;
}

/** Stop works with no signal: it is written down with its time, and the server applies it from then. */
export class StopOutbox {
  /** Every stop that this device knows of, sent or not. */
  readonly state = new Store<{ stops: readonly Stop[] }>({ stops: [] });
  private readonly ports: Ports;
  private readonly unsent = new Map<string, Stop>();
  private readonly inTurn = pLimit(1);

  constructor(ports: Ports) {
    this.ports = ports;
    this.inTurn(async () => {
      for (const [, kept] of await ports.storage.entries(PREFIX))
        this.note(JSON.parse(kept) as Stop);
    }).catch(() => undefined);
  }

  async add(stop: Stop): Promise<void> {
    this.note(stop);
    // A full disk must not keep a stop from being sent.
    await this.ports.storage.set(keyOf(stop), JSON.stringify(stop)).catch(() => undefined);
    await this.flush();
  }

  /** Sends what it can, and answers whether the server now has every stop. */
  flush(): Promise<boolean> {
    return this.inTurn(async () => {
      for (const [key, stop] of this.unsent) {
        try {
          await this.ports.send(stop);
        } catch (error) {
          if (!isRefusedForGood(error)) return false;
        }
        this.unsent.delete(key);
        await this.ports.storage.remove(key).catch(() => undefined);
      }
      return true;
    });
  }

  private note(stop: Stop): void {
    this.unsent.set(keyOf(stop), stop);
    this.state.patch({ stops: [...this.state.get().stops, stop] });
  }
}

/** When a lesson's recording was last stopped, by this side or either. It is 0 if it never was. */
export function lastStop(stops: readonly Stop[], lessonId: string, side?: Side): number {
  const theirs = stops.filter(
    (stop) => stop.lessonId === lessonId && stop.side === (side ?? stop.side),
  );
  return Math.max(0, ...theirs.map(({ at }) => at));
}
