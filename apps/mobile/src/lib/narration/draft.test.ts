import { deliverySchema, MAX_VOICE_SEGMENTS, rideSecAt } from '@railside/domain/critiques';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Draft } from './draft';
import { SEGMENT_SEC } from './narrator';
import { finishTake, recordedSec } from './take';
import { memoryFiles } from './testing/devices';
import { openStudio, WRITE_UP } from './testing/studio';

describe('a studio that is killed', () => {
  it.each([
    ['16 s of speech', 16, () => -12],
    ['70 s of fluent speech', 70, (tenth: number) => (tenth % 10 < 8 ? -12 : -40)],
    ['100 s of constant noise', 100, () => -10],
    ['36 s with a breath in it', 36, (tenth: number) => (tenth % 110 < 100 ? -12 : -60)],
  ])('keeps %s, but for what had not reached the disk', async (_, seconds, levelAt) => {
    const { timers, recorder, narrator, files } = await openStudio();
    recorder.lagSec = 1;
    await narrator.record();
    for (let tenth = 0; tenth < seconds * 10; tenth += 1) {
      recorder.levelDb = levelAt(tenth);
      await timers.pass(100);
    }
    const { halt, loss, narrationSec } = (await openStudio(files)).narrator.state.get();
    expect(halt).toBe('closed');
    expect(seconds - narrationSec).toBeCloseTo(1, 0);
    expect(loss?.voiceSec).toBeGreaterThanOrEqual(seconds - narrationSec - 0.1);
    expect(loss?.voiceSec).toBeLessThan(2.2);
  });

  it('reopens where the ride was when the voice stopped, so that the rider sees no jump', async () => {
    const killed = await openStudio();
    killed.player.seek(10);
    await killed.timers.pass(100);
    await killed.narrator.record();
    killed.player.play();
    await killed.timers.pass(16_000);

    const { player, speak, onDisk } = await openStudio(killed.files);
    expect(player.position()).toBeCloseTo(26, 0);
    await speak(2);
    const { playback, segments } = finishTake(await onDisk());
    const join = segments[0]?.durationSec ?? 0;
    expect(rideSecAt(playback, join + 0.001)).toBeCloseTo(rideSecAt(playback, join - 0.001), 1);
  });

  it('keeps a drawing made after the last voice that was saved, on its own frame', async () => {
    const killed = await openStudio();
    killed.recorder.lagSec = 1;
    await killed.narrator.record();
    await killed.timers.pass(5000);
    killed.player.seek(40);
    killed.draw();
    await killed.timers.pass(10);

    const { player, speak, onDisk } = await openStudio(killed.files);
    expect(player.position()).toBeCloseTo(40.017, 3);
    await speak(2);
    expect(finishTake(await onDisk()).annotations).toMatchObject([
      { pausedAtSec: 40.017, tStart: expect.closeTo(4, 1), tEnd: expect.closeTo(6, 1) },
    ]);
  });

  it('says how much is gone if none of the open segment can be read', async () => {
    const killed = await openStudio();
    await killed.speak(3);
    killed.recorder.broken = true;
    await killed.narrator.record();
    await killed.timers.pass(2000);
    killed.draw();
    await killed.timers.pass(2000);
    killed.player.play();
    await killed.timers.pass(4500);

    const { narrator } = await openStudio(killed.files);
    expect(narrator.state.get()).toMatchObject({
      narrationSec: 3,
      loss: { voiceSec: expect.closeTo(9, 0), drawings: 1 },
    });
  });

  it('says so until the provider carries on, and recovers the voice only once', async () => {
    const killed = await openStudio();
    await killed.narrator.record();
    await killed.timers.pass(4000);
    await (await openStudio(killed.files)).narrator.close();

    const again = await openStudio(killed.files);
    expect(again.narrator.state.get().halt).toBe('closed');
    await again.speak(1);
    const { halt, narrationSec } = (await openStudio(killed.files)).narrator.state.get();
    expect([halt, narrationSec]).toEqual([null, expect.closeTo(5, 1)]);
  });

  it('leaves a draft that can be sent, whichever write was its last', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 3, max: 32 }), async (writes) => {
        const { timers, player, recorder, narrator, files, draw } = await openStudio();
        const survived = memoryFiles();
        let spokenSec = 0;
        let left = writes;
        files.writeText = async (name, text) => {
          if (left-- <= 0) return;
          survived.texts.set(name, text);
          for (const [id, sec] of files.voice) survived.voice.set(id, sec);
          spokenSec = narrator.state.get().narrationSec;
        };
        recorder.levelDb = -60;
        await narrator.record();
        player.play();
        await timers.pass(19_500);
        draw();
        await timers.pass(8000);

        const { take } = (await Draft.open(survived)).state.get();
        expect(recordedSec(take)).toBeCloseTo(spokenSec, 0);
        expect(
          deliverySchema.safeParse({ ...finishTake(take), ...WRITE_UP }).error,
        ).toBeUndefined();
      }),
      { seed: 3, numRuns: 40 },
    );
  });
});

it('reopens where the voice stopped after Back during playback', async () => {
  const left = await openStudio();
  await left.narrator.record();
  left.player.play();
  await left.timers.pass(9000);
  await left.narrator.close();
  const { player, narrator } = await openStudio(left.files);
  expect([player.position(), narrator.state.get().halt]).toEqual([expect.closeTo(9, 0), null]);
});

it('is saved only once every write has worked, and catches up after a failure', async () => {
  const files = memoryFiles();
  const draft = await Draft.open(files);
  const storage = () => draft.state.get().storage;
  const { writeText } = files;
  expect(storage()).toBe('empty');

  files.writeText = () => Promise.reject(new Error('No space'));
  const saving = draft.saveNotes(WRITE_UP);
  expect(storage()).toBe('saving');
  await saving;
  expect(storage()).toBe('failed');

  files.writeText = writeText;
  await draft.saveTake(draft.state.get().take);
  expect([storage(), (await Draft.open(files)).state.get().notes]).toEqual(['saved', WRITE_UP]);
});

it('cuts too seldom for an hour to reach the limit on segments', () => {
  expect(3600 / SEGMENT_SEC).toBeLessThan(MAX_VOICE_SEGMENTS / 2);
});

it('changes to the close-up only until there is voice, and stays on it after Start over', async () => {
  const closeUp = { key: 'close', width: 1280, height: 720, fps: 30, durationSec: 120 };
  const { draft, files, draw } = await openStudio();
  draw();
  await draft.chooseCopy(closeUp, 12.017);

  const studio = await openStudio(files);
  expect([studio.player.position(), studio.narrator.state.get().take.onScreen]).toEqual([
    expect.closeTo(12.017),
    [],
  ]);
  await studio.speak(2);
  await studio.draft.chooseCopy(null, 0);
  expect(recordedSec(await studio.onDisk())).toBe(2);
  await studio.draft.discardTake();
  expect((await Draft.open(files)).state.get().closeUp).toEqual(closeUp);
});
