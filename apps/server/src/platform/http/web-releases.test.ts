import { mkdtempDisposable, mkdir, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { keepRelease, keptReleases } from './web-releases.ts';

test('the three releases that started last are kept, however many processes start', async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'railside-'));
  const [data, build] = [join(folder.path, 'data'), join(folder.path, 'build')];
  await mkdir(build);
  expect(keptReleases(data)).toEqual([]);

  for (const [day, release] of ['a', 'b', 'c', 'a', 'd'].entries()) {
    await writeFile(join(build, 'index.html'), release);
    const start = () => keepRelease(data, new Date(2027, 0, day + 1), build);
    await Promise.all([start(), start()]);
  }
  const pages = keptReleases(data).map((kept) => readFile(join(kept, 'index.html'), 'utf8'));
  expect(await Promise.all(pages)).toEqual(['d', 'a', 'c']);
});
