import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickFile } from './files.types';

export const pickFile: PickFile = async () => {
  // Any type: mail and cloud apps often relabel a file, and the reader checks what is in it.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, bytes: file.size, text: () => file.text() };
};
