import { Store } from '@railside/client/state';
import type { RefusalDetails } from '@railside/domain/core';
import {
  MAX_HOMEWORK_LENGTH,
  writeUpSchema,
  type CritiqueVideo,
  type VoiceSegment,
} from '@railside/domain/critiques';
import pLimit from 'p-limit';
import { writtenLines } from '../forms/writtenLines';
import type { DraftFiles } from './ports';
import { closeSegment, EMPTY_TAKE, type Loss, type Take } from './take';

/** While the voice runs, the take and the open segment's length are saved this often. */
export const CHECKPOINT_SEC = 1;

/** The write-up as typed so far, which need not be valid. */
export interface DraftNotes {
  summary: string;
  homework: string[];
}

/** All that the provider has typed, as one text. */
export function notesText({ summary, homework }: DraftNotes): string {
  return [summary, ...homework].filter((line) => line.trim()).join('\n');
}

/** Makes a write-up of the notes. Lines of homework left blank are simply not sent. */
export const notesSchema = writeUpSchema.extend({ homework: writtenLines(MAX_HOMEWORK_LENGTH) });

export type SendStatus =
  | { kind: 'waiting' | 'withdrawn' }
  | { kind: 'damaged'; lostSec: number }
  | { kind: 'refused'; code: string; message: string; details?: RefusalDetails }
  | { kind: SendOutcome };

/** How a critique came to close without this draft as it now stands. */
export const SEND_OUTCOMES = ['lapsed', 'deliveredElsewhere', 'uncorrected'] as const;
export type SendOutcome = (typeof SEND_OUTCOMES)[number];

/** The provider's tap on Send, and what has come of it. */
export interface Send {
  status: SendStatus;
  riderName: string;
  /** What was last handed to the server, whose answer may have been lost. */
  offered: { summary: string; version: string } | null;
}

interface Contents {
  /** The close-up that the take is recorded over, in place of the critique's own video. */
  closeUp: CritiqueVideo | null;
  take: Take;
  /** The segment that the recorder is still writing, which the take does not list yet. */
  recording: VoiceSegment | null;
  notes: DraftNotes;
  send: Send | null;
}

/**
 * One file each, written in this order: no voice is saved before the copy that it is over, and
 * `recording` moves on only once the take has its segment.
 */
const PARTS = ['closeUp', 'take', 'recording', 'notes', 'send'] as const;

const EMPTY: Contents = {
  closeUp: null,
  take: EMPTY_TAKE,
  recording: null,
  notes: { summary: '', homework: [] },
  send: null,
};

export interface DraftState extends Contents {
  storage: 'empty' | 'saving' | 'saved' | 'failed' | 'removed';
  /** What an abrupt close cost, until the provider records or draws again. */
  loss: Loss | null;
  /** Rises when the take is replaced, and a narrator that holds the old one must start afresh. */
  edition: number;
}

async function readContents(files: DraftFiles): Promise<Partial<Contents>> {
  const contents: Partial<Contents> = {};
  for (const part of PARTS) {
    const text = await files.readText(`${part}.json`);
    if (text !== null) Object.assign(contents, { [part]: JSON.parse(text) as unknown });
  }
  return contents;
}

/** Closes the segment that was open when the studio was killed, with as much as reached the disk. */
async function recover(
  files: DraftFiles,
  { take, recording }: Contents,
): Promise<Pick<DraftState, 'take' | 'loss'>> {
  if (!recording || take.segments.some(({ id }) => id === recording.id))
    return { take, loss: null };
  const keptSec = await files.voiceSec(recording.id);
  const spokenSec = Math.max(recording.durationSec + CHECKPOINT_SEC, keptSec);
  return closeSegment(take, { id: recording.id, durationSec: keptSec }, spokenSec);
}

/** A critique's draft on this device. Every change is written as it is made, in order. */
export class Draft {
  readonly files: DraftFiles;
  readonly state: Store<DraftState>;
  private readonly onDisk: Contents;
  private readonly inTurn = pLimit(1);

