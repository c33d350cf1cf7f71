import { hasCode, isRefused, isRefusedForGood } from '@railside/client/api';
import { Store } from '@railside/client/state';
import type { RefusalDetails } from '@railside/domain/core';
import type { Attachment } from '@railside/domain/threads';
import { SyncLoop } from '../journal/syncLoop';
import type { JournalDevices } from '../journal/types';

const PREFIX = 'threads/unsent/';

/** What the composer holds. `title` names the attachment until the server has a card for it. */
export interface Composed {
  text: string;
  attached?: Attachment & { title: string };
}

export interface UnsentMessage extends Composed {
  id: string;
  /** Whom it is for. */
  userId: string;
  /** When it was written, in milliseconds. It rises with each message, whatever the clock does. */
  order: number;
  /** The server will not take it, so it waits here for its writer to decide. */
  refusal?: { code: string; message: string; details?: RefusalDetails };
}

interface Devices extends Omit<JournalDevices, 'server'> {
  send: (message: UnsentMessage) => Promise<void>;
}

interface OutboxState {
  /** Oldest first. */
  unsent: readonly UnsentMessage[];
  /** The last attempt left messages waiting, and another is due. */
  stalled: boolean;
}

/** Only the limit of a minute is waited out. A message that went tomorrow would surprise its writer. */
function isFinal(error: unknown): error is NonNullable<UnsentMessage['refusal']> {
  const overLimit = isRefused(error) && error.status === 429;
  return isRefusedForGood(error) || (overLimit && !hasCode(error, 'too_many_messages'));
}

/**
 * One account's messages that the server has not confirmed. Each is stored before it is sent, under
 * a key of its own, so that neither a killed app nor a second tab can lose one.
 */
export class MessageOutbox {
  readonly state = new Store<OutboxState>({ unsent: [], stalled: false });
  private readonly devices: Devices;
  private readonly loop: SyncLoop;
  private lastOrder = 0;
  private stopListening: (() => void) | undefined;

  constructor(devices: Devices) {
    this.devices = devices;
    this.loop = new SyncLoop(
      () => devices.peers.exclusive(() => this.sendAll()),
      devices.setTimer,
      () => this.state.patch({ stalled: this.loop.failures > 0 }),
    );
  }

  open(): Promise<void> {
    // The tab that wrote a message may close before it has signal.
    this.stopListening ??= this.devices.peers.listen(() => void this.flush());
    return this.flush();
  }

  /** After this the outbox sends nothing. What it holds waits for the account's next sign-in. */
  close(): void {
    this.stopListening?.();
    this.stopListening = undefined;
    // A last round sends nothing, and ends the retries of any that is still in flight.
    void this.loop.request();
  }

  /** Resolves when the attempt ends, well or badly. */
  async flush(): Promise<void> {
    // Another tab may hold the turn to send for a long time, and its messages should show meanwhile.
    await Promise.all([this.load().catch(console.warn), this.loop.request()]);
  }

  /** Resolves once the message is safe on this device. */
  add(userId: string, composed: Composed): Promise<void> {
    return this.queue({ ...composed, userId, id: this.devices.newId() });
  }

  /** Puts a refused message back in line, after any others. */
  retry({ refusal, ...message }: UnsentMessage): Promise<void> {
    return this.queue(message);
  }

  async discard({ id }: UnsentMessage): Promise<void> {
    await this.devices.storage.remove(PREFIX + id);
    this.devices.peers.tell([]);
    await this.load();
  }

  private async queue(message: Omit<UnsentMessage, 'order'>): Promise<void> {
    const others = this.state.get().unsent.filter(({ id }) => id !== message.id);
    this.lastOrder = Math.max(
      +this.devices.now(),
      this.lastOrder + 1,
      (others.at(-1)?.order ?? 0) + 1,
    );
    const queued = { ...message, order: this.lastOrder };
    // It shows while it is being stored. If that fails, the round that follows takes it off again.
    this.state.patch({ unsent: [...others, queued] });
    await this.keep(queued).finally(() => void this.loop.request());
  }

  private async keep(message: UnsentMessage): Promise<void> {
    await this.devices.storage.set(PREFIX + message.id, JSON.stringify(message));
    this.devices.peers.tell([]);
  }

  private async load(): Promise<UnsentMessage[]> {
    const unsent = (await this.devices.storage.entries(PREFIX))
      .map(([, stored]) => JSON.parse(stored) as UnsentMessage)
      .sort((a, b) => a.order - b.order);
    if (JSON.stringify(unsent) !== JSON.stringify(this.state.get().unsent))
      this.state.patch({ unsent });
    return unsent;
  }

  /** A message that has to be tried again holds back the rest of its own thread, and no other. */
  private async sendAll(): Promise<void> {
    const heldUp = new Set<string>();
    for (const message of await this.load()) {
      if (!this.stopListening) return;
      if (message.refusal || heldUp.has(message.userId)) continue;
      try {
        await this.devices.send(message);
        await this.discard(message);
      } catch (error) {
        if (isFinal(error)) {
          const { code, details } = error;
          await this.keep({ ...message, refusal: { code, details, message: error.message } });
          await this.load();
        } else heldUp.add(message.userId);
      }
    }
    if (heldUp.size > 0) throw new Error('Some messages are still waiting.');
  }
}
