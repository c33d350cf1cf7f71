import { Refusal } from '@railside/domain/core';
import { File } from 'expo-file-system';
import { sharedFolder } from '../storage/caches';
import type { SavedFile } from '../system/share';

/** Opens Quick Look, or Android's viewer for the type. Both zoom, print and share. */
export async function showDocument({ name, mimeType, content }: SavedFile): Promise<void> {
  const copy = new File(sharedFolder(), name);
  copy.create({ intermediates: true, overwrite: true });
  await copy.write(content);
  await copy.preview({ mimeType }).catch(() => {
    throw new Refusal(415, 'no_viewer', 'No app on this phone opens the file.');
  });
}
