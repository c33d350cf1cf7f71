import { Store } from '../store';
import type { DraftFiles } from './ports';
import { EMPTY_TAKE, type Take } from './take';

const TAKE_FILE = 'take.json';
const NOTES_FILE = 'notes.json';

/** The write-up as typed so far, which need not be valid. */
export interface DraftNotes {
  summary: string;
  homework: string[];
}

export interface DraftState {
  /** Holds finished segments only, so it is always fit to reopen or to send. */
  take: Take;
  notes: DraftNotes;
  saveFailed: boolean;
}

const EMPTY_NOTES: DraftNotes = { summary: '', homework: [] };

/** A critique's draft on this device. Every change is written as it is made, in order. */
export class Draft {
  readonly files: DraftFiles;
  readonly state: Store<DraftState>;
  private readonly unsaved = new Map<string, Take | DraftNotes>();
  private writing: Promise<void> = Promise.resolve();

  private constructor(files: DraftFiles, take: Take, notes: DraftNotes) {
    this.files = files;
    this.state = new Store<DraftState>({ take, notes, saveFailed: false });
  }

  static async open(files: DraftFiles): Promise<Draft> {
    const [take, notes] = await Promise.all([
      files.readText(TAKE_FILE),
      files.readText(NOTES_FILE),
    ]);
    return new Draft(
      files,
      take === null ? EMPTY_TAKE : (JSON.parse(take) as Take),
      notes === null ? EMPTY_NOTES : (JSON.parse(notes) as DraftNotes),
    );
  }

  saveTake(take: Take): Promise<void> {
    this.state.patch({ take });
    this.unsaved.set(TAKE_FILE, take);
    return this.flush();
  }

  saveNotes(notes: DraftNotes): Promise<void> {
    this.state.patch({ notes });
    this.unsaved.set(NOTES_FILE, notes);
    return this.flush();
  }

  /** Throws the recording away, and keeps what was typed. */
  async discardTake(): Promise<void> {
    await this.remove();
    await Promise.all([this.saveTake(EMPTY_TAKE), this.saveNotes(this.state.get().notes)]);
  }

  async remove(): Promise<void> {
    this.unsaved.clear();
    await this.writing;
    await this.files.removeAll();
  }

  /** What a failed write left unsaved goes out with the next one. */
  private flush(): Promise<void> {
    this.writing = this.writing.then(async () => {
      try {
        for (const [name, value] of [...this.unsaved]) {
          await this.files.writeText(name, JSON.stringify(value));
          if (this.unsaved.get(name) === value) this.unsaved.delete(name);
        }
        this.state.patch({ saveFailed: false });
      } catch {
        this.state.patch({ saveFailed: true });
      }
    });
    return this.writing;
  }
}
