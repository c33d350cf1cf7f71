import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SavedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Hands a file to the system's share sheet, from which it can be saved or sent. */
export async function saveFile({ name, mimeType, content }: SavedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
