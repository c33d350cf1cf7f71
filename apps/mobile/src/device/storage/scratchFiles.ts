import { File, FileMode, Paths } from 'expo-file-system';
import type { LooseFile } from '../../lib/uploads/intake';
import type { ByteSink } from '../../lib/videoFiles/types';
import { newId } from '../system/ids';
import { scratchFolder } from './caches';
import { deleteIfThere } from './localFiles';

/** Makes a temporary file, of any size, from what `fill` writes. If that fails, nothing is left. */
export async function writeScratchFile(
  fill: (sink: ByteSink) => Promise<void>,
): Promise<LooseFile> {
  const folder = scratchFolder();
  folder.create({ idempotent: true });
  // AVFoundation goes by a file's extension.
  const file = new File(folder, `${newId()}.mp4`);
  file.create();
  const handle = file.open(FileMode.ReadWrite);
  try {
    await fill({
      write(position, data) {
        handle.offset = position;
        return handle.writeBytes(data);
      },
    }).finally(() => handle.close());
    return { uri: file.uri };
  } catch (error) {
    deleteIfThere(file);
    throw error;
  }
}

export const freeBytes = (): number => Paths.availableDiskSpace;
