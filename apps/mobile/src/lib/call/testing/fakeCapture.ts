import { createListeners } from '@railside/client/state';
import { NO_CHOICE, type Slot, type Slots } from '../devices';
import type { Capture, Facing, Stream, Track } from '../ports';

export class FakeCapture implements Capture {
  facing: Facing = 'environment';
  lines = 720;
  /** How many times the camera's format has been changed. */
  formatChanges = 0;
  slots: Slots = { microphone: NO_CHOICE, speaker: NO_CHOICE, camera: NO_CHOICE };
  readonly stream: Stream = { getTracks: () => this.tracks };
  private tracks: Track[];
  private readonly changes = createListeners();

  constructor(withCamera: boolean) {
    this.tracks = (withCamera ? ['audio', 'video'] : ['audio']).map((kind) => this.open(kind));
  }

  readonly subscribe = this.changes.add;

  async flip(): Promise<void> {
    this.facing = this.facing === 'user' ? 'environment' : 'user';
  }

  async sharpen(): Promise<void> {
    this.lines = 1080;
    this.formatChanges += 1;
  }

  release(): void {}

  /** Another device takes the place of the one in use, or with `trouble`, none does. */
  swap(device: 'microphone' | 'camera', trouble: Slot['trouble'] = null): void {
    const kind = device === 'camera' ? 'video' : 'audio';
    this.tracks = this.tracks.map((track) => (track.kind === kind ? this.open(kind) : track));
    this.slots = { ...this.slots, [device]: { ...NO_CHOICE, trouble } };
    this.changes.emit();
  }

  private open(kind: string): Track {
    const getSettings = (): { width: number; height: number } => ({
      width: (this.lines * 16) / 9,
      height: this.lines,
    });
    return { kind, enabled: true, getSettings };
  }
}
