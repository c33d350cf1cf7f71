import { Refusal } from '@railside/domain/core';
import * as Picker from 'expo-image-picker';
import type { LooseFile } from '../../lib/uploads/intake';

const { Compatible, Current } = Picker.UIImagePickerPreferredAssetRepresentationMode;

const OPTIONS: Record<'video' | 'photo', Picker.ImagePickerOptions> = {
  // Any other preset makes iOS transcode the whole ride before the picker returns.
  video: {
    mediaTypes: 'videos',
    videoExportPreset: Picker.VideoExportPreset.Passthrough,
    preferredAssetRepresentationMode: Current,
    shouldDownloadFromNetwork: true,
  },
  // A JPEG rather than HEIC, and small enough for one bar of signal.
  photo: { mediaTypes: 'images', preferredAssetRepresentationMode: Compatible, quality: 0.7 },
};

/** Opens the system's picker, which needs no permission first. iOS may still ask part-way, for iCloud. */
async function pick(options: Picker.ImagePickerOptions): Promise<LooseFile[]> {
  try {
    return (await Picker.launchImageLibraryAsync(options)).assets ?? [];
  } catch {
    const { status } = await Picker.getMediaLibraryPermissionsAsync();
    throw status === Picker.PermissionStatus.DENIED
      ? new Refusal(403, 'library_denied', 'Railside may not open the library.')
      : new Refusal(400, 'pick_failed', 'The library could not hand the file over.');
  }
}

/** Up to `most` files, or none if the rider backs out. */
export function pickFromLibrary(kind: 'video' | 'photo', most = 1): Promise<LooseFile[]> {
  const several = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: most };
  return pick({ ...OPTIONS[kind], ...(most > 1 && several) });
}

/** Android may destroy the app while the picker is open. These are the videos chosen meanwhile. */
export async function videosPickedWhileAway(): Promise<LooseFile[]> {
  const result = await Picker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return assets?.filter(({ type }) => type === 'video') ?? [];
}
