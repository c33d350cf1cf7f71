import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { LooseFile } from '../../lib/uploads/intake';
import { sharedFolder } from '../storage/caches';

export interface SavedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Hands a file to the system's share sheet, from which it can be saved or sent. */
export async function saveFile({ name, mimeType, content }: SavedFile): Promise<void> {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export interface SharedFile extends LooseFile, Omit<SavedFile, 'content'> {
  /** Sharing it uses it up. Any other file is left as it is. */
  temporary?: boolean;
}

/** Whether the share sheet would refuse to open, because the last tap was too long ago. */
export const needsAnotherTap = (_file: SharedFile): boolean => false;

/** Hands a file of any size on this device to the share sheet, under `name`. */
export async function shareFile({ uri, name, mimeType, temporary }: SharedFile): Promise<void> {
  const folder = new Directory(sharedFolder(), 'last');
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  const [source, file] = [new File(uri), new File(folder, name)];
  await (temporary ? source.move(file) : source.copy(file));
  await shareAsync(file.uri, { mimeType });
  // On Android the other app may read it later, so it stays until the next share or launch.
  if (Platform.OS === 'ios') folder.delete();
}
