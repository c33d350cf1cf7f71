import { randomUUID } from 'node:crypto';
import {
  deliverySchema,
  rideSecAt,
  strokesAt,
  type Delivery,
  type Stroke,
} from '@railside/domain/critiques';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { PLAYBACK_RATES, RidePlayer } from '../player/ridePlayer';
import { Courier, VoiceDamaged, type DeliveryLine } from './courier';
import { Draft } from './draft';
import { Narrator } from './narrator';
import { finishTake, recordedSec } from './take';
import { FakeMedia, FakeRecorder, FakeTimers, memoryFiles } from './testing/devices';

const FOOTAGE = { fps: 30, durationSec: 60 };
const ARROW: Stroke = {
  shape: 'arrow',
  color: '#FF005E',
  points: [
    [0.1, 0.1],
    [0.5, 0.5],
  ],
};
const WRITE_UP = { summary: 'Sit deeper into the stop.', homework: [] };

async function openStudio(files = memoryFiles()) {
  const timers = new FakeTimers();
  const video = new FakeMedia(timers, { ...FOOTAGE, seekMs: 60, startMs: 40 });
  const player = new RidePlayer(video, async () => 'ride', FOOTAGE, timers);
  const recorder = new FakeRecorder(timers);
  const draft = await Draft.open(files);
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
type Studio = Awaited<ReturnType<typeof openStudio>>;

describe('the narration clock', () => {
  type Move = (studio: Studio) => unknown;
  const move = fc.oneof(
    fc.constantFrom<Move>(
      ({ player }) => player.play(),
      ({ player }) => player.play(),
      ({ player }) => player.pause(),
      ({ player }) => player.step(1),
      ({ video }) => video.buffer(700),
      ({ narrator }) => narrator.record(),
      ({ narrator }) => narrator.record(),
      ({ narrator }) => narrator.pause(),
      ({ draw }) => draw(),
    ),
    fc.nat(60).map(
      (sec): Move =>
        ({ player }) =>
          player.seek(sec),
    ),
    fc.constantFrom(...PLAYBACK_RATES).map(
      (rate): Move =>
        ({ player }) =>
          player.setRate(rate),
    ),
  );
  const session = fc.array(fc.tuple(move, fc.integer({ min: 4, max: 15 })), {
    minLength: 10,
    maxLength: 40,
  });

  it('gives the rider what the provider saw at each moment of the voice', async () => {
    await fc.assert(
      fc.asyncProperty(session, async (moves) => {
        const studio = await openStudio();
        const { timers, video, player, recorder, narrator } = studio;
        const seen: { t: number; rideSec: number; frozen: boolean; strokes: number }[] = [];
        await narrator.record();
        await timers.pass(500);
        for (const [make, tenths] of moves) {
          await make(studio);
          await timers.pass(tenths * 100 - 50);
          if (recorder.status().recording) {
            seen.push({
              t: recorder.finishedSec + recorder.status().elapsedSec,
              rideSec: video.position(),
              frozen: !player.state.get().playing,
              strokes: narrator.state.get().take.onScreen.length,
            });
          }
          await timers.pass(50);
        }
        await narrator.pause();

        const take = finishTake(await studio.onDisk());
        expect(deliverySchema.safeParse({ ...take, ...WRITE_UP }).error).toBeUndefined();
        expect(recordedSec(take)).toBeCloseTo(recorder.finishedSec, 3);
        for (const { t, rideSec, frozen, strokes } of seen) {
          expect(Math.abs(rideSecAt(take.playback, t) - rideSec)).toBeLessThan(
            frozen ? 0.001 : 0.11,
          );
          expect(strokesAt(take.annotations, t)).toHaveLength(strokes);
        }
      }),
      { seed: 12, numRuns: 60 },
    );
  });

  it('keeps a drawing made before the voice began, and none that was undone or never voiced', async () => {
    const { player, narrator, draw, speak, onDisk } = await openStudio();
    draw();
    player.seek(12);
    draw();
    draw();
    narrator.undo();
    await speak(2);
    const { annotations, playback } = finishTake(await onDisk());
    expect(annotations).toMatchObject([{ tStart: 0, tEnd: 2, pausedAtSec: 12.017 }]);
    expect(playback).toEqual([{ t: 0, rideSec: 12.017, rate: 0 }]);
  });
});

describe('segments', () => {
  it.each([
    ['a noisy barn', { roomDb: -35, words: 25, meterMs: 0 }],
    ['a noisy barn, by Android’s meter', { roomDb: -35, words: 25, meterMs: 40 }],
    ['a showground', { roomDb: -22, words: 45, meterMs: 0 }],
  ])(
    'close at a real silence, never between words, in %s',
    async (_, { roomDb, words, meterMs }) => {
      const { timers, player, recorder, narrator, onDisk } = await openStudio();
      recorder.meterMs = meterMs;
      player.play();
      const sound = (levelDb: number, milliseconds: number): Promise<void> => {
        recorder.levelDb = levelDb;
        return timers.pass(milliseconds);
      };
      await narrator.record();
      await sound(roomDb, 2000);
      for (let word = 0; word < words; word += 1) {
        await sound(-12, 800);
        await sound(roomDb, 200);
      }
      expect((await onDisk()).segments).toEqual([]);
      await sound(roomDb, 500);
      expect(recordedSec(await onDisk())).toBeCloseTo(words + 2.2, 0);
      expect(narrator.state.get().phase).toBe('recording');
    },
  );

  it('survive a crash but for the open one, and recording carries on from their end', async () => {
    const crashed = await openStudio();
    crashed.player.seek(12);
    crashed.draw();
    await crashed.speak(3);
    await crashed.narrator.record();
    await crashed.timers.pass(500);
    crashed.player.seek(40);
    await crashed.timers.pass(5000);

    const { player, speak, onDisk } = await openStudio(crashed.files);
    expect(player.position()).toBeCloseTo(12.017, 3);
    await speak(2);
    const take = finishTake(await onDisk());
    expect(take.segments.map(({ durationSec }) => durationSec)).toEqual([3, 2]);
    expect([take.playback.length, take.annotations[0]?.tEnd]).toEqual([1, 5]);
  });

  it('close for a phone call, which stops the picture and waits for a tap', async () => {
    const { timers, video, player, recorder, narrator, onDisk } = await openStudio();
    await narrator.record();
    player.play();
    await timers.pass(4000);
    recorder.takeForCall();
    await timers.pass(9000);
    expect(narrator.state.get()).toMatchObject({ phase: 'paused', halt: 'interrupted' });
    expect([recordedSec(await onDisk()), video.playing]).toEqual([4, false]);
  });

  it('that fail to save take only their own events with them', async () => {
    const { timers, player, recorder, narrator, speak, onDisk } = await openStudio();
    await speak(2);
    await narrator.record();
    await timers.pass(1000);
    player.seek(30);
    recorder.broken = true;
    await narrator.pause();
    expect(narrator.state.get()).toMatchObject({ halt: 'failed', narrationSec: 2 });
    expect((await onDisk()).playback.map(({ t }) => t)).toEqual([0, 2]);
  });

  it('keep a stroke undone while they were being saved out of the critique', async () => {
    const { timers, narrator, files, draw, onDisk } = await openStudio();
    await narrator.record();
    draw();
    await timers.pass(1000);
    const write = files.writeText.bind(files);
    files.writeText = (name, text) => {
      if (narrator.state.get().phase === 'stopping') narrator.undo();
      return write(name, text);
    };
    await narrator.pause();
    expect(finishTake(await onDisk()).annotations).toEqual([]);
  });

  it('can still be sent after the recorder’s clock leaps by hours', async () => {
    const { timers, recorder, narrator, onDisk } = await openStudio();
    await narrator.record();
    await timers.pass(1000);
    recorder.status = () => ({ recording: true, elapsedSec: 9000, levelDb: -15 });
    await narrator.pause();
    const delivery = { ...finishTake(await onDisk()), ...WRITE_UP };
    expect(deliverySchema.safeParse(delivery).error).toBeUndefined();
  });

  it('stop at 60 minutes', async () => {
    const draft = await Draft.open(memoryFiles());
    await draft.saveTake({ ...draft.state.get().take, segments: [{ id: 'a', durationSec: 3599 }] });
    const { narrator, speak, onDisk } = await openStudio(draft.files);
    await speak(3);
    await narrator.record();
    expect(narrator.state.get()).toMatchObject({ phase: 'paused', halt: 'full' });
    expect(recordedSec(await onDisk())).toBe(3600);
  });
});

describe('sending', () => {
  function fakeLine(put: (count: number) => boolean) {
    const held = new Set(['from-a-discarded-draft']);
    const delivered: Delivery[] = [];
    let puts = 0;
    const line: DeliveryLine = {
      heldSegments: async () => [...held],
      putSegment: async (id) => put(++puts) && !!held.add(id),
      deleteSegment: async (id) => void held.delete(id),
      deliver: async (delivery) => void delivered.push(delivery),
    };
    return { line, held, delivered, puts: () => puts };
  }

  it('resumes after a lost connection, sending only what is missing', async () => {
    const { draft, speak } = await openStudio();
    for (const seconds of [1, 2, 3]) await speak(seconds);
    const { line, held, delivered, puts } = fakeLine((count) => {
      if (count === 3) throw new Error('offline');
      return true;
    });
    await expect(new Courier(draft, line).submit(WRITE_UP)).rejects.toThrow('offline');
    await new Courier(draft, line).submit(WRITE_UP);
    expect([puts(), delivered.length]).toEqual([4, 1]);
    expect([...held]).toEqual(delivered[0]?.segments.map(({ id }) => id));
  });

  it('does not make a submit wait behind every try that a dead link left queued', async () => {
    const { draft, speak } = await openStudio();
    await speak(1);
    const { line } = fakeLine(() => true);
    const asked = vi.spyOn(line, 'heldSegments');
    const courier = new Courier(draft, line);
    for (let segment = 0; segment < 30; segment += 1) courier.sendAhead();
    await courier.submit(WRITE_UP);
    expect(asked).toHaveBeenCalledTimes(2);
  });

  it('cuts out a damaged segment, says so, and sends the rest in step', async () => {
    const { draft, player, speak } = await openStudio();
    for (const seconds of [1, 2, 3]) {
      player.seek(seconds * 10);
      await speak(seconds);
    }
    const { line, delivered } = fakeLine((count) => count !== 2);
    const courier = new Courier(draft, line);
    await expect(courier.submit(WRITE_UP)).rejects.toEqual(new VoiceDamaged(2));
    await courier.submit(WRITE_UP);
    expect(delivered[0]?.segments).toHaveLength(2);
    expect(rideSecAt(delivered[0]?.playback ?? [], 1.5)).toBe(30.017);
  });
});
