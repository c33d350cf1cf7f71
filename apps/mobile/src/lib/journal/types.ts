import type {
  AnyFields,
  Change,
  ChangeOutcome,
  FieldsByKind,
  PullAnswer,
  Push,
  PushAnswer,
  RecordKind,
} from '@railside/domain/records';
import type { KeyValueStore } from '../keyValueStore';

type AnyEntry = {
  [Kind in RecordKind]: FieldsByKind[Kind] & {
    kind: Kind;
    id: string;
    /** The server's version that the rider has seen: zero until the server has the record. */
    version: number;
    /** The ids of the edits that the rider has seen. Absent on a record stored by release 0.1.0. */
    seen?: string[];
    /** The ids of this phone's changes on top of `version`. Empty when all is synced. */
    unsynced: readonly string[];
  };
}[RecordKind];

/** A record as the rider sees it: the server's copy with this phone's unsent changes on top. */
export type Entry<K extends RecordKind = RecordKind> = Extract<AnyEntry, { kind: K }>;

export type HorseEntry = Entry<'horse'>;
export type RideEntry = Entry<'ride'>;
export type CareEntry = Entry<'care'>;
export type ChecklistEntry = Entry<'checklist'>;
export type BookmarkEntry = Entry<'bookmark'>;
export type PlanEntry = Entry<'plan'>;
export type AttachmentEntry = Entry<'attachment'>;

export type Rejection = NonNullable<ChangeOutcome['error']>;

export interface OutboxItem {
  order: number;
  change: Change;
  /** The rider's fields before the change, so a rejected edit can be saved anew. Null if new. */
  before: AnyFields | null;
  rejection?: Rejection;
}

export type Problem = OutboxItem & { rejection: Rejection };

export interface JournalServer {
  /** `refused` is the server's verdict on the changes. Any other failure rejects. */
  push(push: Push): Promise<PushAnswer | { refused: Rejection }>;
  pull(from: { cursor: string; mark?: string }): Promise<PullAnswer>;
}

/** The other tabs that have the same journal open. A phone has none. */
export interface JournalPeers {
  /** Runs `work` once no other journal of this account, in any tab, is running its own. */
  exclusive(work: () => Promise<void>): Promise<void>;
  tell(keys: string[]): void;
  listen(onKeys: (keys: string[]) => void): () => void;
}

export interface JournalDevices {
  /** The account's own share of the device's storage. */
  storage: KeyValueStore;
  server: JournalServer;
  peers: JournalPeers;
  newId: () => string;
  now: () => Date;
  /** Returns a function that cancels the timer. */
  setTimer: (run: () => void, milliseconds: number) => () => void;
}

export interface JournalStatus {
  phase: 'opening' | 'ready' | 'newer_format' | 'unreadable';
  syncing: boolean;
  /** The last attempt to sync failed; another is scheduled. */
  stalled: boolean;
  /** This phone has caught up with the server at least once, so an empty list is truly empty. */
  caughtUp: boolean;
  /** The server was restored from a backup, and this phone is finding out what it lost. */
  restoring: boolean;
  waiting: number;
  problems: readonly Problem[];
  clashes: readonly Entry[];
}
