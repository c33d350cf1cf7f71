import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where a file waits while the share sheet has it. */
export const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Where a cut or a download is written. */
export const scratchFolder = (): Directory => new Directory(Paths.cache, 'scratch');

/** Deletes what an earlier run of the app was writing or sharing. */
export function eraseTemporaryFiles(): void {
  for (const folder of [sharedFolder(), scratchFolder()]) if (folder.exists) folder.delete();
}

/** Erases the pictures that were shown, and the copies of files that were exported or imported. */
export async function eraseCaches(): Promise<void> {
  // The document picker names its own folder.
  for (const folder of [
    sharedFolder(),
    scratchFolder(),
    new Directory(Paths.cache, 'DocumentPicker'),
  ]) {
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
