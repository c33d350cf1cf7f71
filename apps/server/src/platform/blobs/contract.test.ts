import { hash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { MIB } from '@railside/domain/core';
import { afterAll, describe, expect, test } from 'vitest';
import { temporaryFolder } from '../../testing/cluster.ts';
import { startS3 } from '../../testing/s3.ts';
import { readConfig } from '../config.ts';
import { refusalFor } from '../http/errors.ts';
import { openBlobStore } from './open.ts';
import { BlobMissing, type BlobStore, type Part, type PartialBlob } from './store.ts';

const cleanup = new AsyncDisposableStack();
afterAll(() => cleanup.disposeAsync());
const RAILSIDE_DATA = await temporaryFolder(cleanup);
const s3 = await startS3(cleanup);

const open = (settings: Record<string, string>): Promise<BlobStore> =>
  openBlobStore(readConfig({ RAILSIDE_DATA, ...settings }, { demo: false }));

const FILE = randomBytes(5 * MIB + 1000);
const FIRST: Part = { index: 0, offset: 0, length: 5 * MIB };
const LAST: Part = { index: 1, offset: 5 * MIB, length: 1000 };

async function bytesOf({ offset, length }: Part, file = FILE): Promise<string> {
  const path = join(RAILSIDE_DATA, randomUUID());
  await writeFile(path, file.subarray(offset, offset + length));
  return path;
}

describe.each([
  ['disk', {}],
  ['S3', s3],
])('the %s store', async (_name, settings) => {
  // Two handles on one store, as two server processes have.
  const [store, other] = [await open(settings), await open(settings)];

  async function put(content: string): Promise<string> {
    const key = randomUUID();
    await store.withScratch(async (folder) => {
      await writeFile(join(folder, 'file'), content);
      await store.putFile(key, join(folder, 'file'));
    });
    return key;
  }

  async function begin(): Promise<PartialBlob> {
    const key = randomUUID();
    return { key, handle: await store.beginParts(key) };
  }

  async function expectWhole({ key }: PartialBlob): Promise<void> {
    expect(hash('sha256', await buffer(await other.read(key)))).toBe(hash('sha256', FILE));
  }

  test('reads a file whole, by range and as a local file', async () => {
    const key = await put('0123456789');
    const read = async (range?: { start: number; end: number }): Promise<string> =>
      String(await buffer(await other.read(key, range)));
    expect(await read()).toBe('0123456789');
    expect(await read({ start: 2, end: 4 })).toBe('234');
    expect(await read({ start: 9, end: 9 })).toBe('9');
    expect(await other.withLocalFile(key, (path) => readFile(path, 'utf8'))).toBe('0123456789');
    expect(await store.freeBytes()).toBeGreaterThan(0);
  });

  test('says that a deleted blob is missing, and deletes it again quietly', async () => {
    const key = await put('gone');
    await store.delete(key);
    await other.delete(key);
    await expect(store.read(key)).rejects.toBeInstanceOf(BlobMissing);
    await expect(store.withLocalFile(key, readFile)).rejects.toBeInstanceOf(BlobMissing);
  });

  test('lends an empty folder, and removes it after a failure too', async () => {
    let lent = '';
    const failing = store.withScratch(async (folder) => {
      lent = folder;
      expect(await readdir(folder)).toEqual([]);
      throw new Error('ffmpeg failed');
    });
    await expect(failing).rejects.toThrow('ffmpeg failed');
    expect(existsSync(lent)).toBe(false);
  });

  test('joins parts that come out of order, again, and through either process', async () => {
    const blob = await begin();
    await other.writePart(blob, LAST, await bytesOf(LAST, randomBytes(FILE.length)));
    const last = await store.writePart(blob, LAST, await bytesOf(LAST));
    const first = await other.writePart(blob, FIRST, await bytesOf(FIRST));
    await expect(store.read(blob.key)).rejects.toBeInstanceOf(BlobMissing);

    await Promise.all([store, other].map((each) => each.finishParts(blob, [first, last])));
    await store.finishParts(blob, [first, last]);
    await store.abortParts(blob);
    await expectWhole(blob);
  });

  test('joins a part whose receipt is no longer the one that the store holds', async () => {
    const blob = await begin();
    const first = await store.writePart(blob, FIRST, await bytesOf(FIRST));
    await other.writePart(blob, LAST, await bytesOf(LAST));
    await store.finishParts(blob, [first, `"${'0'.repeat(32)}"`]);
    await expectWhole(blob);
  });

  test('forgets aborted parts', async () => {
    const blob = await begin();
    const receipt = await store.writePart(blob, FIRST, await bytesOf(FIRST));
    await store.abortParts(blob);
    await other.abortParts(blob);
    await expect(store.writePart(blob, LAST, await bytesOf(LAST))).rejects.toBeInstanceOf(
      BlobMissing,
    );
    await expect(store.finishParts(blob, [receipt])).rejects.toBeInstanceOf(BlobMissing);
  });
});

test('a bucket that cannot be opened is refused at start', async () => {
  await expect(open({ ...s3, RAILSIDE_S3_BUCKET: 'mistyped' })).rejects.toThrow('status 404');
  await expect(open({ ...s3, RAILSIDE_S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
    'status 403',
  );
});

test.each([
  [503, '<Error><Code>SlowDown</Code></Error>', 503],
  [502, '<html><p>Bad Gateway</html>', 503],
  [507, '<Error><Code>StorageFull</Code></Error>', 507],
  [403, '<Error><Code>AccessDenied</Code></Error>', undefined],
])("a bucket's %i is passed on as what it is", async (status, body, refusal) => {
  await using bucket = createServer(({ method }, response) =>
    method === 'HEAD' ? response.end() : response.writeHead(status).end(body),
  ).listen(0, '127.0.0.1');
  await once(bucket, 'listening');
  const { port } = bucket.address() as AddressInfo;
  const store = await open({ ...s3, RAILSIDE_S3_ENDPOINT: `http://127.0.0.1:${port}` });
  expect(refusalFor(await store.read('any').catch((error: unknown) => error))?.status).toBe(
    refusal,
  );
});

test("after InvalidPart, the tags come from every page of the bucket's own list", async () => {
  const completions: string[][] = [];
  await using bucket = createServer(async (request, response) => {
    const page = request.url?.includes('part-number-marker') ? 2 : 1;
    if (request.method === 'GET') {
      const more =
        page === 1
          ? '<IsTruncated>true</IsTruncated><NextPartNumberMarker>1</NextPartNumberMarker>'
          : '';
      const part = `<Part><PartNumber>${page}</PartNumber><ETag>new-${page}</ETag></Part>`;
      return response.end(`<ListPartsResult>${more}${part}</ListPartsResult>`);
    }
    if (request.method === 'HEAD') return response.end();
    const tags = (await text(request)).match(/(old|new)-\d/g) ?? [];
    completions.push(tags);
    if (tags.includes('old-2'))
      response.writeHead(400).end('<Error><Code>InvalidPart</Code></Error>');
    else response.end('<CompleteMultipartUploadResult/>');
  }).listen(0, '127.0.0.1');
  await once(bucket, 'listening');
  const { port } = bucket.address() as AddressInfo;
  const store = await open({ ...s3, RAILSIDE_S3_ENDPOINT: `http://127.0.0.1:${port}` });
  await store.finishParts({ key: 'ride', handle: 'upload' }, ['new-1', 'old-2']);
  expect(completions).toEqual([
    ['new-1', 'old-2'],
    ['new-1', 'new-2'],
  ]);
});
