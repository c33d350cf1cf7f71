import { archiveApi } from '@railside/domain/archive';
import { parse } from 'csv-parse/sync';
import { unzipSync, type Unzipped } from 'fflate';
import type { Client } from './client.ts';

export interface OpenedArchive {
  files: Unzipped;
  /** Every text file, end to end. */
  allText: string;
  sheet(name: string): Record<string, string>[];
}

/** Reads an archive with another library than the one that wrote it. */
export function openArchive(bytes: Uint8Array): OpenedArchive {
  const files = unzipSync(bytes);
  const text = (name: string): string => new TextDecoder().decode(files[name]);
  return {
    files,
    allText: Object.keys(files)
      .filter((name) => /\.(csv|json|txt)$/.test(name))
      .map(text)
      .join('\n'),
    sheet: (name) => parse(text(`${name}.csv`), { columns: true }),
  };
}

export async function archiveUrl(
  server: { url: string },
  user: Client,
  videos?: string,
): Promise<string> {
  return server.url + (await user.call(archiveApi.link, { query: { videos } })).path;
}
