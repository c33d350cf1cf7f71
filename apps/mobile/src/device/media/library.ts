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

/**
 * Opens the system's picker, which needs no permission first. Null if the rider backs out.
 * iOS may still ask part-way, for a video kept in iCloud.
 */
export async function pickFromLibrary(kind: 'video' | 'photo'): Promise<LooseFile | null> {
  try {
    return (await Picker.launchImageLibraryAsync(OPTIONS[kind])).assets?.[0] ?? null;
  } catch {
    const { status } = await Picker.getMediaLibraryPermissionsAsync();
    throw status === Picker.PermissionStatus.DENIED
      ? new Refusal(403, 'library_denied', 'Railside may not open the library.')
      : new Refusal(400, 'pick_failed', 'The library could not hand the file over.');
  }
}

/** Android may destroy the app while the picker is open. This is the video chosen meanwhile. */
export async function videoPickedWhileAway(): Promise<LooseFile | null> {
  const result = await Picker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return assets?.find(({ type }) => type === 'video') ?? null;
}
