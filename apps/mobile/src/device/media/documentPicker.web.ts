import { DOCUMENT_TYPES } from '@railside/domain/media';
import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPickers, NamedFile } from './documentPicker.types';

async function pickFile(): Promise<NamedFile | null> {
  const asset = (await getDocumentAsync({ type: DOCUMENT_TYPES, base64: false })).assets?.[0];
  return asset ? { uri: asset.uri, blob: asset.file, name: asset.name } : null;
}

/** A phone's browser offers the camera and the library from the same input. */
export const documentPickers: DocumentPickers = [{ source: 'any', pick: pickFile }];
