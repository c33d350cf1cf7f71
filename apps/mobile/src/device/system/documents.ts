import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Any type may be picked, since phones disagree on what to call CSV. Null if none was. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { name: asset.name, size: copy.size, arrayBuffer: () => copy.arrayBuffer() };
}
