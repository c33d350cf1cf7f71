import { MINUTE } from '@railside/domain/core';
import { saveFile, type SavedFile } from '../system/share';

/** A photo opens in a tab. A PDF can hold scripts, so it is saved rather than shown from the app's origin. */
export async function showDocument(file: SavedFile): Promise<void> {
  if (file.mimeType !== 'image/jpeg') return saveFile(file);
  const url = URL.createObjectURL(new Blob([file.content], { type: file.mimeType }));
  window.open(url, '_blank');
  setTimeout(() => URL.revokeObjectURL(url), MINUTE);
}
