import { addAbortSignal, type Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import ZipStream from 'zip-stream';

/** Without a mode an entry counts as made on DOS, and `unzip` garbles the accents in its name. */
const FILE_MODE = 0o644;

export interface ArchiveEntry {
  name: string;
  content: Readable;
  /** Videos, photos and PDFs would not shrink. */
  store?: boolean;
}

/**
 * Writes entries as fast as `output` takes them, and asks for each only when the last is written.
 * After a failure `output` is destroyed before the archive's index, so it never passes for whole.
 */
export async function writeZip(
  entries: AsyncIterable<ArchiveEntry>,
  output: Writable,
): Promise<void> {
  const zip = new ZipStream();
  const ended = new AbortController();
  async function fill(): Promise<void> {
    for await (const { content, name, store = false } of entries) {
      await new Promise((resolve, reject) => {
        ended.signal.onabort = reject;
        addAbortSignal(ended.signal, content).once('error', reject);
        zip.entry(content, { name, store, mode: FILE_MODE }, (error) =>
          error ? reject(error) : resolve(name),
        );
      });
    }
    zip.finalize();
  }
  try {
    await Promise.all([fill(), pipeline(zip, output, { signal: ended.signal })]);
  } finally {
    ended.abort();
  }
}
