import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument } from './documents';

export async function pickDocument(): Promise<PickedDocument | null> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null;
}
