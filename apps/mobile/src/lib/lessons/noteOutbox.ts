import { isRefusedForGood } from '@railside/client/api';
import { Store } from '@railside/client/state';
import type { LessonNote, NoteInput } from '@railside/domain/lessons';
import type { KeyValueStore } from '../keyValueStore';

const STORAGE_KEY = 'lessons/unsent-notes';

/** The latest state of one note that the server has not confirmed. Null means deleted. */
export interface NoteChange {
  lessonId: string;
  noteId: string;
  note: NoteInput | null;
  /** The server will not take it, so it stays on this device for its writer to read. */
  refused?: true;
}

interface Ports {
  storage: KeyValueStore;
  send: (change: NoteChange) => Promise<void>;
  onRefused: (error: unknown) => void;
}

/** Notes are taken mid-call, on whatever link is left: each shows at once and is sent when it can be. */
export class NoteOutbox {
  readonly state = new Store<{ unsent: readonly NoteChange[] }>({ unsent: [] });
  private readonly ports: Ports;
  private turn: Promise<void>;

  constructor(ports: Ports) {
    this.ports = ports;
    this.turn = ports.storage.get(STORAGE_KEY).then(
      (kept) => this.state.patch({ unsent: [...parse(kept), ...this.state.get().unsent] }),
      () => undefined,
    );
  }

  /** Writes a change down and leaves it for the next flush, so that typing sends no request a key. */
  queue(change: NoteChange): Promise<void> {
    const others = this.state.get().unsent.filter(({ noteId }) => noteId !== change.noteId);
    return this.keep([...others, change]);
  }

  async add(change: NoteChange): Promise<void> {
    await this.queue(change);
    await this.flush();
  }

  /** Sends what it can, in order, and stops at the first change that has to be tried again. */
  flush(): Promise<void> {
    this.turn = this.turn.then(async () => {
      for (const change of this.state.get().unsent) {
        if (change.refused) continue;
        let left: NoteChange[] = [];
        try {
          await this.ports.send(change);
        } catch (error) {
          if (!isRefusedForGood(error)) return;
          this.ports.onRefused(error);
          if (change.note) left = [{ ...change, refused: true }];
        }
        await this.keep(this.state.get().unsent.flatMap((one) => (one === change ? left : one)));
      }
    });
    return this.turn;
  }

  private async keep(unsent: NoteChange[]): Promise<void> {
    this.state.patch({ unsent });
    // A full disk must not stop a note from being sent.
    await this.ports.storage.set(STORAGE_KEY, JSON.stringify(unsent)).catch(() => undefined);
  }
}

function parse(kept: string | null): NoteChange[] {
  return JSON.parse(kept ?? '[]') as NoteChange[];
}

/** A lesson's notes with changes laid over them, in order of time. */
export function withChanges(
  notes: readonly LessonNote[],
  changes: readonly NoteChange[],
): LessonNote[] {
  const byId = new Map(notes.map((note) => [note.id, note]));
  for (const { noteId: id, note } of changes) {
    if (note) byId.set(id, { ...note, id });
    else byId.delete(id);
  }
  return [...byId.values()].sort((a, b) => a.atSec - b.atSec);
}
