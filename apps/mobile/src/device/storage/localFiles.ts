import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { newId } from '../system/ids';
import type { LocalFiles } from './localFiles.types';

const ROOT = 'outgoing';

export function localFile(name: string): File {
  return new File(Paths.document, ROOT, name);
}

/** Through a handle, because `File.slice` loads the whole file first. */
export async function readPart(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const localFiles: LocalFiles = {
  async inspect({ uri }, headBytes) {
    const file = new File(uri);
    return { sizeBytes: file.size, head: await readPart(file, 0, Math.min(headBytes, file.size)) };
  },
  async source({ uri }) {
    const file = new File(uri);
    return { sizeBytes: file.size, read: (start, end) => readPart(file, start, end - start) };
  },
  async find(name) {
    const { exists, uri } = localFile(name);
    return exists ? { uri } : null;
  },
  async keep({ uri }, name) {
    const kept = localFile(name);
    kept.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(kept);
  },
  async uri(name) {
    const file = localFile(name);
    return file.exists ? file.uri : null;
  },
  bytes: (name) => localFile(name).arrayBuffer(),
  async write(name, bytes) {
    const [draft, kept] = [new File(Paths.cache, newId()), localFile(name)];
    draft.create();
    await draft.write(new Uint8Array(bytes));
    kept.parentDirectory.create({ intermediates: true, idempotent: true });
    await draft.move(kept, { overwrite: true });
  },
  async list(folder) {
    const directory = new Directory(Paths.document, ROOT, folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  remove: async (name) => deleteIfThere(localFile(name)),
  drop: (uri) => deleteIfThere(new File(uri)),
};
