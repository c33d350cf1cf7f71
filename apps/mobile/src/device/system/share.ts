import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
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
