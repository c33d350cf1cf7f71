import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { buildOnce, KEPT_BUILDS } from './cache.ts';
import { digestOf } from './sources.ts';

let home: string;
let builds: number;

beforeEach(() => {
  home = fs.mkdtempSync(join(tmpdir(), 'railside-test-'));
  builds = 0;
});
afterEach(() => fs.rmSync(home, { recursive: true }));

function write(path: string, text: string): void {
  fs.mkdirSync(dirname(join(home, path)), { recursive: true });
  fs.writeFileSync(join(home, path), text);
}

/** Builds a checkout into one file named after its source's text, and lists the output. */
async function build(checkout: string, meanwhile = (): void => undefined): Promise<string[]> {
  const root = join(home, checkout);
  await buildOnce({
    shelf: join(home, 'shelf'),
    digest: () => digestOf({ root, patterns: ['**'] }),
    output: join(root, 'dist'),
    stamp: join(root, '.cache/stamp'),
    async build(folder) {
      builds += 1;
      meanwhile();
      fs.mkdirSync(folder);
      fs.writeFileSync(join(folder, fs.readFileSync(join(root, 'src/main.ts'), 'utf8')), '');
    },
  });
  return fs.readdirSync(join(root, 'dist'));
}

test('another checkout with the same sources reuses the build', async () => {
  write('a/src/main.ts', 'one');
  write('b/src/main.ts', 'one');
  expect([await build('a'), await build('b'), builds]).toEqual([['one'], ['one'], 1]);
});

test('a changed source replaces the output, and changing it back builds nothing', async () => {
  const outputs = [];
  for (const text of ['one', 'two', 'one']) {
    write('a/src/main.ts', text);
    outputs.push(await build('a'));
  }
  expect([outputs, builds]).toEqual([[['one'], ['two'], ['one']], 2]);
});

test.each(['src/main.test.ts', 'src/testing/fake.ts', 'src/testing.ts', 'test/render.tsx'])(
  'a change to %s builds nothing',
  async (path) => {
    write('a/src/main.ts', 'one');
    await build('a');
    write(`a/${path}`, 'changed');
    await build('a');
    expect(builds).toBe(1);
  },
);

test('a failed build keeps the last output, and is not cached', async () => {
  write('a/src/main.ts', 'one');
  await build('a');
  write('a/src/main.ts', 'two');
  await expect(build('a', () => expect.unreachable('No build'))).rejects.toThrow('No build');
  expect(fs.readdirSync(join(home, 'a/dist'))).toEqual(['one']);
  expect(await build('a')).toEqual(['two']);
});

test('a build whose source was edited as it ran is not handed to another checkout', async () => {
  write('a/src/main.ts', 'one');
  write('b/src/main.ts', 'one');
  expect(await build('a', () => write('a/src/main.ts', 'two'))).toEqual(['two']);
  expect(await build('b')).toEqual(['one']);
});

test('two checkouts that build the same sources at once both get the build', async () => {
  write('a/src/main.ts', 'one');
  write('b/src/main.ts', 'one');
  expect(await Promise.all([build('a'), build('b')])).toEqual([['one'], ['one']]);
  expect(fs.readdirSync(join(home, 'shelf'))).toHaveLength(1);
});

test('the builds that were used longest ago are pruned', async () => {
  for (let age = 1; age <= KEPT_BUILDS; age += 1) {
    write(`shelf/aged-${age}/file`, '');
    fs.utimesSync(join(home, `shelf/aged-${age}`), 1000 - age, 1000 - age);
  }
  write('a/src/main.ts', 'one');
  await build('a');
  const kept = fs.readdirSync(join(home, 'shelf'));
  expect(kept).toHaveLength(KEPT_BUILDS);
  expect(kept).not.toContain(`aged-${KEPT_BUILDS}`);
});
