import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from './files.types';

export const pickFile: PickFile = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, bytes: file.size, text: () => file.text() } : null;
};
