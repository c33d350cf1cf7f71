import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where a file waits while the share sheet has it. */
export const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Erases the pictures that were shown, and the copies of files that were exported or imported. */
export async function eraseCaches(): Promise<void> {
  // The document picker names its own folder.
  for (const folder of [sharedFolder(), new Directory(Paths.cache, 'DocumentPicker')]) {
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
