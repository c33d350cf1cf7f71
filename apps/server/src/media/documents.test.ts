import { randomUUID } from 'node:crypto';
import { MAX_DOCUMENT_BYTES, mediaApi } from '@railside/domain/media';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { demoPdf } from '../demo/papers.ts';
import type { Client } from '../testing/client.ts';
import { deepPng, phonePhoto } from '../testing/images.ts';
import { download } from '../testing/media.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer({ environment: { RAILSIDE_STORAGE_GB: '0.01' } });
const rider = await server.user('rider');
const pdf = demoPdf(['Coggins']);

const add = (file: Uint8Array<ArrayBuffer> | string, key?: string, owner: Client = rider) =>
  owner.call(mediaApi.addDocument, { query: { key }, file });

test('a PDF comes back byte for byte, as a download that can run nothing', async () => {
  const { key, format } = await add(pdf);
  const { url } = await rider.call(mediaApi.link, { params: { key }, query: {} });
  const answer = await fetch(url);
  expect(format).toBe('pdf');
  expect(await answer.bytes()).toEqual(pdf);
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="document.pdf"',
    'x-content-type-options': 'nosniff',
  });
  expect(answer.headers.get('content-security-policy')).toMatch(/^sandbox allow-downloads;/);
});

test('a photo keeps the pixels of a page, upright, and loses its metadata', async () => {
  const stored = async (file: Uint8Array<ArrayBuffer>) =>
    sharp(await download(rider, (await add(file)).key)).metadata();
  const page = await stored(await phonePhoto(4000, 3000));
  expect([page.width, page.height, page.exif]).toEqual([2598, 3464, undefined]);
  expect(await stored(deepPng(600, 6000))).toMatchObject({ width: 600, height: 6000 });
});

test.each([
  ['a page', '<html><script>alert(1)</script>', 'not_a_document'],
  ['a drawing', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'not_a_document'],
  ['an empty file', '', 'not_a_document'],
  ['half a PDF', pdf.slice(0, 300), 'pdf_damaged'],
  ['a broken photo', deepPng(64, 64).slice(0, 20), 'not_a_photo'],
  ['a file over the limit', new Uint8Array(MAX_DOCUMENT_BYTES + 1), 'too_large'],
  ['a PDF with no room', `%PDF-1.4${' '.repeat(11_000_000)}%%EOF`, 'storage_full'],
])('%s is refused', async (_name, file, code) => {
  await expect(add(file)).rejects.toMatchObject({ code });
});

test("sending a key again stores nothing more, and another's key is refused", async () => {
  const [owner, key] = [await server.user('provider'), randomUUID()];
  await Promise.all([add(pdf, key, owner), add(pdf, key, owner)]);
  expect((await owner.call(mediaApi.storage)).usedBytes).toBe(pdf.length);
  await expect(add(pdf, key)).rejects.toMatchObject({ code: 'key_taken' });
  await expect(download(rider, key)).rejects.toMatchObject({ status: 404 });
});
