import { MIB } from '@railside/domain/core';
import { mediaApi } from '@railside/domain/media';
import sharp from 'sharp';
import { afterAll, expect, inject, test } from 'vitest';
import type { Client } from '../testing/client.ts';
import { deepPng, phonePhoto } from '../testing/images.ts';
import { download } from '../testing/media.ts';
import { launchServer } from '../testing/process.ts';

const server = await launchServer({ clusterUrl: inject('postgresUrl') });
afterAll(() => server[Symbol.asyncDispose]());
const rider = await server.user('rider');

const add = (file: Uint8Array<ArrayBuffer>, owner: Client = rider) =>
  owner.call(mediaApi.addPhoto, { query: {}, file });

async function storedSize(file: Uint8Array<ArrayBuffer>): Promise<number[]> {
  const { width, height } = await sharp(await download(rider, (await add(file)).key)).metadata();
  return [width, height];
}

test('two interlaced 16-bit PNGs of 14,000 pixels square are refused by their limit', async () => {
  const file = deepPng(14_000, 14_000, { interlaced: true });
  const refusal = { status: 413, code: 'photo_too_large', details: { megapixels: 20 } };
  await Promise.all([1, 2].map(() => expect(add(file)).rejects.toMatchObject(refusal)));
  expect(await storedSize(deepPng(5000, 4000, { interlaced: true }))).toEqual([1200, 960]);
  await expect(add(deepPng(5001, 4000, { interlaced: true }))).rejects.toMatchObject(refusal);
});

test('a larger valid PNG is told the limit that it breaks', async () => {
  await expect(add(deepPng(20_000, 20_000))).rejects.toThrow('210 megapixels');
  await expect(add(deepPng(32_769, 10))).rejects.toThrow('32768 pixels a side');
});

test('phone photos of 48 and 200 megapixels are stored upright', async () => {
  expect(await storedSize(await phonePhoto(8000, 6000, { progressive: true }))).toEqual([
    900, 1200,
  ]);
  expect(await storedSize(await phonePhoto(16_320, 12_240))).toEqual([900, 1200]);
}, 120_000);

test("one account's many photos do not queue ahead of another's", async () => {
  const other = await server.user('rider');
  const file = deepPng(2500, 2500, { interlaced: true });
  const order: string[] = [];
  const many = Array.from({ length: 8 }, () => add(file).then(() => order.push('many')));
  await Promise.race(many);
  await add(file, other).then(() => order.push('other'));
  await Promise.all(many);
  expect(order.at(-1)).toBe('many');
}, 120_000);

test('through all of that, the server stayed within its memory', async () => {
  expect(await server.peakMemory()).toBeLessThan(500 * MIB);
});
