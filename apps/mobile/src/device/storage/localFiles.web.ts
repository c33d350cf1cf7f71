import { createStore, del, get, keys, set } from 'idb-keyval';
import { isSeenFile } from '../../lib/uploads/attachedFiles';
import type { LooseFile } from '../../lib/uploads/intake';
import type { LocalFiles } from './localFiles.types';
import { signInScope } from './sessionVault';

const store = createStore('railside-outgoing', 'files');
const opened = new Map<string, { blob: Blob; uri: string }>();

async function blobOf({ blob, uri }: LooseFile): Promise<Blob> {
  return blob ?? (await fetch(uri)).blob();
}

async function open(name: string): Promise<{ blob: Blob; uri: string } | undefined> {
  const blob = opened.has(name) ? undefined : await get<Blob>(name, store);
  if (blob) opened.set(name, { blob, uri: URL.createObjectURL(blob) });
  return opened.get(name);
}

export async function localBlob(name: string): Promise<Blob | undefined> {
  return (await open(name))?.blob;
}

export const localFiles: LocalFiles = {
  async inspect(file, headBytes) {
    const blob = await blobOf(file);
    const head = new Uint8Array(await blob.slice(0, headBytes).arrayBuffer());
    return { sizeBytes: blob.size, head };
  },
  async source(file) {
    const blob = await blobOf(file);
    return {
      sizeBytes: blob.size,
      read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
    };
  },
  find: async (name) => (await open(name)) ?? null,
  async keep(file, name) {
    const blob = await blobOf(file);
    opened.set(name, { blob, uri: file.uri });
    // A file over the browser's quota still uploads, for as long as this page stays open.
    await set(name, blob, store).catch(console.warn);
  },
  uri: async (name) => (await open(name))?.uri ?? null,
  async bytes(name) {
    const blob = await localBlob(name);
    // Another tab may have sent it and removed it.
    if (!blob) throw new Error(`${name} is gone`);
    return blob.arrayBuffer();
  },
  async write(name, bytes) {
    // A blob with no type would be sniffed, and could then be shown as a page.
    const blob = new Blob([bytes], { type: 'application/octet-stream' });
    if (signInScope.isVisit() && isSeenFile(name)) {
      opened.set(name, { blob, uri: URL.createObjectURL(blob) });
    } else {
      await set(name, blob, store);
      opened.delete(name);
    }
  },
  async list(folder) {
    const names = new Set([...opened.keys(), ...(await keys<string>(store))]);
    return [...names].filter((name) => name.startsWith(`${folder}/`));
  },
  async remove(name) {
    URL.revokeObjectURL(opened.get(name)?.uri ?? '');
    opened.delete(name);
    await del(name, store);
  },
  drop: (uri) => URL.revokeObjectURL(uri),
};