  private constructor(files: DraftFiles, onDisk: Contents, state: DraftState) {
    this.files = files;
    this.onDisk = onDisk;
    this.state = new Store(state);
  }

  /** Writes nothing, so it is safe while another tab holds the draft. */
  static async open(files: DraftFiles): Promise<Draft> {
    const found = await readContents(files);
    const onDisk = { ...EMPTY, ...found };
    return new Draft(files, onDisk, {
      ...onDisk,
      ...(await recover(files, onDisk)),
      recording: null,
      storage: Object.keys(found).length > 0 ? 'saved' : 'empty',
      edition: 0,
    });
  }

  saveTake(take: Take, recording: VoiceSegment | null = null): Promise<void> {
    return this.save({ take, recording, loss: null });
  }

  /** For a change that the narrator did not make. */
  replaceTake(take: Take): Promise<void> {
    return this.save({ take, loss: null, edition: this.state.get().edition + 1 });
  }

  /** Changes the copy to record over, until there is voice. Drawings would be off their spot, so they go. */
  async chooseCopy(closeUp: CritiqueVideo | null, rideSec: number): Promise<void> {
    const { take, recording, edition } = this.state.get();
    if (recording || take.segments.length > 0) return;
    const playback = [{ t: 0, rideSec, rate: 0 }];
    await this.save({
      closeUp,
      take: { ...EMPTY_TAKE, playback },
      loss: null,
      edition: edition + 1,
    });
  }

  saveNotes(notes: DraftNotes): Promise<void> {
    return this.save({ notes });
  }

  saveSend(change: Partial<Send>): Promise<void> {
    const begun: Send = { status: { kind: 'waiting' }, riderName: '', offered: null };
    return this.save({ send: { ...begun, ...this.state.get().send, ...change } });
  }

  /** Takes back a tap on Send that has not gone through. */
  withdrawSend(): void {
    if (this.state.get().send) void this.saveSend({ status: { kind: 'withdrawn' } });
  }

  /** Throws the recording away, and keeps what was typed. */
  async discardTake(): Promise<void> {
    const { segments } = this.state.get().take;
    this.withdrawSend();
    await this.replaceTake(EMPTY_TAKE);
    for (const { id } of segments) await this.files.removeVoice(id);
  }

  /** For good: nothing is saved after this. */
  async remove(): Promise<void> {
    this.state.patch({ storage: 'removed' });
    await this.inTurn(() => this.files.removeAll());
  }

  /** Resolves once no segment is open and every write has been tried. */
  async atRest(): Promise<void> {
    while (this.state.get().recording && !this.removed) {
      await new Promise<void>((resolve) => {
        const stop = this.state.subscribe(() => (stop(), resolve()));
      });
    }
    await this.inTurn(() => undefined);
  }

  get removed(): boolean {
    return this.state.get().storage === 'removed';
  }

  private save(change: Partial<DraftState>): Promise<void> {
    if (this.removed) return this.inTurn(() => undefined);
    // A warning of failure stays up until a write has worked.
    const storage = this.state.get().storage === 'failed' ? 'failed' : 'saving';
    this.state.patch({ ...change, storage });
    return this.inTurn(async () => {
      const written = await this.write().then(
        () => true,
        () => false,
      );
      if (this.removed) return;
      const behind = PARTS.some((part) => this.state.get()[part] !== this.onDisk[part]);
      this.state.patch({ storage: !written ? 'failed' : behind ? 'saving' : 'saved' });
    });
  }

  /** What a failed write left unsaved goes out with the next one. */
  private async write(): Promise<void> {
    const contents = this.state.get();
    for (const part of PARTS) {
      if (contents[part] === this.onDisk[part]) continue;
      await this.files.writeText(`${part}.json`, JSON.stringify(contents[part]));
      Object.assign(this.onDisk, { [part]: contents[part] });
    }
  }
}
