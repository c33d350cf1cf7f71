import { Refusal } from '@railside/domain/core';
import { DOCUMENT_TYPES } from '@railside/domain/media';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { DocumentPickers, NamedFile } from './documentPicker.types';
import { pickFromLibrary } from './library';

async function takePhoto(): Promise<NamedFile | null> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new Refusal(403, 'camera_denied', 'Railside may not use the camera.');
  }
  return (await launchCameraAsync({ mediaTypes: 'images', quality: 0.8 })).assets?.[0] ?? null;
}

async function pickFile(): Promise<NamedFile | null> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, copyToCacheDirectory: true });
  return assets?.[0] ?? null;
}

export const documentPickers: DocumentPickers = [
  { source: 'camera', pick: takePhoto },
  { source: 'library', pick: async () => (await pickFromLibrary('photo'))[0] ?? null },
  { source: 'files', pick: pickFile },
];
