import { isRefusedForGood } from '@railside/client/api';
import { Store } from '@railside/client/state';
import type { LessonNote, NoteInput } from '@railside/domain/lessons';
import type { KeyValueStore } from '../keyValueStore';

/** The latest state of one note that the server has not confirmed. Null means deleted. */
export interface Change<Note> {
  noteId: string;
  note: Note | null;
  /** The server will not take it, so it stays on this device for its writer to read. */
  refused?: true;
}

export type NoteChange = Change<NoteInput> & { lessonId: string };

export const LESSON_NOTES_KEY = 'lessons/unsent-notes';

interface Ports<C> {
  storage: KeyValueStore;
  send: (change: C) => Promise<void>;
  onRefused: (error: unknown) => void;
}

/** Notes are taken mid-call or in a barn, on whatever link is left: each shows at once and is sent when it can be. */
export class NoteOutbox<C extends Change<object> = NoteChange> {
  readonly state = new Store<{ unsent: readonly C[] }>({ unsent: [] });
  private readonly storageKey: string;
  private readonly ports: Ports<C>;
  private turn: Promise<void>;
  private writing: Promise<void>;
  /** The notes that this outbox has held. Any others in storage belong to another browser tab. */
  private readonly known = new Set<string>();

  constructor(storageKey: string, ports: Ports<C>) {
    this.storageKey = storageKey;
    this.ports = ports;
    this.turn = this.writing = this.unknownInStorage().then(
      (kept) => this.hold([...kept, ...this.state.get().unsent]),
      () => undefined,
    );
  }

  /** Writes a change down and leaves it for the next flush, so that typing sends no request a key. */
  queue(change: C): Promise<void> {
    const others = this.state.get().unsent.filter(({ noteId }) => noteId !== change.noteId);
    return this.keep([...others, change]);
  }

  async add(change: C): Promise<void> {
    await this.queue(change);
    await this.flush();
  }

  /** Sends what it can, in order, and stops at the first change that has to be tried again. */
  flush(): Promise<void> {
    this.turn = this.turn.then(async () => {
      for (const change of this.state.get().unsent) {
        if (change.refused) continue;
        let left: C[] = [];
        try {
          await this.ports.send(change);
        } catch (error) {
          if (!isRefusedForGood(error)) return;
          this.ports.onRefused(error);
          if (change.note) left = [{ ...change, refused: true }];
        }
        await this.keep(this.state.get().unsent.flatMap((one) => (one === change ? left : [one])));
      }
    });
    return this.turn;
  }

  private hold(unsent: C[]): void {
    for (const { noteId } of unsent) this.known.add(noteId);
    this.state.patch({ unsent });
  }

  private async unknownInStorage(): Promise<C[]> {
    const stored = JSON.parse((await this.ports.storage.get(this.storageKey)) ?? '[]') as C[];
    return stored.filter(({ noteId }) => !this.known.has(noteId));
  }

  private keep(unsent: C[]): Promise<void> {
    this.hold(unsent);
    this.writing = this.writing
      .then(async () => {
        const all = [...(await this.unknownInStorage()), ...this.state.get().unsent];
        await this.ports.storage.set(this.storageKey, JSON.stringify(all));
      })
      // A full disk must not stop a note from being sent.
      .catch(() => undefined);
    return this.writing;
  }
}

/** Notes with changes laid over them, in no order. */
export function notesAfter<Note extends object>(
  notes: readonly (Note & { id: string })[],
  changes: readonly Change<Note>[],
): (Note & { id: string })[] {
  const byId = new Map(notes.map((note) => [note.id, note]));
  for (const { noteId: id, note } of changes) {
    if (note) byId.set(id, { ...note, id });
    else byId.delete(id);
  }
  return [...byId.values()];
}

/** A lesson's notes with changes laid over them, in order of time. */
export function withChanges(
  notes: readonly LessonNote[],
  changes: readonly NoteChange[],
): LessonNote[] {
  return notesAfter(notes, changes).sort((a, b) => a.atSec - b.atSec);
}
