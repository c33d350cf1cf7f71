import { randomUUID } from 'node:crypto';
import { FakeMedia, FakeTimers } from '@railside/client/testing';
import type { Stroke } from '@railside/domain/critiques';
import { RidePlayer } from '../../player/ridePlayer';
import { Draft } from '../draft';
import { Narrator } from '../narrator';
import type { Take } from '../take';
import { FakeRecorder, memoryFiles, type MemoryFiles } from './devices';

const FOOTAGE = { fps: 30, durationSec: 120 };
const ARROW: Stroke = {
  shape: 'arrow',
  color: '#FF005E',
  points: [
    [0.1, 0.1],
    [0.5, 0.5],
  ],
};
export const WRITE_UP = { summary: 'Sit deeper into the stop.', homework: [] };

export interface Studio {
  timers: FakeTimers;
  video: FakeMedia;
  player: RidePlayer;
  recorder: FakeRecorder;
  draft: Draft;
  narrator: Narrator;
  files: MemoryFiles;
  draw: () => void;
  speak: (seconds: number) => Promise<void>;
  /** The take that a studio would open with now. */
  onDisk: () => Promise<Take>;
}

/** A narrator over fake devices. To kill it, stop passing its time and open another on its files. */
export async function openStudio(files = memoryFiles(), held?: Draft): Promise<Studio> {
  const timers = new FakeTimers();
  const video = new FakeMedia(timers, { ...FOOTAGE, seekMs: 60, startMs: 40 });
  const player = new RidePlayer(video, async () => 'ride', FOOTAGE, timers);
  const recorder = new FakeRecorder(timers, files);
  const draft = held ?? (await Draft.open(files));
  const narrator = new Narrator({ draft, player, recorder, timers, newId: randomUUID });
  await timers.pass(300);
  const draw = (): void => {
    narrator.beginStroke();
    narrator.endStroke(ARROW);
  };
  const speak = async (seconds: number): Promise<void> => {
    await narrator.record();
    await timers.pass(seconds * 1000);
    await narrator.pause();
  };
  const onDisk = async () => (await Draft.open(files)).state.get().take;
  return { timers, video, player, recorder, draft, narrator, files, draw, speak, onDisk };
}
