import { ApiError } from '@railside/client/api';
import { expect, test, vi } from 'vitest';
import { MemoryStorage } from '../journal/testing/memory';
import { AttachedFiles } from './attachedFiles';

const bytesOf = (text: string) => new TextEncoder().encode(text).buffer;
const textOf = (bytes: ArrayBuffer) => new TextDecoder().decode(bytes);
const journal = { epoch: 'first', isDeleted: () => false };

/** A picked file's `uri` stands for its content. The server takes "+gps" off a photo. */
function phone(stored = new Map<string, string>()) {
  const disk = new Map<string, string>();
  const state = { signedIn: true, room: Infinity };
  const server = {
    has: async (id: string) => stored.has(id),
    freeBytes: async () => state.room,
    send: vi.fn(async (id: string, bytes: ArrayBuffer) => {
      if (bytes.byteLength > state.room) throw new ApiError(413, 'storage_full', '');
      stored.set(id, textOf(bytes).replace('+gps', ''));
      return { format: textOf(bytes).split('+')[0] ?? '' };
    }),
    fetch: vi.fn(async (id: string) => bytesOf(stored.get(id) ?? '')),
  };
  const files = new AttachedFiles('ana', {
    server,
    storage: new MemoryStorage(),
    signedIn: () => state.signedIn,
    onChange() {},
    files: {
      keep: async ({ uri }, name) => void disk.set(name, uri),
      write: async (name, bytes) => void disk.set(name, textOf(bytes)),
      uri: async (name) => disk.get(name) ?? null,
      bytes: async (name) => bytesOf(disk.get(name) ?? ''),
      list: async (folder) => [...disk.keys()].filter((name) => name.startsWith(`${folder}/`)),
      remove: async (name) => void disk.delete(name),
    },
  });
  return { files, server, stored, state, onDisk: () => Object.fromEntries(disk) };
}

test("a sent file stays on the phone, a photo as the server's copy", async () => {
  const { files, server, onDisk } = phone();
  await files.add('a', { uri: 'pdf' });
  await files.add('b', { uri: 'photo+gps' });
  expect(await files.get('b')).toMatchObject({ uri: 'photo+gps', unsent: true });
  await files.sync(journal);
  expect(onDisk()).toEqual({ 'ana.seen/a': 'pdf', 'ana.seen/b': 'photo' });
  expect(server.fetch.mock.calls).toEqual([['b']]);
});

test('a file whose answer was lost is kept, and not sent twice', async () => {
  const { files, server, stored, onDisk } = phone();
  await files.add('a', { uri: 'pdf' });
  server.send.mockImplementationOnce(async () => {
    stored.set('a', 'pdf');
    throw new ApiError(0, 'offline', '');
  });
  await expect(files.sync(journal)).rejects.toMatchObject({ code: 'offline' });
  expect(onDisk()).toEqual({ 'ana.attachments/a': 'pdf' });
  await files.sync(journal);
  expect([server.send.mock.calls.length, onDisk()]).toEqual([1, { 'ana.seen/a': 'pdf' }]);
});

test('a file with no room says why, blocks no other, and goes once there is room', async () => {
  const { files, server, stored, state } = phone();
  state.room = 5;
  await files.add('large', { uri: 'pdf+many pages' });
  await files.add('small', { uri: 'pdf' });
  await files.sync(journal);
  await files.sync(journal);
  expect(await files.get('large')).toMatchObject({ refusal: { code: 'storage_full' } });
  expect([server.send.mock.calls.length, ...stored.keys()]).toEqual([2, 'small']);
  state.room = 100;
  await files.sync(journal);
  expect(await files.get('large')).toMatchObject({ unsent: false, refusal: undefined });
});

test('the files of deleted attachments go, sent or not', async () => {
  const { files, server, onDisk } = phone(new Map([['seen', 'pdf']]));
  await files.get('seen');
  await files.add('new', { uri: 'pdf' });
  await files.sync({ ...journal, isDeleted: () => true });
  expect([server.send.mock.calls, onDisk()]).toEqual([[], {}]);
});

test('after a restore, a phone gives back only what the server lost', async () => {
  const { files, server, stored } = phone(new Map(Object.entries({ old: 'pdf', lost: 'pdf+2' })));
  await files.sync(journal);
  await Promise.all([files.get('old'), files.get('lost')]);
  stored.delete('lost');
  await files.sync(journal);
  expect(server.send).not.toHaveBeenCalled();
  await files.sync({ ...journal, epoch: 'restored' });
  expect([server.send.mock.calls.length, stored.get('lost')]).toEqual([1, 'pdf+2']);
});

test('a download that ends after a sign-out leaves nothing behind', async () => {
  const { files, state, onDisk } = phone(new Map([['a', 'pdf']]));
  const opening = files.get('a');
  state.signedIn = false;
  await expect(opening).rejects.toThrow('signed out');
  expect(onDisk()).toEqual({});
});
