import type { LooseFile } from '../../lib/uploads/intake';
import type { FileFacts } from '../../lib/videoFiles/types';
import { localFiles } from '../storage/localFiles';
import { loadVideoTools } from './videoTools';

/** Null for a file whose index this device cannot read. The server may still be able to. */
export async function fileFacts(file: LooseFile): Promise<FileFacts | null> {
  try {
    return await (await loadVideoTools()).readFacts(await localFiles.source(file));
  } catch {
    return null;
  }
}
