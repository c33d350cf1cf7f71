import { Store } from '@railside/client/state';
import type { JournalPeers } from '../journal/types';
import { Courier, type DeliveryLine } from './courier';
import { Draft, type DraftState } from './draft';
import type { DraftFiles } from './ports';

export interface ShelfSetup {
  /** The critiques that have a draft here. */
  list(): Promise<string[]>;
  files(critiqueId: string): DraftFiles;
  line(critiqueId: string): DeliveryLine;
  /** The other tabs that may want this draft. */
  tabs(critiqueId: string): Pick<JournalPeers, 'exclusive'>;
}

export interface HeldDraft {
  draft: Draft;
  courier: Courier;
}

export interface Hold {
  /** Resolves once no other tab has the draft. */
  locked: Promise<void>;
  ready: Promise<HeldDraft>;
  release(): void;
}

/** What lists and pages know of a draft without holding it. */
export type DraftSummary = Pick<DraftState, 'notes' | 'send'>;

export interface ShelfState {
  drafts: Partial<Record<string, DraftSummary>>;
  /** False until the disk has been looked at. */
  read: boolean;
}

export const NOTHING_READ: ShelfState = { drafts: {}, read: false };

interface Loan extends Omit<Hold, 'release'> {
  holders: number;
  unlock(): void;
}

/**
 * One account's drafts on this device. The studio and the outbox share one `Draft` of a critique,
 * and one tab at a time has it, since two would each save over the other.
 */
export class DraftShelf {
  readonly state = new Store(NOTHING_READ);
  private readonly setup: ShelfSetup;
  private readonly loans = new Map<string, Loan>();
  /** The drafts that this tab has, whose summaries are newer than the disk's. */
  private readonly inHand = new Set<string>();

  constructor(setup: ShelfSetup) {
    this.setup = setup;
  }

  /** Reads what is on the disk, which another tab may have changed. */
  async refresh(): Promise<void> {
    const ids = new Set([...(await this.setup.list()), ...Object.keys(this.state.get().drafts)]);
    await Promise.allSettled(
      [...ids].map(async (id) => {
        const draft = await Draft.open(this.setup.files(id));
        if (!this.inHand.has(id)) this.show(id, draft);
      }),
    );
    this.state.patch({ read: true });
  }

  hold(id: string): Hold {
    const loan = this.loans.get(id) ?? this.lend(id);
    loan.holders += 1;
    return { locked: loan.locked, ready: loan.ready, release: () => void this.release(id, loan) };
  }

  private lend(id: string): Loan {
    let unlock = (): void => undefined;
    const unlocked = new Promise<void>((resolve) => (unlock = resolve));
    const locked = new Promise<void>((resolve) => {
      void this.setup.tabs(id).exclusive(() => (resolve(), unlocked));
    });
    const ready = locked.then(async () => {
      const draft = await Draft.open(this.setup.files(id));
      this.inHand.add(id);
      draft.state.subscribe(() => this.show(id, draft));
      this.show(id, draft);
      return { draft, courier: new Courier(draft, this.setup.line(id)) };
    });
    const loan = { holders: 0, locked, ready, unlock };
    this.loans.set(id, loan);
    ready.catch(() => this.end(id, loan));
    return loan;
  }

  private async release(id: string, loan: Loan): Promise<void> {
    const held = await loan.ready.catch(() => null);
    await held?.draft.atRest();
    loan.holders -= 1;
    // What could not be written exists only in memory, so it stays there.
    if (loan.holders === 0 && held?.draft.state.get().storage !== 'failed') this.end(id, loan);
  }

  private end(id: string, loan: Loan): void {
    loan.unlock();
    if (this.loans.get(id) !== loan) return;
    this.loans.delete(id);
    this.inHand.delete(id);
  }

  private show(id: string, draft: Draft): void {
    const { notes, send, storage } = draft.state.get();
    const { [id]: before, ...others } = this.state.get().drafts;
    const summary = storage === 'empty' || storage === 'removed' ? undefined : { notes, send };
    if (JSON.stringify(summary) === JSON.stringify(before)) return;
    this.state.patch({ drafts: summary ? { ...others, [id]: summary } : others });
  }
}
