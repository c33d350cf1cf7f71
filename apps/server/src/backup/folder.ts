// A backup's layout: a pg_dump archive, a file for each blob, their checksums, and a manifest.
import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { StartupError } from '../platform/startup-error.ts';

export const DUMP = 'database.dump';
export const MEDIA = 'media';
export const COPIES_AT_ONCE = 4;

const MANIFEST = 'manifest.json';
const CHECKSUMS = 'SHA256SUMS';
const CHECKSUM_LINE = /^(?<digest>[0-9a-f]{64}) {2}(?<name>database\.dump|media\/[\w-]+)$/;
const PRIVATE_AND_DURABLE = { mode: 0o600, flush: true };

const manifestSchema = z.object({ format: z.int(), createdAt: z.string(), files: z.int() });

/** SHA-256 digests, by path within the backup. */
export type Checksums = Map<string, string>;

/** Writes `source` to a file and returns its digest. */
export async function saveFile(source: AsyncIterable<Uint8Array>, path: string): Promise<string> {
  const hash = createHash('sha256');
  async function* hashed(): AsyncIterable<Uint8Array> {
    for await (const bytes of source) {
      hash.update(bytes);
      yield bytes;
    }
  }
  await pipeline(hashed(), createWriteStream(path, PRIVATE_AND_DURABLE));
  return hash.digest('hex');
}

/** The manifest comes last, so a backup that has one is whole. */
export async function sealBackup(folder: string, format: number, sums: Checksums): Promise<void> {
  const lines = [...sums].map(([name, digest]) => `${digest}  ${name}\n`);
  await writeFile(join(folder, CHECKSUMS), lines.join(''), PRIVATE_AND_DURABLE);
  const manifest = { format, createdAt: new Date().toISOString(), files: sums.size };
  await writeFile(join(folder, MANIFEST), `${JSON.stringify(manifest)}\n`, PRIVATE_AND_DURABLE);
}

export async function readManifest(folder: string): Promise<z.infer<typeof manifestSchema>> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch {
    throw new StartupError(`${folder} is not a finished backup: it has no readable ${MANIFEST}.`);
  }
}

export function damaged(name: string): StartupError {
  return new StartupError(`The backup is damaged (${name}). The database was not restored.`);
}

export async function readChecksums(folder: string, files: number): Promise<Checksums> {
  const sums: Checksums = new Map();
  for (const line of (await readFile(join(folder, CHECKSUMS), 'utf8')).split('\n')) {
    const { name, digest } = CHECKSUM_LINE.exec(line)?.groups ?? {};
    if (name && digest) sums.set(name, digest);
  }
  if (sums.size !== files) throw damaged(CHECKSUMS);
  return sums;
}
