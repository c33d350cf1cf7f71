import { GIB, MIB } from '@railside/domain/core';
import { expect, test } from 'vitest';
import { MemoryStorage } from '../journal/testing/memory';
import { mustBeTrimmed } from './lengths';
import { VideoTray } from './tray';
import { Trimmer, type TrimDevices } from './trimming';
import type { LocalVideo } from './types';

const shape = { width: 1920, height: 1080, fps: 30, durationSec: 1500 };
const long = {
  ...{ fileId: 'long', clipId: 'long', fileName: 'long.mov', sizeBytes: 3 * GIB },
  ...{ shape, recorded: false, cuttable: true },
};
const span = { startSec: 100, endSec: 400 };
const watched = { signal: new AbortController().signal, onProgress() {} };

/** A phone that has picked `video`. Each launch reads what the last one stored. */
async function phoneWith(video: LocalVideo) {
  const [storage, files] = [new MemoryStorage(), new Set([video.fileName])];
  async function launch(
    overrides: Partial<TrimDevices> & { afterCut?(tray: VideoTray): Promise<unknown> } = {},
  ) {
    const tray = new VideoTray(storage, async () => {});
    const trimmer = new Trimmer({
      storage,
      videos: () => tray.all(),
      replace: (fileId, next) => tray.replace(fileId, next),
      newName: () => ({ fileId: 'part', fileName: 'part.mp4' }),
      async cut(_video, _span, name) {
        files.add(name.fileName);
        await overrides.afterCut?.(tray);
        return { ...name, sizeBytes: MIB, shape: { ...shape, durationSec: 300 }, recorded: false };
      },
      removeFile: async (name) => void files.delete(name),
      freeBytes: () => 64 * GIB,
      ...overrides,
    });
    await tray.open([]);
    await trimmer.open();
    return { tray, trimmer };
  }
  await (await launch()).tray.put(video);
  return { files, launch };
}

test.each([
  ['over ten minutes', {}, true],
  ['of ten minutes', { shape: { ...shape, durationSec: 602 } }, false],
  ['short but over 4 GB', { sizeBytes: 5 * GIB, shape: { ...shape, durationSec: 400 } }, true],
  ['that only its index can measure', { shape: null, statedSec: 1500 }, true],
  ['too large for the server to cut', { sizeBytes: 5 * GIB, cuttable: false }, false],
  ['that has no other copy', { recorded: true }, false],
])('a video %s waits for a trim: %j, %s', (_, fields, waits) => {
  expect(mustBeTrimmed({ ...long, ...fields })).toBe(waits);
});

test('the part takes the place of the whole, whose file goes', async () => {
  const picked = { ...long, pickId: 'p', filmedAt: 5 };
  const { files, launch } = await phoneWith(picked);
  const { tray, trimmer } = await launch();
  await trimmer.trim(picked, span, watched);
  expect(tray.all()).toMatchObject([{ fileId: 'part', clipId: 'long', pickId: 'p', filmedAt: 5 }]);
  expect([...files]).toEqual(['part.mp4']);
});

test.each([
  ['before the swap', 'afterCut', 'long.mov', span],
  ['after the swap', 'removeFile', 'part.mp4', null],
])('a kill %s leaves one video and one file', async (_, step, fileName, chosen) => {
  const { files, launch } = await phoneWith(long);
  const killed = Promise.withResolvers<void>();
  const { trimmer } = await launch({ [step]: () => new Promise(() => killed.resolve()) });
  await trimmer.choose(long, span);
  void trimmer.trim(long, span, watched);
  await killed.promise;

  const next = await launch();
  expect(next.tray.all()).toMatchObject([{ fileName }]);
  expect([...files]).toEqual([fileName]);
  expect(await next.trimmer.chosen('long')).toEqual(chosen);
});

test('a video that is removed while it is being cut does not come back', async () => {
  const { files, launch } = await phoneWith(long);
  const { tray, trimmer } = await launch({ afterCut: (held) => held.discard(held.all()) });
  await trimmer.trim(long, span, watched);
  expect([tray.all(), [...files]]).toEqual([[], []]);
});

test('a file that defeats the cutter can then be sent whole, with its span', async () => {
  const { files, launch } = await phoneWith(long);
  const { tray, trimmer } = await launch({ afterCut: () => Promise.reject(new Error('Odd')) });
  await expect(trimmer.trim(long, span, watched)).rejects.toMatchObject({ code: 'not_trimmed' });
  await trimmer.trim(tray.all()[0] ?? long, span, watched);
  expect(tray.all()).toMatchObject([{ fileId: 'long', span }]);
  expect([...files]).toEqual(['long.mov']);
});

test('a phone with no room for the part says how much to free', async () => {
  const { trimmer } = await (await phoneWith(long)).launch({ freeBytes: () => 500 * MIB });
  await expect(trimmer.trim(long, span, watched)).rejects.toMatchObject({
    code: 'phone_full',
    details: { megabytes: 215 },
  });
});
