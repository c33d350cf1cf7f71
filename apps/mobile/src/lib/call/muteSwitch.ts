import { laterMute, muteSchema, NEVER_MUTED, type Mute } from '@railside/domain/rooms';
import type { KeyValueStore } from '../keyValueStore';

const STORAGE_KEY = 'call/mute';

/** A person's mute in one lesson, as this device knows it. It outlives each call, and a reload. */
export class MuteSwitch {
  value: Mute;
  private readonly onChange: (mute: Mute) => void;

  constructor(value = NEVER_MUTED, onChange: (mute: Mute) => void = () => undefined) {
    this.value = value;
    this.onChange = onChange;
  }

  /** A press beats everything that this device has heard of, whatever the clocks say. */
  set(muted: boolean, now: number): void {
    this.adopt({ muted, at: Math.max(now, this.value.at + 1) });
  }

  /** Takes what the server, the coach or the person's other phone knows, if it is newer. */
  adopt(heard: Mute): void {
    if (laterMute(this.value, heard) === this.value) return;
    this.value = heard;
    this.onChange(heard);
  }
}

/** Only the latest lesson's mute is kept. If storage fails, the server still has its copy. */
export async function loadMuteSwitch(
  storage: KeyValueStore,
  lessonId: string,
): Promise<MuteSwitch> {
  const text = await storage.get(STORAGE_KEY).catch(() => null);
  const kept = JSON.parse(text ?? '{}') as Record<string, unknown>;
  return new MuteSwitch(muteSchema.safeParse(kept[lessonId]).data, (mute) => {
    storage.set(STORAGE_KEY, JSON.stringify({ [lessonId]: mute })).catch(() => undefined);
  });
}
