import {
  deliverySchema,
  framingAt,
  MAX_ZOOM_EVENTS,
  rideSecAt,
  strokesAt,
  WHOLE_PICTURE,
} from '@railside/domain/critiques';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PLAYBACK_RATES } from '../player/ridePlayer';
import { Draft } from './draft';
import { EMPTY_TAKE, finishTake, framingOf, recordedSec } from './take';
import { memoryFiles } from './testing/devices';
import { openStudio, WRITE_UP, type Studio } from './testing/studio';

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
      const { timers, player, recorder, narrator, draft } = await openStudio();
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
      expect(draft.state.get().take.segments).toEqual([]);
      await sound(roomDb, 500);
      expect(recordedSec(draft.state.get().take)).toBeCloseTo(words + 2.2, 0);
      expect(narrator.state.get().phase).toBe('recording');
    },
  );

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

  it('that fail to save keep what reached the disk, and say what did not', async () => {
    const { timers, player, recorder, narrator, speak, onDisk } = await openStudio();
    await speak(2);
    await narrator.record();
    await timers.pass(4000);
    recorder.broken = true;
    await timers.pass(1000);
    player.seek(30);
    await timers.pass(2000);
    await narrator.pause();
    expect(narrator.state.get()).toMatchObject({
      halt: 'failed',
      narrationSec: expect.closeTo(6, 0),
      loss: { voiceSec: expect.closeTo(3, 0) },
    });
    expect((await onDisk()).playback.map(({ t }) => t)).toEqual([0]);
  });

  it('keep a stroke undone while they were being saved out of the critique', async () => {
    const { timers, narrator, files, draw, onDisk } = await openStudio();
    await narrator.record();
    draw();
    await timers.pass(1000);
    const { voiceSec } = files;
    files.voiceSec = (id) => {
      if (narrator.state.get().phase === 'stopping') narrator.undo();
      return voiceSec(id);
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
    const files = memoryFiles();
    const draft = await Draft.open(files);
    await draft.saveTake({ ...draft.state.get().take, segments: [{ id: 'a', durationSec: 3599 }] });
    const { narrator, speak, onDisk } = await openStudio(files);
    await speak(3);
    await narrator.record();
    expect(narrator.state.get()).toMatchObject({ phase: 'paused', halt: 'full' });
    expect(recordedSec(await onDisk())).toBe(3600);
  });
});

describe('zoom', () => {
  const CORNER = { x: 0.25, y: 0.75, scale: 2 };

  it('reaches the rider as it was made, in ten events a second, while the ride plays on', async () => {
    const { timers, player, narrator, onDisk } = await openStudio();
    const panned = (sec: number) => ({ x: 0.5 + 0.2 * Math.sin(sec), y: 0.5, scale: 3 });
    await narrator.record();
    player.play();
    await timers.pass(1000);
    let sec = 1;
    await timers.pass(5000, () => narrator.zoom(() => panned((sec += 0.01))));
    await timers.pass(1000);
    expect(player.state.get().playing).toBe(true);
    await narrator.pause();

    const { zoom = [] } = finishTake(await onDisk());
    expect(zoom.length).toBeLessThan(60);
    expect(framingAt(zoom, 0.7)).toEqual(WHOLE_PICTURE);
    for (let t = 1.1; t < 6; t += 0.07) expect(framingAt(zoom, t).x).toBeCloseTo(panned(t).x, 2);
    expect(framingAt(zoom, 6.9).x).toBeCloseTo(panned(6).x, 3);
  });

  it('stays through an undo and a reopened draft, and is sent only once it has voice', async () => {
    const { timers, narrator, draw, speak, files, onDisk } = await openStudio();
    await speak(2);
    draw();
    narrator.zoom(() => ({ ...CORNER, scale: 4 }));
    narrator.zoom(() => CORNER);
    expect(narrator.state.get().take.onScreen).toHaveLength(1);
    await timers.pass(300);
    expect(framingOf(await onDisk())).toMatchObject(CORNER);
    narrator.undo();
    await timers.pass(10);
    expect(finishTake(await onDisk()).zoom).toEqual([]);

    const reopened = await openStudio(files);
    await reopened.speak(1);
    expect(finishTake(await onDisk()).zoom).toEqual([{ t: 2, ...CORNER }]);
  });

  it('comes back after a kill that lost the voice under it', async () => {
    const { timers, recorder, narrator, onDisk } = await openStudio();
    await narrator.record();
    await timers.pass(2000);
    recorder.broken = true;
    await timers.pass(2000);
    narrator.zoom(() => CORNER);
    await timers.pass(300);
    const take = await onDisk();
    expect(take.zoom).toEqual([{ t: recordedSec(take), ...CORNER }]);
  });

  it('does not bring back a recording that was thrown away', async () => {
    const { narrator, draft, speak, onDisk } = await openStudio();
    await speak(2);
    narrator.zoom(() => CORNER);
    await draft.discardTake();
    await narrator.close();
    await draft.atRest();
    expect(await onDisk()).toEqual(EMPTY_TAKE);
  });

  it('stops the voice at its limit, with a critique that can still be sent', async () => {
    const files = memoryFiles();
    const zoom = Array.from({ length: MAX_ZOOM_EVENTS - 1 }, () => ({ t: 0, ...CORNER }));
    await (await Draft.open(files)).saveTake({ ...EMPTY_TAKE, zoom });
    const { timers, narrator, onDisk } = await openStudio(files);
    await narrator.record();
    for (const scale of [3, 4]) {
      await timers.pass(1000);
      narrator.zoom(() => ({ ...CORNER, scale }));
    }
    expect(narrator.state.get()).toMatchObject({ phase: 'paused', halt: 'full' });
    const delivery = { ...finishTake(await onDisk()), ...WRITE_UP };
    expect(deliverySchema.safeParse(delivery).error).toBeUndefined();
  });
});
